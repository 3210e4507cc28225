import { createThemedStyles, METRICS, useAppTheme, type ColorName } from '@app/theme'
import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

const LABEL_COLORS = {
  filled: 'onPrimary',
  outlined: 'primary',
  dashed: 'primary',
  text: 'primary',
  destructive: 'onError',
} satisfies Record<string, ColorName>

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  variant?: keyof typeof LABEL_COLORS
  icon?: IconName
  /** Shows a spinner in place of the icon. The button stays enabled. */
  isBusy?: boolean
}

export function Button({
  label,
  variant = 'filled',
  icon,
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles()
  const { colors } = useAppTheme()
  const color = LABEL_COLORS[variant]
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={22} color={color} />}
      <Text
        variant={variant === 'text' ? 'strong' : 'button'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: METRICS.pagePadding,
    paddingVertical: 6,
    borderRadius: 26,
  },
  label: { flexShrink: 1 },
  filled: { backgroundColor: colors.primary },
  destructive: { backgroundColor: colors.error },
  outlined: { borderWidth: 1, borderColor: colors.primary },
  dashed: {
    minHeight: 56,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: METRICS.cardRadius,
  },
  text: { minHeight: METRICS.touchTarget, paddingHorizontal: METRICS.gap },
}))
