import { clampToRange, type ValueRange } from '@app/lib/limits'
import { METRICS, useAppTheme } from '@app/theme'
import Slider from '@react-native-community/slider'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../Text'
import { getAdjustableProps } from '../getAdjustableProps'

interface ValueSliderProps {
  label: string
  range: ValueRange
  value: number
  formatValue: (value: number) => string
  onChange: (value: number) => void
  /** `limits`: the range's ends under the track. `inline`: the label and the value beside it. */
  caption: 'limits' | 'inline'
}

const MAX_FONT_SCALE = 1.3

/** The native slider counts steps, because its floats cannot represent a step such as 0.05. */
export function ValueSlider(props: ValueSliderProps): ReactElement {
  const { label, range, value, formatValue, onChange, caption } = props
  const { colors } = useAppTheme()
  const getStepIndex = (rangeValue: number): number =>
    Math.round((rangeValue - range.min) / range.step)

  function selectStep(stepIndex: number): void {
    const stepValue = Number((range.min + Math.round(stepIndex) * range.step).toFixed(2))
    onChange(clampToRange(stepValue, range))
  }

  return (
    <View
      {...getAdjustableProps({
        label,
        value: getStepIndex(value),
        max: getStepIndex(range.max),
        valueText: formatValue(value),
        onAdjust: direction => selectStep(getStepIndex(value) + direction),
      })}
    >
      <View aria-hidden style={styles.row}>
        {caption === 'inline' && (
          <Text variant="detail" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
            {label}
          </Text>
        )}
        <View style={styles.track}>
          <Slider
            value={getStepIndex(value)}
            maximumValue={getStepIndex(range.max)}
            step={1}
            tapToSeek
            onValueChange={selectStep}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.waveform}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
        </View>
        {caption === 'inline' && (
          <Text
            variant="label"
            color="primary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.value}
          >
            {formatValue(value)}
          </Text>
        )}
      </View>
      {caption === 'limits' && (
        <View aria-hidden style={styles.limits}>
          <Text variant="caption">{formatValue(range.min)}</Text>
          <Text variant="caption">{formatValue(range.max)}</Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: METRICS.gap },
  track: { flex: 1 },
  slider: { height: METRICS.touchTarget },
  label: { minWidth: 58 },
  // Wide enough for the usual values, so that the track keeps its length during a drag.
  value: { minWidth: 40, textAlign: 'right' },
  limits: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -8,
    pointerEvents: 'none',
  },
})
