import type { Job, JobItem, SourceFile } from '@app/lib/models'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { restoreState } from '../launchSlice'
import { getOutcome, isActiveJob } from './jobTransitions'

const MAX_FINISHED_JOB_COUNT = 50

export interface JobsState {
  /** Oldest first. This is the only part that is stored. */
  jobs: Job[]
  /** The copies that a job still needs: all while it is active, then those of its failed items. */
  sourcesByJobId: Record<string, SourceFile[]>
  /** The progress of the one item that is processing. */
  activeProgress: number
  /** True from Cancel until the running job has stopped. */
  isCancelling: boolean
  /** False when processing pauses in the background, so that the user must keep the app open. */
  canContinueInBackground: boolean
}

const initialState: JobsState = {
  jobs: [],
  sourcesByJobId: {},
  activeProgress: 0,
  isCancelling: false,
  canContinueInBackground: true,
}

function findJob(state: JobsState, jobId: string): Job | undefined {
  return state.jobs.find(({ id }) => id === jobId)
}

function releaseUnneededSources(state: JobsState, job: Job): void {
  const retryIds = job.items.flatMap(item => (item.state === 'error' ? item.sourceIds : []))
  const sources = state.sourcesByJobId[job.id]?.filter(({ id }) => retryIds.includes(id)) ?? []
  if (sources.length > 0) state.sourcesByJobId[job.id] = sources
  else delete state.sourcesByJobId[job.id]
}

function dropOldJobs(state: JobsState): void {
  const oldJobs = state.jobs.filter(job => !isActiveJob(job)).slice(0, -MAX_FINISHED_JOB_COUNT)
  oldJobs.forEach(job => delete state.sourcesByJobId[job.id])
  state.jobs = state.jobs.filter(job => !oldJobs.includes(job))
}

export const jobsSlice = createSlice({
  name: 'jobs',
  initialState,
  reducers: {
    addJob(state, { payload }: PayloadAction<{ job: Job; sources: SourceFile[] }>) {
      state.jobs.push(payload.job)
      state.sourcesByJobId[payload.job.id] = payload.sources
    },
    markJobRunning(state, { payload: jobId }: PayloadAction<string>) {
      const job = findJob(state, jobId)
      if (job) job.state = 'running'
    },
    updateItem(
      state,
      { payload }: PayloadAction<Partial<JobItem> & Pick<JobItem, 'id' | 'jobId'>>,
    ) {
      const item = findJob(state, payload.jobId)?.items.find(({ id }) => id === payload.id)
      if (item) Object.assign(item, payload)
      state.activeProgress = 0
    },
    setActiveProgress(state, { payload: progress }: PayloadAction<number>) {
      state.activeProgress = progress
    },
    markCancelling(state) {
      state.isCancelling = true
    },
    /** Items that are still pending become cancelled. */
    finishJob(state, { payload }: PayloadAction<{ jobId: string; finishedAt: string }>) {
      const job = findJob(state, payload.jobId)
      if (!job) return
      const wasCancelled = job.state === 'queued' || state.isCancelling
      if (job.state === 'running') state.isCancelling = false
      for (const item of job.items) if (item.state === 'pending') item.state = 'cancelled'
      const hasCancelledItem = job.items.some(item => item.state === 'cancelled')
      job.state = wasCancelled && hasCancelledItem ? 'cancelled' : getOutcome(job)
      job.finishedAt = payload.finishedAt
      releaseUnneededSources(state, job)
      dropOldJobs(state)
    },
    requeueFailedItems(state, { payload: jobId }: PayloadAction<string>) {
      const job = findJob(state, jobId)
      if (!job) return
      for (const item of job.items.filter(({ state }) => state === 'error')) {
        Object.assign(item, { state: 'pending', errorCode: null, errorMessage: null })
      }
      job.state = 'queued'
      job.finishedAt = null
    },
    markSummaryClosed(state, { payload: jobId }: PayloadAction<string>) {
      const job = findJob(state, jobId)
      if (!job || isActiveJob(job)) return
      job.isSummaryClosed = true
      delete state.sourcesByJobId[jobId]
    },
    setCanContinueInBackground(state, { payload: canContinue }: PayloadAction<boolean>) {
      state.canContinueInBackground = canContinue
    },
  },
  extraReducers: builder =>
    builder.addCase(restoreState, (state, { payload }) => {
      state.jobs = [...payload.jobs].sort((a, b) => a.createdAt.localeCompare(b.createdAt))
    }),
})

export const {
  addJob,
  markJobRunning,
  updateItem,
  setActiveProgress,
  markCancelling,
  finishJob,
  requeueFailedItems,
  markSummaryClosed,
  setCanContinueInBackground,
} = jobsSlice.actions
