import { pickFiles, type PickOrigin } from '@app/modules/sourceFiles/draftThunks'
import { useEffect, useState } from 'react'
import { useAppDispatch } from './useAppStore'

interface SystemPicker {
  /** Set from the request until the picked files are imported. */
  pendingOrigin: PickOrigin | null
  onPick: (origin: PickOrigin) => void
}

/** Opens one system picker at a time. `opensAtOnce` applies to the first render only. */
export function useSystemPicker({ opensAtOnce }: { opensAtOnce: boolean }): SystemPicker {
  const dispatch = useAppDispatch()
  const [pendingOrigin, setPendingOrigin] = useState<PickOrigin | null>(
    opensAtOnce ? 'files' : null,
  )
  useEffect(() => {
    if (pendingOrigin === null) return
    void dispatch(pickFiles(pendingOrigin)).finally(() => setPendingOrigin(null))
  }, [dispatch, pendingOrigin])

  return { pendingOrigin, onPick: origin => setPendingOrigin(pendingOrigin ?? origin) }
}
