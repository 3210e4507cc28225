import { formatTickLabel, getTickRange, listTickTimes } from '@app/lib/rulerTicks'
import { convertTimeToDrawnX } from '@app/lib/viewport'
import { createThemedStyles } from '@app/theme'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { Text } from '../Text'
import { TRACK_INSET, type Timeline } from './useTimeline'
import { useViewportValue } from './useViewportValue'

const LABEL_WIDTH = 72
/** A label fades over this distance, in points, before the card's edge would clip it. */
const FADE_DISTANCE = 10

interface TickProps extends Pick<Timeline, 'viewport'> {
  timeMs: number
  label: string
}

function Tick({ viewport, timeMs, label }: TickProps): ReactElement {
  const styles = useStyles()
  const position = useAnimatedStyle(() => {
    const x = convertTimeToDrawnX(viewport.get(), timeMs)
    const overflow = Math.max(0, -x, x - viewport.get().width)
    return { opacity: Math.max(0, 1 - overflow / FADE_DISTANCE), transform: [{ translateX: x }] }
  })
  return (
    <Animated.View style={[styles.tick, position]}>
      <Text variant="caption" maxFontSizeMultiplier={1.1} numberOfLines={1}>
        {label}
      </Text>
      <View style={styles.mark} />
    </Animated.View>
  )
}

export function TimeRuler({ timeline }: { timeline: Timeline }): ReactElement {
  const styles = useStyles()
  const range = useViewportValue(timeline, getTickRange)
  return (
    <View aria-hidden style={styles.ruler}>
      {listTickTimes(range, timeline.durationMs).map(timeMs => (
        <Tick
          key={timeMs}
          viewport={timeline.viewport}
          timeMs={timeMs}
          label={formatTickLabel(timeMs, range.stepMs)}
        />
      ))}
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  ruler: { height: 34, overflow: 'hidden' },
  tick: {
    position: 'absolute',
    bottom: 2,
    left: TRACK_INSET - LABEL_WIDTH / 2,
    width: LABEL_WIDTH,
    alignItems: 'center',
  },
  mark: { width: 1, height: 4, backgroundColor: colors.waveform },
}))
