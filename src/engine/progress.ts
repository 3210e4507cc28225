import type { ProgressListener } from './AudioEngine'

/** Spreads one progress bar over passes whose number is not known in advance. */
export interface ProgressTracker {
  /** Returns the listener of the next pass, which covers `share` of what remains. */
  startPass(share: number): ProgressListener
  finish(): void
}

export function createProgressTracker(onProgress: ProgressListener): ProgressTracker {
  let assigned = 0
  let reported = 0

  function reportProgress(progress: number): void {
    if (progress <= reported) return
    reported = progress
    onProgress(progress)
  }

  return {
    startPass(share) {
      const start = assigned
      const width = (1 - start) * share
      assigned += width
      return progress => reportProgress(start + width * Math.min(progress, 1))
    },
    finish: () => reportProgress(1),
  }
}
