import type { ToolOptionsProps } from '@app/components/options/ToolOptionsProps'
import { useAppDispatch, useAppSelector } from '@app/hooks/useAppStore'
import type { ToolId } from '@app/lib/models'
import { selectJobRequest, updateParams } from '@app/modules/sourceFiles/sourceFilesSlice'
import type { ScreenProps } from '@app/navigation/routes'
import type { ComponentType, ReactElement } from 'react'
import { CompressOptions } from './CompressOptions'
import { ConvertOptions } from './ConvertOptions'
import { ExtractOptions } from './ExtractOptions'
import { MergeOptions } from './MergeOptions'
import { PitchOptions } from './PitchOptions'
import { SpeedOptions } from './SpeedOptions'
import { TrimOptions } from './TrimOptions'
import { VolumeOptions } from './VolumeOptions'

const TOOL_OPTIONS: Record<ToolId, ComponentType<ToolOptionsProps>> = {
  convert: ConvertOptions,
  extract: ExtractOptions,
  trim: TrimOptions,
  merge: MergeOptions,
  compress: CompressOptions,
  speed: SpeedOptions,
  volume: VolumeOptions,
  pitch: PitchOptions,
}

export function OptionsScreen({ route }: ScreenProps<'Options'>): ReactElement | null {
  const dispatch = useAppDispatch()
  const request = useAppSelector(selectJobRequest)
  // Files shared from another app replace the draft just before this screen closes.
  if (request?.tool !== route.params.tool || request.sources.length === 0) return null
  const ToolOptions = TOOL_OPTIONS[request.tool]
  return <ToolOptions request={request} onChange={changes => dispatch(updateParams(changes))} />
}
