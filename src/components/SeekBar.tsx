import { formatDuration } from '@app/lib/timecodes'
import { METRICS } from '@app/theme'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { getAdjustableProps } from './getAdjustableProps'
import { WaveformBars } from './WaveformBars'

interface SeekBarProps {
  peaks: readonly number[]
  durationMs: number
  positionMs: number
  onSeek: (positionMs: number) => void
}

/** One screen reader step, as a fraction of the duration. */
const ADJUST_STEP = 0.1
const BAR_PITCH = 5

/** A waveform that seeks on a tap, at the end of a drag, and by screen reader gestures. */
export function SeekBar({ peaks, durationMs, positionMs, onSeek }: SeekBarProps): ReactElement {
  const [width, setWidth] = useState(0)
  const [draggedFraction, setDraggedFraction] = useState<number | null>(null)
  const playedFraction = durationMs > 0 ? positionMs / durationMs : 0

  function seekToFraction(fraction: number): void {
    onSeek(Math.round(Math.min(1, Math.max(0, fraction)) * durationMs))
  }

  const adjustableProps = getAdjustableProps({
    label: 'Playback position',
    value: positionMs / 1000,
    max: durationMs / 1000,
    valueText: `${formatDuration(positionMs)} of ${formatDuration(durationMs)}`,
    onAdjust: direction => seekToFraction(playedFraction + direction * ADJUST_STEP),
  })

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => setDraggedFraction(x / width))
    .onEnd(({ x }, isSuccess) => isSuccess && seekToFraction(x / width))
    .onFinalize(() => setDraggedFraction(null))
  const tap = Gesture.Tap()
    .withTestId('seek-tap')
    .runOnJS(true)
    .onEnd(({ x }, isSuccess) => isSuccess && seekToFraction(x / width))

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        {...adjustableProps}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}
      >
        <WaveformBars
          peaks={peaks}
          height={30}
          barCount={Math.floor(width / BAR_PITCH)}
          progress={draggedFraction ?? playedFraction}
        />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  target: { flex: 1, height: METRICS.touchTarget, justifyContent: 'center' },
})
