import { createThemedStyles, METRICS } from '@app/theme'
import type { ReactElement } from 'react'
import { ScrollView } from 'react-native'
import type { FallbackComponentProps } from 'react-native-error-boundary'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Button } from './Button'
import { EmptyState } from './EmptyState'

/** Replaces the whole UI after a render error. The store, and a running job, are unaffected. */
export function ErrorFallback({ resetError }: FallbackComponentProps): ReactElement {
  const styles = useStyles()
  return (
    <SafeAreaView edges={['top']} style={styles.statusBar}>
      <ScrollView style={styles.page} contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message={'Your files are safe.\nWork in progress continues.'}
        >
          <Button label="Try again" onPress={resetError} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  )
}

const useStyles = createThemedStyles(colors => ({
  statusBar: { flex: 1, backgroundColor: colors.header },
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, padding: METRICS.pagePadding },
}))
