import type { ItemRequest } from './models'
import { resolveOutputAudio } from './outputAudio'

const CONTAINER_OVERHEAD = 1.02
/** FLAC's typical size for music, relative to PCM. */
const FLAC_SIZE_RATIO = 0.65
/** Vorbis is encoded by quality, so mono needs fewer bits than the nominal stereo bitrate. */
const VORBIS_MONO_RATIO = 0.6
const STORAGE_MARGIN = 1.5

export function estimateOutputBytes(request: ItemRequest): number {
  const { format, bitrateKbps, sampleRateHz, channelCount, bitDepth, durationMs } =
    resolveOutputAudio(request)
  const durationSeconds = durationMs / 1000
  if (bitrateKbps === null) {
    const pcmBytes = sampleRateHz * channelCount * (bitDepth / 8) * durationSeconds
    return Math.round(format === 'flac' ? pcmBytes * FLAC_SIZE_RATIO : pcmBytes)
  }
  const channelRatio = format === 'ogg' && channelCount === 1 ? VORBIS_MONO_RATIO : 1
  const bytesPerSecond = (bitrateKbps * 1000 * channelRatio) / 8
  return Math.round(bytesPerSecond * durationSeconds * CONTAINER_OVERHEAD)
}

export function estimateTotalBytes(requests: ItemRequest[]): number {
  return requests.reduce((total, request) => total + estimateOutputBytes(request), 0)
}

export function getRequiredFreeBytes(requests: ItemRequest[]): number {
  return estimateTotalBytes(requests) * STORAGE_MARGIN
}
