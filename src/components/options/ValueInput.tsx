import type { TypedValue } from '@app/hooks/useTypedValue'
import { useAppTheme } from '@app/theme'
import { useContext, useRef, type ReactElement } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { OptionsScrollContext } from './OptionsLayout'

/** A field for a number or a time. The options screen keeps it above the keyboard. */
export function ValueInput({
  field,
  style,
  ...inputProps
}: TextInputProps & { field: TypedValue }): ReactElement {
  const { colors, dark } = useAppTheme()
  const scrollView = useContext(OptionsScrollContext)
  const inputRef = useRef<TextInput>(null)

  function handleFocus(): void {
    scrollView?.setFocusedField(inputRef.current)
    field.startTyping()
  }

  function handleBlur(): void {
    scrollView?.setFocusedField(null)
    field.finishTyping()
  }

  return (
    <TextInput
      ref={inputRef}
      value={field.text}
      onChangeText={field.setText}
      onFocus={handleFocus}
      onBlur={handleBlur}
      aria-invalid={field.isInvalid}
      // The numeric pads lack ":" and, on iOS, "-". Android shows its full keyboard for this type.
      keyboardType="numbers-and-punctuation"
      keyboardAppearance={dark ? 'dark' : 'light'}
      enterKeyHint="done"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      disableFullscreenUI
      {...inputProps}
      style={[styles.input, style, field.isInvalid && { color: colors.error }]}
    />
  )
}

const styles = StyleSheet.create({
  // The field's own border shows the focus.
  input: { padding: 0, textAlign: 'center', outlineStyle: 'solid', outlineWidth: 0 },
})
