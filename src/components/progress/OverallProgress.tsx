import { useAnnouncement } from '@app/hooks/useAnnouncement'
import { useAppSelector } from '@app/hooks/useAppStore'
import { useTimeLeftMs } from '@app/hooks/useTimeLeftMs'
import { toPercent } from '@app/lib/labels'
import type { Job } from '@app/lib/models'
import { formatTimeLeft } from '@app/lib/timeLeft'
import { describePosition } from '@app/modules/jobs/jobLabels'
import { selectJobProgress } from '@app/modules/jobs/jobSelectors'
import { useAppTheme } from '@app/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { CircularProgress } from 'react-native-circular-progress'
import { Text } from '../Text'
import { StatusCard } from './StatusCard'

const ANNOUNCEMENT_STEP_PERCENT = 25

function ProgressRing({ jobId }: { jobId: string }): ReactElement {
  const { colors } = useAppTheme()
  const percent = useAppSelector(state => toPercent(selectJobProgress(state, jobId)))
  const announcedPercent = percent - (percent % ANNOUNCEMENT_STEP_PERCENT)
  useAnnouncement(announcedPercent > 0 ? `${announcedPercent} percent` : null)
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Overall progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <CircularProgress
        size={144}
        width={11}
        fill={percent}
        rotation={0}
        lineCap="round"
        tintColor={colors.primary}
        backgroundColor={colors.control}
      >
        {() => (
          <Text variant="figure" color="primary" allowFontScaling={false}>
            {percent}
            <Text variant="figure" color="primary" allowFontScaling={false} style={styles.unit}>
              %
            </Text>
          </Text>
        )}
      </CircularProgress>
    </View>
  )
}

function TimeLeft({ jobId }: { jobId: string }): ReactElement {
  const timeLeftMs = useTimeLeftMs(jobId)
  return (
    <Text variant="detail" isCentered>
      {timeLeftMs === null ? 'Estimating time left…' : formatTimeLeft(timeLeftMs)}
    </Text>
  )
}

/** The card of a queued or running job. */
export function OverallProgress({ job }: { job: Job }): ReactElement {
  const isQueued = job.state === 'queued'
  return (
    <StatusCard figure={<ProgressRing jobId={job.id} />}>
      <Text variant="subheading" isCentered>
        {isQueued ? 'Queued' : describePosition(job)}
      </Text>
      {isQueued ? (
        <Text variant="detail" isCentered>
          Starts when the current run finishes
        </Text>
      ) : (
        <TimeLeft jobId={job.id} />
      )}
    </StatusCard>
  )
}

const styles = StyleSheet.create({
  unit: { fontSize: 20 },
})
