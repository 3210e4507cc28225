import { toPercent } from '@app/lib/labels'
import { createThemedStyles } from '@app/theme'
import type { ReactElement } from 'react'
import { View } from 'react-native'

interface ProgressBarProps {
  label: string
  /** From 0 to 1. */
  progress: number
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const styles = useStyles()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={toPercent(progress)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${progress * 100}%` }]} />
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  track: { height: 5, marginTop: 6, borderRadius: 3, backgroundColor: colors.control },
  fill: { height: 5, borderRadius: 3, backgroundColor: colors.primary },
}))
