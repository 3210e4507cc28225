import { TOOL_IDS, type ToolId } from '@app/lib/models'
import { TOOLS } from '@app/lib/tools'
import { createThemedStyles, METRICS } from '@app/theme'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Text } from '../Text'
import { ToolIcon } from '../ToolIcon'
import { Touchable } from '../Touchable'

/** From this width, a landscape window has four columns and a portrait one has larger tiles. */
const MIN_WIDE_WIDTH = 640

export function ToolGrid({ onSelect }: { onSelect: (tool: ToolId) => void }): ReactElement {
  const styles = useStyles()
  const { width, height, fontScale } = useWindowDimensions()
  const isWide = width / fontScale >= MIN_WIDE_WIDTH
  const cellWidth = isWide && width > height ? '25%' : '50%'
  const hasLargeTiles = isWide && width <= height
  return (
    <View style={styles.grid}>
      {TOOL_IDS.map(tool => (
        <View key={tool} style={[styles.cell, { width: cellWidth }]}>
          <Touchable
            aria-label={`${TOOLS[tool].title}, ${TOOLS[tool].description}`}
            onPress={() => onSelect(tool)}
            style={[styles.tile, hasLargeTiles && styles.largeTile]}
          >
            <ToolIcon tool={tool} />
            <Text
              variant={hasLargeTiles ? 'title' : 'subheading'}
              maxFontSizeMultiplier={1.5}
              style={styles.title}
            >
              {TOOLS[tool].title}
            </Text>
            <Text variant={hasLargeTiles ? 'body' : 'detail'} color="secondaryText">
              {TOOLS[tool].description}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -METRICS.gap / 2 },
  cell: { padding: METRICS.gap / 2 },
  tile: {
    flexGrow: 1,
    padding: METRICS.cardPadding,
    paddingRight: 6,
    borderRadius: METRICS.cardRadius,
    backgroundColor: colors.card,
  },
  largeTile: { padding: 2 * METRICS.cardPadding },
  title: { marginTop: 9, marginBottom: 1 },
}))
