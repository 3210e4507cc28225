import { Card, RowGroup } from '@app/components/Card'
import { FormatRow } from '@app/components/options/FormatRow'
import { LargeValue } from '@app/components/options/LargeValue'
import { OptionsLayout } from '@app/components/options/OptionsLayout'
import { PreviewControls } from '@app/components/options/PreviewControls'
import { SourceSummary } from '@app/components/options/SourceSummary'
import { Stepper } from '@app/components/options/Stepper'
import type { ToolOptionsProps } from '@app/components/options/ToolOptionsProps'
import { ValueSlider } from '@app/components/options/ValueSlider'
import { Text } from '@app/components/Text'
import { formatSignedNumber } from '@app/lib/labels'
import { SEMITONES_RANGE } from '@app/lib/limits'
import { describeInterval, formatSemitones } from '@app/lib/optionLabels'
import type { ReactElement } from 'react'
import { View } from 'react-native'

export function PitchOptions({ request, onChange }: ToolOptionsProps): ReactElement {
  const { semitones } = request.params
  const controlProps = {
    range: SEMITONES_RANGE,
    value: semitones,
    onChange: (value: number) => onChange({ semitones: value }),
  }
  return (
    <OptionsLayout request={request}>
      <SourceSummary request={request} />
      <Card>
        <View>
          <Stepper {...controlProps} subject="pitch" isLarge>
            <LargeValue value={formatSignedNumber(semitones)} />
          </Stepper>
          <Text variant="detail" isCentered>
            {describeInterval(semitones)}, at the same speed
          </Text>
          <ValueSlider
            {...controlProps}
            label="Pitch"
            caption="limits"
            formatValue={formatSemitones}
          />
        </View>
        <PreviewControls request={request} />
      </Card>
      <RowGroup>
        <FormatRow request={request} onChange={onChange} />
      </RowGroup>
    </OptionsLayout>
  )
}
