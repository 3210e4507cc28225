import { clampToRange, type ValueRange } from '@app/lib/limits'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { StepButton } from './StepButton'

interface StepperProps {
  /** Completes the buttons' labels: "Lower pitch", "Raise pitch". */
  subject: string
  range: ValueRange
  value: number
  onChange: (value: number) => void
  isLarge?: boolean
  /** Shows the value. */
  children: ReactNode
}

export function Stepper(props: StepperProps): ReactElement {
  const { subject, range, value, onChange, isLarge = false, children } = props
  const buttonProps = {
    isFilled: isLarge,
    onStep: (direction: number) => onChange(clampToRange(value + direction * range.step, range)),
  }
  return (
    <View style={[styles.stepper, isLarge && styles.large]}>
      <StepButton
        {...buttonProps}
        direction={-1}
        label={`Lower ${subject}`}
        disabled={value <= range.min}
      />
      <View style={isLarge ? styles.largeValue : styles.value}>{children}</View>
      <StepButton
        {...buttonProps}
        direction={1}
        label={`Raise ${subject}`}
        disabled={value >= range.max}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  large: { gap: 8 },
  value: { minWidth: 32 },
  largeValue: { flex: 1, maxWidth: 180 },
})
