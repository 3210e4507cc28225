import type { ReactElement } from 'react'
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated'
import { Path, type PathProps } from 'react-native-svg'

const ReanimatedPath = Animated.createAnimatedComponent(Path)

/** An SVG path whose data changes on the UI thread. */
export function AnimatedPath({
  data,
  ...pathProps
}: PathProps & { data: DerivedValue<string> }): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: data.get() }))
  return (
    <ReanimatedPath
      fill="none"
      strokeLinecap="round"
      {...pathProps}
      animatedProps={animatedProps}
    />
  )
}
