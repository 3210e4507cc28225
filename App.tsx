import { ErrorFallback } from '@app/components/ErrorFallback'
import { ServicesContext } from '@app/hooks/useServices'
import { stopPlayback } from '@app/modules/playback/playbackThunks'
import { RootNavigator } from '@app/navigation/RootNavigator'
import type { Services } from '@app/services/Services'
import type { AppStore } from '@app/store'
import { DARK_THEME, LIGHT_THEME } from '@app/theme'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { useColorScheme } from 'react-native'
import ErrorBoundary from 'react-native-error-boundary'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'

interface AppProps {
  /** Outlives the UI, which Android can remount while a job is running. */
  store: AppStore
  services: Services
}

export function App({ store, services }: AppProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.header }}>
      <SafeAreaProvider>
        <StoreProvider store={store}>
          <ServicesContext value={services}>
            <PaperProvider theme={theme}>
              <StatusBar style="light" />
              <ErrorBoundary
                FallbackComponent={ErrorFallback}
                onError={() => store.dispatch(stopPlayback())}
              >
                <RootNavigator />
              </ErrorBoundary>
            </PaperProvider>
          </ServicesContext>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
