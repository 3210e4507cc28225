import { estimateOutputBytes } from './estimates'
import { MAX_AIFF_BYTES, MAX_MERGE_DURATION_MS, MIN_TRIM_DURATION_MS } from './limits'
import type { ItemRequest, JobParams, SourceFile, ToolId } from './models'
import { resolveOutputAudio, sumDurationsMs } from './outputAudio'
import { isValidSource, TOOLS } from './tools'

/** What Run submits: all picked sources, unreadable ones included. */
export interface JobRequest {
  tool: ToolId
  params: JobParams
  sources: SourceFile[]
}

export function getValidSources({ tool, params, sources }: JobRequest): SourceFile[] {
  const order = params.order ?? []
  const getRank = ({ id }: SourceFile): number =>
    order.includes(id) ? order.indexOf(id) : order.length
  return sources
    .filter(source => isValidSource(tool, source))
    .sort((a, b) => getRank(a) - getRank(b))
}

/** One request per output. An unreadable source gets one, which fails, except in a merge. */
export function createItemRequests(request: JobRequest): ItemRequest[] {
  const { tool, params, sources } = request
  if (!TOOLS[tool].combinesSources) {
    return sources.map(source => ({ tool, params, sources: [source] }))
  }
  const validSources = getValidSources(request)
  return validSources.length === 0 ? [] : [{ tool, params, sources: validSources }]
}

/** The text that explains why Next is disabled, or null. */
export function findSourceBlocker(request: JobRequest): string | null {
  const { minFileCount } = TOOLS[request.tool]
  if (getValidSources(request).length >= minFileCount) return null
  if (minFileCount > 1) return 'Add at least two readable files.'
  return request.sources[0]?.probeError ?? 'Add a file that has audio.'
}

function findTrimBlocker({ params, sources }: ItemRequest): string | null {
  const durationMs = sumDurationsMs(sources)
  const endMs = params.trimEndMs ?? durationMs
  if (endMs > durationMs) return "The end can't be past the end of the file."
  if (params.trimStartMs > endMs) return 'The start must be before the end.'
  if (endMs - params.trimStartMs < MIN_TRIM_DURATION_MS) return 'The minimum length is 100 ms.'
  return null
}

function findItemBlocker(request: ItemRequest): string | null {
  const { tool, params, sources } = request
  const trimBlocker = tool === 'trim' ? findTrimBlocker(request) : null
  if (trimBlocker !== null) return trimBlocker
  if (tool === 'pitch' && params.semitones === 0) return 'Choose a shift up or down.'
  if (tool === 'merge' && sumDurationsMs(sources) > MAX_MERGE_DURATION_MS) {
    return 'The combined length is limited to 10 hours. Remove some files.'
  }
  const isAiff = resolveOutputAudio(request).format === 'aiff'
  if (isAiff && estimateOutputBytes(request) > MAX_AIFF_BYTES) {
    return 'Too long for AIFF. Choose CAF, WAV or FLAC.'
  }
  return null
}

/** The text that explains why Run is disabled, or null. Free space is checked at Run. */
export function findRunBlocker(request: JobRequest): string | null {
  const itemBlockers = createItemRequests(request).map(findItemBlocker)
  return findSourceBlocker(request) ?? itemBlockers.find(blocker => blocker !== null) ?? null
}
