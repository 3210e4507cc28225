import { useSourcePeak } from '@app/hooks/useSourcePeak'
import type { TypedValue } from '@app/hooks/useTypedValue'
import { formatSignedNumber } from '@app/lib/labels'
import { GAIN_DB_RANGE } from '@app/lib/limits'
import { findLimiterWarning } from '@app/lib/optionLabels'
import { getAudioSources } from '@app/lib/sourceLists'
import { createThemedStyles, METRICS, TEXT_STYLES } from '@app/theme'
import type { ReactElement } from 'react'
import { Platform, View } from 'react-native'
import { Note } from '../Note'
import { Text } from '../Text'
import { Stepper } from './Stepper'
import type { ToolOptionsProps } from './ToolOptionsProps'
import { ValueInput } from './ValueInput'
import { ValueSlider } from './ValueSlider'

/** Android's numeric keyboard has a minus key. The numeric pads of iOS do not. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation'

function describeGain(gainDb: number): string {
  if (gainDb === 0) return 'Original volume'
  return `${Math.abs(gainDb)} dB ${gainDb > 0 ? 'louder' : 'quieter'}`
}

export function GainControls({
  request,
  onChange,
  field,
}: ToolOptionsProps & { field: TypedValue }): ReactElement {
  const styles = useStyles()
  const { gainDb } = request.params
  const peakAmplitude = useSourcePeak(getAudioSources(request), gainDb > 0)
  const warning = peakAmplitude === null ? null : findLimiterWarning(gainDb, peakAmplitude)
  const controlProps = {
    range: GAIN_DB_RANGE,
    value: gainDb,
    onChange: (value: number) => onChange({ gainDb: value }),
  }
  return (
    <>
      <View style={styles.controls}>
        <Stepper {...controlProps} subject="gain" isLarge>
          <ValueInput
            field={field}
            aria-label="Gain in dB"
            keyboardType={KEYBOARD_TYPE}
            maxFontSizeMultiplier={1}
            style={[
              styles.input,
              field.isFocused && styles.focused,
              field.isInvalid && styles.invalid,
            ]}
          />
          <Text
            aria-hidden
            variant="label"
            color="secondaryText"
            maxFontSizeMultiplier={1.2}
            style={styles.unit}
          >
            dB
          </Text>
        </Stepper>
        <Text variant="detail" isCentered style={styles.caption}>
          {describeGain(gainDb)}
        </Text>
        <ValueSlider
          {...controlProps}
          label="Gain"
          caption="limits"
          formatValue={value => `${formatSignedNumber(value)} dB`}
        />
      </View>
      {warning !== null && <Note tone="warning" text={warning} />}
      {peakAmplitude === null && gainDb > 0 && <Note text="Peaks above 0 dBFS are limited." />}
    </>
  )
}

const useStyles = createThemedStyles(colors => ({
  controls: { marginTop: METRICS.gap },
  caption: { marginTop: 8 },
  unit: { position: 'absolute', right: 8, bottom: 5, pointerEvents: 'none' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    ...TEXT_STYLES.figure,
    // A line height misplaces the text of an iOS field.
    lineHeight: undefined,
    fontSize: 36,
    height: 68,
    paddingTop: 6,
    color: colors.primary,
    borderWidth: 1.5,
    borderColor: colors.waveform,
    borderRadius: METRICS.controlRadius,
  },
}))
