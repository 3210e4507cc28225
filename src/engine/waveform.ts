import type { WaveformPart, WaveformRequest } from './AudioEngine'
import { createDecodeInput, resolveAudioSource } from './audioSource'
import { mapConcurrently, MAX_CONCURRENT_OPERATIONS } from './concurrency'
import { joinFilters } from './filters'
import type { Operations } from './operations'

interface BucketRange {
  firstBucketIndex: number
  bucketCount: number
}

/** The first part is this short so that it appears at once. No other part is shorter. */
const MIN_PART_DURATION_MS = 20_000
/** An exact seek in an MP3 reads every packet before it, so each further part costs more. */
const MAX_LATER_PART_COUNT = 6 * MAX_CONCURRENT_OPERATIONS

function splitBuckets(bucketCount: number, bucketDurationMs: number): BucketRange[] {
  const firstCount = Math.ceil(MIN_PART_DURATION_MS / bucketDurationMs)
  const laterCount = Math.max(firstCount, Math.ceil(bucketCount / MAX_LATER_PART_COUNT))
  const ranges: BucketRange[] = []
  for (let index = 0; index < bucketCount;) {
    const count = Math.min(index === 0 ? firstCount : laterCount, bucketCount - index)
    ranges.push({ firstBucketIndex: index, bucketCount: count })
    index += count
  }
  return ranges
}

export async function readWaveform(
  operations: Operations,
  request: WaveformRequest,
  onPart: (part: WaveformPart) => void,
): Promise<void> {
  const source = resolveAudioSource(request.source)
  const bucketDurationMs = (request.endMs - request.startMs) / request.bucketCount
  if (!(bucketDurationMs > 0)) {
    throw new RangeError(`endMs (${request.endMs}) is not after startMs (${request.startMs})`)
  }

  async function readPart({ firstBucketIndex, bucketCount }: BucketRange): Promise<void> {
    const startMs = request.startMs + firstBucketIndex * bucketDurationMs
    const expectedDurationMs = bucketCount * bucketDurationMs
    const range = { startMs, endMs: startMs + expectedDurationMs }
    const input = createDecodeInput(source, range, joinFilters([]))
    const { bucketPeaks } = await operations.analyze(
      { input, expectedDurationMs, bucketCount, measuresLoudness: false },
      () => {},
    )
    onPart({ firstBucketIndex, peaks: bucketPeaks.map(peak => Math.min(peak, 1)) })
  }

  await mapConcurrently(splitBuckets(request.bucketCount, bucketDurationMs), readPart)
}
