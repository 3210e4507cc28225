import { Card, RowGroup } from '@app/components/Card'
import { ChoiceGrid } from '@app/components/Choices'
import { FormatRow } from '@app/components/options/FormatRow'
import { LargeValue } from '@app/components/options/LargeValue'
import { OptionsLayout } from '@app/components/options/OptionsLayout'
import { PreviewControls } from '@app/components/options/PreviewControls'
import { SourceSummary } from '@app/components/options/SourceSummary'
import { Stepper } from '@app/components/options/Stepper'
import type { ToolOptionsProps } from '@app/components/options/ToolOptionsProps'
import { ValueSlider } from '@app/components/options/ValueSlider'
import { Row } from '@app/components/Row'
import { Text } from '@app/components/Text'
import { formatSignedNumber, formatSpeed } from '@app/lib/labels'
import { SEMITONES_RANGE, SPEED_RANGE } from '@app/lib/limits'
import { describeInterval, formatSemitones } from '@app/lib/optionLabels'
import { sumDurationsMs } from '@app/lib/outputAudio'
import { SPEED_PRESETS } from '@app/lib/presets'
import { formatDuration } from '@app/lib/timecodes'
import type { ReactElement } from 'react'
import { View } from 'react-native'

const SPEED_CHOICES = SPEED_PRESETS.map(value => ({ value, label: formatSpeed(value) }))

export function SpeedOptions({ request, onChange }: ToolOptionsProps): ReactElement {
  const { speed, semitones } = request.params
  const durationMs = sumDurationsMs(request.sources)
  const lengthLabel =
    speed === 1
      ? `Stays ${formatDuration(durationMs)}`
      : `${formatDuration(durationMs)} becomes ${formatDuration(durationMs / speed)}`
  const pitchLabel = semitones === 0 ? 'the same pitch' : formatSemitones(semitones)
  const setSpeed = (value: number): void => onChange({ speed: value })
  return (
    <OptionsLayout request={request}>
      <SourceSummary request={request} />
      <Card>
        <View>
          <LargeValue value={speed.toFixed(2)} unit="x" />
          <Text variant="detail" isCentered>
            {lengthLabel}, at {pitchLabel}
          </Text>
          <ValueSlider
            label="Speed"
            caption="limits"
            range={SPEED_RANGE}
            value={speed}
            formatValue={formatSpeed}
            onChange={setSpeed}
          />
        </View>
        <ChoiceGrid
          label="Speed presets"
          choices={SPEED_CHOICES}
          columnCount={3}
          value={speed}
          onChange={setSpeed}
        />
        <PreviewControls request={request} />
      </Card>
      <RowGroup>
        <Row
          title="Pitch"
          detail={describeInterval(semitones)}
          trailing={
            <Stepper
              subject="pitch"
              range={SEMITONES_RANGE}
              value={semitones}
              onChange={value => onChange({ semitones: value })}
            >
              <Text variant="button" isCentered>
                {formatSignedNumber(semitones)}
              </Text>
            </Stepper>
          }
        />
        <FormatRow request={request} onChange={onChange} />
      </RowGroup>
    </OptionsLayout>
  )
}
