import { describeOutputFormat, findCommonValue } from '@app/lib/optionLabels'
import { getAudioSources, listOutputAudio } from '@app/lib/sourceLists'
import type { ReactElement } from 'react'
import { RowGroup } from '../Card'
import { SwitchRow } from '../SwitchRow'
import { FormatCard, QualitySection } from './FormatSections'
import { SheetRow } from './SheetRow'
import type { ToolOptionsProps } from './ToolOptionsProps'

/** For the tools that keep each source's format unless the user chooses one. */
export function FormatRow(props: ToolOptionsProps): ReactElement {
  const { request, onChange } = props
  const sourceFormats = getAudioSources(request).map(source => source.format)
  const hasMixedFormats = sourceFormats.some(Boolean) && findCommonValue(sourceFormats) === null
  return (
    <SheetRow title="Format" detail={describeOutputFormat(listOutputAudio(request))}>
      {hasMixedFormats && (
        <RowGroup>
          <SwitchRow
            title="Same as each file"
            value={request.params.keepsSourceFormat}
            onChange={keepsSourceFormat => onChange({ keepsSourceFormat })}
          />
        </RowGroup>
      )}
      <FormatCard {...props} />
      <QualitySection {...props} />
    </SheetRow>
  )
}
