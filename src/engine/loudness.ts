import { AppError } from '@app/lib/errors'
import { throwIfSilent } from './levels'
import { ABSOLUTE_GATE_LUFS, computeIntegratedLoudness } from './loudnessHistogram'
import {
  createLevelFilters,
  MAX_MEASURED_TRUE_PEAK_DBTP,
  needsLimiter,
  refineSetting,
  type Goal,
  type Setting,
} from './loudnessSearch'
import type { TranscodeResult } from './NativeTranscoder'
import type { Renderer } from './renderer'

const MAX_LIMITER_MAKEUP_DB = 24

/** The gate applies to the output, so it moves down with a source that is recorded very low. */
function computeSourceLoudness(histogram: number[], sourcePeakDbfs: number): number {
  return computeIntegratedLoudness(histogram, ABSOLUTE_GATE_LUFS + Math.min(sourcePeakDbfs, 0))
}

/**
 * A limiter takes away loudness, and only a measurement tells how much. The search runs on a subset
 * first, which is fast enough for a preview and leaves the job few passes over the whole source.
 */
async function makeUpForLimiter(
  renderer: Renderer,
  initial: Setting,
  goal: Goal,
): Promise<Setting> {
  const { loudnessHistogram } = await renderer.measureSource([], 'subset')
  const targetLufs = computeSourceLoudness(loudnessHistogram, goal.sourcePeakDbfs) + initial.gainDb
  const isSubsetAudible = targetLufs > ABSOLUTE_GATE_LUFS
  const estimate = isSubsetAudible
    ? await refineSetting(initial, { ...goal, targetLufs }, filters =>
        renderer.measureSource(filters, 'subset'),
      )
    : initial
  if (renderer.isExcerpt) return estimate
  return refineSetting(estimate, goal, filters => renderer.measureSource(filters, 'whole'))
}

export async function writeOutputAtLoudness(
  renderer: Renderer,
  targetLufs: number,
): Promise<{ result: TranscodeResult; wasLimited: boolean }> {
  const levels = await renderer.measureSource([], 'whole')
  throwIfSilent(levels)
  const gainDb = targetLufs - computeSourceLoudness(levels.loudnessHistogram, levels.peakDbfs)
  if (gainDb === Infinity) throw new AppError('silent_file', 'no block passes the loudness gate')

  const goal: Goal = {
    targetLufs,
    sampleRateHz: renderer.audio.sampleRateHz,
    sourcePeakDbfs: levels.peakDbfs,
    maxGainDb: gainDb + MAX_LIMITER_MAKEUP_DB,
  }
  // The limiter sees samples, so its ceiling leaves room for the peaks between them.
  const ceilingDbfs = MAX_MEASURED_TRUE_PEAK_DBTP - (levels.truePeakDbtp - levels.peakDbfs)
  let setting: Setting = { gainDb, ceilingDbfs }
  if (needsLimiter(setting, goal)) setting = await makeUpForLimiter(renderer, setting, goal)

  let result: TranscodeResult | undefined
  if (renderer.needsOutputMeasurement) {
    setting = await refineSetting(setting, goal, async levelFilters => {
      result = await renderer.writeOutput(levelFilters)
      return renderer.measureOutput()
    })
  }
  result ??= await renderer.writeOutput(createLevelFilters(setting, goal))
  return { result, wasLimited: needsLimiter(setting, goal) }
}
