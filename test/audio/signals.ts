// Global lookups are slow inside Jest's sandbox, so the sample loops use local bindings.
const { abs, exp, floor, imul, max, min, round, sin, PI } = Math

/** Planar samples; 1 is 0 dBFS. */
export interface Signal {
  sampleRateHz: number
  channels: Float32Array[]
}

export interface SignalOptions {
  durationMs: number
  /** Default: 44100. */
  sampleRateHz?: number
  /** Default: 2. */
  channelCount?: number
  /** Default: -6. */
  peakDbfs?: number
}

export function countFrames(durationMs: number, sampleRateHz: number): number {
  return round((durationMs * sampleRateHz) / 1000)
}

/** Returns a generator of reproducible numbers from -1 to 1 (a linear congruential generator). */
export function createRandom(seed: number): () => number {
  let state = imul(seed, 0x9e3779b1)
  return () => {
    state = (imul(state, 1664525) + 1013904223) | 0
    return state / 2 ** 31
  }
}

/** Samples `getSample` into identical channels, scaled to `peakDbfs`. */
export function createSignal(
  { durationMs, sampleRateHz = 44_100, channelCount = 2, peakDbfs = -6 }: SignalOptions,
  getSample: (timeSeconds: number) => number,
): Signal {
  const samples = new Float32Array(countFrames(durationMs, sampleRateHz))
  let peak = 0
  for (let index = 0; index < samples.length; index++) {
    samples[index] = getSample(index / sampleRateHz)
    peak = max(peak, abs(samples[index]))
  }
  const factor = peak === 0 ? 0 : 10 ** (peakDbfs / 20) / peak
  const scaled = samples.map(sample => sample * factor)
  return { sampleRateHz, channels: Array.from({ length: channelCount }, () => scaled.slice()) }
}

export function createSilence(options: SignalOptions): Signal {
  return createSignal(options, () => 0)
}

export function createChord(options: SignalOptions & { frequenciesHz: number[] }): Signal {
  return createSignal(options, time =>
    options.frequenciesHz.reduce((sum, frequencyHz) => sum + sin(2 * PI * frequencyHz * time), 0),
  )
}

/** `frequencyHz` defaults to 1000. */
export function createTone(options: SignalOptions & { frequencyHz?: number }): Signal {
  return createChord({ ...options, frequenciesHz: [options.frequencyHz ?? 1000] })
}

/** White noise, independent in each channel. */
export function createNoise(options: SignalOptions & { seed?: number }): Signal {
  const random = createRandom(options.seed ?? 1)
  const createChannel = () => createSignal({ ...options, channelCount: 1 }, random)
  return combineChannels(Array.from({ length: options.channelCount ?? 2 }, createChannel))
}

/** Percussive bursts of noise, at `firstMs` (default: `intervalMs`) and then every `intervalMs`. */
export function createAttacks(
  options: SignalOptions & { intervalMs: number; firstMs?: number; decayMs?: number },
): Signal {
  const { intervalMs, firstMs = intervalMs, decayMs = 10 } = options
  const random = createRandom(1)
  return createSignal(options, time => {
    const elapsedMs = time * 1000 - firstMs
    return elapsedMs < 0 ? 0 : random() * exp(-(elapsedMs % intervalMs) / decayMs)
  })
}

/** Voiced syllables and fricatives, four per second, with 500 ms of digital silence every 2 s. */
export function createSpeechLike(options: SignalOptions): Signal {
  const random = createRandom(2)
  return createSignal(options, time => {
    const syllableIndex = floor(time * 4)
    if (syllableIndex % 8 >= 6) return 0
    const envelope = sin(PI * (time * 4 - syllableIndex)) ** 2
    if (syllableIndex % 5 === 3) return 0.3 * envelope * random()
    const phase = 2 * PI * (120 * time + 3 * sin(2 * PI * 1.3 * time))
    const formantHarmonic = 3 + (syllableIndex % 4)
    let voice = 0.01 * random()
    for (let harmonic = 1; harmonic <= 12; harmonic++) {
      voice += sin(harmonic * phase) / (1 + abs(harmonic - formantHarmonic)) ** 2
    }
    return envelope * voice
  })
}

/** A chord under percussion and faint stereo noise: dense enough to need a preset's bitrate. */
export function createMusicLike(options: SignalOptions): Signal {
  const peakDbfs = options.peakDbfs ?? -6
  return mixSignals([
    createChord({ ...options, frequenciesHz: [220, 277.18, 329.63], peakDbfs: peakDbfs - 5 }),
    createAttacks({ ...options, intervalMs: 250, decayMs: 30, peakDbfs: peakDbfs - 9 }),
    createNoise({ ...options, peakDbfs: peakDbfs - 24 }),
  ])
}

export function mapChannels(
  signal: Signal,
  transform: (samples: Float32Array, channelIndex: number) => Float32Array,
): Signal {
  return { ...signal, channels: signal.channels.map(transform) }
}

/** The channels of all `signals`, in order. */
export function combineChannels(signals: Signal[]): Signal {
  return { ...signals[0], channels: signals.flatMap(signal => signal.channels) }
}

export function selectChannel(signal: Signal, channelIndex: number): Signal {
  return { ...signal, channels: [signal.channels[channelIndex]] }
}

/** The sum, with the first signal's length. */
export function mixSignals([first, ...others]: Signal[]): Signal {
  return mapChannels(first, (samples, channelIndex) =>
    samples.map((sample, index) =>
      others.reduce((sum, other) => sum + (other.channels[channelIndex][index] ?? 0), sample),
    ),
  )
}

export function concatSignals(signals: Signal[]): Signal {
  return mapChannels(signals[0], (_, channelIndex) => {
    const parts = signals.map(signal => signal.channels[channelIndex])
    const samples = new Float32Array(parts.reduce((length, part) => length + part.length, 0))
    let offset = 0
    for (const part of parts) {
      samples.set(part, offset)
      offset += part.length
    }
    return samples
  })
}

export function sliceSignal(signal: Signal, startMs: number, endMs = Infinity): Signal {
  const { sampleRateHz } = signal
  return mapChannels(signal, samples =>
    samples.subarray(
      countFrames(startMs, sampleRateHz),
      min(samples.length, countFrames(endMs, sampleRateHz)),
    ),
  )
}
