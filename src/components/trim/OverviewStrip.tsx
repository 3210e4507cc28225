import { buildWindowPath, selectBars } from '@app/lib/selectionShapes'
import { centerViewport, convertXToTime } from '@app/lib/viewport'
import { buildBarsPath, listBars, type Waveform } from '@app/lib/waveformBars'
import { METRICS, useAppTheme } from '@app/theme'
import { useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useDerivedValue } from 'react-native-reanimated'
import { G, Path, Svg } from 'react-native-svg'
import { AnimatedPath } from './AnimatedPath'
import { Playhead } from './Playhead'
import { TRACK_INSET, type Timeline } from './useTimeline'

interface OverviewStripProps {
  timeline: Timeline
  waveform: Waveform
}

const ORIGIN_X = 18
const BAR_WIDTH = 1.6
const BAR_HALF_HEIGHT = 12
const WINDOW_HALF_HEIGHT = 17
const BAR_LAYOUT = { pitch: 2.8, margin: 0 }
const NO_FADES = { fadeInMs: 0, fadeOutMs: 0 }

/** The whole file, with a frame around the viewport. A tap or a drag moves the viewport. */
export function OverviewStrip({ timeline, waveform }: OverviewStripProps): ReactElement {
  const { durationMs, trackWidth, viewport, viewStartMs, selection, playheadMs } = timeline
  const { colors } = useAppTheme()
  const cardWidth = trackWidth + 2 * TRACK_INSET
  const strip = useMemo(
    () => ({ startMs: 0, spanMs: durationMs, width: cardWidth - 2 * ORIGIN_X }),
    [durationMs, cardWidth],
  )
  const bars = useMemo(() => listBars(waveform, strip, BAR_LAYOUT), [waveform, strip])
  const stripViewport = useDerivedValue(() => strip)
  const selectedPath = useDerivedValue(() =>
    buildBarsPath(selectBars(bars, selection.get(), NO_FADES), BAR_HALF_HEIGHT),
  )
  const windowPath = useDerivedValue(() =>
    buildWindowPath(viewport.get(), strip, WINDOW_HALF_HEIGHT),
  )

  const centerOnTouch = ({ x }: { x: number }): void => {
    'worklet'
    const centerMs = convertXToTime(strip, x - ORIGIN_X)
    viewStartMs.set(centerViewport(viewport.get(), centerMs, durationMs).startMs)
  }
  const gesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-4, 4]).failOffsetY([-14, 14]).onUpdate(centerOnTouch),
    Gesture.Tap().onStart(centerOnTouch),
  )

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View aria-hidden collapsable={false} testID="overview-strip" style={styles.strip}>
        <Svg width={cardWidth} height={METRICS.touchTarget}>
          <G
            transform={`translate(${ORIGIN_X} ${METRICS.touchTarget / 2})`}
            strokeWidth={BAR_WIDTH}
          >
            <Path
              d={buildBarsPath(bars, BAR_HALF_HEIGHT)}
              stroke={colors.waveform}
              strokeLinecap="round"
            />
            <AnimatedPath data={selectedPath} stroke={colors.primary} />
            <AnimatedPath data={windowPath} stroke={colors.secondaryText} strokeWidth={1} />
          </G>
        </Svg>
        <Playhead playheadMs={playheadMs} viewport={stripViewport} originX={ORIGIN_X} />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  strip: { marginVertical: 4 },
})
