import type { Viewport } from '@app/lib/viewport'
import { useMemo, useState } from 'react'
import { useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { Timeline } from './useTimeline'

/**
 * A JSON value that `selectValue`, a worklet, derives from the viewport. The component re-renders
 * only when that value changes, not on each frame of a gesture.
 */
export function useViewportValue<Value>(
  { viewport, durationMs, trackWidth }: Timeline,
  selectValue: (viewport: Viewport, durationMs: number) => Value,
): Value {
  const [json, setJson] = useState(() =>
    JSON.stringify(selectValue({ startMs: 0, spanMs: durationMs, width: trackWidth }, durationMs)),
  )
  useAnimatedReaction(
    () => JSON.stringify(selectValue(viewport.get(), durationMs)),
    (currentJson, previousJson) => {
      if (currentJson !== previousJson) scheduleOnRN(setJson, currentJson)
    },
  )
  return useMemo(() => JSON.parse(json) as Value, [json])
}
