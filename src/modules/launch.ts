import type { AppThunk } from '@app/store'
import { cleanDirectory } from './fileCleanup'
import { markInterrupted } from './jobs/jobTransitions'
import { restoreState } from './launchSlice'
import { showNotice } from './noticesSlice'
import { reconcileOutputs, recoverOutput } from './outputs/outputRecovery'
import { saveRecords } from './persistence/persistenceListener'
import { receiveSharedFiles } from './sharedFilesSlice'

/** Restores the stored state and repairs what a killed process left. Runs once per process. */
export function launchApp(): AppThunk {
  return async (dispatch, _, { fileStore, recordStore, shareReceiver }) => {
    const [{ stored, isComplete }, outputNames] = await Promise.all([
      recordStore.load(),
      fileStore.listFileNames('outputs').catch(() => null),
      cleanDirectory(fileStore, 'partial'),
      cleanDirectory(fileStore, 'sources'),
      cleanDirectory(fileStore, 'playback'),
    ])
    // Without a listing, no record can be shown to lack its file.
    const { outputs, unrecordedNames } = reconcileOutputs(
      stored.outputs,
      outputNames ?? stored.outputs.map(output => output.name),
    )
    const now = new Date().toISOString()
    const jobs = stored.jobs.map(job => markInterrupted(job, now))
    dispatch(restoreState({ settings: stored.settings, jobs, outputs }))
    if (!isComplete) {
      dispatch(showNotice("Some saved history or settings couldn't be read. Your files are safe."))
    }

    shareReceiver.subscribe(
      files => dispatch(receiveSharedFiles(files)),
      () => dispatch(showNotice("The shared files couldn't be opened. Try sharing them again.")),
    )
    for (const fileName of unrecordedNames) await dispatch(recoverOutput(fileName))
    await dispatch(saveRecords())
  }
}
