import { useAppDispatch, useAppSelector } from '@app/hooks/useAppStore'
import { formatCount } from '@app/lib/labels'
import { selectOutput } from '@app/modules/outputs/outputsSlice'
import { deleteOutputs } from '@app/modules/outputs/outputThunks'
import type { ReactElement } from 'react'
import { ConfirmDialog } from '../Dialog'

interface DeleteOutputsDialogProps {
  outputIds: string[]
  onConfirm?: () => void
  onClose: () => void
}

export function DeleteOutputsDialog({
  outputIds,
  onConfirm,
  onClose,
}: DeleteOutputsDialogProps): ReactElement {
  const dispatch = useAppDispatch()
  const firstName = useAppSelector(state => selectOutput(state, outputIds[0] ?? '')?.name)
  const isSingle = outputIds.length === 1

  function confirmDeletion(): void {
    void dispatch(deleteOutputs(outputIds))
    onConfirm?.()
  }

  return (
    <ConfirmDialog
      title={isSingle ? 'Delete this file?' : `Delete ${formatCount(outputIds.length, 'file')}?`}
      message={`${isSingle ? `“${firstName}”` : 'They'} will be removed from this app. This can’t be undone.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  )
}
