import { getValidSources, type JobRequest } from './jobRequests'
import type { SourceFile } from './models'
import { resolveOutputAudio, type OutputAudio } from './outputAudio'
import { TOOLS } from './tools'

/** The sources that can yield an output, in order. */
export function getAudioSources(request: JobRequest): SourceFile[] {
  return getValidSources(request).filter(source => source.hasAudioTrack)
}

export function sumSizesBytes(sources: SourceFile[]): number {
  return sources.reduce((total, source) => total + source.sizeBytes, 0)
}

/** The audio of each output. Without any audio source, what the first source would yield. */
export function listOutputAudio(request: JobRequest): OutputAudio[] {
  const audioSources = getAudioSources(request)
  const sources = audioSources.length > 0 ? audioSources : request.sources.slice(0, 1)
  const groups = TOOLS[request.tool].combinesSources ? [sources] : sources.map(source => [source])
  return groups.map(group => resolveOutputAudio({ ...request, sources: group }))
}

/** The ids after moving the one at `index` by `offset`. Unchanged if it would leave the list. */
export function moveSourceId(ids: string[], index: number, offset: number): string[] {
  const targetIndex = index + offset
  if (targetIndex < 0 || targetIndex >= ids.length) return ids
  const movedIds = [...ids]
  movedIds.splice(targetIndex, 0, ...movedIds.splice(index, 1))
  return movedIds
}
