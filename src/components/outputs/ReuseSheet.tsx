import { useAppDispatch } from '@app/hooks/useAppStore'
import { formatCount } from '@app/lib/labels'
import type { ToolId } from '@app/lib/models'
import { findFittingTools } from '@app/lib/tools'
import { openDraftWithOutputs } from '@app/modules/sourceFiles/draftThunks'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { ToolSheet } from '../ToolSheet'

interface ReuseSheetProps {
  outputIds: string[]
  isOpen: boolean
  onClose: () => void
}

/** "Use in another tool": opens the chosen tool with the outputs already picked. */
export function ReuseSheet({ outputIds, isOpen, onClose }: ReuseSheetProps): ReactElement {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()

  function openTool(tool: ToolId): void {
    onClose()
    navigation.navigate('FilePicker', { draftId: dispatch(openDraftWithOutputs(tool, outputIds)) })
  }

  return (
    <ToolSheet
      detail={formatCount(outputIds.length, 'file')}
      tools={findFittingTools(['audio'], outputIds.length)}
      isOpen={isOpen}
      onSelect={openTool}
      onClose={onClose}
    />
  )
}
