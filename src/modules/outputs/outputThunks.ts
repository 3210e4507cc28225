import { formatCount } from '@app/lib/labels'
import { buildFileName, getNameKey, sanitizeBaseName, splitFileName } from '@app/lib/names'
import type { AppThunk } from '@app/store'
import { showNotice } from '../noticesSlice'
import { releaseOutputs } from '../playback/playbackThunks'
import {
  removeOutputs,
  selectOutput,
  selectOutputs,
  selectOutputsByIds,
  setOutputName,
} from './outputsSlice'

/** Keeps the extension and never overwrites. Resolves with the field's error text, or null. */
export function renameOutput(
  outputId: string,
  typedName: string,
): AppThunk<Promise<string | null>> {
  return (dispatch, getState, { fileStore, outputQueue }) =>
    outputQueue.enqueue(async () => {
      const output = selectOutput(getState(), outputId)
      if (output === undefined) return 'This file no longer exists.'
      const typed = splitFileName(typedName.trim())
      const baseName = sanitizeBaseName(
        typed.extension === output.format ? typed.baseName : typedName,
      )
      if (baseName === '') return 'Enter a name.'
      const name = buildFileName({ baseName, suffix: '', extension: output.format })
      if (name === output.name) return null
      try {
        const usedKeys = (await fileStore.listFileNames('outputs')).map(getNameKey)
        const changesOnlyCase = getNameKey(name) === getNameKey(output.name)
        if (!changesOnlyCase && usedKeys.includes(getNameKey(name)))
          return 'Another output has this name.'
        await fileStore.moveFile(
          fileStore.getUri('outputs', output.name),
          fileStore.getUri('outputs', name),
        )
      } catch {
        return "The file couldn't be renamed. Try again."
      }
      dispatch(setOutputName({ id: outputId, name }))
      // After the record has changed, no playback of the old name can start.
      await dispatch(releaseOutputs([outputId]))
      return null
    })
}

/** An output whose file cannot be deleted stays in the list. */
export function deleteOutputs(outputIds: string[]): AppThunk {
  return (dispatch, getState, { fileStore, outputQueue }) =>
    outputQueue.enqueue(async () => {
      const outputs = selectOutputsByIds(getState(), outputIds)
      const results = await Promise.allSettled(
        outputs.map(({ name }) => fileStore.deleteFile(fileStore.getUri('outputs', name))),
      )
      const deletedIds = outputs
        .filter((_, index) => results[index]?.status === 'fulfilled')
        .map(({ id }) => id)
      dispatch(removeOutputs(deletedIds))
      // After the records are gone, no new playback of these outputs can start.
      await dispatch(releaseOutputs(deletedIds))
      const failedCount = outputs.length - deletedIds.length
      if (failedCount > 0) {
        dispatch(showNotice(`${formatCount(failedCount, 'file')} couldn't be deleted. Try again.`))
      }
    })
}

/** Deletes the outputs that exist now. A running job's later outputs stay. */
export function clearOutputs(): AppThunk {
  return (dispatch, getState) =>
    dispatch(deleteOutputs(selectOutputs(getState()).map(({ id }) => id)))
}
