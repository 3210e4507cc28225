import { isLossyFormat } from '@app/lib/formats'
import { capitalizeWord } from '@app/lib/labels'
import { PRESETS, type OutputFormat, type Preset } from '@app/lib/models'
import { findCommonValue } from '@app/lib/optionLabels'
import { PRESET_BITRATES_KBPS } from '@app/lib/presets'
import { listOutputAudio } from '@app/lib/sourceLists'
import type { ReactElement } from 'react'
import { Card } from '../Card'
import { SegmentedControl } from '../Choices'
import { FormatGrid } from '../FormatGrid'
import { SectionHeading } from '../SectionHeading'
import type { ToolOptionsProps } from './ToolOptionsProps'

function describeBitrate(format: OutputFormat | null, preset: Preset): string | undefined {
  if (format === null || !isLossyFormat(format)) return undefined
  // OGG is encoded by quality, so its bitrate is approximate.
  return `${format === 'ogg' ? '~' : ''}${PRESET_BITRATES_KBPS[format][preset]} kbps`
}

/** Selects no format while the outputs keep different ones. */
export function FormatCard({ request, onChange }: ToolOptionsProps): ReactElement {
  const format = findCommonValue(listOutputAudio(request).map(output => output.format))
  return (
    <Card>
      <FormatGrid
        value={format}
        onChange={outputFormat => outputFormat !== format && onChange({ outputFormat })}
      />
    </Card>
  )
}

/** Shows nothing unless an output is encoded with a preset. */
export function QualitySection({ request, onChange }: ToolOptionsProps): ReactElement | null {
  const outputs = listOutputAudio(request).filter(output => output.preset !== null)
  if (outputs.length === 0) return null
  const format = findCommonValue(outputs.map(output => output.format))
  return (
    <>
      <SectionHeading title="Quality" />
      <Card>
        <SegmentedControl
          label="Quality"
          choices={PRESETS.map(value => ({
            value,
            label: capitalizeWord(value),
            detail: describeBitrate(format, value),
          }))}
          value={findCommonValue(outputs.map(output => output.preset))}
          onChange={preset => onChange({ preset })}
        />
      </Card>
    </>
  )
}

export function FormatSections(props: ToolOptionsProps): ReactElement {
  return (
    <>
      <SectionHeading title="Format" />
      <FormatCard {...props} />
      <QualitySection {...props} />
    </>
  )
}
