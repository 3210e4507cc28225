import { getRequiredFreeBytes } from '@app/lib/estimates'
import { createItemRequests, findRunBlocker, type JobRequest } from '@app/lib/jobRequests'
import type { ItemRequest, Job } from '@app/lib/models'
import { createMergedBaseName, splitFileName } from '@app/lib/names'
import { TOOLS } from '@app/lib/tools'
import type { AppThunk } from '@app/store'
import { findStorageShortage } from '../freeSpace'
import { showNotice } from '../noticesSlice'
import { deleteUnusedSources } from '../sourceFiles/sourceCleanup'
import {
  selectDraft,
  selectIsImporting,
  selectJobRequest,
  setDraftStatus,
} from '../sourceFiles/sourceFilesSlice'
import { endJob, runJob } from './jobLoop'
import { selectCanRetry, selectItemRequest, selectJob } from './jobSelectors'
import { addJob, markCancelling, markSummaryClosed, requeueFailedItems } from './jobsSlice'

export type StartJobResult =
  /** `ended` resolves when the job has ended and is stored. */
  | { outcome: 'started'; jobId: string; ended: Promise<void> }
  | { outcome: 'blocked'; message: string }
  /** The draft is not ready, or an earlier tap on Run has already submitted it. */
  | { outcome: 'ignored' }

function getItemName({ tool, sources: [source] }: ItemRequest, createdAt: Date): string {
  if (TOOLS[tool].combinesSources || source === undefined) return createMergedBaseName(createdAt)
  return source.probeError ? source.originalName : splitFileName(source.originalName).baseName
}

function createJob(request: JobRequest, generateUuid: () => string): Job {
  const jobId = generateUuid()
  const createdAt = new Date()
  return {
    id: jobId,
    tool: request.tool,
    params: request.params,
    state: 'queued',
    createdAt: createdAt.toISOString(),
    finishedAt: null,
    isSummaryClosed: false,
    items: createItemRequests(request).map(itemRequest => ({
      id: generateUuid(),
      jobId,
      sourceIds: itemRequest.sources.map(source => source.id),
      name: getItemName(itemRequest, createdAt),
      state: 'pending',
      progress: 0,
      errorCode: null,
      errorMessage: null,
      outputId: null,
      wasLimited: false,
    })),
  }
}

/** Run: turns the draft into a job. Resolves once the job is queued. */
export function startJob(): AppThunk<Promise<StartJobResult>> {
  return async (dispatch, getState, { fileStore, generateUuid }) => {
    const draft = selectDraft(getState())
    const request = selectJobRequest(getState())
    if (draft?.status !== 'editing' || request === null || selectIsImporting(getState())) {
      return { outcome: 'ignored' }
    }
    dispatch(setDraftStatus({ id: draft.id, status: 'submitting' }))
    const message =
      findRunBlocker(request) ??
      (await findStorageShortage(fileStore, getRequiredFreeBytes(createItemRequests(request))))
    // A draft that was discarded during the check has lost its copies.
    if (selectDraft(getState())?.id !== draft.id) return { outcome: 'ignored' }
    if (message !== null) {
      dispatch(setDraftStatus({ id: draft.id, status: 'editing' }))
      return { outcome: 'blocked', message }
    }
    const job = createJob(request, generateUuid)
    dispatch(addJob({ job, sources: request.sources }))
    dispatch(setDraftStatus({ id: draft.id, status: 'submitted' }))
    return { outcome: 'started', jobId: job.id, ended: dispatch(runJob(job.id)) }
  }
}

export function cancelJob(jobId: string): AppThunk {
  return async (dispatch, getState, { audioEngine }) => {
    const jobState = selectJob(getState(), jobId)?.state
    if (jobState === 'queued') await dispatch(endJob(jobId))
    if (jobState === 'running') {
      dispatch(markCancelling())
      audioEngine.cancel()
    }
  }
}

/** Runs the job's failed items again. Resolves when the job has ended. */
export function retryFailedItems(jobId: string): AppThunk {
  return async (dispatch, getState, { fileStore }) => {
    const job = selectJob(getState(), jobId)
    if (job === undefined || !selectCanRetry(getState(), jobId)) return
    const requests = job.items
      .filter(item => item.state === 'error')
      .map(item => selectItemRequest(getState(), job, item))
    const shortage = await findStorageShortage(fileStore, getRequiredFreeBytes(requests))
    if (shortage !== null) {
      dispatch(showNotice(shortage))
    } else if (selectCanRetry(getState(), jobId)) {
      dispatch(requeueFailedItems(jobId))
      await dispatch(runJob(jobId))
    }
  }
}

/** Called when the user leaves Progress. Does nothing while the job is active. */
export function closeSummary(jobId: string): AppThunk {
  return async dispatch => {
    dispatch(markSummaryClosed(jobId))
    await dispatch(deleteUnusedSources())
  }
}
