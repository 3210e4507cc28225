import { useAppSelector } from '@app/hooks/useAppStore'
import { useContentPadding } from '@app/hooks/useContentPadding'
import { toPercent } from '@app/lib/labels'
import type { OutputFile } from '@app/lib/models'
import {
  selectPlaybackPositionMs,
  selectPlaybackStatus,
  selectRenderProgress,
} from '@app/modules/playback/playbackSlice'
import { METRICS } from '@app/theme'
import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Card } from '../Card'
import { OutputActions } from '../outputs/OutputActions'
import { describeOutput, getOutputTitle } from '../outputs/outputLabels'
import { OutputPlayButton } from '../outputs/OutputPlayButton'
import { Text } from '../Text'
import { Touchable } from '../Touchable'
import { WaveformBars } from '../WaveformBars'

const CARD_WIDTH = 190

function PlaybackWaveform({ output }: { output: OutputFile }): ReactElement {
  const status = useAppSelector(state => selectPlaybackStatus(state, output.id))
  const positionMs = useAppSelector(state => selectPlaybackPositionMs(state, output.id))
  const renderProgress = useAppSelector(state => selectRenderProgress(state, output.id))
  if (renderProgress !== null) {
    return <Text variant="caption">{`Preparing · ${toPercent(renderProgress)}%`}</Text>
  }
  const progress = status === 'idle' || status === 'ended' ? 1 : positionMs / output.durationMs
  return <WaveformBars peaks={output.peaks} height={30} barCount={22} progress={progress} />
}

export function RecentOutputs({ outputs }: { outputs: OutputFile[] }): ReactElement {
  const padding = useContentPadding()
  const width = CARD_WIDTH * Math.max(1, useWindowDimensions().fontScale)
  const [actionsOutput, setActionsOutput] = useState<OutputFile | null>(null)
  return (
    <View style={{ marginHorizontal: -padding.paddingHorizontal }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.strip, padding]}
      >
        {outputs.map(output => (
          <Card key={output.id} style={[styles.card, { width }]}>
            <View style={styles.player}>
              <OutputPlayButton output={output} />
              <View style={styles.waveform}>
                <PlaybackWaveform output={output} />
              </View>
            </View>
            <Touchable
              aria-label={`Actions for ${getOutputTitle(output)}, ${describeOutput(output)}`}
              onPress={() => setActionsOutput(output)}
              style={styles.labels}
            >
              <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
                {getOutputTitle(output)}
              </Text>
              <Text variant="detail" numberOfLines={1}>
                {describeOutput(output)}
              </Text>
            </Touchable>
          </Card>
        ))}
      </ScrollView>
      <OutputActions output={actionsOutput} onClose={() => setActionsOutput(null)} />
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { gap: METRICS.gap },
  card: { gap: 4, paddingTop: 12, paddingBottom: 8 },
  player: { flexDirection: 'row', alignItems: 'center', gap: METRICS.gap },
  waveform: { flex: 1 },
  labels: { justifyContent: 'center', marginRight: -8 },
})
