import type { JobRequest } from '@app/lib/jobRequests'
import { formatCount, formatSize } from '@app/lib/labels'
import { splitFileName } from '@app/lib/names'
import { describeUnusableFiles } from '@app/lib/optionLabels'
import { sumDurationsMs } from '@app/lib/outputAudio'
import { getAudioSources, sumSizesBytes } from '@app/lib/sourceLists'
import { formatDuration } from '@app/lib/timecodes'
import { TOOLS } from '@app/lib/tools'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { RowGroup } from '../Card'
import { Note } from '../Note'
import { Row } from '../Row'
import { ToolIcon } from '../ToolIcon'

export function UnusableFilesNote({ request }: { request: JobRequest }): ReactElement | null {
  const fileCount = request.sources.length - getAudioSources(request).length
  if (fileCount === 0) return null
  const areLeftOut = TOOLS[request.tool].combinesSources
  return <Note tone="warning" text={describeUnusableFiles(fileCount, areLeftOut)} />
}

/** The picked files in one row, which leads back to the picker. */
export function SourceSummary({ request }: { request: JobRequest }): ReactElement {
  const navigation = useNavigation()
  const { tool, sources } = request
  const onlySource = sources.length === 1 ? sources[0] : undefined
  const durationMs = sumDurationsMs(sources)
  const sizeLabel = formatSize(sumSizesBytes(sources))
  return (
    <>
      <RowGroup>
        <Row
          title={
            onlySource
              ? splitFileName(onlySource.originalName).baseName
              : formatCount(sources.length, 'file')
          }
          detail={durationMs > 0 ? `${formatDuration(durationMs)} · ${sizeLabel}` : sizeLabel}
          leading={<ToolIcon tool={tool} />}
          onPress={() => navigation.goBack()}
        />
      </RowGroup>
      <UnusableFilesNote request={request} />
    </>
  )
}
