import { useAnnouncement } from '@app/hooks/useAnnouncement'
import { useAppDispatch, useAppSelector } from '@app/hooks/useAppStore'
import { estimateTotalBytes } from '@app/lib/estimates'
import { createItemRequests, findRunBlocker, type JobRequest } from '@app/lib/jobRequests'
import { formatSize } from '@app/lib/labels'
import type { JobParams } from '@app/lib/models'
import { startJob } from '@app/modules/jobs/jobThunks'
import { selectDraft } from '@app/modules/sourceFiles/sourceFilesSlice'
import { createStackState } from '@app/navigation/routes'
import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '../Button'
import { Note } from '../Note'
import { Text } from '../Text'

export interface RunFooterProps {
  request: JobRequest
  /** Explains a field whose text is not a value. It disables Run. */
  fieldError?: string | null
  /** Follows the estimate, such as "(−40%)". */
  estimateSuffix?: string
}

/** Below this window height, the hint sits beside Run to leave room above the keyboard. */
const MIN_STACKED_HEIGHT = 500

export function RunFooter({ request, fieldError, estimateSuffix }: RunFooterProps): ReactElement {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const isSideBySide = useWindowDimensions().height < MIN_STACKED_HEIGHT
  const isSubmitting = useAppSelector(state => selectDraft(state)?.status === 'submitting')
  const [refusal, setRefusal] = useState<{ params: JobParams; message: string } | null>(null)
  const blocker = fieldError ?? findRunBlocker(request)
  const sizeLabel = formatSize(estimateTotalBytes(createItemRequests(request)))
  useAnnouncement(blocker)

  async function submitJob(): Promise<void> {
    Keyboard.dismiss()
    setRefusal(null)
    const result = await dispatch(startJob())
    if (result.outcome === 'blocked')
      setRefusal({ params: request.params, message: result.message })
    if (result.outcome === 'started') {
      navigation.reset(createStackState({ name: 'Progress', params: { jobId: result.jobId } }))
    }
  }

  return (
    <>
      {refusal?.params === request.params && <Note tone="error" text={refusal.message} />}
      <View style={[styles.footer, isSideBySide && styles.sideBySide]}>
        <View style={isSideBySide && styles.half}>
          {blocker === null ? (
            <Text color="secondaryText" isCentered>
              Estimated size:{' '}
              <Text variant="strong">{[sizeLabel, estimateSuffix].join(' ').trim()}</Text>
            </Text>
          ) : (
            <Text color="warning" isCentered>
              {blocker}
            </Text>
          )}
        </View>
        <Button
          label="Run"
          disabled={blocker !== null}
          isBusy={isSubmitting}
          onPress={submitJob}
          style={isSideBySide && styles.half}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  footer: { gap: 10 },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
})
