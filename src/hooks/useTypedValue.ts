import { useState } from 'react'

export interface TypedValue {
  text: string
  isInvalid: boolean
  isFocused: boolean
  startTyping: () => void
  setText: (text: string) => void
  /** Replaces valid text with the formatted value. Invalid text stays, so that it can be fixed. */
  finishTyping: () => void
}

interface TypedValueOptions {
  value: number
  formatValue: (value: number) => string
  parseValue: (text: string) => number | null
  onChange: (value: number) => void
}

/**
 * The text of a field whose value other controls also change. Every valid keystroke is committed,
 * so Run needs no blur first. A change from another control discards the typed text.
 */
export function useTypedValue(options: TypedValueOptions): TypedValue {
  const { value, formatValue, parseValue, onChange } = options
  const [typed, setTyped] = useState<{ text: string; value: number } | null>(null)
  const [isFocused, setIsFocused] = useState(false)
  if (typed !== null && typed.value !== value) setTyped(null)
  const isInvalid = typed !== null && parseValue(typed.text) === null

  return {
    text: typed?.text ?? formatValue(value),
    isInvalid,
    isFocused,
    startTyping: () => setIsFocused(true),
    setText(text) {
      const parsedValue = parseValue(text)
      setTyped({ text, value: parsedValue ?? value })
      if (parsedValue !== null) onChange(parsedValue)
    },
    finishTyping() {
      setIsFocused(false)

      if (!isInvalid) setTyped(null)
    },
  }
}
