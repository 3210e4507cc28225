import { buildFadePath, buildFramePath, selectBars, type Fades } from '@app/lib/selectionShapes'
import { buildBarsPath, EDITOR_BAR_PITCH, listBars, type Waveform } from '@app/lib/waveformBars'
import { METRICS, useAppTheme } from '@app/theme'
import type { ReactElement } from 'react'
import { useDerivedValue } from 'react-native-reanimated'
import { G, Svg } from 'react-native-svg'
import { AnimatedPath } from './AnimatedPath'
import { TRACK_INSET, type Timeline } from './useTimeline'

interface WaveformShapeProps {
  timeline: Timeline
  waveform: Waveform
  fades: Fades
  height: number
}

const BAR_WIDTH = 3
const FRAME_WIDTH = 2
const BAR_LAYOUT = { pitch: EDITOR_BAR_PITCH, margin: TRACK_INSET - METRICS.cardPadding }

/** The bars, the selection's frame and its fades. */
export function WaveformShape({
  timeline,
  waveform,
  fades,
  height,
}: WaveformShapeProps): ReactElement {
  const { viewport, selection, trackWidth } = timeline
  const { fadeInMs, fadeOutMs } = fades
  const { colors } = useAppTheme()
  const frameHalfHeight = (height - FRAME_WIDTH) / 2
  const barHalfHeight = frameHalfHeight - 12

  const bars = useDerivedValue(() => listBars(waveform, viewport.get(), BAR_LAYOUT))
  const barsPath = useDerivedValue(() => buildBarsPath(bars.get(), barHalfHeight))
  const selectedPath = useDerivedValue(() =>
    buildBarsPath(selectBars(bars.get(), selection.get(), { fadeInMs, fadeOutMs }), barHalfHeight),
  )
  const framePath = useDerivedValue(() =>
    buildFramePath(selection.get(), viewport.get(), frameHalfHeight),
  )
  const fadePath = useDerivedValue(() =>
    buildFadePath(selection.get(), { fadeInMs, fadeOutMs }, viewport.get(), frameHalfHeight),
  )

  return (
    <Svg width={trackWidth + 2 * TRACK_INSET} height={height}>
      <G transform={`translate(${TRACK_INSET} ${height / 2})`}>
        <AnimatedPath
          data={framePath}
          fill={colors.selection}
          fillOpacity={0.11}
          stroke={colors.selection}
          strokeWidth={FRAME_WIDTH}
        />
        <AnimatedPath data={barsPath} stroke={colors.waveform} strokeWidth={BAR_WIDTH} />
        <AnimatedPath data={selectedPath} stroke={colors.primary} strokeWidth={BAR_WIDTH} />
        <AnimatedPath data={fadePath} stroke={colors.selection} strokeWidth={1.5} />
      </G>
    </Svg>
  )
}
