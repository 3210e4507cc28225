import { useSaveOutputs } from '@app/hooks/useSaveOutputs'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../Button'
import { IconButton } from '../IconButton'
import { DeleteOutputsDialog } from './DeleteOutputsDialog'
import { ReuseSheet } from './ReuseSheet'

interface SelectionActionsProps {
  outputIds: string[]
  /** Called when the outputs are saved or deleted. */
  onFinish: () => void
}

/** The footer of the selection mode. */
export function SelectionActions({ outputIds, onFinish }: SelectionActionsProps): ReactElement {
  const [step, setStep] = useState<'reuse' | 'delete' | null>(null)
  const { save, isSaving, progressLabel } = useSaveOutputs(outputIds, wereAllSaved => {
    if (wereAllSaved) onFinish()
  })
  const isDisabled = outputIds.length === 0 || isSaving

  return (
    <View style={styles.actions}>
      <IconButton
        icon="trash-can-outline"
        label="Delete"
        color="error"
        disabled={isDisabled}
        onPress={() => setStep('delete')}
      />
      <Button
        label="Use in a tool"
        variant="outlined"
        disabled={isDisabled}
        onPress={() => setStep('reuse')}
        style={styles.button}
      />
      <Button
        label={progressLabel ?? 'Save to…'}
        disabled={outputIds.length === 0}
        onPress={save}
        style={styles.button}
      />
      <ReuseSheet outputIds={outputIds} isOpen={step === 'reuse'} onClose={() => setStep(null)} />
      {step === 'delete' && (
        <DeleteOutputsDialog
          outputIds={outputIds}
          onConfirm={onFinish}
          onClose={() => setStep(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8, marginLeft: -8 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
})
