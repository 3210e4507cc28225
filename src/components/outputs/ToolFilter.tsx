import { useContentPadding } from '@app/hooks/useContentPadding'
import { TOOL_IDS, type ToolId } from '@app/lib/models'
import { TOOLS } from '@app/lib/tools'
import { createThemedStyles } from '@app/theme'
import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { Text } from '../Text'
import { Touchable } from '../Touchable'

interface ToolFilterProps {
  /** Null shows the outputs of all tools. */
  value: ToolId | null
  onChange: (tool: ToolId | null) => void
}

export function ToolFilter({ value, onChange }: ToolFilterProps): ReactElement {
  const styles = useStyles()
  const padding = useContentPadding()
  return (
    <View role="radiogroup" aria-label="Filter by tool">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.chips, padding]}
      >
        {[null, ...TOOL_IDS].map(tool => (
          <Touchable
            key={tool ?? 'all'}
            role="radio"
            aria-checked={tool === value}
            onPress={() => onChange(tool)}
            style={styles.target}
          >
            <View style={[styles.chip, tool === value && styles.selectedChip]}>
              <Text variant="label" color={tool === value ? 'onPrimary' : 'text'} isCentered>
                {tool === null ? 'All' : TOOLS[tool].shortTitle}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  chips: { gap: 8, paddingTop: 10, paddingBottom: 2 },
  target: { justifyContent: 'center' },
  chip: {
    // At 390 points, the sixth chip shows at the edge, so that the row looks scrollable.
    paddingHorizontal: 13,
    paddingVertical: 9,
    borderRadius: 28,
    backgroundColor: colors.card,
  },
  selectedChip: { backgroundColor: colors.primary },
}))
