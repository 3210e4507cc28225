import { METRICS } from '@app/theme'
import type { ReactElement } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a role, the minimum touch target, pressed and disabled states. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  )
}

/** Extends the touch area of a control inside it. Screen readers see only that control. */
export function TouchArea(props: TouchableProps): ReactElement {
  return <Touchable role={undefined} accessible={false} tabIndex={-1} {...props} />
}

const styles = StyleSheet.create({
  target: { minHeight: METRICS.touchTarget, minWidth: METRICS.touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
})
