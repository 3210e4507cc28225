import type { ReactElement } from 'react'
import { Text } from '../Text'

const MAX_FONT_SCALE = 1.2

/** A screen's main value, with its unit in smaller type. */
export function LargeValue({ value, unit }: { value: string; unit?: string }): ReactElement {
  return (
    <Text variant="display" color="primary" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {value}
      <Text
        variant="display"
        color="primary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ fontSize: 28 }}
      >
        {unit}
      </Text>
    </Text>
  )
}
