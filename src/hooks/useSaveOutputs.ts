import { saveOutputs } from '@app/modules/outputs/exportThunks'
import { useEffect, useRef, useState } from 'react'
import { useAppDispatch } from './useAppStore'

interface OutputSaver {
  /** Does nothing while a save is in progress. */
  save: () => void
  isSaving: boolean
  /** "Saving 2 of 5…" from the moment that a directory is picked, else null. */
  progressLabel: string | null
}

/** Saving continues after an unmount, but `onEnd` is then not called. */
export function useSaveOutputs(
  outputIds: string[],
  onEnd?: (wereAllSaved: boolean) => void,
): OutputSaver {
  const dispatch = useAppDispatch()
  const onEndRef = useRef(onEnd)
  const [isSaving, setIsSaving] = useState(false)
  const [progressLabel, setProgressLabel] = useState<string | null>(null)

  useEffect(() => {
    onEndRef.current = onEnd
    return () => {
      onEndRef.current = undefined
    }
  }, [onEnd])

  function showProgress(handledCount: number): void {
    const totalCount = outputIds.length
    setProgressLabel(totalCount === 1 ? 'Saving…' : `Saving ${handledCount + 1} of ${totalCount}…`)
  }

  function save(): void {
    if (isSaving) return
    setIsSaving(true)
    void dispatch(saveOutputs(outputIds, showProgress)).then(wereAllSaved => {
      setIsSaving(false)
      setProgressLabel(null)
      onEndRef.current?.(wereAllSaved)
    })
  }

  return { save, isSaving, progressLabel }
}
