import type { Job } from '@app/lib/models'
import { createSerialQueue } from '@app/lib/serialQueue'
import { TOOLS } from '@app/lib/tools'
import type { BackgroundStatus, BackgroundSummary } from '@app/services/BackgroundJob'
import type { AppThunk, RootState, StartListening } from '@app/store'
import { saveRecords } from '../persistence/persistenceListener'
import { describePosition, summarizeJob } from './jobLabels'
import { selectJob, selectJobProgress, selectRunningJob } from './jobSelectors'
import { setCanContinueInBackground } from './jobsSlice'
import { cancelJob } from './jobThunks'
import { isActiveJob } from './jobTransitions'

function selectCurrentJob(state: RootState): Job | undefined {
  return selectRunningJob(state) ?? state.jobs.jobs.find(isActiveJob)
}

function selectStatus(state: RootState): BackgroundStatus | null {
  const job = selectCurrentJob(state)
  if (job === undefined) return null
  return {
    title: TOOLS[job.tool].progressTitle,
    text: describePosition(job),
    progress: selectJobProgress(state, job.id),
  }
}

function getSummary(job: Job | undefined): BackgroundSummary | null {
  if (job === undefined || job.state === 'cancelled') return null
  const isSuccess = job.state === 'completed'
  return { title: `${TOOLS[job.tool].shortTitle} finished`, text: summarizeJob(job), isSuccess }
}

function startBackgroundJob(status: BackgroundStatus): AppThunk {
  return async (dispatch, getState, { backgroundJob }) => {
    const canContinue = await backgroundJob
      .start(status, {
        onCancel: () => {
          const job = selectCurrentJob(getState())
          if (job) void dispatch(cancelJob(job.id))
        },
        onExpire: () => dispatch(setCanContinueInBackground(false)),
      })
      .catch(() => false)
    dispatch(setCanContinueInBackground(canContinue))
  }
}

function hasStatusChanged(state: RootState, previousState: RootState): boolean {
  const status = selectStatus(state)
  const previousStatus = selectStatus(previousState)
  return status?.text !== previousStatus?.text || status?.progress !== previousStatus?.progress
}

/**
 * Holds one background job from the first queued job to the end of the last one: Android lets an
 * app start its service only in the foreground.
 */
export function listenForBackgroundJob(startListening: StartListening): void {
  const callQueue = createSerialQueue()
  startListening({
    predicate: (_, state, previousState) =>
      state.jobs !== previousState.jobs && hasStatusChanged(state, previousState),
    effect: async (_, { dispatch, getState, getOriginalState, extra: { backgroundJob } }) => {
      const previousJob = selectCurrentJob(getOriginalState())
      const state = getState()
      const status = selectStatus(state)
      const call = callQueue.enqueue(async () => {
        if (status && !previousJob) return dispatch(startBackgroundJob(status))
        if (status) return backgroundJob.update(status)
        // The system can suspend the process as soon as the background job finishes.
        await dispatch(saveRecords())
        return backgroundJob.finish(getSummary(previousJob && selectJob(state, previousJob.id)))
      })
      // A failed notification must not affect the job.
      await call.catch(() => undefined)
    },
  })
}
