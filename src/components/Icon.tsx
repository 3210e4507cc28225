import { useAppTheme, type ColorName } from '@app/theme'
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color = 'secondaryText' }: IconProps): ReactElement {
  const { colors } = useAppTheme()
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />
}
