import { Card, RowGroup } from '@app/components/Card'
import { SegmentedControl } from '@app/components/Choices'
import { OptionsLayout } from '@app/components/options/OptionsLayout'
import { PreviewControls } from '@app/components/options/PreviewControls'
import { UnusableFilesNote } from '@app/components/options/SourceSummary'
import type { ToolOptionsProps } from '@app/components/options/ToolOptionsProps'
import { Row } from '@app/components/Row'
import { SectionHeading } from '@app/components/SectionHeading'
import { Text } from '@app/components/Text'
import { estimateOutputBytes, estimateTotalBytes } from '@app/lib/estimates'
import { createItemRequests, type JobRequest } from '@app/lib/jobRequests'
import { capitalizeWord, formatCount, formatSize } from '@app/lib/labels'
import { COMPRESS_LEVELS, type SourceFile } from '@app/lib/models'
import { splitFileName } from '@app/lib/names'
import { formatSizeChange } from '@app/lib/optionLabels'
import { COMPRESS_PRESETS } from '@app/lib/presets'
import { getAudioSources, sumSizesBytes } from '@app/lib/sourceLists'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

const TYPE_CHOICES = [
  { value: 'speech', label: 'Speech', detail: 'Mono' },
  { value: 'music', label: 'Music', detail: 'Stereo' },
] as const

interface EstimateRowProps {
  request: JobRequest
  source: SourceFile
}

function EstimateRow({ request, source }: EstimateRowProps): ReactElement {
  const outputBytes = estimateOutputBytes({ ...request, sources: [source] })
  const change = formatSizeChange(outputBytes, source.sizeBytes)
  return (
    <Row
      title={splitFileName(source.originalName).baseName}
      detail={`Estimated size: ${formatSize(outputBytes)} ${change}`}
    >
      {outputBytes >= source.sizeBytes && (
        <Text variant="detail" color="warning">
          Output may not be smaller.
        </Text>
      )}
    </Row>
  )
}

export function CompressOptions({ request, onChange }: ToolOptionsProps): ReactElement {
  const { compressType, compressLevel } = request.params
  const { bitratesKbps } = COMPRESS_PRESETS[compressType ?? 'music']
  const sources = getAudioSources(request)
  const sourceBytes = sumSizesBytes(sources)
  const outputBytes = estimateTotalBytes(createItemRequests(request))
  return (
    <OptionsLayout
      request={request}
      estimateSuffix={sourceBytes > 0 ? formatSizeChange(outputBytes, sourceBytes) : undefined}
    >
      <UnusableFilesNote request={request} />
      <SectionHeading title="Content and level" note="M4A" />
      <Card>
        <SegmentedControl
          label="Content type"
          choices={TYPE_CHOICES}
          value={compressType}
          onChange={value => onChange({ compressType: value })}
        />
        <SegmentedControl
          label="Level"
          choices={COMPRESS_LEVELS.map(value => ({
            value,
            label: capitalizeWord(value),
            detail: `${bitratesKbps[value]} kbps`,
          }))}
          value={compressLevel}
          onChange={value => onChange({ compressLevel: value })}
        />
        <View
          accessible
          role="note"
          aria-label="Low is the smallest file, High the best sound."
          style={styles.levelHints}
        >
          <Text variant="detail">Smallest file</Text>
          <Text variant="detail">Best sound</Text>
        </View>
        <PreviewControls request={request} />
      </Card>
      <SectionHeading
        title={formatCount(sources.length, 'file')}
        note={`Now ${formatSize(sourceBytes)}`}
      />
      <RowGroup>
        {sources.map(source => (
          <EstimateRow key={source.id} request={request} source={source} />
        ))}
      </RowGroup>
    </OptionsLayout>
  )
}

const styles = StyleSheet.create({
  levelHints: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -4,
    paddingHorizontal: 4,
  },
})
