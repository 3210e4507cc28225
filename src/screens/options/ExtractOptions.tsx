import { RowGroup } from '@app/components/Card'
import { Note } from '@app/components/Note'
import { FormatCard, QualitySection } from '@app/components/options/FormatSections'
import { OptionsLayout } from '@app/components/options/OptionsLayout'
import { SourceSummary } from '@app/components/options/SourceSummary'
import type { ToolOptionsProps } from '@app/components/options/ToolOptionsProps'
import { SectionHeading } from '@app/components/SectionHeading'
import { SwitchRow } from '@app/components/SwitchRow'
import { canCopyStream } from '@app/lib/outputAudio'
import { getAudioSources } from '@app/lib/sourceLists'
import type { ReactElement } from 'react'

export function ExtractOptions({ request, onChange }: ToolOptionsProps): ReactElement {
  const { outputFormat, streamCopy } = request.params
  const sources = getAudioSources(request)
  const canCopyAll = sources.length > 0 && sources.every(canCopyStream)
  return (
    <OptionsLayout request={request}>
      <SourceSummary request={request} />
      <SectionHeading title="Format" />
      <FormatCard request={request} onChange={onChange} />
      {/* A switch that is on stays visible after the user adds a track that cannot be copied. */}
      {(canCopyAll || streamCopy) && outputFormat === 'm4a' && (
        <RowGroup>
          <SwitchRow
            title="Original quality"
            detail="Copies the sound without re-encoding it"
            value={streamCopy}
            onChange={value => onChange({ streamCopy: value })}
          />
        </RowGroup>
      )}
      <QualitySection request={request} onChange={onChange} />
      {canCopyAll && outputFormat !== 'm4a' && (
        <Note icon="lightbulb-outline" text="M4A can keep the original quality." />
      )}
    </OptionsLayout>
  )
}
