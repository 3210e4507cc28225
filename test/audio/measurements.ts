import { countFrames, type Signal } from './signals'

// Global lookups are slow inside Jest's sandbox, so the sample loops use local bindings.
const { abs, ceil, cos, log, log10, log2, max, min, sin, PI } = Math

export function getDurationMs({ channels, sampleRateHz }: Signal): number {
  return (1000 * channels[0].length) / sampleRateHz
}

export function measurePeakDbfs({ channels }: Signal): number {
  const peaks = channels.map(samples => samples.reduce((peak, x) => max(peak, abs(x)), 0))
  return 20 * log10(max(...peaks))
}

/** A full-scale sine measures -3.01. */
export function measureRmsDbfs({ channels }: Signal): number {
  const energy = channels.reduce((sum, samples) => samples.reduce((s, x) => s + x * x, sum), 0)
  return 10 * log10(energy / (channels.length * channels[0].length))
}

/** Compares sample by sample over the common length. Infinity means identical. */
export function measureSnrDb(expected: Signal, actual: Signal): number {
  let signalEnergy = 0
  let errorEnergy = 0
  expected.channels.forEach((expectedSamples, channelIndex) => {
    const actualSamples = actual.channels[channelIndex]
    const length = min(expectedSamples.length, actualSamples.length)
    for (let index = 0; index < length; index++) {
      signalEnergy += expectedSamples[index] ** 2
      errorEnergy += (expectedSamples[index] - actualSamples[index]) ** 2
    }
  })
  return 10 * log10(signalEnergy / errorEnergy)
}

/** An in-place radix-2 FFT (decimation in frequency), with its output in bit-reversed order. */
function transformInPlace(real: Float64Array, imaginary: Float64Array): void {
  for (let half = real.length / 2; half >= 1; half /= 2) {
    for (let offset = 0; offset < half; offset++) {
      const twiddleReal = cos((PI * offset) / half)
      const twiddleImaginary = -sin((PI * offset) / half)
      for (let a = offset; a < real.length; a += 2 * half) {
        const b = a + half
        const differenceReal = real[a] - real[b]
        const differenceImaginary = imaginary[a] - imaginary[b]
        real[a] += real[b]
        imaginary[a] += imaginary[b]
        real[b] = differenceReal * twiddleReal - differenceImaginary * twiddleImaginary
        imaginary[b] = differenceReal * twiddleImaginary + differenceImaginary * twiddleReal
      }
    }
  }
}

function reverseBits(value: number, bitCount: number): number {
  let reversed = 0
  for (let bit = 0; bit < bitCount; bit++) reversed = (reversed << 1) | ((value >> bit) & 1)
  return reversed
}

/** The power spectrum of the whole first channel under a Hann window. */
export function measureSpectrum(signal: Signal): { binWidthHz: number; powers: Float64Array } {
  const [samples] = signal.channels
  const bitCount = ceil(log2(samples.length))
  const real = new Float64Array(2 ** bitCount)
  const imaginary = new Float64Array(real.length)
  samples.forEach((sample, index) => {
    real[index] = sample * sin((PI * index) / samples.length) ** 2
  })
  transformInPlace(real, imaginary)
  const powers = new Float64Array(real.length / 2).map((_, bin) => {
    const index = reverseBits(bin, bitCount)
    return real[index] ** 2 + imaginary[index] ** 2
  })
  return { binWidthHz: signal.sampleRateHz / real.length, powers }
}

/** The strongest frequency of the first channel, interpolated between bins. */
export function measureDominantFrequencyHz(signal: Signal): number {
  const { binWidthHz, powers } = measureSpectrum(signal)
  const bin = powers.reduce((best, power, index) => (power > powers[best] ? index : best), 1)
  const [below, center, above] = [bin - 1, bin, bin + 1].map(index => log(powers[index]))
  return (bin + (below - above) / (2 * (below - 2 * center + above))) * binWidthHz
}

/** Merges sample indexes that are closer than `gapMs` into events, and returns their times. */
function groupIntoEventTimesMs(indexes: number[], sampleRateHz: number, gapMs: number): number[] {
  const gap = countFrames(gapMs, sampleRateHz)
  return indexes
    .filter((index, position) => position === 0 || index - indexes[position - 1] > gap)
    .map(index => (1000 * index) / sampleRateHz)
}

/**
 * The times of discontinuities in a tone. A sine obeys x[n+1] = 2cos(w)x[n] - x[n-1], so a larger
 * residual than `threshold` is a click, a gap or a phase jump.
 */
export function findClickTimesMs(signal: Signal, frequencyHz: number, threshold = 0.02): number[] {
  const coefficient = 2 * cos((2 * PI * frequencyHz) / signal.sampleRateHz)
  const indexes: number[] = []
  for (let index = 1; index < signal.channels[0].length - 1; index++) {
    const isClick = signal.channels.some(
      x => abs(x[index + 1] - coefficient * x[index] + x[index - 1]) > threshold,
    )
    if (isClick) indexes.push(index)
  }
  return groupIntoEventTimesMs(indexes, signal.sampleRateHz, 5)
}

/** The times at which the first channel exceeds `thresholdDbfs` after 20 ms below it. */
export function findAttackTimesMs(signal: Signal, thresholdDbfs = -20): number[] {
  const threshold = 10 ** (thresholdDbfs / 20)
  const indexes: number[] = []
  signal.channels[0].forEach((sample, index) => {
    if (abs(sample) > threshold) indexes.push(index)
  })
  return groupIntoEventTimesMs(indexes, signal.sampleRateHz, 20)
}
