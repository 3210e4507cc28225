import type { RunResult } from '@app/engine/AudioEngine'
import type { ItemRequest, JobItem } from '@app/lib/models'
import { getToolSuffix, resolveNameCollision } from '@app/lib/names'
import { resolveOutputAudio } from '@app/lib/outputAudio'
import { TOOLS } from '@app/lib/tools'
import type { AppThunk } from '@app/store'
import { addOutput } from './outputsSlice'

interface FinishedItem {
  item: JobItem
  request: ItemRequest
  result: RunResult
  partialUri: string
}

/** Gives a completely written file its final name and a record. Resolves with the record's id. */
export function commitOutput(finished: FinishedItem): AppThunk<Promise<string>> {
  const { item, request, result, partialUri } = finished
  return (dispatch, getState, { fileStore, generateUuid, outputQueue }) =>
    outputQueue.enqueue(async () => {
      const fileInfo = await fileStore.getFileInfo(partialUri)
      if (fileInfo === null) throw new Error(`the engine wrote no file at ${partialUri}`)
      const { format } = resolveOutputAudio(request)
      const suffix = getToolSuffix(request.tool, getState().settings.keepNames)
      await fileStore.createDirectory('outputs')
      const name = resolveNameCollision(
        { baseName: item.name, suffix, extension: format },
        await fileStore.listFileNames('outputs'),
      )
      await fileStore.moveFile(partialUri, fileStore.getUri('outputs', name))

      const id = generateUuid()
      dispatch(
        addOutput({
          id,
          jobItemId: item.id,
          name,
          format,
          sizeBytes: fileInfo.sizeBytes,
          durationMs: Math.round(result.durationMs),
          tool: request.tool,
          settingLabel: TOOLS[request.tool].describeSetting(request.params),
          // Two digits keep the stored record small.
          peaks: result.peaks.map(peak => Number(peak.toPrecision(2))),
          createdAt: new Date().toISOString(),
        }),
      )
      return id
    })
}
