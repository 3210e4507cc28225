import { AppError } from '@app/lib/errors'
import { NORMALIZE_TARGET_DBFS } from '@app/lib/presets'
import { createGainFilters } from './filters'
import type { TranscodeResult } from './NativeTranscoder'
import type { Renderer } from './renderer'

interface Attempt {
  gainDb: number
  /** Of the encoded file. */
  peakDbfs: number
  result: TranscodeResult
}

const TOLERANCE_DB = 0.05
const MAX_ATTEMPT_COUNT = 8
/** The encoded peak is erratic, so each attempt that still clips aims this much lower. */
const BACKOFF_DB = 0.2
/** LAME attenuates its input by up to 0.45 dB, so the corrected input can exceed 0 dBFS. */
const LOSSY_CLAMP_AMPLITUDE = 2

function getErrorDb({ peakDbfs }: Attempt): number {
  return Math.abs(peakDbfs - NORMALIZE_TARGET_DBFS)
}

function isUnclipped({ peakDbfs }: Attempt): boolean {
  return peakDbfs <= 0
}

/** A lossy encoder moves the peak, so the encoded file is measured and the gain corrected. */
async function writeCorrectedOutput(renderer: Renderer, gainDb: number): Promise<TranscodeResult> {
  const writeOutput = (attemptGainDb: number): Promise<TranscodeResult> =>
    renderer.writeOutput(createGainFilters(attemptGainDb), LOSSY_CLAMP_AMPLITUDE)

  async function makeAttempt(attemptGainDb: number): Promise<Attempt> {
    const result = await writeOutput(attemptGainDb)
    const { peakDbfs } = await renderer.measureOutput()
    return { gainDb: attemptGainDb, peakDbfs, result }
  }

  const first = await makeAttempt(gainDb)
  if (getErrorDb(first) <= TOLERANCE_DB) return first.result

  let latest = first
  for (let retryIndex = 0; retryIndex < MAX_ATTEMPT_COUNT - 1; retryIndex++) {
    const aimDbfs = NORMALIZE_TARGET_DBFS - retryIndex * BACKOFF_DB
    latest = await makeAttempt(latest.gainDb + aimDbfs - latest.peakDbfs)
    const isLatestBest = isUnclipped(latest) && getErrorDb(latest) <= getErrorDb(first)
    // Encoding is deterministic, so the first gain reproduces the first file.
    if (isUnclipped(first) && !isLatestBest) return writeOutput(first.gainDb)
    if (isUnclipped(latest)) return latest.result
  }
  throw new AppError('processing_failed', `peakDbfs (${latest.peakDbfs}) stays above 0`)
}

export async function writeNormalizedOutput(renderer: Renderer): Promise<TranscodeResult> {
  const { peakDbfs } = await renderer.measureSource([])
  const gainDb = NORMALIZE_TARGET_DBFS - peakDbfs
  if (renderer.needsOutputMeasurement) return writeCorrectedOutput(renderer, gainDb)
  return renderer.writeOutput(createGainFilters(gainDb))
}
