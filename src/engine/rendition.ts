import { AppError } from '@app/lib/errors'
import type { JobParams, TimeRange } from '@app/lib/models'
import { resolveOutputAudio, type OutputAudio } from '@app/lib/outputAudio'
import type { EngineItem } from './AudioEngine'
import { isAtSourceEnd, resolveAudioSource, type AudioSource } from './audioSource'
import { countFrames } from './filters'
import { convertUriToPath } from './paths'

/** One file to write: a job's output, or an excerpt of it. */
export interface Rendition {
  params: JobParams
  audio: OutputAudio
  source: AudioSource
  /** The other sources of a merge, which follow `source` in full. */
  appendedSources: AudioSource[]
  /** The part of `source` that the job keeps. Fades are placed at its ends. */
  selection: TimeRange
  /** The part of `selection` that this file holds. */
  range: TimeRange
  isExcerpt: boolean
  outputPath: string
}

const AAC_FRAME_LENGTH = 1024

function getSelection({ trimStartMs, trimEndMs }: JobParams, source: AudioSource): TimeRange {
  const isOpen = trimEndMs === null || isAtSourceEnd(source, trimEndMs)
  return { startMs: trimStartMs, endMs: isOpen ? source.exactDurationMs : trimEndMs }
}

/**
 * ADTS cannot signal the encoder's delay of one frame or its padding, so players play both. The
 * returned range encodes to the whole number of frames that is nearest to the selection's length.
 */
function fitToAdtsFrames({ startMs, endMs }: TimeRange, sampleRateHz: number): TimeRange {
  const packetCount = Math.round(countFrames(endMs - startMs, sampleRateHz) / AAC_FRAME_LENGTH)
  const durationMs = ((packetCount - 1) * AAC_FRAME_LENGTH * 1000) / sampleRateHz
  return { startMs, endMs: startMs + durationMs }
}

function checkRange({ startMs, endMs }: TimeRange): void {
  if (startMs >= 0 && startMs < endMs) return
  throw new AppError('processing_failed', `the range from ${startMs} to ${endMs} ms is invalid`)
}

export function createJobRendition(item: EngineItem): Rendition {
  const [source, ...appendedSources] = item.sources.map(resolveAudioSource)
  if (!source) throw new AppError('processing_failed', 'item.sources is empty')
  const audio = resolveOutputAudio(item)
  const requestedSelection = getSelection(item.params, source)
  const selection =
    item.tool === 'trim' && audio.format === 'aac'
      ? fitToAdtsFrames(requestedSelection, audio.sampleRateHz)
      : requestedSelection
  checkRange(selection)
  return {
    params: item.params,
    audio,
    source,
    appendedSources,
    selection,
    range: selection,
    isExcerpt: false,
    outputPath: convertUriToPath(item.outputUri),
  }
}

/** An excerpt is only played, so it has no metadata and at most two channels. */
export function createExcerptRendition(item: EngineItem, { startMs, endMs }: TimeRange): Rendition {
  const job = createJobRendition({ ...item, params: { ...item.params, streamCopy: false } })
  const range = {
    startMs: Math.max(startMs, job.selection.startMs),
    endMs: Math.min(endMs, job.selection.endMs),
  }
  checkRange(range)
  const audio = { ...job.audio, channelCount: Math.min(job.audio.channelCount, 2) }
  return { ...job, audio, range, isExcerpt: true }
}
