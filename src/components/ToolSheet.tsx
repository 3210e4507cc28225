import type { ToolId } from '@app/lib/models'
import { TOOLS } from '@app/lib/tools'
import type { ReactElement } from 'react'
import { RowGroup } from './Card'
import { Row } from './Row'
import { Sheet } from './Sheet'
import { ToolIcon } from './ToolIcon'

interface ToolSheetProps {
  detail: string
  tools: ToolId[]
  isOpen: boolean
  onSelect: (tool: ToolId) => void
  onClose: () => void
}

export function ToolSheet({ tools, onSelect, ...sheetProps }: ToolSheetProps): ReactElement {
  return (
    <Sheet title="Choose a tool" {...sheetProps}>
      <RowGroup>
        {tools.map(tool => (
          <Row
            key={tool}
            title={TOOLS[tool].title}
            detail={TOOLS[tool].description}
            leading={<ToolIcon tool={tool} />}
            onPress={() => onSelect(tool)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
