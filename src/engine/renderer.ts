import { isLossyFormat } from '@app/lib/formats'
import type { JobParams, MediaInfo } from '@app/lib/models'
import type { OutputAudio } from '@app/lib/outputAudio'
import { createAudioSource } from './audioSource'
import { createConversionFilters } from './conversionFilters'
import { checkDecodedDuration } from './damage'
import type { LevelCache } from './levelCache'
import { measureLevels, selectRanges, type Extent, type Levels } from './levels'
import { createMediaInfo } from './mediaInfo'
import type { TranscodeResult } from './NativeTranscoder'
import type { Operations } from './operations'
import type { ProgressTracker } from './progress'
import type { Rendition } from './rendition'
import { createTranscodePlan } from './transcodePlan'

export interface EncodingOverrides {
  clampAmplitude?: number
  bitrateKbps?: number
}

/** The passes from which a rendition is made. */
export interface Renderer {
  audio: OutputAudio
  isExcerpt: boolean
  /** True when a job promises a level or a size that a lossy encoder can miss. */
  needsOutputMeasurement: boolean
  /** Measures the source in the output's rate and channels, after `levelFilters`. */
  measureSource(levelFilters: string[], extent: Extent): Promise<Levels>
  /** Writes the file, or replaces it. */
  writeOutput(filters: string[], overrides?: EncodingOverrides): Promise<TranscodeResult>
  probeOutput(): Promise<MediaInfo>
  measureOutput(): Promise<Levels>
}

/** Each is a share of the progress that remains when the pass starts. */
const MEASUREMENT_SHARE = 0.2
const NORMALIZE_ATTEMPT_SHARE = 0.5
const OTHER_ATTEMPT_SHARE = 0.8

/** Normalize encodes twice as a rule; Loudness and Compress mostly once. */
function getAttemptShare({ volumeMode }: JobParams): number {
  return volumeMode === 'normalize' ? NORMALIZE_ATTEMPT_SHARE : OTHER_ATTEMPT_SHARE
}

export function createRenderer(
  rendition: Rendition,
  operations: Operations,
  levelCache: LevelCache,
  progress: ProgressTracker,
): Renderer {
  const { params, audio, source, appendedSources, outputPath, isExcerpt } = rendition
  const measuresLoudness = params.volumeMode === 'loudness'
  const hasTargetLevel = measuresLoudness || params.volumeMode === 'normalize'
  const hasTarget = hasTargetLevel || params.compressType !== null
  const needsOutputMeasurement = hasTarget && isLossyFormat(audio.format) && !isExcerpt
  const writeShare = needsOutputMeasurement ? getAttemptShare(params) : 1

  async function probeOutput(): Promise<MediaInfo> {
    return createMediaInfo(await operations.probe(outputPath))
  }

  return {
    audio,
    isExcerpt,
    needsOutputMeasurement,
    probeOutput,

    measureSource(levelFilters, extent) {
      const filters = [...createConversionFilters(source, audio), ...levelFilters]
      const request = { source, filters, measuresLoudness, ranges: selectRanges(source, extent) }
      const share = extent === 'whole' ? MEASUREMENT_SHARE : 0
      return levelCache.getOrMeasure(request, () =>
        measureLevels(operations, request, progress.startPass(share)),
      )
    },

    async writeOutput(filters, { clampAmplitude, bitrateKbps = audio.bitrateKbps } = {}) {
      const plan = createTranscodePlan({ ...rendition, audio: { ...audio, bitrateKbps } }, filters)
      const onProgress = progress.startPass(writeShare)
      const result = await operations.transcode({ ...plan, clampAmplitude }, onProgress)
      const sources = [source, ...appendedSources]
      plan.inputs.forEach((input, index) => {
        checkDecodedDuration(sources[index] ?? source, input, result.decodedDurationsMs[index] ?? 0)
      })
      return result
    },

    async measureOutput() {
      const output = createAudioSource(outputPath, outputPath, await probeOutput())
      const request = {
        source: output,
        filters: [],
        measuresLoudness,
        ranges: selectRanges(output, 'whole'),
      }
      return measureLevels(operations, request, progress.startPass(MEASUREMENT_SHARE))
    },
  }
}
