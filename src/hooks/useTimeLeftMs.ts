import { estimateTimeLeftMs, type ProgressSample } from '@app/lib/timeLeft'
import { selectJobProgress } from '@app/modules/jobs/jobSelectors'
import { useEffect, useState } from 'react'
import { useAppStore } from './useAppStore'

const SAMPLE_INTERVAL_MS = 1000
const MAX_SAMPLE_COUNT = 20

/** The running job's remaining time at its recent rate. Null until a rate is known. */
export function useTimeLeftMs(jobId: string): number | null {
  const store = useAppStore()
  const [timeLeftMs, setTimeLeftMs] = useState<number | null>(null)
  useEffect(() => {
    const samples: ProgressSample[] = []
    function addSample(): void {
      samples.push({ timeMs: Date.now(), progress: selectJobProgress(store.getState(), jobId) })
      if (samples.length > MAX_SAMPLE_COUNT) samples.shift()
    }
    addSample()
    const timer = setInterval(() => {
      addSample()
      setTimeLeftMs(estimateTimeLeftMs(samples))
    }, SAMPLE_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [jobId, store])
  return timeLeftMs
}
