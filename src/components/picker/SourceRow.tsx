import { useAnnouncement } from '@app/hooks/useAnnouncement'
import { useAppDispatch } from '@app/hooks/useAppStore'
import { ERROR_MESSAGES } from '@app/lib/errors'
import { formatSize } from '@app/lib/labels'
import type { ToolId } from '@app/lib/models'
import { splitFileName } from '@app/lib/names'
import { formatDuration } from '@app/lib/timecodes'
import { isValidSource } from '@app/lib/tools'
import { removeSource } from '@app/modules/sourceFiles/draftThunks'
import type { SourceEntry } from '@app/modules/sourceFiles/sourceFilesSlice'
import { memo, type ComponentProps, type ReactElement } from 'react'
import { FormatBadge, IconBadge, SpinnerBadge } from '../Badge'
import { IconButton } from '../IconButton'
import { Row } from '../Row'

interface SourceRowProps {
  entry: SourceEntry
  tool: ToolId
}

function getRowProps({ entry, tool }: SourceRowProps): ComponentProps<typeof Row> {
  const { name, status, source } = entry
  if (source === null) {
    const detail = status === 'importing' ? 'Importing…' : 'Checking…'
    return { title: name, detail, leading: <SpinnerBadge /> }
  }
  if (source.hasAudioTrack) {
    return {
      title: splitFileName(name).baseName,
      detail: `${formatDuration(source.durationMs)} · ${formatSize(source.sizeBytes)}`,
      leading: <FormatBadge format={source.container} />,
    }
  }
  const tone = isValidSource(tool, source) ? 'warning' : 'error'
  return {
    title: name,
    detail: source.probeError ?? ERROR_MESSAGES.no_audio_track,
    detailColor: tone,
    leading: (
      <IconBadge icon={source.probeError ? 'alert-circle-outline' : 'volume-off'} tone={tone} />
    ),
  }
}

export const SourceRow = memo(function SourceRow(props: SourceRowProps): ReactElement {
  const dispatch = useAppDispatch()
  const { id, name, source } = props.entry
  const rowProps = getRowProps(props)
  useAnnouncement(source?.hasAudioTrack === false ? `${name}: ${rowProps.detail}` : null)
  return (
    <Row
      {...rowProps}
      trailing={
        <IconButton
          icon="close"
          label={`Remove ${name}`}
          onPress={() => dispatch(removeSource(id))}
        />
      }
    />
  )
})
