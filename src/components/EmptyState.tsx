import { createThemedStyles, METRICS } from '@app/theme'
import type { ReactElement, ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { WaveformBars } from './WaveformBars'

interface EmptyStateProps {
  title: string
  message?: string
  /** Defaults to the waveform motif. */
  icon?: IconName
  /** The buttons that say what to do next. */
  children?: ReactNode
}

const MOTIF_PEAKS = [0.3, 0.55, 0.85, 1, 0.7, 0.45, 0.75, 0.5, 0.25]
/** Below this window height, the picture would push the buttons off the screen. */
const MIN_HEIGHT_FOR_PICTURE = 540

export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactElement {
  const styles = useStyles()
  const { height } = useWindowDimensions()
  return (
    <View style={styles.container}>
      {height >= MIN_HEIGHT_FOR_PICTURE && (
        <View style={styles.circle}>
          {icon ? (
            <Icon name={icon} size={60} color="primary" />
          ) : (
            <View style={styles.motif}>
              <WaveformBars peaks={MOTIF_PEAKS} barCount={MOTIF_PEAKS.length} height={54} />
            </View>
          )}
        </View>
      )}
      <Text role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: 300,
    paddingVertical: METRICS.pagePadding,
  },
  circle: {
    width: 132,
    height: 132,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 12,
    borderRadius: 66,
    backgroundColor: colors.card,
  },
  title: { maxWidth: 270 },
  motif: { width: 78 },
  actions: { minWidth: 200, gap: METRICS.gap, marginTop: METRICS.pagePadding },
}))
