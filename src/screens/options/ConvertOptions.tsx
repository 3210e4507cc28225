import { FormatSections } from '@app/components/options/FormatSections'
import { OptionsLayout } from '@app/components/options/OptionsLayout'
import { SourceSummary } from '@app/components/options/SourceSummary'
import type { ToolOptionsProps } from '@app/components/options/ToolOptionsProps'
import type { ReactElement } from 'react'

export function ConvertOptions({ request, onChange }: ToolOptionsProps): ReactElement {
  return (
    <OptionsLayout request={request}>
      <SourceSummary request={request} />
      <FormatSections request={request} onChange={onChange} />
    </OptionsLayout>
  )
}
