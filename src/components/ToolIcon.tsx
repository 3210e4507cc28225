import type { ToolId } from '@app/lib/models'
import { TOOLS } from '@app/lib/tools'
import { getToolColors, useAppTheme } from '@app/theme'
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'
import { Badge } from './Badge'

export function ToolIcon({ tool }: { tool: ToolId }): ReactElement {
  const { icon, hue } = TOOLS[tool]
  const toolColors = getToolColors(hue, useAppTheme().dark)
  return (
    <Badge aria-hidden style={{ backgroundColor: toolColors.tile }}>
      <MaterialCommunityIcons name={icon} size={24} color={toolColors.icon} />
    </Badge>
  )
}
