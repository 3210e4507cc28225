import { convertTimeToDrawnX, type Viewport } from '@app/lib/viewport'
import { createThemedStyles } from '@app/theme'
import type { ReactElement } from 'react'
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated'

interface PlayheadProps {
  playheadMs: SharedValue<number | null>
  viewport: DerivedValue<Viewport>
  /** The viewport's x = 0 in the parent view. */
  originX: number
}

export function Playhead({ playheadMs, viewport, originX }: PlayheadProps): ReactElement {
  const styles = useStyles()
  const position = useAnimatedStyle(() => ({
    opacity: playheadMs.get() === null ? 0 : 1,
    transform: [
      { translateX: originX + convertTimeToDrawnX(viewport.get(), playheadMs.get() ?? 0) },
    ],
  }))
  return <Animated.View style={[styles.line, position]} />
}

const useStyles = createThemedStyles(colors => ({
  line: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: -1,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}))
