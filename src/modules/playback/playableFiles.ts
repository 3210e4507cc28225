import type { TimeRange } from '@app/engine/AudioEngine'
import { AppError } from '@app/lib/errors'
import type { ItemRequest, OutputFile } from '@app/lib/models'
import { resolveOutputAudio } from '@app/lib/outputAudio'
import { NEUTRAL_PARAMS } from '@app/lib/tools'
import type { AppThunk } from '@app/store'
import { deleteWorkingFiles } from '../fileCleanup'
import { updatePlayback } from './playbackSlice'

/** WAV renders fastest, but 15 minutes of it take about 160 MB. */
const MAX_WAV_DURATION_MS = 15 * 60_000

export interface RenderedFile {
  /** An output's id, or an excerpt's serialized request. */
  cacheKey: string
  uri: string
}

export function deleteRenderedFile(): AppThunk {
  return (_, __, { fileStore, playbackSession }) => {
    const uris = playbackSession.renderedFile ? [playbackSession.renderedFile.uri] : []
    playbackSession.renderedFile = null
    return deleteWorkingFiles(fileStore, uris)
  }
}

/** Renders for the player. The cache holds one file, the latest. Resolves with its URI. */
function renderFile(
  cacheKey: string,
  request: ItemRequest,
  range: TimeRange,
  signal: AbortSignal,
): AppThunk<Promise<string>> {
  return async (dispatch, _, { audioEngine, fileStore, generateUuid, playbackSession }) => {
    const cached = playbackSession.renderedFile
    // The system can purge the cache directory at any time.
    if (cached?.cacheKey === cacheKey && (await fileStore.getFileInfo(cached.uri)))
      return cached.uri
    if (signal.aborted) throw new AppError('cancelled')
    await dispatch(deleteRenderedFile())
    await fileStore.createDirectory('playback')

    const outputFormat = range.endMs - range.startMs > MAX_WAV_DURATION_MS ? 'm4a' : 'wav'
    const params = { ...request.params, outputFormat, keepsSourceFormat: false } as const
    const { format } = resolveOutputAudio({ ...request, params })
    const uri = fileStore.getUri('playback', `${generateUuid()}.${format}`)
    const reportProgress = (renderProgress: number): void => {
      if (!signal.aborted) dispatch(updatePlayback({ renderProgress }))
    }
    try {
      const item = { ...request, params, outputUri: uri }
      await audioEngine.renderExcerpt(item, range, reportProgress, signal)
      if (signal.aborted) throw new AppError('cancelled')
    } catch (error) {
      await deleteWorkingFiles(fileStore, [uri])
      throw error
    }
    playbackSession.renderedFile = { cacheKey, uri }
    return uri
  }
}

export function prepareExcerpt(
  request: ItemRequest,
  range: TimeRange,
  signal: AbortSignal,
): AppThunk<Promise<string>> {
  const cacheKey = JSON.stringify([request.sources.map(({ id }) => id), request.params, range])
  return renderFile(cacheKey, request, range, signal)
}

/** Resolves with the output's URI, or with that of a copy if the player cannot handle it. */
export function prepareOutput(output: OutputFile, signal: AbortSignal): AppThunk<Promise<string>> {
  return async (dispatch, _, { audioEngine, audioPlayer, fileStore }) => {
    const { id, name, format, sizeBytes } = output
    const uri = fileStore.getUri('outputs', name)
    if (audioPlayer.supportsFormat(format)) return uri
    const media = await audioEngine.probe(uri)
    const file = { id, uri, originalName: name, sizeBytes, probeError: null, probeErrorCode: null }
    const request: ItemRequest = {
      tool: 'convert',
      params: NEUTRAL_PARAMS,
      sources: [{ ...media, ...file }],
    }
    return dispatch(renderFile(id, request, { startMs: 0, endMs: media.durationMs }, signal))
  }
}
