import { MIME_TYPES } from '@app/lib/formats'
import { formatCount } from '@app/lib/labels'
import { resolveNameCollision, splitFileName } from '@app/lib/names'
import type { PickedDirectory } from '@app/services/FilePicker'
import type { AppThunk } from '@app/store'
import { showNotice } from '../noticesSlice'
import { selectOutput } from './outputsSlice'

export function shareOutput(outputId: string): AppThunk {
  return async (dispatch, getState, { fileStore, shareSheet }) => {
    const output = selectOutput(getState(), outputId)
    if (output === undefined) return
    try {
      await shareSheet.shareFile(
        fileStore.getUri('outputs', output.name),
        MIME_TYPES[output.format],
      )
    } catch {
      dispatch(showNotice("The file couldn't be shared. Try again."))
    }
  }
}

/** Adds the name that it uses to `existingNames`. Resolves false if the copy failed. */
function saveOutput(
  outputId: string,
  directory: PickedDirectory,
  existingNames: string[],
): AppThunk<Promise<boolean>> {
  return async (_, getState, { fileStore }) => {
    const output = selectOutput(getState(), outputId)
    if (output === undefined) return false
    const name = resolveNameCollision({ ...splitFileName(output.name), suffix: '' }, existingNames)
    existingNames.push(name)
    try {
      const uri = fileStore.getUri('outputs', output.name)
      await directory.saveFile(uri, name, MIME_TYPES[output.format])
      return true
    } catch {
      return false
    }
  }
}

function describeSaveResult(savedCount: number, failedCount: number): string {
  if (failedCount === 0) return `Saved ${formatCount(savedCount, 'file')}.`
  const failure = `${formatCount(failedCount, 'file')} couldn't be saved. Check the free space, or choose another location.`
  return savedCount === 0 ? failure : `Saved ${formatCount(savedCount, 'file')}. ${failure}`
}

/**
 * "Save to…": copies outputs to a directory that the user picks, never over an existing file.
 * `onProgress` receives the number of outputs handled, from 0 once the directory is picked.
 * Resolves true when every output was saved, and false when one failed or the user cancelled.
 */
export function saveOutputs(
  outputIds: string[],
  onProgress: (handledCount: number) => void = () => undefined,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _, { filePicker }) => {
    let savedCount = 0
    try {
      const directory = await filePicker.pickDirectory()
      if (directory === null) return false
      const existingNames = await directory.listFileNames()
      for (const [index, outputId] of outputIds.entries()) {
        onProgress(index)
        if (await dispatch(saveOutput(outputId, directory, existingNames))) savedCount++
      }
    } catch {
      dispatch(showNotice("That location couldn't be opened. Choose another one."))
      return false
    }
    dispatch(showNotice(describeSaveResult(savedCount, outputIds.length - savedCount)))
    return savedCount === outputIds.length
  }
}
