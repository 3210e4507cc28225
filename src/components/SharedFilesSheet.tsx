import { useAppDispatch, useAppSelector } from '@app/hooks/useAppStore'
import { formatCount } from '@app/lib/labels'
import {
  dismissSharedFiles,
  openSharedFiles,
  selectSharedFiles,
  selectToolsForSharedFiles,
} from '@app/modules/sharedFilesSlice'
import type { ReactElement } from 'react'
import { ToolSheet } from './ToolSheet'

interface SharedFilesSheetProps {
  onDraftOpened: (draftId: string) => void
}

/** Opens over any screen when another app shares files with this one. */
export function SharedFilesSheet({ onDraftOpened }: SharedFilesSheetProps): ReactElement {
  const dispatch = useAppDispatch()
  const files = useAppSelector(selectSharedFiles)
  const tools = useAppSelector(selectToolsForSharedFiles)
  return (
    <ToolSheet
      detail={(files.length === 1 ? files[0]?.name : null) ?? formatCount(files.length, 'file')}
      tools={tools}
      isOpen={files.length > 0}
      onSelect={tool => onDraftOpened(dispatch(openSharedFiles(tool)))}
      onClose={() => dispatch(dismissSharedFiles())}
    />
  )
}
