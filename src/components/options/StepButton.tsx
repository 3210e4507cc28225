import { createThemedStyles, METRICS } from '@app/theme'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { IconButton } from '../IconButton'

interface StepButtonProps {
  direction: 1 | -1
  label: string
  onStep: (direction: 1 | -1) => void
  disabled: boolean
  isFilled?: boolean
}

const HOLD_DELAY_MS = 350
const REPEAT_INTERVAL_MS = 90

/** A − or + button that repeats while it is held. */
export function StepButton(props: StepButtonProps): ReactElement {
  const { direction, label, onStep, disabled, isFilled = false } = props
  const styles = useStyles()
  const [isHeld, setIsHeld] = useState(false)
  if (disabled && isHeld) setIsHeld(false)

  const repeatStep = useEffectEvent(() => onStep(direction))
  useEffect(() => {
    if (!isHeld) return
    const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS)
    return () => clearInterval(interval)
  }, [isHeld])

  function startRepeating(): void {
    onStep(direction)
    setIsHeld(true)
  }

  return (
    <IconButton
      icon={direction > 0 ? 'plus' : 'minus'}
      label={label}
      color="primary"
      size={isFilled ? 26 : 20}
      disabled={disabled}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => onStep(direction)}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
      style={isFilled && styles.filled}
    />
  )
}

const useStyles = createThemedStyles(colors => ({
  filled: { borderRadius: METRICS.touchTarget / 2, backgroundColor: colors.control },
}))
