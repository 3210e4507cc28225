import { findOutputFormat } from '@app/lib/formats'
import type { OutputFile } from '@app/lib/models'
import { getNameKey, splitFileName } from '@app/lib/names'
import type { AppThunk } from '@app/store'
import { addOutput } from './outputsSlice'

/** Keeps one record per existing file, and lists the files that have none. */
export function reconcileOutputs(
  records: OutputFile[],
  fileNames: string[],
): { outputs: OutputFile[]; unrecordedNames: string[] } {
  const recordsByName = new Map<string, OutputFile>()
  for (const record of records) {
    const nameKey = getNameKey(record.name)
    // After a failed read a file has its own record and a rebuilt one, which has no tool.
    if (!recordsByName.get(nameKey)?.tool) recordsByName.set(nameKey, record)
  }
  return {
    outputs: fileNames.flatMap(fileName => recordsByName.get(getNameKey(fileName)) ?? []),
    unrecordedNames: fileNames.filter(fileName => !recordsByName.has(getNameKey(fileName))),
  }
}

/** Rebuilds a record from its file. A file that cannot be probed is still listed. */
export function recoverOutput(name: string): AppThunk {
  return (dispatch, _, { audioEngine, fileStore, generateUuid, outputQueue }) =>
    outputQueue.enqueue(async () => {
      const uri = fileStore.getUri('outputs', name)
      const format = findOutputFormat(splitFileName(name).extension)
      const fileInfo = await fileStore.getFileInfo(uri).catch(() => null)
      if (format === undefined || fileInfo === null) return
      const media = await audioEngine.probe(uri).catch(() => null)
      dispatch(
        addOutput({
          id: generateUuid(),
          jobItemId: null,
          name,
          format,
          sizeBytes: fileInfo.sizeBytes,
          durationMs: media?.durationMs ?? 0,
          tool: null,
          settingLabel: 'Recovered',
          peaks: [],
          createdAt: new Date(fileInfo.modifiedAtMs).toISOString(),
        }),
      )
    })
}
