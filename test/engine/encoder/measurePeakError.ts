import type { Signal } from '@test/audio'

const { abs, max } = Math

export function measurePeakError(expected: Signal, actual: Signal): number {
  let peakError = 0
  expected.channels.forEach((samples, channelIndex) => {
    const actualSamples = actual.channels[channelIndex]
    for (let index = 0; index < samples.length; index++) {
      peakError = max(peakError, abs(samples[index] - actualSamples[index]))
    }
  })
  return peakError
}
