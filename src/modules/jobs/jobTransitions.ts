import { ERROR_MESSAGES, type ErrorCode } from '@app/lib/errors'
import type { ItemState, Job, JobItem, JobState } from '@app/lib/models'

export function isActiveJob(job: Job): boolean {
  return job.state === 'queued' || job.state === 'running'
}

export function countItems(job: Job, state: ItemState): number {
  return job.items.filter(item => item.state === state).length
}

export function getFailureFields(
  code: ErrorCode,
): Pick<JobItem, 'state' | 'errorCode' | 'errorMessage'> {
  return code === 'cancelled'
    ? { state: 'cancelled', errorCode: null, errorMessage: null }
    : { state: 'error', errorCode: code, errorMessage: ERROR_MESSAGES[code] }
}

/** The final state of a job that the user did not cancel. */
export function getOutcome(job: Job): JobState {
  const doneCount = countItems(job, 'done')
  if (doneCount === job.items.length) return 'completed'
  return doneCount > 0 ? 'partial' : 'failed'
}

/** Ends a job that was active when the process died. Returns any other job unchanged. */
export function markInterrupted(job: Job, finishedAt: string): Job {
  if (!isActiveJob(job)) return job
  const items = job.items.map(item => {
    if (item.state === 'processing') return { ...item, ...getFailureFields('interrupted') }
    return item.state === 'pending' ? { ...item, ...getFailureFields('cancelled') } : item
  })
  const state = job.state === 'queued' ? 'cancelled' : getOutcome({ ...job, items })
  return { ...job, items, state, finishedAt }
}
