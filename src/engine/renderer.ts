import { AppError } from '@app/lib/errors'
import { isLossyFormat } from '@app/lib/formats'
import { SILENCE_THRESHOLD_DBFS } from '@app/lib/presets'
import { createAudioSource } from './audioSource'
import { createConversionFilters } from './conversionFilters'
import { checkDecodedDuration } from './damage'
import type { LevelCache } from './levelCache'
import { measureLevels, type Levels } from './levels'
import { createMediaInfo } from './mediaInfo'
import type { TranscodeResult } from './NativeTranscoder'
import type { Operations } from './operations'
import type { ProgressTracker } from './progress'
import type { Rendition } from './rendition'
import { createTranscodePlan } from './transcodePlan'

/** The passes from which a rendition is made. */
export interface Renderer {
  durationMs: number
  /** True when encoding moves the levels of a job's output, so that they need a measurement. */
  needsOutputMeasurement: boolean
  /** Measures the whole source as `levelFilters` leave it. Rejects for a silent source. */
  measureSource(levelFilters: string[]): Promise<Levels>
  /** Writes the file, or replaces it. */
  writeOutput(levelFilters: string[], clampAmplitude?: number): Promise<TranscodeResult>
  measureOutput(): Promise<Levels>
}

/** Each is a share of the progress that remains when the pass starts. */
const MEASUREMENT_SHARE = 0.2
const ATTEMPT_SHARE = 0.5

export function createRenderer(
  rendition: Rendition,
  operations: Operations,
  levelCache: LevelCache,
  progress: ProgressTracker,
): Renderer {
  const { params, audio, source, appendedSources, outputPath, isExcerpt } = rendition
  const measuresLoudness = params.volumeMode === 'loudness'
  const hasTargetLevel = measuresLoudness || params.volumeMode === 'normalize'
  const needsOutputMeasurement = hasTargetLevel && isLossyFormat(audio.format) && !isExcerpt

  return {
    durationMs: audio.durationMs,
    needsOutputMeasurement,

    async measureSource(levelFilters) {
      const filters = [...createConversionFilters(source, audio), ...levelFilters]
      const request = { source, filters, measuresLoudness }
      const levels = await levelCache.getOrMeasure(request, () =>
        measureLevels(operations, request, progress.startPass(MEASUREMENT_SHARE)),
      )
      if (levels.peakDbfs < SILENCE_THRESHOLD_DBFS) {
        throw new AppError('silent_file', `peakDbfs (${levels.peakDbfs}) is below the threshold`)
      }
      return levels
    },

    async writeOutput(levelFilters, clampAmplitude) {
      const plan = { ...createTranscodePlan(rendition, levelFilters), clampAmplitude }
      const onProgress = progress.startPass(needsOutputMeasurement ? ATTEMPT_SHARE : 1)
      const result = await operations.transcode(plan, onProgress)
      const sources = [source, ...appendedSources]
      plan.inputs.forEach((input, index) => {
        checkDecodedDuration(sources[index] ?? source, input, result.decodedDurationsMs[index] ?? 0)
      })
      return result
    },

    async measureOutput() {
      const info = createMediaInfo(await operations.probe(outputPath))
      const output = createAudioSource(outputPath, outputPath, info)
      const request = { source: output, filters: [], measuresLoudness }
      return measureLevels(operations, request, progress.startPass(MEASUREMENT_SHARE))
    },
  }
}
