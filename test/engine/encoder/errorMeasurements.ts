import { getDurationMs, measureRmsDbfs, measureSnrDb, sliceSignal, type Signal } from '@test/audio'

const { abs, max, min } = Math

const WINDOW_MS = 100
const SILENCE_DBFS = -70
/** Segmental SNR has a ceiling, so that noise far below the masking threshold does not count. */
const MAX_WINDOW_SNR_DB = 45

/** The mean SNR of the windows that are not silent, which a single packet cannot dominate. */
export function measureSegmentalSnrDb(expected: Signal, actual: Signal): number {
  const snrsDb: number[] = []
  for (let startMs = 0; startMs < getDurationMs(expected); startMs += WINDOW_MS) {
    const expectedWindow = sliceSignal(expected, startMs, startMs + WINDOW_MS)
    if (measureRmsDbfs(expectedWindow) > SILENCE_DBFS) {
      const snrDb = measureSnrDb(expectedWindow, sliceSignal(actual, startMs))
      snrsDb.push(min(snrDb, MAX_WINDOW_SNR_DB))
    }
  }
  return snrsDb.reduce((sum, snrDb) => sum + snrDb) / snrsDb.length
}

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
