import { createThemedStyles, METRICS, useAppTheme } from '@app/theme'
import type { ReactElement } from 'react'
import { ActivityIndicator, View, type ViewProps } from 'react-native'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

// The 40-point tiles that lead a row.

const TONE_BACKGROUNDS = {
  primary: 'control',
  secondaryText: 'control',
  success: 'successContainer',
  warning: 'warningContainer',
  error: 'errorContainer',
} as const

export type BadgeTone = keyof typeof TONE_BACKGROUNDS

export function Badge({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().tile, style]} />
}

interface IconBadgeProps {
  icon: IconName
  tone?: BadgeTone
  shape?: 'tile' | 'circle' | 'largeCircle'
}

export function IconBadge({
  icon,
  tone = 'primary',
  shape = 'tile',
}: IconBadgeProps): ReactElement {
  const styles = useStyles()
  const backgroundColor = useAppTheme().colors[TONE_BACKGROUNDS[tone]]
  return (
    <Badge style={[styles[shape], { backgroundColor }]}>
      <Icon name={icon} size={shape === 'largeCircle' ? 42 : 22} color={tone} />
    </Badge>
  )
}

export function FormatBadge({ format }: { format: string }): ReactElement {
  return (
    <Badge>
      <Text
        variant="badge"
        color="primary"
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
      >
        {format.toUpperCase()}
      </Text>
    </Badge>
  )
}

export function SpinnerBadge(): ReactElement {
  const { colors } = useAppTheme()
  return (
    <Badge aria-hidden>
      <ActivityIndicator color={colors.primary} />
    </Badge>
  )
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: METRICS.controlRadius,
    backgroundColor: colors.control,
  },
  circle: { borderRadius: 20 },
  largeCircle: { width: 80, height: 80, borderRadius: 40 },
}))
