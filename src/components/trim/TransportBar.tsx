import { formatTimecode } from '@app/lib/timecodes'
import { zoomTowardSelection, type Selection, type SelectionEdge } from '@app/lib/trimSelection'
import { centerViewport, MIN_SPAN_MS, type Viewport } from '@app/lib/viewport'
import { createThemedStyles, TEXT_STYLES } from '@app/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'
import { IconButton } from '../IconButton'
import { PlayButton } from '../PlayButton'
import { Text } from '../Text'
import { LiveTimecode } from './LiveTimecode'
import type { SelectionPlayback } from './useSelectionPlayback'
import type { Timeline } from './useTimeline'
import { useViewportValue } from './useViewportValue'

interface TransportBarProps {
  timeline: Timeline
  selection: Selection
  playback: SelectionPlayback
  /** The edge that was edited last. Zooming in keeps it in view. */
  activeEdge: SelectionEdge
  isDragging: boolean
}

const ZOOM_OUT_FACTOR = 4
const MAX_FONT_SCALE = 1.2

function getZoomLimits(
  { spanMs }: Viewport,
  durationMs: number,
): Record<'isMin' | 'isMax', boolean> {
  'worklet'
  return { isMin: spanMs >= durationMs, isMax: spanMs <= MIN_SPAN_MS }
}

/** Play-selection and the selected length, between the zoom buttons. */
export function TransportBar(props: TransportBarProps): ReactElement {
  const { timeline, selection, playback, activeEdge, isDragging } = props
  const { viewport, durationMs, animateViewport, selection: drawnSelection } = timeline
  const styles = useStyles()
  const zoomLimits = useViewportValue(timeline, getZoomLimits)
  const draggedLengthMs = useDerivedValue(
    () => drawnSelection.get().endMs - drawnSelection.get().startMs,
  )
  const lengthMs = Math.max(0, Math.min(selection.endMs, durationMs) - selection.startMs)

  function zoomOut(): void {
    const { startMs, spanMs, width } = viewport.get()
    const size = { spanMs: spanMs * ZOOM_OUT_FACTOR, width }
    animateViewport(centerViewport(size, startMs + spanMs / 2, durationMs))
  }

  function zoomIn(): void {
    animateViewport(
      zoomTowardSelection(viewport.get(), drawnSelection.get(), activeEdge, durationMs),
    )
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon="magnify-minus-outline"
        label="Zoom out"
        disabled={zoomLimits.isMin}
        onPress={zoomOut}
      />
      <View style={styles.center}>
        <PlayButton
          isLarge
          subject="selection"
          state={playback.state}
          disabled={!playback.canPlay && playback.state === 'idle'}
          onPress={playback.toggle}
        />
        <View accessible style={styles.length}>
          <View>
            <Text
              variant="title"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={isDragging && styles.hidden}
            >
              {formatTimecode(lengthMs)}
            </Text>
            {isDragging && (
              <LiveTimecode
                aria-label="Selected length"
                timeMs={draggedLengthMs}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={[StyleSheet.absoluteFill, styles.liveLength]}
              />
            )}
          </View>
          <Text variant="detail" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            selected
          </Text>
        </View>
      </View>
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom in"
        disabled={zoomLimits.isMax}
        onPress={zoomIn}
      />
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: 'row', alignItems: 'center' },
  center: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
  },
  length: { flexShrink: 1 },
  hidden: { opacity: 0 },
  // The margin leaves room for a digit more than the hidden text has.
  liveLength: {
    ...TEXT_STYLES.title,
    lineHeight: undefined,
    marginRight: -20,
    padding: 0,
    color: colors.text,
  },
}))
