// The core counts EBU R 128's 400 ms blocks by loudness. The counts of consecutive ranges add up,
// which integrated loudness does not, so the gating happens here.

const FIRST_BIN_LUFS = -120
const BINS_PER_LU = 10
const RELATIVE_GATE_LU = -10

export const ABSOLUTE_GATE_LUFS = -70

export function sumHistograms(histograms: number[][]): number[] {
  const sums: number[] = []
  for (const histogram of histograms) {
    histogram.forEach((count, index) => (sums[index] = (sums[index] ?? 0) + count))
  }
  return sums
}

function averageBlocksAbove(histogram: number[], gateLufs: number): number {
  let blockCount = 0
  let energy = 0
  histogram.forEach((count, index) => {
    const lufs = FIRST_BIN_LUFS + index / BINS_PER_LU
    if (lufs <= gateLufs) return
    blockCount += count
    energy += count * 10 ** (lufs / 10)
  })
  return blockCount === 0 ? -Infinity : 10 * Math.log10(energy / blockCount)
}

/** Returns LUFS, or -Infinity when no block passes the gate. */
export function computeIntegratedLoudness(
  histogram: number[],
  absoluteGateLufs = ABSOLUTE_GATE_LUFS,
): number {
  const relativeGateLufs = averageBlocksAbove(histogram, absoluteGateLufs) + RELATIVE_GATE_LU
  return averageBlocksAbove(histogram, Math.max(absoluteGateLufs, relativeGateLufs))
}
