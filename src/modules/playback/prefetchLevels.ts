import type { ItemRequest } from '@app/lib/models'
import type { AppThunk } from '@app/store'
import { deleteWorkingFiles } from '../fileCleanup'

const SHORT_RANGE = { startMs: 0, endMs: 100 }

/** Renders and discards a short excerpt, which leaves the source's levels in the engine's cache. */
export function prefetchLevels(request: ItemRequest, signal: AbortSignal): AppThunk {
  return async (_, __, { audioEngine, fileStore, generateUuid }) => {
    const params = { ...request.params, outputFormat: 'wav', keepsSourceFormat: false } as const
    const outputUri = fileStore.getUri('playback', generateUuid())
    try {
      await fileStore.createDirectory('playback')
      await audioEngine.renderExcerpt(
        { ...request, params, outputUri },
        SHORT_RANGE,
        () => {},
        signal,
      )
    } catch {
      // The preview or the job meets the same failure, and reports it.
    }
    await deleteWorkingFiles(fileStore, [outputUri])
  }
}
