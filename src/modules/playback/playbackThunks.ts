import type { TimeRange } from '@app/engine/AudioEngine'
import { ERROR_MESSAGES, getErrorCode } from '@app/lib/errors'
import type { ItemRequest } from '@app/lib/models'
import type { PlayerStatus } from '@app/services/AudioPlayer'
import type { AppThunk } from '@app/store'
import { showNotice } from '../noticesSlice'
import { selectOutput } from '../outputs/outputsSlice'
import {
  deleteRenderedFile,
  prepareExcerpt,
  prepareOutput,
  type RenderedFile,
} from './playableFiles'
import { resetPlayback, selectPlaybackStatus, updatePlayback } from './playbackSlice'

export interface PlaybackSession {
  /** Aborted when the current playback is stopped or replaced. */
  abortController: AbortController | null
  renderedFile: RenderedFile | null
}

/** Stops whatever is playing or being prepared. */
export function stopPlayback(): AppThunk {
  return async (dispatch, _, { audioPlayer, playbackSession }) => {
    if (playbackSession.abortController === null) return
    playbackSession.abortController.abort()
    playbackSession.abortController = null
    dispatch(resetPlayback())
    // A player that fails to stop has nothing left to play.
    await audioPlayer.stop().catch(() => undefined)
  }
}

function failPlayback(error?: unknown): AppThunk {
  return dispatch => {
    const code = getErrorCode(error)
    const hasOwnMessage =
      code === 'storage_full' || code === 'silent_file' || code === 'no_audio_track'
    dispatch(showNotice(hasOwnMessage ? ERROR_MESSAGES[code] : "This file couldn't be played."))
    return dispatch(stopPlayback())
  }
}

function startPlayback(
  key: string,
  positionMs: number,
  prepareFile: (signal: AbortSignal) => AppThunk<Promise<string>>,
): AppThunk {
  return async (dispatch, getState, { audioPlayer, playbackSession }) => {
    const previousStopped = dispatch(stopPlayback())
    playbackSession.abortController = new AbortController()
    const { signal } = playbackSession.abortController
    dispatch(updatePlayback({ key, status: 'preparing', positionMs }))
    const handleStatus = ({ state, positionMs }: PlayerStatus): void => {
      if (signal.aborted) return
      if (state === 'failed') void dispatch(failPlayback())
      else dispatch(updatePlayback({ status: state, positionMs, renderProgress: null }))
    }
    try {
      await previousStopped
      const uri = await dispatch(prepareFile(signal))
      // A seek during the preparation has moved the position.
      const startMs = getState().playback.positionMs
      if (!signal.aborted) await audioPlayer.playFile(uri, startMs, handleStatus)
    } catch (error) {
      if (!signal.aborted) await dispatch(failPlayback(error))
    }
  }
}

function playOutput(outputId: string, positionMs: number): AppThunk {
  return async (dispatch, getState) => {
    const output = selectOutput(getState(), outputId)
    if (output)
      await dispatch(startPlayback(outputId, positionMs, signal => prepareOutput(output, signal)))
  }
}

/** Plays `range` of the request's only source as the job would render it. */
export function playExcerpt(key: string, request: ItemRequest, range: TimeRange): AppThunk {
  return startPlayback(key, 0, signal => prepareExcerpt(request, range, signal))
}

/** Pauses what is playing, and abandons what is still being prepared. */
export function pausePlayback(): AppThunk {
  return async (dispatch, getState, { audioPlayer }) => {
    const { status } = getState().playback
    if (status === 'preparing') return dispatch(stopPlayback())
    if (status !== 'playing') return
    dispatch(updatePlayback({ status: 'paused' }))
    await audioPlayer.pause().catch(error => dispatch(failPlayback(error)))
  }
}

export function resumePlayback(): AppThunk {
  return async (dispatch, getState, { audioPlayer }) => {
    if (getState().playback.status !== 'paused') return
    dispatch(updatePlayback({ status: 'playing' }))
    await audioPlayer.resume().catch(error => dispatch(failPlayback(error)))
  }
}

/** An output's play button. */
export function toggleOutput(outputId: string): AppThunk {
  return (dispatch, getState) => {
    const status = selectPlaybackStatus(getState(), outputId)
    if (status === 'idle' || status === 'ended') return dispatch(playOutput(outputId, 0))
    return dispatch(status === 'paused' ? resumePlayback() : pausePlayback())
  }
}

/** Moves a loaded output's position, or plays the output from there. */
export function seekOutput(outputId: string, positionMs: number): AppThunk {
  return async (dispatch, getState, { audioPlayer }) => {
    const status = selectPlaybackStatus(getState(), outputId)
    if (status === 'idle' || status === 'ended') return dispatch(playOutput(outputId, positionMs))
    dispatch(updatePlayback({ positionMs }))
    if (status === 'preparing') return
    await audioPlayer.seekTo(positionMs).catch(error => dispatch(failPlayback(error)))
  }
}

/** Stops playing these outputs and deletes their playable copy, for a rename or a deletion. */
export function releaseOutputs(outputIds: string[]): AppThunk {
  return async (dispatch, getState, { playbackSession }) => {
    if (outputIds.includes(getState().playback.key ?? '')) await dispatch(stopPlayback())
    const cacheKey = playbackSession.renderedFile?.cacheKey ?? ''
    if (outputIds.includes(cacheKey)) await dispatch(deleteRenderedFile())
  }
}
