import { AppError } from '@app/lib/errors'
import { NORMALIZE_TARGET_DBFS } from '@app/lib/presets'
import { createGainFilters } from './filters'
import { throwIfSilent } from './levels'
import type { TranscodeResult } from './NativeTranscoder'
import type { Renderer } from './renderer'

interface Attempt {
  gainDb: number
  /** Of the encoded file. */
  peakDbfs: number
}

const TOLERANCE_DB = 0.04
const MIN_ACCEPTABLE_PEAK_DBFS = -2
const USUAL_ATTEMPT_COUNT = 2
/** An encode of a short file takes a moment, so a near miss is worth more of them. */
const SHORT_FILE = { maxDurationMs: 30_000, attemptCount: 6 }
const MAX_ATTEMPT_COUNT = 12
/** The encoded peak is erratic, so each extra attempt aims this much lower than the one before. */
const BACKOFF_DB = 0.2
/** LAME attenuates its input by up to 0.45 dB, so the corrected input can exceed 0 dBFS. */
const LOSSY_CLAMP_AMPLITUDE = 2

function getErrorDb({ peakDbfs }: Attempt): number {
  return Math.abs(peakDbfs - NORMALIZE_TARGET_DBFS)
}

function findBestAttempt(attempts: Attempt[]): Attempt | undefined {
  return attempts
    .filter(({ peakDbfs }) => peakDbfs >= MIN_ACCEPTABLE_PEAK_DBFS && peakDbfs <= 0)
    .sort((a, b) => getErrorDb(a) - getErrorDb(b))[0]
}

/** A lossy encoder moves the peak, so the encoded file is measured and the gain corrected. */
async function writeCorrectedOutput(
  renderer: Renderer,
  initialGainDb: number,
): Promise<TranscodeResult> {
  const writeOutput = (gainDb: number): Promise<TranscodeResult> =>
    renderer.writeOutput(createGainFilters(gainDb), { clampAmplitude: LOSSY_CLAMP_AMPLITUDE })
  const isShort = renderer.audio.durationMs <= SHORT_FILE.maxDurationMs
  const plannedCount = isShort ? SHORT_FILE.attemptCount : USUAL_ATTEMPT_COUNT

  const attempts: Attempt[] = []
  let gainDb = initialGainDb
  while (attempts.length < MAX_ATTEMPT_COUNT) {
    const result = await writeOutput(gainDb)
    const { peakDbfs } = await renderer.measureOutput()
    attempts.push({ gainDb, peakDbfs })
    const best = findBestAttempt(attempts)
    if (best && (getErrorDb(best) <= TOLERANCE_DB || attempts.length >= plannedCount)) {
      // Encoding is deterministic, so an earlier gain reproduces its file.
      return best.gainDb === gainDb ? result : writeOutput(best.gainDb)
    }
    const extraCount = Math.max(attempts.length + 1 - plannedCount, 0)
    gainDb += NORMALIZE_TARGET_DBFS - extraCount * BACKOFF_DB - peakDbfs
  }
  throw new AppError('processing_failed', `no peak is acceptable: ${JSON.stringify(attempts)}`)
}

export async function writeNormalizedOutput(renderer: Renderer): Promise<TranscodeResult> {
  const levels = await renderer.measureSource([], 'whole')
  throwIfSilent(levels)
  const gainDb = NORMALIZE_TARGET_DBFS - levels.peakDbfs
  if (renderer.needsOutputMeasurement) return writeCorrectedOutput(renderer, gainDb)
  return renderer.writeOutput(createGainFilters(gainDb))
}
