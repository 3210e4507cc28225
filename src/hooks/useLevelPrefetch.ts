import type { JobRequest } from '@app/lib/jobRequests'
import type { SourceFile } from '@app/lib/models'
import { prefetchLevels } from '@app/modules/playback/prefetchLevels'
import { useEffect } from 'react'
import { useAppDispatch } from './useAppStore'

/** Measures `source` while the user reads the screen, so that a preview need not wait for it. */
export function useLevelPrefetch(
  { tool, params }: JobRequest,
  source: SourceFile,
  isEnabled: boolean,
): void {
  const dispatch = useAppDispatch()
  useEffect(() => {
    if (!isEnabled) return
    const controller = new AbortController()
    void dispatch(prefetchLevels({ tool, params, sources: [source] }, controller.signal))
    return () => controller.abort()
  }, [dispatch, isEnabled, tool, params, source])
}
