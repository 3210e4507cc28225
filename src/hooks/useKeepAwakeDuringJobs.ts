import { selectHasActiveJob } from '@app/modules/jobs/jobSelectors'
import { useEffect } from 'react'
import { useAppSelector } from './useAppStore'
import { useServices } from './useServices'

export function useKeepAwakeDuringJobs(): void {
  const { keepAwake } = useServices()
  const hasActiveJob = useAppSelector(selectHasActiveJob)
  useEffect(() => {
    if (!hasActiveJob) return
    // Both calls reject on Android once the activity is destroyed, when no screen is left to keep on.
    keepAwake.activate().catch(() => undefined)
    return () => void keepAwake.deactivate().catch(() => undefined)
  }, [hasActiveJob, keepAwake])
}
