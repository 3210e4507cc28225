import type { ItemRequest, TimeRange } from '@app/lib/models'
import { selectPlaybackStatus, type PlaybackStatus } from '@app/modules/playback/playbackSlice'
import { playExcerpt, stopPlayback } from '@app/modules/playback/playbackThunks'
import { useState } from 'react'
import { useAppDispatch, useAppSelector } from './useAppStore'

export interface ExcerptPlayback {
  status: PlaybackStatus
  /** Where the latest excerpt starts in the source. The store's position is relative to it. */
  startMs: number
  play: (request: ItemRequest, range: TimeRange) => void
  stop: () => void
}

export function useExcerptPlayback(key: string): ExcerptPlayback {
  const dispatch = useAppDispatch()
  const status = useAppSelector(state => selectPlaybackStatus(state, key))
  const [startMs, setStartMs] = useState(0)
  return {
    status,
    startMs,
    play(request, range) {
      setStartMs(range.startMs)
      void dispatch(playExcerpt(key, request, range))
    },
    stop: () => void dispatch(stopPlayback()),
  }
}
