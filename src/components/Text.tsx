import { TEXT_STYLES, useAppTheme, type ColorName, type TextVariant } from '@app/theme'
import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  /** Defaults to `secondaryText` for `detail` and `caption`, else to `text`. */
  color?: ColorName
  isCentered?: boolean
}

export function Text({
  variant = 'body',
  color = variant === 'detail' || variant === 'caption' ? 'secondaryText' : 'text',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useAppTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        // Without `left`, an Arabic or Hebrew file name would move to the far side of its row.
        { color: colors[color], textAlign: isCentered ? 'center' : 'left' },
        style,
      ]}
    />
  )
}
