import type { Selection } from '@app/lib/trimSelection'
import { clampNumber, type Viewport } from '@app/lib/viewport'
import { useEffect, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated'

/**
 * The distance, in points, from the card's edge to the viewport. It keeps a handle at either end
 * of the file 32 points from the screen's edge, outside the system's back gesture.
 */
export const TRACK_INSET = 30

const VIEWPORT_ANIMATION = { duration: 200 }

/**
 * Trim's state on the UI thread. An animated style or prop re-runs for every shared value that it
 * captures, so destructure this object outside worklets.
 */
export interface Timeline {
  durationMs: number
  trackWidth: number
  viewStartMs: SharedValue<number>
  viewSpanMs: SharedValue<number>
  viewport: DerivedValue<Viewport>
  /** Follows the finger during a drag, and the draft otherwise. */
  selection: SharedValue<Selection>
  /** Null while nothing is loaded in the player. */
  playheadMs: SharedValue<number | null>
  setCardWidth: (width: number) => void
  animateViewport: (target: Viewport) => void
}

export function useTimeline(durationMs: number, draftSelection: Selection): Timeline {
  const [cardWidth, setCardWidth] = useState(useWindowDimensions().width)
  const trackWidth = Math.max(1, cardWidth - 2 * TRACK_INSET)
  const viewStartMs = useSharedValue(0)
  const viewSpanMs = useSharedValue(durationMs)
  const playheadMs = useSharedValue<number | null>(null)
  const viewport = useDerivedValue(() => ({
    startMs: viewStartMs.get(),
    spanMs: viewSpanMs.get(),
    width: trackWidth,
  }))

  // Typed times can be reversed or past the end, which cannot be drawn.
  const endMs = Math.min(draftSelection.endMs, durationMs)
  const startMs = clampNumber(draftSelection.startMs, 0, endMs)
  const selection = useSharedValue({ startMs, endMs })
  useEffect(() => selection.set({ startMs, endMs }), [selection, startMs, endMs])

  return {
    durationMs,
    trackWidth,
    viewStartMs,
    viewSpanMs,
    viewport,
    selection,
    playheadMs,
    setCardWidth,
    animateViewport(target) {
      viewStartMs.set(withTiming(target.startMs, VIEWPORT_ANIMATION))
      viewSpanMs.set(withTiming(target.spanMs, VIEWPORT_ANIMATION))
    },
  }
}
