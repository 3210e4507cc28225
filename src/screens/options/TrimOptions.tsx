import { RowGroup } from '@app/components/Card'
import { FormatRow } from '@app/components/options/FormatRow'
import { OptionsLayout } from '@app/components/options/OptionsLayout'
import type { ToolOptionsProps } from '@app/components/options/ToolOptionsProps'
import { SectionHeading } from '@app/components/SectionHeading'
import { FadeRow } from '@app/components/trim/FadeRow'
import { TimeField } from '@app/components/trim/TimeField'
import { TransportBar } from '@app/components/trim/TransportBar'
import { useSelectionPlayback } from '@app/components/trim/useSelectionPlayback'
import { useTimeline } from '@app/components/trim/useTimeline'
import { WaveformEditor } from '@app/components/trim/WaveformEditor'
import { useTypedValue, type TypedValue } from '@app/hooks/useTypedValue'
import type { SourceFile } from '@app/lib/models'
import { splitFileName } from '@app/lib/names'
import { formatDuration, formatTimecode, parseTimecode } from '@app/lib/timecodes'
import { getAdjustStepMs, moveEdge, NUDGE_MS, type SelectionEdge } from '@app/lib/trimSelection'
import { centerViewport, isTimeVisible } from '@app/lib/viewport'
import { METRICS } from '@app/theme'
import { useState, type ReactElement } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

function useTimeField(value: number, onChange: (timeMs: number) => void): TypedValue {
  return useTypedValue({ value, onChange, formatValue: formatTimecode, parseValue: parseTimecode })
}

function TrimEditor({
  request,
  onChange,
  source,
}: ToolOptionsProps & { source: SourceFile }): ReactElement {
  const { params } = request
  const { durationMs } = source
  const selection = { startMs: params.trimStartMs, endMs: params.trimEndMs ?? durationMs }
  const timeline = useTimeline(durationMs, selection)
  const playback = useSelectionPlayback(request, selection, timeline)
  const [activeEdge, setActiveEdge] = useState<SelectionEdge>('startMs')
  const [isDragging, setIsDragging] = useState(false)

  function beginEdit(edge: SelectionEdge): void {
    setActiveEdge(edge)
    playback.beginEdit(edge)
  }

  function commitEdge(edge: SelectionEdge, timeMs: number): void {
    if (edge === 'startMs') onChange({ trimStartMs: timeMs })
    else onChange({ trimEndMs: timeMs === durationMs ? null : timeMs })
  }

  /** An edit without a drag, which can move the edge out of view. */
  function setEdge(edge: SelectionEdge, timeMs: number): void {
    beginEdit(edge)
    commitEdge(edge, timeMs)
    const viewport = timeline.viewport.get()
    if (isTimeVisible(viewport, timeMs)) return
    timeline.animateViewport(centerViewport(viewport, timeMs, durationMs))
  }

  function getShiftedTimeMs(edge: SelectionEdge, offsetMs: number): number {
    return moveEdge(selection, edge, selection[edge] + offsetMs, durationMs)[edge]
  }

  const fields = {
    startMs: useTimeField(selection.startMs, timeMs => setEdge('startMs', timeMs)),
    endMs: useTimeField(selection.endMs, timeMs => setEdge('endMs', timeMs)),
  }
  const hasInvalidField = fields.startMs.isInvalid || fields.endMs.isInvalid

  return (
    <OptionsLayout
      request={request}
      fieldError={hasInvalidField ? 'Enter a time like 1:05.5 or 65.' : null}
    >
      <SectionHeading
        title={splitFileName(source.originalName).baseName}
        maxLineCount={1}
        note={formatDuration(durationMs)}
      />
      <WaveformEditor
        source={source}
        timeline={timeline}
        selection={selection}
        fades={params}
        onDragStart={edge => {
          Keyboard.dismiss()
          beginEdit(edge)
          setIsDragging(true)
        }}
        onDragEnd={(edge, timeMs) => {
          commitEdge(edge, timeMs)
          setIsDragging(false)
        }}
        onAdjust={(edge, direction) => {
          const stepMs = getAdjustStepMs(timeline.viewport.get().spanMs)
          setEdge(edge, getShiftedTimeMs(edge, direction * stepMs))
        }}
        onSeek={playback.seek}
      />
      <TransportBar
        timeline={timeline}
        selection={selection}
        playback={playback}
        activeEdge={activeEdge}
        isDragging={isDragging}
      />
      <View style={styles.fields}>
        {(['startMs', 'endMs'] as const).map(edge => (
          <TimeField
            key={edge}
            timeline={timeline}
            edge={edge}
            field={fields[edge]}
            isDragged={isDragging && edge === activeEdge}
            canNudge={direction => getShiftedTimeMs(edge, direction * NUDGE_MS) !== selection[edge]}
            onNudge={direction => setEdge(edge, getShiftedTimeMs(edge, direction * NUDGE_MS))}
          />
        ))}
      </View>
      <RowGroup>
        <FadeRow
          fades={params}
          playback={playback}
          selectedMs={selection.endMs - selection.startMs}
          onChange={(fade, fadeMs) => {
            beginEdit(fade === 'fadeInMs' ? 'startMs' : 'endMs')
            onChange({ [fade]: fadeMs })
          }}
        />
        <FormatRow request={request} onChange={onChange} />
      </RowGroup>
    </OptionsLayout>
  )
}

export function TrimOptions(props: ToolOptionsProps): ReactElement | null {
  const [source] = props.request.sources
  return source?.durationMs ? <TrimEditor key={source.id} {...props} source={source} /> : null
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: METRICS.gap },
})
