import { AppError } from '@app/lib/errors'
import { MAX_TRUE_PEAK_DBTP } from '@app/lib/presets'
import { createGainFilters, createTruePeakLimiterFilters } from './filters'
import type { Levels } from './levels'
import { computeIntegratedLoudness } from './loudnessHistogram'

/** A constant gain, followed by a limiter if the gain takes the source's peak above the ceiling. */
export interface Setting {
  gainDb: number
  ceilingDbfs: number
}

interface Attempt extends Setting {
  lufs: number
  truePeakDbtp: number
}

export interface Goal {
  targetLufs: number
  sampleRateHz: number
  sourcePeakDbfs: number
  /** Sparse clicks cannot reach a target at any gain, and more gain would only raise the noise. */
  maxGainDb: number
}

const TOLERANCE_LU = 0.35
/** A meter samples the waveform, so another meter can find a slightly higher true peak. */
export const MAX_MEASURED_TRUE_PEAK_DBTP = MAX_TRUE_PEAK_DBTP - 0.3
/** A limiter and an encoder overshoot erratically, so a corrected ceiling leaves this much room. */
const CEILING_BACKOFF_DB = 0.3
/** The least loudness, in LU, that one more dB into the limiter is assumed to add. */
const MIN_SLOPE = 0.15
/** Later attempts only lower the peak: the true-peak limit takes precedence over the target. */
const MAX_GAIN_CORRECTION_COUNT = 8
const MAX_ATTEMPT_COUNT = 16

export function needsLimiter({ gainDb, ceilingDbfs }: Setting, goal: Goal): boolean {
  return goal.sourcePeakDbfs + gainDb > ceilingDbfs
}

export function createLevelFilters(setting: Setting, goal: Goal): string[] {
  const filters = createGainFilters(setting.gainDb)
  if (!needsLimiter(setting, goal)) return filters
  return [...filters, ...createTruePeakLimiterFilters(setting.ceilingDbfs, goal.sampleRateHz)]
}

/**
 * The loudness that one more dB of gain adds, from the last two attempts. A limiter's effect
 * depends only on the gain relative to its ceiling, so both are taken relative to the ceiling.
 */
function estimateSlope(attempt: Attempt, previous: Attempt | undefined): number {
  if (!previous) return 1
  const ceilingStepDb = attempt.ceilingDbfs - previous.ceilingDbfs
  const slope =
    (attempt.lufs - previous.lufs - ceilingStepDb) /
    (attempt.gainDb - previous.gainDb - ceilingStepDb)
  return slope > 0 ? Math.min(Math.max(slope, MIN_SLOPE), 1) : 1
}

function correctCeiling({ gainDb, ceilingDbfs, truePeakDbtp }: Attempt, goal: Goal): number {
  const excessDb = truePeakDbtp - MAX_MEASURED_TRUE_PEAK_DBTP
  if (excessDb <= 0) return ceilingDbfs
  const samplePeakDbfs = Math.min(ceilingDbfs, goal.sourcePeakDbfs + gainDb)
  return samplePeakDbfs - excessDb - CEILING_BACKOFF_DB
}

function correctGain(attempt: Attempt, ceilingStepDb: number, slope: number, goal: Goal): number {
  // Moving the gain with the ceiling moves the loudness by as much; the slope covers the rest.
  const remainingErrorLu = goal.targetLufs - attempt.lufs - ceilingStepDb
  return Math.min(attempt.gainDb + ceilingStepDb + remainingErrorLu / slope, goal.maxGainDb)
}

/** Corrects `initial` until `measure` meets the goal. The last setting measured is returned. */
export async function refineSetting(
  initial: Setting,
  goal: Goal,
  measure: (levelFilters: string[]) => Promise<Levels>,
): Promise<Setting> {
  let setting = initial
  let previous: Attempt | undefined
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const { loudnessHistogram, truePeakDbtp } = await measure(createLevelFilters(setting, goal))
    const attempt = { ...setting, lufs: computeIntegratedLoudness(loudnessHistogram), truePeakDbtp }
    const errorLu = goal.targetLufs - attempt.lufs
    const canCorrectGain =
      attemptIndex < MAX_GAIN_CORRECTION_COUNT && (errorLu < 0 || setting.gainDb < goal.maxGainDb)
    const isGainFinal = Math.abs(errorLu) <= TOLERANCE_LU || !canCorrectGain
    if (isGainFinal && truePeakDbtp <= MAX_MEASURED_TRUE_PEAK_DBTP) return setting

    const ceilingDbfs = correctCeiling(attempt, goal)
    const ceilingStepDb = ceilingDbfs - setting.ceilingDbfs
    const gainDb = canCorrectGain
      ? correctGain(attempt, ceilingStepDb, estimateSlope(attempt, previous), goal)
      : setting.gainDb
    setting = { gainDb, ceilingDbfs }
    previous = attempt
  }
  throw new AppError('processing_failed', `the true peak stays above ${MAX_TRUE_PEAK_DBTP} dBTP`)
}
