import { formatTimecode } from '@app/lib/timecodes'
import { HANDLE_WIDTH, type SelectionEdge } from '@app/lib/trimSelection'
import { convertTimeToDrawnX } from '@app/lib/viewport'
import { createThemedStyles, LIGHT_COLORS, METRICS } from '@app/theme'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { getAdjustableProps } from '../getAdjustableProps'
import { TRACK_INSET, type Timeline } from './useTimeline'

interface TrimHandleProps {
  timeline: Timeline
  edge: SelectionEdge
  /** The draft's value, which screen readers speak. */
  timeMs: number
  onAdjust: (edge: SelectionEdge, direction: 1 | -1) => void
}

/** The waveform's gesture does the dragging, so that overlapping targets go to the nearer handle. */
export function TrimHandle({ timeline, edge, timeMs, onAdjust }: TrimHandleProps): ReactElement {
  const { viewport, selection, durationMs } = timeline
  const styles = useStyles()
  const isStart = edge === 'startMs'
  const centerOffsetX = (isStart ? -HANDLE_WIDTH : HANDLE_WIDTH) / 2
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: convertTimeToDrawnX(viewport.get(), selection.get()[edge]) + centerOffsetX },
    ],
  }))
  return (
    <Animated.View
      {...getAdjustableProps({
        label: isStart ? 'Start handle' : 'End handle',
        value: Math.min(timeMs, durationMs),
        max: durationMs,
        valueText: formatTimecode(timeMs),
        onAdjust: direction => onAdjust(edge, direction),
      })}
      style={[styles.target, position]}
    >
      <View style={[styles.handle, isStart ? styles.startHandle : styles.endHandle]}>
        <View style={styles.grip} />
      </View>
    </Animated.View>
  )
}

const RADIUS = 9

const useStyles = createThemedStyles(colors => ({
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: TRACK_INSET - METRICS.touchTarget / 2,
    width: METRICS.touchTarget,
    alignItems: 'center',
  },
  handle: {
    flex: 1,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.selection,
  },
  startHandle: { borderTopLeftRadius: RADIUS, borderBottomLeftRadius: RADIUS },
  endHandle: { borderTopRightRadius: RADIUS, borderBottomRightRadius: RADIUS },
  // The handle is light in both themes.
  grip: { width: 3, height: 28, borderRadius: 2, backgroundColor: LIGHT_COLORS.text },
}))
