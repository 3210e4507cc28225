import type { Job } from '@app/lib/models'
import type { BadgeTone } from '../Badge'
import type { IconName } from '../Icon'

interface JobOutcome {
  title: string
  icon: IconName
  tone: BadgeTone
}

export function wasInterrupted(job: Job): boolean {
  return job.items.some(item => item.errorCode === 'interrupted')
}

/** Loudness lowers peaks smoothly, as most speech needs. Only Gain cuts them off audibly. */
export function canDistort(job: Job): boolean {
  return job.params.volumeMode !== 'loudness'
}

/** How a finished job is presented. */
export function describeOutcome(job: Job): JobOutcome {
  if (wasInterrupted(job))
    return { title: 'Stopped early', icon: 'exclamation-thick', tone: 'warning' }
  switch (job.state) {
    case 'completed':
      return { title: 'All done', icon: 'check-bold', tone: 'success' }
    case 'partial':
      return { title: 'Partly done', icon: 'exclamation-thick', tone: 'warning' }
    case 'cancelled':
      return { title: 'You cancelled this run', icon: 'cancel', tone: 'secondaryText' }
    default:
      return { title: 'That didn’t work', icon: 'exclamation-thick', tone: 'error' }
  }
}
