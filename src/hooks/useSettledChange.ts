import { useEffect, useEffectEvent, useRef } from 'react'

/** Longer than the interval of a held button. */
const SETTLE_DELAY_MS = 150

/** Calls `onChange` once `value` has changed and then stayed the same for a moment. */
export function useSettledChange(value: string, onChange: () => void): void {
  const settledValueRef = useRef(value)
  const handleChange = useEffectEvent(onChange)
  useEffect(() => {
    if (value === settledValueRef.current) return
    const timeout = setTimeout(() => {
      settledValueRef.current = value
      handleChange()
    }, SETTLE_DELAY_MS)
    return () => clearTimeout(timeout)
  }, [value])
}
