import type { ViewProps } from 'react-native'

interface Adjustable {
  label: string
  /** Rounded, like `max`, because the platforms accept only integers. The minimum is 0. */
  value: number
  max: number
  valueText: string
  onAdjust: (direction: 1 | -1) => void
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** Makes a view one control that screen readers adjust. */
export function getAdjustableProps(adjustable: Adjustable): ViewProps {
  return {
    accessible: true,
    // `role="slider"` does not set the adjustable trait on iOS.
    accessibilityRole: 'adjustable',
    'aria-label': adjustable.label,
    'aria-valuemin': 0,
    'aria-valuemax': Math.round(adjustable.max),
    'aria-valuenow': Math.round(adjustable.value),
    'aria-valuetext': adjustable.valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      adjustable.onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  }
}
