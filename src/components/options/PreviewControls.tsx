import { useAppSelector } from '@app/hooks/useAppStore'
import { useExcerptPlayback } from '@app/hooks/useExcerptPlayback'
import { useLevelPrefetch } from '@app/hooks/useLevelPrefetch'
import { useSettledChange } from '@app/hooks/useSettledChange'
import type { JobRequest } from '@app/lib/jobRequests'
import { toPercent } from '@app/lib/labels'
import type { SourceFile } from '@app/lib/models'
import { splitFileName } from '@app/lib/names'
import { getPreviewPositions, getPreviewRange } from '@app/lib/previewRange'
import { getAudioSources } from '@app/lib/sourceLists'
import { formatDuration } from '@app/lib/timecodes'
import { selectRenderProgress } from '@app/modules/playback/playbackSlice'
import { METRICS } from '@app/theme'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../Button'
import { Text } from '../Text'
import { ValueSlider } from './ValueSlider'

const PLAYBACK_KEY = 'preview'

interface SourcePreviewProps {
  request: JobRequest
  source: SourceFile
}

function SourcePreview({ request, source }: SourcePreviewProps): ReactElement {
  const { params } = request
  const playback = useExcerptPlayback(PLAYBACK_KEY)
  const [positionMs, setPositionMs] = useState(0)
  const positions = getPreviewPositions(source.durationMs, params.speed)
  const range = getPreviewRange(positionMs, source.durationMs, params.speed)
  const isActive = playback.status === 'preparing' || playback.status === 'playing'
  const actionLabel = isActive ? 'Stop preview' : 'Preview'
  // These modes read the whole file before they can render any of it.
  const hasTargetLevel = params.volumeMode === 'normalize' || params.volumeMode === 'loudness'
  const renderProgress = useAppSelector(state => selectRenderProgress(state, PLAYBACK_KEY))
  const isMeasuring = hasTargetLevel && renderProgress !== null
  const playPreview = (): void => playback.play({ ...request, sources: [source] }, range)

  useLevelPrefetch(request, source, hasTargetLevel && !isActive)
  useSettledChange(JSON.stringify([params, range]), () => {
    if (isActive) playPreview()
  })

  return (
    <View style={styles.preview}>
      <Button
        variant="outlined"
        label={isMeasuring ? `Measuring… ${toPercent(renderProgress)}%` : actionLabel}
        aria-label={actionLabel}
        icon={isActive ? 'stop' : 'play'}
        isBusy={playback.status === 'preparing'}
        onPress={isActive ? playback.stop : playPreview}
      />
      {positions.max > 0 && (
        <View style={styles.position}>
          <ValueSlider
            label="Preview from"
            caption="inline"
            range={positions}
            value={Math.min(positionMs, positions.max)}
            formatValue={() => formatDuration(range.startMs)}
            onChange={setPositionMs}
          />
        </View>
      )}
      {request.sources.length > 1 && (
        <Text variant="detail" isCentered numberOfLines={1} style={styles.name}>
          Plays “{splitFileName(source.originalName).baseName}”
        </Text>
      )}
    </View>
  )
}

/** Plays an excerpt of the first file as the job would render it, and follows each change. */
export function PreviewControls({ request }: { request: JobRequest }): ReactElement | null {
  const [source] = getAudioSources(request)
  return source ? <SourcePreview request={request} source={source} /> : null
}

const styles = StyleSheet.create({
  preview: { marginTop: METRICS.gap / 2, gap: 2 },
  name: { marginTop: 4 },
  // The slider's touch target already leaves space under its track.
  position: { marginBottom: -METRICS.gap },
})
