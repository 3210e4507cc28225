import { useAppDispatch } from '@app/hooks/useAppStore'
import type { OutputFile } from '@app/lib/models'
import { renameOutput } from '@app/modules/outputs/outputThunks'
import { createThemedStyles, METRICS, TEXT_STYLES, useAppTheme } from '@app/theme'
import { useState, type ReactElement } from 'react'
import { TextInput, View } from 'react-native'
import { Dialog, DialogActions } from '../Dialog'
import { Note } from '../Note'
import { Text } from '../Text'
import { getOutputTitle } from './outputLabels'

interface RenameProps {
  output: OutputFile
  onClose: () => void
}

// The text's state is inside the dialog's portal: a value passed through it arrives a render late,
// which moves the cursor.
function RenameForm({ output, onClose }: RenameProps): ReactElement {
  const styles = useStyles()
  const { colors } = useAppTheme()
  const dispatch = useAppDispatch()
  const [name, setName] = useState(getOutputTitle(output))
  const [errorText, setErrorText] = useState<string | null>(null)

  function changeName(text: string): void {
    setName(text)
    setErrorText(null)
  }

  async function submitName(): Promise<void> {
    const rejection = await dispatch(renameOutput(output.id, name))
    if (rejection === null) onClose()
    else setErrorText(rejection)
  }

  return (
    <>
      <Text variant="label" color="secondaryText" aria-hidden>
        Name
      </Text>
      <View style={styles.field}>
        <TextInput
          aria-label="Name"
          value={name}
          onChangeText={changeName}
          onSubmitEditing={submitName}
          autoFocus
          selectTextOnFocus
          autoCorrect={false}
          disableFullscreenUI
          returnKeyType="done"
          submitBehavior="submit"
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          style={[styles.input, errorText !== null && styles.invalidInput]}
        />
        <Text color="secondaryText">{`.${output.format}`}</Text>
      </View>
      {errorText !== null && <Note tone="error" text={errorText} />}
      <DialogActions confirmLabel="Rename" onConfirm={submitName} onCancel={onClose} />
    </>
  )
}

export function RenameDialog(props: RenameProps): ReactElement {
  return (
    <Dialog title="Rename file" onClose={props.onClose}>
      <RenameForm {...props} />
    </Dialog>
  )
}

const useStyles = createThemedStyles(colors => ({
  field: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: -4 },
  input: {
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 12,
    outlineStyle: 'solid',
    outlineWidth: 0,
    borderWidth: 1.5,
    borderColor: colors.primary,
    borderRadius: METRICS.controlRadius,
    backgroundColor: colors.control,
    color: colors.text,
  },
  invalidInput: { borderColor: colors.error },
}))
