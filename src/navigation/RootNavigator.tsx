import { OverlayHost } from '@app/components/Overlay'
import { SharedFilesSheet } from '@app/components/SharedFilesSheet'
import { useAppDispatch, useAppSelector } from '@app/hooks/useAppStore'
import { useKeepAwakeDuringJobs } from '@app/hooks/useKeepAwakeDuringJobs'
import { usePauseInBackground } from '@app/hooks/usePauseInBackground'
import { selectIsReady } from '@app/modules/launchSlice'
import { stopPlayback } from '@app/modules/playback/playbackThunks'
import { FilePickerScreen } from '@app/screens/FilePickerScreen'
import { HomeScreen } from '@app/screens/HomeScreen'
import { LicenseScreen } from '@app/screens/LicenseScreen'
import { LicensesScreen } from '@app/screens/LicensesScreen'
import { OptionsScreen } from '@app/screens/options/OptionsScreen'
import { OutputPickerScreen } from '@app/screens/OutputPickerScreen'
import { OutputsScreen } from '@app/screens/OutputsScreen'
import { ProgressScreen } from '@app/screens/ProgressScreen'
import { SettingsScreen } from '@app/screens/SettingsScreen'
import { useAppTheme } from '@app/theme'
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { createStackState, type RouteParams } from './routes'

const Stack = createNativeStackNavigator<RouteParams>()

export function RootNavigator(): ReactElement | null {
  const dispatch = useAppDispatch()
  const isReady = useAppSelector(selectIsReady)
  const theme = useAppTheme()
  const navigationRef = useNavigationContainerRef<RouteParams>()
  const animation = useReducedMotion() ? 'fade' : 'default'
  useKeepAwakeDuringJobs()
  usePauseInBackground()

  function showDraft(draftId: string): void {
    navigationRef.reset(createStackState({ name: 'FilePicker', params: { draftId } }))
  }

  if (!isReady) return null
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme.navigation}
      onStateChange={() => dispatch(stopPlayback())}
    >
      <OverlayHost>
        <Stack.Navigator
          // From iOS 26 a full-screen back swipe is the default, which conflicts with seek bars.
          screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
        >
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="FilePicker" component={FilePickerScreen} />
          <Stack.Screen name="OutputPicker" component={OutputPickerScreen} />
          <Stack.Screen
            name="Options"
            component={OptionsScreen}
            // The iOS back swipe would take over drags of Trim's start handle.
            options={({ route }) => ({ gestureEnabled: route.params.tool !== 'trim' })}
          />
          <Stack.Screen name="Progress" component={ProgressScreen} />
          <Stack.Screen name="Outputs" component={OutputsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
          <Stack.Screen name="License" component={LicenseScreen} />
        </Stack.Navigator>
        <SharedFilesSheet onDraftOpened={showDraft} />
      </OverlayHost>
    </NavigationContainer>
  )
}
