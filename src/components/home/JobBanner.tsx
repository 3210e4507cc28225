import { useAppDispatch, useAppSelector } from '@app/hooks/useAppStore'
import { toPercent } from '@app/lib/labels'
import type { Job } from '@app/lib/models'
import { TOOLS } from '@app/lib/tools'
import { describePosition, summarizeJob } from '@app/modules/jobs/jobLabels'
import { selectJobProgress } from '@app/modules/jobs/jobSelectors'
import { closeSummary } from '@app/modules/jobs/jobThunks'
import { isActiveJob } from '@app/modules/jobs/jobTransitions'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconBadge } from '../Badge'
import { IconButton } from '../IconButton'
import { describeOutcome, wasInterrupted } from '../progress/jobStatus'
import { ProgressBar } from '../ProgressBar'
import { Row } from '../Row'
import { ToolIcon } from '../ToolIcon'

interface JobBannerProps {
  job: Job
  onPress: () => void
}

function ActiveJobBanner({ job, onPress }: JobBannerProps): ReactElement {
  const percent = useAppSelector(state => toPercent(selectJobProgress(state, job.id)))
  const isQueued = job.state === 'queued'
  return (
    <Row
      title={TOOLS[job.tool].progressTitle}
      detail={isQueued ? 'Queued' : `${describePosition(job)} · ${percent}%`}
      leading={<ToolIcon tool={job.tool} />}
      onPress={onPress}
    >
      {!isQueued && <ProgressBar label="Overall progress" progress={percent / 100} />}
    </Row>
  )
}

function getFinishedTitle(job: Job): string {
  const { shortTitle } = TOOLS[job.tool]
  if (wasInterrupted(job)) return `${shortTitle} was interrupted`
  if (job.state === 'cancelled') return `${shortTitle} was cancelled`
  return `${shortTitle} ${job.state === 'failed' ? 'failed' : 'finished'}`
}

function FinishedJobBanner({ job, onPress }: JobBannerProps): ReactElement {
  const dispatch = useAppDispatch()
  const { icon, tone } = describeOutcome(job)
  const title = getFinishedTitle(job)
  return (
    <View style={styles.banner}>
      <View style={styles.row}>
        <Row
          title={title}
          detail={summarizeJob(job)}
          leading={<IconBadge icon={icon} tone={tone} />}
          trailing={null}
          onPress={onPress}
        />
      </View>
      <IconButton
        icon="close"
        label={`Dismiss: ${title}`}
        onPress={() => dispatch(closeSummary(job.id))}
      />
    </View>
  )
}

/** Leads back to a job's progress or summary. */
export function JobBanner(props: JobBannerProps): ReactElement {
  return isActiveJob(props.job) ? <ActiveJobBanner {...props} /> : <FinishedJobBanner {...props} />
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  row: { flex: 1 },
})
