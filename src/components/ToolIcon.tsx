import type { ToolId } from '@app/lib/models'
import { TOOLS } from '@app/lib/tools'
import { getToolColors, METRICS, useAppTheme } from '@app/theme'
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

export function ToolIcon({ tool }: { tool: ToolId }): ReactElement {
  const { icon, hue } = TOOLS[tool]
  const toolColors = getToolColors(hue, useAppTheme().dark)
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: toolColors.tile }]}>
      <MaterialCommunityIcons name={icon} size={24} color={toolColors.icon} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: METRICS.controlRadius,
  },
})
