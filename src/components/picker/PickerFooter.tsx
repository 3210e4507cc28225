import { useAppSelector } from '@app/hooks/useAppStore'
import { findSourceBlocker, type JobRequest } from '@app/lib/jobRequests'
import { formatCount } from '@app/lib/labels'
import { selectJobRequest, type Draft } from '@app/modules/sourceFiles/sourceFilesSlice'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Button } from '../Button'
import { Text } from '../Text'

/** The text that explains why Next is disabled, or null. */
function findHint({ entries }: Draft, request: JobRequest): string | null {
  const pendingCount = entries.filter(entry => entry.status !== 'ready').length
  if (pendingCount > 0) return `Reading ${formatCount(pendingCount, 'file')}…`
  const blocker = findSourceBlocker(request)
  const isShownInRow = blocker !== null && request.sources[0]?.probeError === blocker
  return isShownInRow ? 'Add a readable file to continue.' : blocker
}

export function PickerFooter({ draft }: { draft: Draft }): ReactElement {
  const navigation = useNavigation()
  const request = useAppSelector(selectJobRequest)
  const hint = request && findHint(draft, request)
  return (
    <>
      {hint !== null && (
        <Text variant="detail" isCentered>
          {hint}
        </Text>
      )}
      <Button
        label="Next"
        disabled={hint !== null}
        onPress={() => navigation.navigate('Options', { tool: draft.tool })}
      />
    </>
  )
}
