import { FormatSections } from '@app/components/options/FormatSections'
import { MergeOrderList } from '@app/components/options/MergeOrderList'
import { OptionsLayout } from '@app/components/options/OptionsLayout'
import { UnusableFilesNote } from '@app/components/options/SourceSummary'
import type { ToolOptionsProps } from '@app/components/options/ToolOptionsProps'
import { SectionHeading } from '@app/components/SectionHeading'
import { sumDurationsMs } from '@app/lib/outputAudio'
import { getAudioSources } from '@app/lib/sourceLists'
import { formatDuration } from '@app/lib/timecodes'
import { useMemo, type ReactElement } from 'react'

export function MergeOptions({ request, onChange }: ToolOptionsProps): ReactElement {
  const sources = useMemo(() => getAudioSources(request), [request])
  return (
    <OptionsLayout request={request}>
      <UnusableFilesNote request={request} />
      <SectionHeading title="Order" note={`Total ${formatDuration(sumDurationsMs(sources))}`} />
      <MergeOrderList sources={sources} onReorder={order => onChange({ order })} />
      <FormatSections request={request} onChange={onChange} />
    </OptionsLayout>
  )
}
