import { AppError } from '@app/lib/errors'
import { MAX_TRUE_PEAK_DBTP } from '@app/lib/presets'
import { createGainFilters, createLimiterFilter } from './filters'
import type { Levels } from './levels'
import { ABSOLUTE_GATE_LUFS, computeIntegratedLoudness } from './loudnessHistogram'
import type { TranscodeResult } from './NativeTranscoder'
import type { Renderer } from './renderer'

/** A constant gain, followed by a limiter if the gain takes the source's peak above the ceiling. */
interface Setting {
  gainDb: number
  ceilingDbfs: number
}

interface Goal {
  targetLufs: number
  sourcePeakDbfs: number
  /** Sparse clicks cannot reach a target at any gain, and more gain would only raise the noise. */
  maxGainDb: number
}

const TOLERANCE_LU = 0.35
/** True-peak meters differ by about this much. */
const TRUE_PEAK_MARGIN_DB = 0.1
/** A limiter and an encoder overshoot erratically, so a corrected ceiling leaves this much room. */
const CEILING_BACKOFF_DB = 0.3
const MAX_LIMITER_MAKEUP_DB = 24
/** The least loudness, in LU, that one more dB into the limiter is assumed to add. */
const MIN_SLOPE = 0.15
/** Later attempts only lower the peak: the true-peak limit takes precedence over the target. */
const MAX_GAIN_CORRECTION_COUNT = 6
const MAX_ATTEMPT_COUNT = 12

function needsLimiter({ gainDb, ceilingDbfs }: Setting, goal: Goal): boolean {
  return goal.sourcePeakDbfs + gainDb > ceilingDbfs
}

function createLevelFilters(setting: Setting, goal: Goal): string[] {
  const filters = createGainFilters(setting.gainDb)
  if (!needsLimiter(setting, goal)) return filters
  return [...filters, createLimiterFilter(setting.ceilingDbfs)]
}

/** Corrects `initial` until `measure` meets the goal. The last setting measured is returned. */
async function refineSetting(
  initial: Setting,
  goal: Goal,
  measure: (levelFilters: string[]) => Promise<Levels>,
): Promise<Setting> {
  let setting = initial
  let previous: { gainDb: number; lufs: number } | undefined
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const levels = await measure(createLevelFilters(setting, goal))
    const lufs = computeIntegratedLoudness(levels.loudnessHistogram)
    const errorLu = goal.targetLufs - lufs
    const excessDb = levels.truePeakDbtp - (MAX_TRUE_PEAK_DBTP - TRUE_PEAK_MARGIN_DB / 2)
    const canCorrectGain =
      attemptIndex < MAX_GAIN_CORRECTION_COUNT && (errorLu < 0 || setting.gainDb < goal.maxGainDb)
    if (excessDb <= 0 && (Math.abs(errorLu) <= TOLERANCE_LU || !canCorrectGain)) return setting

    // The secant method: a limiter takes back part of each added dB.
    const secant = previous ? (lufs - previous.lufs) / (setting.gainDb - previous.gainDb) : 1
    const slope = secant > 0 ? Math.min(Math.max(secant, MIN_SLOPE), 1) : 1
    const gainStepDb = canCorrectGain ? errorLu / slope : 0
    const inputPeakDbfs = Math.min(setting.ceilingDbfs, goal.sourcePeakDbfs + setting.gainDb)
    previous = { gainDb: setting.gainDb, lufs }
    setting = {
      gainDb: Math.min(setting.gainDb + gainStepDb, goal.maxGainDb),
      ceilingDbfs:
        excessDb > 0 ? inputPeakDbfs - excessDb - CEILING_BACKOFF_DB : setting.ceilingDbfs,
    }
  }
  throw new AppError('processing_failed', `the true peak stays above ${MAX_TRUE_PEAK_DBTP} dBTP`)
}

export async function writeOutputAtLoudness(
  renderer: Renderer,
  targetLufs: number,
): Promise<{ result: TranscodeResult; wasLimited: boolean }> {
  const { peakDbfs, truePeakDbtp, loudnessHistogram } = await renderer.measureSource([])
  // The gate applies to the output, so it moves down with a source that is recorded very low.
  const gateLufs = ABSOLUTE_GATE_LUFS + Math.min(peakDbfs, 0)
  const sourceLufs = computeIntegratedLoudness(loudnessHistogram, gateLufs)
  if (sourceLufs === -Infinity) throw new AppError('silent_file', 'no block passes the gate')

  const gainDb = targetLufs - sourceLufs
  const goal = { targetLufs, sourcePeakDbfs: peakDbfs, maxGainDb: gainDb + MAX_LIMITER_MAKEUP_DB }
  // The limiter sees samples, so its ceiling leaves room for the peaks between them.
  const ceilingDbfs = MAX_TRUE_PEAK_DBTP - TRUE_PEAK_MARGIN_DB - (truePeakDbtp - peakDbfs)
  let setting: Setting = { gainDb, ceilingDbfs }
  if (needsLimiter(setting, goal)) {
    setting = await refineSetting(setting, goal, renderer.measureSource)
  }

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
