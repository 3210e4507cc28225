// The texts that the screens and the notification share.

import type { Job } from '@app/lib/models'
import { countItems } from './jobTransitions'

/** "2 succeeded, 1 failed", and the cancelled items if there are any. */
export function summarizeJob(job: Job): string {
  const summary = `${countItems(job, 'done')} succeeded, ${countItems(job, 'error')} failed`
  const cancelledCount = countItems(job, 'cancelled')
  return cancelledCount === 0 ? summary : `${summary}, ${cancelledCount} cancelled`
}

/** "File 3 of 4". */
export function describePosition({ items }: Job): string {
  const nextIndex = items.findIndex(({ state }) => state === 'processing' || state === 'pending')
  return `File ${nextIndex === -1 ? items.length : nextIndex + 1} of ${items.length}`
}
