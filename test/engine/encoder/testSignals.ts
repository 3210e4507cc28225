import {
  combineChannels,
  createSignal,
  createSpeechLike,
  type Signal,
  type SignalOptions,
} from '@test/audio'

const { exp, min, sin, PI } = Math

export const TONE_FREQUENCY_HZ = 1000
const FADE_SECONDS = 0.2
const PARTIAL_FREQUENCIES_HZ = [180, 730, 1290, 2170, 3410]

export function createFadedTone(options: SignalOptions): Signal {
  return createSignal(options, time => {
    const fadeProgress = min(time, options.durationMs / 1000 - time, FADE_SECONDS) / FADE_SECONDS
    return sin((PI / 2) * fadeProgress) ** 2 * sin(2 * PI * TONE_FREQUENCY_HZ * time)
  })
}

/** Damped partials, like a wood block's, which make every codec switch to short blocks. */
function createTransients(options: SignalOptions, intervalSeconds: number): Signal {
  return createSignal(options, time => {
    const elapsed = time % intervalSeconds
    const sum = PARTIAL_FREQUENCIES_HZ.reduce((total, hz) => total + sin(2 * PI * hz * elapsed), 0)
    return sum * exp(-elapsed / 0.02)
  })
}

const CHANNEL_GENERATORS = {
  tone: createFadedTone,
  transients: (options: SignalOptions, channelIndex: number) =>
    createTransients(options, 0.11 + 0.06 * channelIndex),
  speech: createSpeechLike,
}

export const SIGNAL_NAMES = Object.keys(CHANNEL_GENERATORS)

/**
 * The channels differ in level, and the transients in rhythm too. The level is below that at which
 * parallel AAC changes its coder, so that both outputs of a comparison have the same one.
 */
export function createTestSignal(name: string, options: Required<Omit<SignalOptions, 'peakDbfs'>>) {
  return combineChannels(
    Array.from({ length: options.channelCount }, (_, index) =>
      CHANNEL_GENERATORS[name]({ ...options, channelCount: 1, peakDbfs: -12 - 3 * index }, index),
    ),
  )
}
