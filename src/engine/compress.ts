import type { TranscodeResult } from './NativeTranscoder'
import type { Renderer } from './renderer'

/** The AAC encoder cannot spend bits on digital silence, so the size would follow the pauses. */
const DITHER_FILTERS = ['aresample=osf=s16p:dither_method=triangular']
/** In a shorter file, the encoder's delay and padding distort the average bitrate. */
const MIN_CORRECTED_DURATION_MS = 3000
const MAX_BITRATE_ERROR = 0.09
const MAX_CORRECTION_COUNT = 3

/**
 * Compress shows the size before it runs. The AAC encoder's rate control overshoots after each
 * pause in speech, by up to 40% in total, so a file that exceeds the bitrate is encoded again.
 */
export async function writeCompressedOutput(renderer: Renderer): Promise<TranscodeResult> {
  let result = await renderer.writeOutput(DITHER_FILTERS)
  const { bitrateKbps: targetKbps, durationMs } = renderer.audio
  const isCorrectable = renderer.needsOutputMeasurement && durationMs >= MIN_CORRECTED_DURATION_MS
  if (!isCorrectable || targetKbps === null) return result

  let bitrateKbps = targetKbps
  let best = { bitrateKbps, error: Infinity }
  for (let correctionCount = 0; ; correctionCount++) {
    const ratio = ((await renderer.probeOutput()).bitrateKbps ?? targetKbps) / targetKbps
    // A first encode that falls short had no use for more bits; a later one was overcorrected.
    const error = correctionCount === 0 ? ratio - 1 : Math.abs(ratio - 1)
    if (error < best.error) best = { bitrateKbps, error }
    if (error <= MAX_BITRATE_ERROR || correctionCount === MAX_CORRECTION_COUNT) break
    bitrateKbps /= ratio
    result = await renderer.writeOutput(DITHER_FILTERS, { bitrateKbps })
  }
  // The size does not always follow the requested bitrate, so an earlier attempt can be closest.
  if (best.bitrateKbps === bitrateKbps) return result
  return renderer.writeOutput(DITHER_FILTERS, { bitrateKbps: best.bitrateKbps })
}
