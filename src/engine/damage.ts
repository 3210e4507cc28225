import { AppError } from '@app/lib/errors'
import type { AudioSource } from './audioSource'
import type { DecodeInput } from './NativeTranscoder'

const MAX_MISSING_MS = 1000
const MAX_MISSING_RATIO = 0.02

/** Decoders report no error for a truncated file, so its decoded length is the evidence. */
export function checkDecodedDuration(
  { exactDurationMs, isDurationReliable }: AudioSource,
  { startMs, endMs = exactDurationMs }: DecodeInput,
  decodedDurationMs: number,
): void {
  const expectedDurationMs = endMs - startMs
  const toleranceMs = Math.max(MAX_MISSING_MS, expectedDurationMs * MAX_MISSING_RATIO)
  const isShort = isDurationReliable && expectedDurationMs - decodedDurationMs > toleranceMs
  if (isShort || decodedDurationMs === 0) {
    const message = `decodedDurationMs (${decodedDurationMs}) is short of ${expectedDurationMs}`
    throw new AppError('damaged_file', message)
  }
}
