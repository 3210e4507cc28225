import { useAppDispatch, useAppSelector } from '@app/hooks/useAppStore'
import { toPercent } from '@app/lib/labels'
import type { OutputFile } from '@app/lib/models'
import { formatDuration } from '@app/lib/timecodes'
import {
  selectPlaybackPositionMs,
  selectPlaybackStatus,
  selectRenderProgress,
} from '@app/modules/playback/playbackSlice'
import { seekOutput } from '@app/modules/playback/playbackThunks'
import { METRICS } from '@app/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ProgressBar } from '../ProgressBar'
import { SeekBar } from '../SeekBar'
import { Text } from '../Text'

/** The seek bar of the loaded output, or the progress of its playable copy. Else nothing. */
export function OutputTimeline({ output }: { output: OutputFile }): ReactElement | null {
  const dispatch = useAppDispatch()
  const isLoaded = useAppSelector(state => selectPlaybackStatus(state, output.id) !== 'idle')
  const positionMs = useAppSelector(state => selectPlaybackPositionMs(state, output.id))
  const renderProgress = useAppSelector(state => selectRenderProgress(state, output.id))

  if (!isLoaded) return null
  if (renderProgress !== null) {
    return (
      <View style={[styles.timeline, styles.rendering]}>
        <Text variant="caption">{`Preparing to play · ${toPercent(renderProgress)}%`}</Text>
        <ProgressBar label="Preparing to play" progress={renderProgress} />
      </View>
    )
  }
  return (
    <View style={[styles.timeline, styles.seeking]}>
      <Text variant="caption" isCentered aria-hidden style={styles.position}>
        {formatDuration(positionMs)}
      </Text>
      <SeekBar
        peaks={output.peaks}
        durationMs={output.durationMs}
        positionMs={positionMs}
        onSeek={targetMs => dispatch(seekOutput(output.id, targetMs))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  timeline: { minHeight: METRICS.touchTarget, marginTop: -8, marginBottom: 4, paddingRight: 18 },
  rendering: { justifyContent: 'center', paddingLeft: 66 },
  seeking: { flexDirection: 'row', alignItems: 'center' },
  position: { minWidth: 66, paddingHorizontal: 4, fontVariant: ['tabular-nums'] },
})
