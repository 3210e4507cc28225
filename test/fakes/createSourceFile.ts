import type { JobParams, SourceFile, ToolId } from '@app/lib/models'
import { createInitialParams } from '@app/lib/tools'
import { DEFAULT_SETTINGS } from '@app/modules/settingsSlice'
import { DEFAULT_MEDIA } from './createFakeAudioEngine'

/** 30 s of stereo WAV, unless `overrides` says otherwise. */
export function createSourceFile(overrides: Partial<SourceFile> = {}): SourceFile {
  return {
    ...DEFAULT_MEDIA,
    id: 'source',
    uri: 'file:///app/sources/source.wav',
    originalName: 'song.wav',
    sizeBytes: 5_292_044,
    probeErrorCode: null,
    probeError: null,
    ...overrides,
  }
}

/** A request with the values that the tool's screen starts with. */
export function createRequest(
  tool: ToolId,
  sources: Partial<SourceFile>[],
  changes: Partial<JobParams> = {},
) {
  const params = { ...createInitialParams(tool, DEFAULT_SETTINGS), ...changes }
  return { tool, params, sources: sources.map(createSourceFile) }
}
