import { useAppDispatch } from '@app/hooks/useAppStore'
import type { OutputFile } from '@app/lib/models'
import { shareOutput } from '@app/modules/outputs/exportThunks'
import { useState, type ReactElement } from 'react'
import { RowGroup } from '../Card'
import { Sheet } from '../Sheet'
import { ActionRow, SaveRow } from './ActionRows'
import { DeleteOutputsDialog } from './DeleteOutputsDialog'
import { describeOutputWithSetting, getOutputTitle } from './outputLabels'
import { RenameDialog } from './RenameDialog'
import { ReuseSheet } from './ReuseSheet'
import { SHARE_ICON } from './shareIcon'

interface OutputActionsProps {
  /** The output whose actions are open, or null. */
  output: OutputFile | null
  onClose: () => void
}

/** An output's actions sheet, and the sheet and dialogs that it leads to. */
export function OutputActions({ output, onClose }: OutputActionsProps): ReactElement {
  const dispatch = useAppDispatch()
  const [step, setStep] = useState<'menu' | 'reuse' | 'rename' | 'delete'>('menu')
  const outputIds = output ? [output.id] : []

  function closeActions(): void {
    setStep('menu')
    onClose()
  }

  function closeAndShare({ id }: OutputFile): void {
    closeActions()
    void dispatch(shareOutput(id))
  }

  return (
    <>
      <Sheet
        title={output ? getOutputTitle(output) : ''}
        detail={output ? describeOutputWithSetting(output) : ''}
        isOpen={output !== null && step === 'menu'}
        onClose={closeActions}
      >
        {output && (
          <RowGroup>
            <ActionRow title="Share" icon={SHARE_ICON} onPress={() => closeAndShare(output)} />
            <SaveRow outputIds={outputIds} onEnd={closeActions} />
            <ActionRow title="Use in another tool" icon="tune" onPress={() => setStep('reuse')} />
            <ActionRow title="Rename" icon="pencil-outline" onPress={() => setStep('rename')} />
            <ActionRow
              title="Delete"
              icon="trash-can-outline"
              isDestructive
              onPress={() => setStep('delete')}
            />
          </RowGroup>
        )}
      </Sheet>
      <ReuseSheet outputIds={outputIds} isOpen={step === 'reuse'} onClose={closeActions} />
      {output && step === 'rename' && <RenameDialog output={output} onClose={closeActions} />}
      {step === 'delete' && <DeleteOutputsDialog outputIds={outputIds} onClose={closeActions} />}
    </>
  )
}
