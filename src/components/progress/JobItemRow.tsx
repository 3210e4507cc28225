import { useAnnouncement } from '@app/hooks/useAnnouncement'
import { useAppDispatch, useAppSelector } from '@app/hooks/useAppStore'
import { toPercent } from '@app/lib/labels'
import type { JobItem, OutputFile } from '@app/lib/models'
import { selectItemProgress } from '@app/modules/jobs/jobSelectors'
import { shareOutput } from '@app/modules/outputs/exportThunks'
import { selectOutput } from '@app/modules/outputs/outputsSlice'
import { memo, type ReactElement } from 'react'
import { IconBadge } from '../Badge'
import { IconButton } from '../IconButton'
import { describeOutput, getOutputTitle } from '../outputs/outputLabels'
import { OutputRow } from '../outputs/OutputRow'
import { SHARE_ICON } from '../outputs/shareIcon'
import { ProgressBar } from '../ProgressBar'
import { Row } from '../Row'

const STATE_STYLES = {
  pending: { label: 'Waiting', icon: 'clock-outline', tone: 'secondaryText' },
  processing: { label: 'Processing', icon: 'progress-clock', tone: 'primary' },
  done: { label: 'Done', icon: 'check', tone: 'success' },
  error: { label: 'Failed', icon: 'alert-circle-outline', tone: 'error' },
  cancelled: { label: 'Cancelled', icon: 'minus-circle-outline', tone: 'secondaryText' },
} as const

interface JobItemRowProps {
  item: JobItem
  warnsOfLimiting: boolean
}

function FinishedRow({
  output,
  hasWarning,
}: {
  output: OutputFile
  hasWarning: boolean
}): ReactElement {
  const dispatch = useAppDispatch()
  return (
    <OutputRow
      output={output}
      detail={(hasWarning ? 'Done, peaks limited\n' : 'Done · ') + describeOutput(output)}
      detailColor={hasWarning ? 'warning' : 'success'}
      trailing={
        <IconButton
          icon={SHARE_ICON}
          label={`Share ${getOutputTitle(output)}`}
          onPress={() => dispatch(shareOutput(output.id))}
        />
      }
    />
  )
}

/** Reads its own progress from the store, so that a progress event renders no other row. */
export const JobItemRow = memo(function JobItemRow({
  item,
  warnsOfLimiting,
}: JobItemRowProps): ReactElement {
  const progress = useAppSelector(state => selectItemProgress(state, item))
  const output = useAppSelector(state => selectOutput(state, item.outputId ?? ''))
  useAnnouncement(item.errorMessage && `${item.name}: ${item.errorMessage}`)

  if (output) return <FinishedRow output={output} hasWarning={warnsOfLimiting && item.wasLimited} />
  const { label, icon, tone } = STATE_STYLES[item.state]
  const isProcessing = item.state === 'processing'
  return (
    <Row
      title={item.name}
      detail={item.errorMessage ?? (isProcessing ? `${label} · ${toPercent(progress)}%` : label)}
      detailColor={item.state === 'error' ? 'error' : 'secondaryText'}
      leading={<IconBadge icon={icon} tone={tone} shape="circle" />}
    >
      {(isProcessing || item.state === 'pending') && (
        <ProgressBar label={`Progress of ${item.name}`} progress={progress} />
      )}
    </Row>
  )
})
