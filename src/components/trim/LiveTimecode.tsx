import { formatTimecode } from '@app/lib/timecodes'
import type { ReactElement } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated'

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput)

/**
 * Shows a time during a drag without a render: the UI thread can set the text of a `TextInput`,
 * but not of a `Text`. It is read-only, because that text would overwrite what a user types.
 */
export function LiveTimecode({
  timeMs,
  ...inputProps
}: TextInputProps & { timeMs: DerivedValue<number> }): ReactElement {
  const animatedProps = useAnimatedProps(() => {
    const text = formatTimecode(timeMs.get())
    return { text, defaultValue: text }
  })
  return <AnimatedTextInput {...inputProps} readOnly animatedProps={animatedProps} />
}
