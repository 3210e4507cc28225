import { AppError } from '@app/lib/errors'
import type { AudioSource } from './audioSource'
import type { DecodeInput } from './NativeTranscoder'

const MAX_MISSING_MS = 1000
const MAX_MISSING_RATIO = 0.02
/** A few skipped packets can shorten a range that the file covers. */
const RANGE_TOLERANCE_MS = 100

/** Decoders report no error for a truncated file, so its decoded length is the evidence. */
export function checkDecodedDuration(
  { exactDurationMs, isDurationReliable }: AudioSource,
  { startMs, endMs }: DecodeInput,
  decodedDurationMs: number,
): void {
  const decodedEndMs = startMs + decodedDurationMs
  const isRangeComplete = endMs !== undefined && decodedEndMs > endMs - RANGE_TOLERANCE_MS
  if (isRangeComplete || !isDurationReliable) return
  const missingMs = exactDurationMs - decodedEndMs
  if (missingMs > MAX_MISSING_MS && missingMs > exactDurationMs * MAX_MISSING_RATIO) {
    const message = `decoding ended at ${decodedEndMs} ms of a declared ${exactDurationMs} ms`
    throw new AppError('damaged_file', message)
  }
}
