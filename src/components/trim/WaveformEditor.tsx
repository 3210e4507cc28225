import { toPercent } from '@app/lib/labels'
import type { SourceFile } from '@app/lib/models'
import type { Fades } from '@app/lib/selectionShapes'
import type { Selection, SelectionEdge } from '@app/lib/trimSelection'
import { clampNumber } from '@app/lib/viewport'
import { createThemedStyles, METRICS } from '@app/theme'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { Note } from '../Note'
import { Text } from '../Text'
import { OverviewStrip } from './OverviewStrip'
import { Playhead } from './Playhead'
import { TimeRuler } from './TimeRuler'
import { TrimHandle } from './TrimHandle'
import { TRACK_INSET, type Timeline } from './useTimeline'
import { useWaveform } from './useWaveform'
import { useWaveformGesture, type WaveformListeners } from './useWaveformGesture'
import { WaveformShape } from './WaveformShape'

interface WaveformEditorProps extends WaveformListeners {
  source: SourceFile
  timeline: Timeline
  selection: Selection
  fades: Fades
  onAdjust: (edge: SelectionEdge, direction: 1 | -1) => void
}

/** The waveform takes the height that the rest of the screen leaves, within these limits. */
const OTHER_CONTENT_HEIGHT = 684
const MIN_HEIGHT = 112
const MAX_HEIGHT = 320

export function WaveformEditor(props: WaveformEditorProps): ReactElement {
  const { source, timeline, selection, fades, onAdjust, ...listeners } = props
  const styles = useStyles()
  const windowHeight = useWindowDimensions().height
  const height = clampNumber(windowHeight - OTHER_CONTENT_HEIGHT, MIN_HEIGHT, MAX_HEIGHT)
  const { waveform, progress, errorMessage } = useWaveform(source, timeline)
  const gesture = useWaveformGesture(timeline, listeners)

  return (
    <>
      <View
        onLayout={({ nativeEvent }) => timeline.setCardWidth(nativeEvent.layout.width)}
        style={styles.card}
      >
        <TimeRuler timeline={timeline} />
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} testID="waveform" style={styles.track}>
            <View aria-hidden style={styles.drawing}>
              <WaveformShape
                timeline={timeline}
                waveform={waveform}
                fades={fades}
                height={height}
              />
            </View>
            <Playhead
              playheadMs={timeline.playheadMs}
              viewport={timeline.viewport}
              originX={TRACK_INSET}
            />
            {(['startMs', 'endMs'] as const).map(edge => (
              <TrimHandle
                key={edge}
                timeline={timeline}
                edge={edge}
                timeMs={selection[edge]}
                onAdjust={onAdjust}
              />
            ))}
            {progress < 1 && errorMessage === null && (
              <View style={styles.status}>
                <Text variant="caption" maxFontSizeMultiplier={1.3}>
                  Reading the waveform… {toPercent(progress)}%
                </Text>
              </View>
            )}
          </View>
        </GestureDetector>
        <OverviewStrip timeline={timeline} waveform={waveform} />
      </View>
      {errorMessage !== null && (
        <Note tone="error" text={`The waveform couldn't be drawn. ${errorMessage}`} />
      )}
    </>
  )
}

const useStyles = createThemedStyles(colors => ({
  card: { overflow: 'hidden', borderRadius: METRICS.cardRadius, backgroundColor: colors.card },
  track: { overflow: 'hidden' },
  drawing: { pointerEvents: 'none' },
  status: {
    position: 'absolute',
    bottom: 10,
    alignSelf: 'center',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: METRICS.controlRadius,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}))
