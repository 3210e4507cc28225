import { MIN_FULL_SCALE } from '@app/lib/waveformBars'
import { createThemedStyles } from '@app/theme'
import type { ReactElement } from 'react'
import { View } from 'react-native'

interface WaveformBarsProps {
  /** Amplitudes from 0 to 1. The highest fills `height`. */
  peaks: readonly number[]
  height: number
  barCount?: number
  /** The fraction of the bars, from the left, that has the primary color. */
  progress?: number
}

const MIN_BAR_HEIGHT = 3

function resamplePeaks(peaks: readonly number[], barCount: number): number[] {
  const peaksPerBar = peaks.length / barCount
  return Array.from({ length: barCount }, (_, index) => {
    const startIndex = Math.floor(index * peaksPerBar)
    const endIndex = Math.max(startIndex + 1, Math.floor((index + 1) * peaksPerBar))
    return Math.max(0, ...peaks.slice(startIndex, endIndex))
  })
}

export function WaveformBars({
  peaks,
  height,
  barCount = 48,
  progress = 1,
}: WaveformBarsProps): ReactElement {
  const styles = useStyles()
  const fullScale = Math.max(MIN_FULL_SCALE, ...peaks)
  return (
    <View aria-hidden style={[styles.bars, { height }]}>
      {resamplePeaks(peaks, barCount).map((peak, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < progress * barCount && styles.highlightedBar,
            { height: Math.max(MIN_BAR_HEIGHT, (peak / fullScale) * height) },
          ]}
        />
      ))}
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    pointerEvents: 'none',
  },
  bar: { flex: 1, maxWidth: 6, borderRadius: 3, backgroundColor: colors.waveform },
  highlightedBar: { backgroundColor: colors.primary },
}))
