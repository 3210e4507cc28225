import { AppError } from '@app/lib/errors'
import type { ItemRequest, OutputFile, TimeRange } from '@app/lib/models'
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
  /** The excerpt's chunk before this one, which the player can still be reading. */
  previousChunkUri?: string
}

interface RenderRequest {
  cacheKey: string
  request: ItemRequest
  range: TimeRange
  /** True when the cached file is playing, and must outlive this render. */
  followsCachedFile: boolean
}

export function deleteRenderedFile(): AppThunk {
  return (_, __, { fileStore, playbackSession }) => {
    const { uri, previousChunkUri } = playbackSession.renderedFile ?? {}
    playbackSession.renderedFile = null
    return deleteWorkingFiles(fileStore, [uri ?? [], previousChunkUri ?? []].flat())
  }
}

/** Renders for the player. The cache holds the latest file. Resolves with its URI. */
function renderFile(
  { cacheKey, request, range, followsCachedFile }: RenderRequest,
  signal: AbortSignal,
): AppThunk<Promise<string>> {
  return async (dispatch, _, { audioEngine, fileStore, generateUuid, playbackSession }) => {
    const cached = playbackSession.renderedFile
    // The system can purge the cache directory at any time.
    if (cached?.cacheKey === cacheKey && (await fileStore.getFileInfo(cached.uri))) {
      return cached.uri
    }
    if (signal.aborted) throw new AppError('cancelled')
    if (!followsCachedFile) await dispatch(deleteRenderedFile())
    else if (cached?.previousChunkUri)
      await deleteWorkingFiles(fileStore, [cached.previousChunkUri])
    await fileStore.createDirectory('playback')

    const outputFormat = range.endMs - range.startMs > MAX_WAV_DURATION_MS ? 'm4a' : 'wav'
    const params = { ...request.params, outputFormat, keepsSourceFormat: false } as const
    const { format } = resolveOutputAudio({ ...request, params })
    const uri = fileStore.getUri('playback', `${generateUuid()}.${format}`)
    const reportProgress = (renderProgress: number): void => {
      if (!signal.aborted && !followsCachedFile) dispatch(updatePlayback({ renderProgress }))
    }
    try {
      const item = { ...request, params, outputUri: uri }
      await audioEngine.renderExcerpt(item, range, reportProgress, signal)
      if (signal.aborted) throw new AppError('cancelled')
    } catch (error) {
      await deleteWorkingFiles(fileStore, [uri])
      throw error
    }
    const previousChunkUri = followsCachedFile ? cached?.uri : undefined
    playbackSession.renderedFile = { cacheKey, uri, previousChunkUri }
    return uri
  }
}

export function prepareExcerptChunk(
  request: ItemRequest,
  range: TimeRange,
  chunkIndex: number,
  signal: AbortSignal,
): AppThunk<Promise<string>> {
  const cacheKey = JSON.stringify([request.sources.map(({ id }) => id), request.params, range])
  return renderFile({ cacheKey, request, range, followsCachedFile: chunkIndex > 0 }, signal)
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
    const range = { startMs: 0, endMs: media.durationMs }
    return dispatch(renderFile({ cacheKey: id, request, range, followsCachedFile: false }, signal))
  }
}
