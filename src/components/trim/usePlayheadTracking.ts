import { useAppStore } from '@app/hooks/useAppStore'
import { selectPlaybackPositionMs, selectPlaybackStatus } from '@app/modules/playback/playbackSlice'
import type { RootState } from '@app/store'
import { useEffect } from 'react'
import { Easing, ReduceMotion, withTiming, type SharedValue } from 'react-native-reanimated'

/** Several of the player's reports fall in this time, so the line never waits for the next. */
const LOOKAHEAD_MS = 400
/** The line shows a position, so it also moves when the user prefers reduced motion. */
const ADVANCE = { duration: LOOKAHEAD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }

/** Interpolates the player's position on the UI thread, without a render per report. */
export function usePlayheadTracking(
  playheadMs: SharedValue<number | null>,
  playbackKey: string,
  excerptStartMs: number,
): void {
  const store = useAppStore()
  useEffect(() => {
    let trackedPlayback: RootState['playback'] | null = null

    function trackPlayback(): void {
      const state = store.getState()
      if (state.playback === trackedPlayback) return
      const wasPlaying = trackedPlayback?.status === 'playing'
      trackedPlayback = state.playback
      const status = selectPlaybackStatus(state, playbackKey)
      const timeMs = excerptStartMs + selectPlaybackPositionMs(state, playbackKey)
      if (status === 'idle' || status === 'ended') return playheadMs.set(null)
      if (status !== 'playing' || !wasPlaying) playheadMs.set(timeMs)
      if (status === 'playing') playheadMs.set(withTiming(timeMs + LOOKAHEAD_MS, ADVANCE))
    }

    trackPlayback()
    return store.subscribe(trackPlayback)
  }, [store, playheadMs, playbackKey, excerptStartMs])
}
