import { useCallback, useState } from 'react'

export interface Selection {
  /** In the order in which they were selected. */
  selectedIds: ReadonlySet<string>
  toggleId: (id: string) => void
  setIds: (ids: string[]) => void
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set())
  const setIds = useCallback((ids: string[]) => setSelectedIds(new Set(ids)), [])
  const toggleId = useCallback((id: string) => {
    setSelectedIds(previousIds => {
      const ids = new Set(previousIds)
      if (!ids.delete(id)) ids.add(id)
      return ids
    })
  }, [])
  return { selectedIds, toggleId, setIds }
}
