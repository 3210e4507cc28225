import { useAppDispatch } from '@app/hooks/useAppStore'
import { useExcerptPlayback } from '@app/hooks/useExcerptPlayback'
import { useSettledChange } from '@app/hooks/useSettledChange'
import { MIN_TRIM_DURATION_MS } from '@app/lib/limits'
import type { ItemRequest } from '@app/lib/models'
import { TOOLS } from '@app/lib/tools'
import {
  getReplayRange,
  getSeekRange,
  type Selection,
  type SelectionEdge,
} from '@app/lib/trimSelection'
import { pausePlayback, resumePlayback } from '@app/modules/playback/playbackThunks'
import { useRef } from 'react'
import { usePlayheadTracking } from './usePlayheadTracking'
import type { Timeline } from './useTimeline'

const PLAYBACK_KEY = 'selection'

export interface SelectionPlayback {
  state: 'idle' | 'loading' | 'playing'
  canPlay: boolean
  toggle: () => void
  seek: (timeMs: number) => void
  /** Call before an edit of `edge`. If the selection is playing, that edge plays afterwards. */
  beginEdit: (edge: SelectionEdge) => void
}

export function useSelectionPlayback(
  request: ItemRequest,
  selection: Selection,
  { durationMs, playheadMs }: Timeline,
): SelectionPlayback {
  const { fadeInMs, fadeOutMs } = request.params
  const dispatch = useAppDispatch()
  const { status, startMs, play, stop } = useExcerptPlayback(PLAYBACK_KEY)
  const isActive = status === 'preparing' || status === 'playing'
  const canPlay =
    selection.endMs <= durationMs && selection.endMs - selection.startMs >= MIN_TRIM_DURATION_MS
  const replayEdgeRef = useRef<SelectionEdge | null>(null)
  usePlayheadTracking(playheadMs, PLAYBACK_KEY, startMs)

  useSettledChange(JSON.stringify([selection, fadeInMs, fadeOutMs]), () => {
    const edge = replayEdgeRef.current
    replayEdgeRef.current = null
    // A short excerpt can end during the edit, which is not a request for silence.
    const shouldReplay = edge !== null && canPlay && (isActive || status === 'ended')
    if (shouldReplay) play(request, getReplayRange(selection, edge, fadeOutMs))
    else if (edge !== null) stop()
  })

  return {
    state: isActive ? (status === 'playing' ? 'playing' : 'loading') : 'idle',
    canPlay,
    toggle() {
      if (isActive) void dispatch(pausePlayback())
      else if (status === 'paused') void dispatch(resumePlayback())
      else play(request, selection)
    },
    seek(timeMs) {
      const range = getSeekRange(selection, timeMs, durationMs)
      if (range === null) return
      const isInSelection = canPlay && timeMs >= selection.startMs && timeMs < selection.endMs
      const untrimmedParams = { ...request.params, ...TOOLS.trim.initialParams }
      play(isInSelection ? request : { ...request, params: untrimmedParams }, range)
    },
    beginEdit(edge) {
      replayEdgeRef.current = isActive ? edge : null
      if (status === 'paused') stop()
    },
  }
}
