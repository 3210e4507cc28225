import { useAnnouncement } from '@app/hooks/useAnnouncement'
import { useAppDispatch, useAppSelector } from '@app/hooks/useAppStore'
import { formatCount } from '@app/lib/labels'
import type { Job } from '@app/lib/models'
import { summarizeJob } from '@app/modules/jobs/jobLabels'
import { selectCanRetry } from '@app/modules/jobs/jobSelectors'
import { retryFailedItems } from '@app/modules/jobs/jobThunks'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { IconBadge } from '../Badge'
import { Button } from '../Button'
import { Note } from '../Note'
import { Text } from '../Text'
import { canDistort, describeOutcome, wasInterrupted } from './jobStatus'
import { StatusCard } from './StatusCard'

/** The card of a finished job, and the notes that apply to it. */
export function JobSummary({ job }: { job: Job }): ReactElement {
  const dispatch = useAppDispatch()
  const canRetry = useAppSelector(state => selectCanRetry(state, job.id))
  const { title, icon, tone } = describeOutcome(job)
  const limitedCount = job.items.filter(item => item.wasLimited).length
  useAnnouncement(`${title}. ${summarizeJob(job)}`)
  return (
    <>
      <StatusCard figure={<IconBadge icon={icon} tone={tone} shape="largeCircle" />}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="secondaryText" isCentered>
          {summarizeJob(job)}
        </Text>
        {canRetry && (
          <Button
            label="Retry failed"
            icon="refresh"
            variant="outlined"
            onPress={() => dispatch(retryFailedItems(job.id))}
            style={styles.retry}
          />
        )}
      </StatusCard>
      {limitedCount > 0 && !canDistort(job) && (
        <Note text={`The loudest peaks were lowered in ${formatCount(limitedCount, 'file')}.`} />
      )}
      {limitedCount > 0 && canDistort(job) && (
        <Note
          tone="warning"
          text={`Peaks were limited in ${formatCount(limitedCount, 'file')}. If that sounds harsh, try a lower level.`}
        />
      )}
      {wasInterrupted(job) && (
        <Note
          tone="warning"
          text="The app was closed during this run. Pick the remaining files again to finish."
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  retry: { marginTop: 14 },
})
