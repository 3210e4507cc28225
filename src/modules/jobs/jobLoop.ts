import { AppError } from '@app/lib/errors'
import type { ItemRequest, Job, JobItem } from '@app/lib/models'
import type { AppThunk, RootState } from '@app/store'
import { deleteWorkingFiles } from '../fileCleanup'
import { classifyFailure } from '../freeSpace'
import { commitOutput } from '../outputs/commitOutput'
import { saveRecords } from '../persistence/persistenceListener'
import { deleteUnusedSources } from '../sourceFiles/sourceCleanup'
import { selectItemRequest, selectJob } from './jobSelectors'
import { finishJob, markJobRunning, setActiveProgress, updateItem } from './jobsSlice'
import { getFailureFields } from './jobTransitions'

// Nothing here may wait on a timer: Android stops JS timers while the app is in the background.

function assertRunnable(state: RootState, { sources }: ItemRequest): void {
  if (state.jobs.isCancelling) throw new AppError('cancelled')
  for (const { probeErrorCode } of sources) if (probeErrorCode) throw new AppError(probeErrorCode)
}

function processItem(job: Job, item: JobItem): AppThunk {
  return async (dispatch, getState, { audioEngine, fileStore }) => {
    const itemKey = { id: item.id, jobId: job.id }
    const request = selectItemRequest(getState(), job, item)
    const partialUri = fileStore.getUri('partial', item.id)
    dispatch(updateItem({ ...itemKey, state: 'processing' }))
    // The previous item's output and this item's state are stored before the work starts.
    await dispatch(saveRecords())
    try {
      await fileStore.createDirectory('partial')
      // No await may separate this check from `run`, or a cancellation between them would be lost.
      assertRunnable(getState(), request)
      const result = await audioEngine.run({ ...request, outputUri: partialUri }, progress =>
        dispatch(setActiveProgress(progress)),
      )
      const outputId = await dispatch(commitOutput({ item, request, result, partialUri }))
      const { wasLimited } = result
      dispatch(updateItem({ ...itemKey, state: 'done', progress: 1, outputId, wasLimited }))
    } catch (error) {
      const code = await classifyFailure(fileStore, error, 'processing_failed')
      await deleteWorkingFiles(fileStore, [partialUri])
      dispatch(updateItem({ ...itemKey, ...getFailureFields(code) }))
    }
  }
}

/** Ends a job, stores it, and deletes the source copies that a retry does not need. */
export function endJob(jobId: string): AppThunk {
  return async dispatch => {
    dispatch(finishJob({ jobId, finishedAt: new Date().toISOString() }))
    await dispatch(saveRecords())
    await dispatch(deleteUnusedSources())
  }
}

/** Processes the job's pending items after the jobs before it. Resolves when it has ended. */
export function runJob(jobId: string): AppThunk {
  return (dispatch, getState, { jobQueue, haptics }) =>
    jobQueue.enqueue(async () => {
      const job = selectJob(getState(), jobId)
      if (job?.state !== 'queued') return
      dispatch(markJobRunning(jobId))
      for (const item of job.items.filter(({ state }) => state === 'pending')) {
        if (!getState().jobs.isCancelling) await dispatch(processItem(job, item))
      }
      await dispatch(endJob(jobId))
      const outcome = selectJob(getState(), jobId)?.state
      if (outcome === 'completed' || outcome === 'partial') void haptics.playCompletion()
    })
}
