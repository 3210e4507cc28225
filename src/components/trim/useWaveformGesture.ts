import { anchorViewport, clampNumber, convertXToTime } from '@app/lib/viewport'
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'
import { cancelAnimation, useSharedValue, withDecay } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useHandleDrag, type HandleDragListeners } from './useHandleDrag'
import { TRACK_INSET, type Timeline } from './useTimeline'

export interface WaveformListeners extends HandleDragListeners {
  onSeek: (timeMs: number) => void
}

/** In points. A steeper movement scrolls the screen instead. */
const DRAG_ACTIVATION_X = 4
const DRAG_FAILURE_Y = 14

/** One finger drags a handle or pans, two zoom around their midpoint, and a tap seeks. */
export function useWaveformGesture(
  timeline: Timeline,
  listeners: WaveformListeners,
): ComposedGesture {
  const { durationMs, viewport, viewStartMs, viewSpanMs } = timeline
  const { onSeek } = listeners
  const handleDrag = useHandleDrag(timeline, listeners)
  const mode = useSharedValue<'handle' | 'pan' | 'pinch' | null>(null)
  const touchStartX = useSharedValue(0)
  /** The time under the fingers and the viewport's span when a pan or a pinch started. */
  const anchor = useSharedValue({ timeMs: 0, spanMs: 0 })

  const setAnchor = (x: number): void => {
    'worklet'
    anchor.set({ timeMs: convertXToTime(viewport.get(), x), spanMs: viewSpanMs.get() })
  }

  const followAnchor = (x: number, scale: number): void => {
    'worklet'
    const { timeMs, spanMs } = anchor.get()
    const size = { spanMs: spanMs / scale, width: viewport.get().width }
    const target = anchorViewport(size, { timeMs, x }, durationMs)
    viewStartMs.set(target.startMs)
    viewSpanMs.set(target.spanMs)
  }

  const pan = Gesture.Pan()
    .withTestId('waveform-pan')
    .maxPointers(1)
    .activeOffsetX([-DRAG_ACTIVATION_X, DRAG_ACTIVATION_X])
    .failOffsetY([-DRAG_FAILURE_Y, DRAG_FAILURE_Y])
    .onBegin(({ x }) => {
      cancelAnimation(viewStartMs)
      cancelAnimation(viewSpanMs)
      touchStartX.set(x - TRACK_INSET)
    })
    .onStart(() => {
      if (mode.get() === 'pinch') return
      mode.set(handleDrag.start(touchStartX.get()) ? 'handle' : 'pan')
      setAnchor(touchStartX.get())
    })
    .onUpdate(({ x }) => {
      if (mode.get() === 'handle') handleDrag.move(x - TRACK_INSET)
      if (mode.get() === 'pan') followAnchor(x - TRACK_INSET, 1)
    })
    .onEnd(({ velocityX }, isSuccess) => {
      const { spanMs, width } = viewport.get()
      if (!isSuccess || mode.get() !== 'pan' || spanMs >= durationMs) return
      const velocity = (-velocityX / width) * spanMs
      viewStartMs.set(withDecay({ velocity, clamp: [0, durationMs - spanMs] }))
    })
    .onFinalize((_, isSuccess) => {
      handleDrag.end(isSuccess)
      if (mode.get() !== 'pinch') mode.set(null)
    })

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, scale }) => {
      handleDrag.end(false)
      mode.set('pinch')
      setAnchor(focalX - TRACK_INSET)
      // The fingers have already moved when the gesture is recognized.
      anchor.set({ timeMs: anchor.get().timeMs, spanMs: viewSpanMs.get() * scale })
    })
    .onUpdate(({ focalX, scale, numberOfPointers }) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (numberOfPointers >= 2) followAnchor(focalX - TRACK_INSET, scale)
    })
    .onEnd(() => mode.set(null))

  const tap = Gesture.Tap()
    .withTestId('waveform-tap')
    .maxDistance(DRAG_FAILURE_Y)
    .onEnd(({ x }, isSuccess) => {
      const timeMs = convertXToTime(viewport.get(), x - TRACK_INSET)
      if (isSuccess) scheduleOnRN(onSeek, Math.round(clampNumber(timeMs, 0, durationMs)))
    })

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)
}
