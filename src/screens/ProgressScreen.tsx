import { Button } from '@app/components/Button'
import { RowGroup } from '@app/components/Card'
import { Note } from '@app/components/Note'
import { ActionRow, SaveRow } from '@app/components/outputs/ActionRows'
import { ReuseSheet } from '@app/components/outputs/ReuseSheet'
import { JobItemRow } from '@app/components/progress/JobItemRow'
import { canDistort } from '@app/components/progress/jobStatus'
import { JobSummary } from '@app/components/progress/JobSummary'
import { OverallProgress } from '@app/components/progress/OverallProgress'
import { Screen } from '@app/components/Screen'
import { useAppDispatch, useAppSelector } from '@app/hooks/useAppStore'
import { useOnLeave } from '@app/hooks/useOnLeave'
import type { Job } from '@app/lib/models'
import { TOOLS } from '@app/lib/tools'
import {
  selectCanContinueInBackground,
  selectCanRetry,
  selectIsCancelling,
  selectJob,
} from '@app/modules/jobs/jobSelectors'
import { cancelJob, closeSummary } from '@app/modules/jobs/jobThunks'
import { isActiveJob } from '@app/modules/jobs/jobTransitions'
import { selectOutputsByIds } from '@app/modules/outputs/outputsSlice'
import type { ScreenProps } from '@app/navigation/routes'
import type { RootState } from '@app/store'
import { METRICS } from '@app/theme'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { shallowEqual } from 'react-redux'

/** A longer list would push the export actions off the screen, so they go above it. */
const MAX_ROW_COUNT_ABOVE_ACTIONS = 2

/** The job's outputs that still exist, in order. */
function selectOutputIds(state: RootState, job: Job | undefined): string[] {
  const outputIds = job?.items.flatMap(item => item.outputId ?? []) ?? []
  return selectOutputsByIds(state, outputIds).map(output => output.id)
}

function CancelButton({ jobId }: { jobId: string }): ReactElement {
  const dispatch = useAppDispatch()
  const isCancelling = useAppSelector(state => selectIsCancelling(state, jobId))
  return (
    <Button
      label={isCancelling ? 'Cancelling…' : 'Cancel'}
      variant="outlined"
      disabled={isCancelling}
      onPress={() => dispatch(cancelJob(jobId))}
    />
  )
}

function ExportActions({ outputIds }: { outputIds: string[] }): ReactElement {
  const [isReuseOpen, setIsReuseOpen] = useState(false)
  return (
    <>
      <RowGroup>
        <SaveRow outputIds={outputIds} />
        <ActionRow title="Use in another tool" icon="tune" onPress={() => setIsReuseOpen(true)} />
      </RowGroup>
      <ReuseSheet
        outputIds={outputIds}
        isOpen={isReuseOpen}
        onClose={() => setIsReuseOpen(false)}
      />
    </>
  )
}

export function ProgressScreen({
  route,
  navigation,
}: ScreenProps<'Progress'>): ReactElement | null {
  const { jobId } = route.params
  const dispatch = useAppDispatch()
  const job = useAppSelector(state => selectJob(state, jobId))
  const outputIds = useAppSelector(state => selectOutputIds(state, job), shallowEqual)
  const canRetry = useAppSelector(state => selectCanRetry(state, jobId))
  const canContinueInBackground = useAppSelector(selectCanContinueInBackground)
  useOnLeave(() => dispatch(closeSummary(jobId)))

  function viewOutputs(): void {
    // Leaving closes the summary, so it stays beneath Outputs while a retry is possible.
    if (canRetry) navigation.navigate('Outputs')
    else navigation.replace('Outputs')
  }

  if (job === undefined) return null
  const isActive = isActiveJob(job)
  const hasOutputs = outputIds.length > 0
  const isLongList = job.items.length > MAX_ROW_COUNT_ABOVE_ACTIONS
  const exportActions = !isActive && hasOutputs && <ExportActions outputIds={outputIds} />
  const summaryButtons = (
    <View style={styles.buttons}>
      <Button
        label="Done"
        variant={hasOutputs ? 'outlined' : 'filled'}
        onPress={() => navigation.popToTop()}
        style={styles.button}
      />
      {hasOutputs && <Button label="View outputs" onPress={viewOutputs} style={styles.button} />}
    </View>
  )

  return (
    <Screen
      title={isActive ? TOOLS[job.tool].progressTitle : TOOLS[job.tool].title}
      footer={isActive ? <CancelButton jobId={jobId} /> : summaryButtons}
    >
      {isActive ? <OverallProgress job={job} /> : <JobSummary job={job} />}
      {isActive && !canContinueInBackground && (
        <Note
          tone="warning"
          icon="cellphone"
          text="Keep the app open. On this phone, processing pauses in the background."
        />
      )}
      {isLongList && exportActions}
      <RowGroup>
        {job.items.map(item => (
          <JobItemRow key={item.id} item={item} warnsOfLimiting={canDistort(job)} />
        ))}
      </RowGroup>
      {!isLongList && exportActions}
    </Screen>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: METRICS.gap },
  button: { flexGrow: 1, flexShrink: 1 },
})
