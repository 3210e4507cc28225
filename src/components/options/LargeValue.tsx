import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from '../Text'

const MAX_FONT_SCALE = 1.2

/** A screen's main value, with its unit in smaller type. */
export function LargeValue({ value, unit }: { value: string; unit?: string }): ReactElement {
  return (
    <Text
      variant="display"
      color="primary"
      isCentered
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.value}
    >
      {value}
      <Text
        variant="display"
        color="primary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.unit}
      >
        {unit}
      </Text>
    </Text>
  )
}

const styles = StyleSheet.create({
  // Vollkorn's figures sit high in their line.
  value: { marginTop: 4, marginBottom: -8 },
  unit: { fontSize: 28 },
})
