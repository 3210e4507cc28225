import { Card, RowGroup } from '@app/components/Card'
import { SegmentedControl } from '@app/components/Choices'
import { FormatRow } from '@app/components/options/FormatRow'
import { GainControls } from '@app/components/options/GainControls'
import { LargeValue } from '@app/components/options/LargeValue'
import { OptionsLayout } from '@app/components/options/OptionsLayout'
import { PreviewControls } from '@app/components/options/PreviewControls'
import { SourceSummary } from '@app/components/options/SourceSummary'
import type { ToolOptionsProps } from '@app/components/options/ToolOptionsProps'
import { Text } from '@app/components/Text'
import { useTypedValue } from '@app/hooks/useTypedValue'
import { parseGainDb } from '@app/lib/gainField'
import { capitalizeWord, formatSignedNumber } from '@app/lib/labels'
import { VOLUME_MODES } from '@app/lib/models'
import { LOUDNESS_TARGETS_LUFS, NORMALIZE_TARGET_DBFS } from '@app/lib/presets'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

const MODE_CHOICES = VOLUME_MODES.map(value => ({ value, label: capitalizeWord(value) }))
const TARGET_CHOICES = Object.entries(LOUDNESS_TARGETS_LUFS).map(([name, value]) => ({
  value,
  label: capitalizeWord(name),
  detail: `${formatSignedNumber(value)} LUFS`,
}))

function NormalizeTarget(): ReactElement {
  return (
    <View style={styles.normalizeTarget}>
      <Text variant="figure" color="primary" isCentered>
        {NORMALIZE_TARGET_DBFS}
        <Text variant="figure" color="primary" style={styles.normalizeUnit}>
          {' dBFS peak, per file'}
        </Text>
      </Text>
      <Text variant="detail" isCentered>
        As loud as each file can be without distortion
      </Text>
    </View>
  )
}

function LoudnessControls({ request, onChange }: ToolOptionsProps): ReactElement {
  const { targetLufs } = request.params
  return (
    <>
      <View>
        <LargeValue value={formatSignedNumber(targetLufs)} unit=" LUFS" />
        <Text variant="detail" isCentered>
          Makes every file sound equally loud
        </Text>
      </View>
      <SegmentedControl
        label="Loudness target"
        choices={TARGET_CHOICES}
        value={targetLufs}
        onChange={value => onChange({ targetLufs: value })}
      />
    </>
  )
}

export function VolumeOptions({ request, onChange }: ToolOptionsProps): ReactElement {
  const { volumeMode, gainDb } = request.params
  const gainField = useTypedValue({
    value: gainDb,
    formatValue: formatSignedNumber,
    parseValue: parseGainDb,
    onChange: value => onChange({ gainDb: value }),
  })
  const hasInvalidGain = volumeMode === 'gain' && gainField.isInvalid
  return (
    <OptionsLayout
      request={request}
      fieldError={hasInvalidGain ? 'Enter a gain from −30 to +30 dB.' : null}
    >
      <SourceSummary request={request} />
      <Card>
        <SegmentedControl
          label="Mode"
          choices={MODE_CHOICES}
          value={volumeMode}
          onChange={value => onChange({ volumeMode: value })}
        />
        {volumeMode === 'gain' && (
          <GainControls request={request} onChange={onChange} field={gainField} />
        )}
        {volumeMode === 'normalize' && <NormalizeTarget />}
        {volumeMode === 'loudness' && <LoudnessControls request={request} onChange={onChange} />}
        <PreviewControls request={request} />
      </Card>
      <RowGroup>
        <FormatRow request={request} onChange={onChange} />
      </RowGroup>
    </OptionsLayout>
  )
}

const styles = StyleSheet.create({
  normalizeTarget: { paddingVertical: 10 },
  normalizeUnit: { fontSize: 20 },
})
