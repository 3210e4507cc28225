import { useAnnouncement } from '@app/hooks/useAnnouncement'
import { useAppDispatch, useAppSelector } from '@app/hooks/useAppStore'
import { formatCount } from '@app/lib/labels'
import type { Job } from '@app/lib/models'
import { selectCanRetry } from '@app/modules/jobs/jobSelectors'
import { retryFailedItems } from '@app/modules/jobs/jobThunks'
import { summarizeJob } from '@app/modules/jobs/jobTransitions'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconBadge } from '../Badge'
import { Button } from '../Button'
import { Card } from '../Card'
import { Note } from '../Note'
import { Text } from '../Text'
import { describeOutcome, wasInterrupted } from './jobStatus'

/** The card of a finished job, and the notes that apply to it. */
export function JobSummary({ job }: { job: Job }): ReactElement {
  const dispatch = useAppDispatch()
  const canRetry = useAppSelector(state => selectCanRetry(state, job.id))
  const { title, icon, tone } = describeOutcome(job)
  const limitedCount = job.items.filter(item => item.wasLimited).length
  useAnnouncement(`${title}. ${summarizeJob(job)}`)
  return (
    <>
      <Card style={styles.card}>
        <IconBadge icon={icon} tone={tone} shape="largeCircle" />
        <View>
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
          <Text color="secondaryText" isCentered>
            {summarizeJob(job)}
          </Text>
        </View>
        {canRetry && (
          <Button
            label="Retry failed"
            icon="refresh"
            variant="outlined"
            onPress={() => dispatch(retryFailedItems(job.id))}
            style={styles.retry}
          />
        )}
      </Card>
      {limitedCount > 0 && (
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
  card: { alignItems: 'center', paddingTop: 24, paddingBottom: 18 },
  retry: { minWidth: 200, marginTop: 4 },
})
