import type { ItemRequest, Job, JobItem } from '@app/lib/models'
import { sumDurationsMs } from '@app/lib/outputAudio'
import type { RootState } from '@app/store'
import { createSelector } from '@reduxjs/toolkit'
import { isActiveJob } from './jobTransitions'

const selectJobs = (state: RootState): Job[] => state.jobs.jobs

export function selectJob(state: RootState, jobId: string): Job | undefined {
  return selectJobs(state).find(({ id }) => id === jobId)
}

export function selectRunningJob(state: RootState): Job | undefined {
  return selectJobs(state).find(job => job.state === 'running')
}

export function selectHasActiveJob(state: RootState): boolean {
  return selectJobs(state).some(isActiveJob)
}

/** Active jobs, and finished ones whose summary the user has not closed. Oldest first. */
export const selectOpenJobs = createSelector([selectJobs], jobs =>
  jobs.filter(job => !job.isSummaryClosed),
)

export function selectIsCancelling(state: RootState, jobId: string): boolean {
  return state.jobs.isCancelling && selectRunningJob(state)?.id === jobId
}

export function selectCanContinueInBackground(state: RootState): boolean {
  return state.jobs.canContinueInBackground
}

/** False after a relaunch or a closed summary, which both delete the source copies. */
export function selectCanRetry(state: RootState, jobId: string): boolean {
  const job = selectJob(state, jobId)
  return job !== undefined && !isActiveJob(job) && jobId in state.jobs.sourcesByJobId
}

export function selectItemProgress(state: RootState, item: JobItem): number {
  return item.state === 'processing' ? state.jobs.activeProgress : item.progress
}

export function selectItemRequest(state: RootState, job: Job, item: JobItem): ItemRequest {
  const jobSources = state.jobs.sourcesByJobId[job.id] ?? []
  const sources = item.sourceIds.flatMap(id => jobSources.find(source => source.id === id) ?? [])
  return { tool: job.tool, params: job.params, sources }
}

/** From 0 to 1, with each item weighted by its duration. */
export function selectJobProgress(state: RootState, jobId: string): number {
  const job = selectJob(state, jobId)
  if (job === undefined || !isActiveJob(job)) return 1
  let totalMs = 0
  let processedMs = 0
  for (const item of job.items) {
    const durationMs = sumDurationsMs(selectItemRequest(state, job, item).sources)
    const isSettled = item.state !== 'pending' && item.state !== 'processing'
    totalMs += durationMs
    processedMs += durationMs * (isSettled ? 1 : selectItemProgress(state, item))
  }
  return totalMs === 0 ? 0 : processedMs / totalMs
}
