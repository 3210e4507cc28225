import { saveOutputs } from '@app/modules/outputs/exportThunks'
import { useState } from 'react'
import { useAppDispatch } from './useAppStore'

interface OutputSaver {
  /** Resolves true when every output was saved. */
  save: () => Promise<boolean>
  isSaving: boolean
  /** "Saving 2 of 5…" from the moment that a directory is picked, else null. */
  progressLabel: string | null
}

export function useSaveOutputs(outputIds: string[]): OutputSaver {
  const dispatch = useAppDispatch()
  const [isSaving, setIsSaving] = useState(false)
  const [progressLabel, setProgressLabel] = useState<string | null>(null)

  function showProgress(handledCount: number): void {
    const totalCount = outputIds.length
    setProgressLabel(totalCount === 1 ? 'Saving…' : `Saving ${handledCount + 1} of ${totalCount}…`)
  }

  async function save(): Promise<boolean> {
    setIsSaving(true)
    const isSaved = await dispatch(saveOutputs(outputIds, showProgress))
    setIsSaving(false)
    setProgressLabel(null)
    return isSaved
  }

  return { save, isSaving, progressLabel }
}
