import { ERROR_MESSAGES, getErrorCode } from '@app/lib/errors'
import { splitExcerpt } from '@app/lib/excerptChunks'
import type { ItemRequest, TimeRange } from '@app/lib/models'
import type { PlayerStatus } from '@app/services/AudioPlayer'
import type { AppThunk } from '@app/store'
import { showNotice } from '../noticesSlice'
import { selectOutput } from '../outputs/outputsSlice'
import {
  deleteRenderedFile,
  prepareExcerptChunk,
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

/** One of the files that play in sequence as one sound. */
interface Chunk {
  /** The chunk's start within that sound. */
  offsetMs: number
  prepareFile: (signal: AbortSignal) => AppThunk<Promise<string>>
}

/**
 * Plays `chunk` once `preparedUri` resolves, and prepares the first of `laterChunks` meanwhile.
 * Resolves when `chunk` has started.
 */
function playChunk(
  chunk: Chunk,
  preparedUri: Promise<string>,
  laterChunks: Chunk[],
  signal: AbortSignal,
): AppThunk {
  return async (dispatch, getState, { audioPlayer }) => {
    const [nextChunk, ...remainingChunks] = laterChunks
    let playNextChunk: (() => Promise<void>) | null = null

    function handleStatus({ state, positionMs }: PlayerStatus): void {
      if (signal.aborted) return
      if (state === 'failed') return void dispatch(failPlayback())
      if (state === 'ended' && nextChunk) {
        void playNextChunk?.()
        playNextChunk = null
        return
      }
      const changes = { status: state, positionMs: chunk.offsetMs + positionMs }
      dispatch(updatePlayback({ ...changes, renderProgress: null }))
    }

    try {
      const uri = await preparedUri
      if (signal.aborted) return
      // A seek during the preparation has moved the position.
      const startMs = getState().playback.positionMs - chunk.offsetMs
      await audioPlayer.playFile(uri, startMs, handleStatus)
      if (!nextChunk) return
      const nextUri = dispatch(nextChunk.prepareFile(signal))
      // A failure is reported when that chunk is due.
      nextUri.catch(() => undefined)
      playNextChunk = () => {
        dispatch(updatePlayback({ status: 'preparing', positionMs: nextChunk.offsetMs }))
        return dispatch(playChunk(nextChunk, nextUri, remainingChunks, signal))
      }
    } catch (error) {
      if (!signal.aborted) await dispatch(failPlayback(error))
    }
  }
}

function startPlayback(
  key: string,
  positionMs: number,
  [chunk, ...laterChunks]: Chunk[],
): AppThunk {
  return async (dispatch, _, { playbackSession }) => {
    const previousStopped = dispatch(stopPlayback())
    if (!chunk) return previousStopped
    playbackSession.abortController = new AbortController()
    const { signal } = playbackSession.abortController
    dispatch(updatePlayback({ key, status: 'preparing', positionMs }))
    const preparedUri = previousStopped.then(() => dispatch(chunk.prepareFile(signal)))
    await dispatch(playChunk(chunk, preparedUri, laterChunks, signal))
  }
}

function playOutput(outputId: string, positionMs: number): AppThunk {
  return async (dispatch, getState) => {
    const output = selectOutput(getState(), outputId)
    if (!output) return
    const chunk: Chunk = { offsetMs: 0, prepareFile: signal => prepareOutput(output, signal) }
    await dispatch(startPlayback(outputId, positionMs, [chunk]))
  }
}

/** Plays `range` of the request's only source as the job would render it, a chunk at a time. */
export function playExcerpt(key: string, request: ItemRequest, range: TimeRange): AppThunk {
  const chunks = splitExcerpt(range).map((chunkRange, index): Chunk => ({
    offsetMs: (chunkRange.startMs - range.startMs) / request.params.speed,
    prepareFile: signal => prepareExcerptChunk(request, chunkRange, index, signal),
  }))
  return startPlayback(key, 0, chunks)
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
