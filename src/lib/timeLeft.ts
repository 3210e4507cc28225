import { formatCount } from './labels'

export interface ProgressSample {
  timeMs: number
  /** From 0 to 1. */
  progress: number
}

/** Extrapolates from the first and last samples. Null until there is progress between them. */
export function estimateTimeLeftMs(samples: ProgressSample[]): number | null {
  const first = samples.at(0)
  const last = samples.at(-1)
  if (!first || !last || last.progress <= first.progress) return null
  return ((1 - last.progress) * (last.timeMs - first.timeMs)) / (last.progress - first.progress)
}

/** Coarse on purpose, so that the text does not change with every sample. */
export function formatTimeLeft(timeLeftMs: number): string {
  const seconds = Math.round(timeLeftMs / 5000) * 5
  if (seconds <= 5) return 'A few seconds left'
  if (seconds < 60) return `About ${seconds} seconds left`
  const minutes = Math.round(seconds / 60)
  if (minutes < 90) return `About ${formatCount(minutes, 'minute')} left`
  return `About ${formatCount(Math.round(minutes / 60), 'hour')} left`
}
