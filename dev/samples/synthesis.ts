// Deterministic mono signals whose sound and waveform resemble music and speech.

export const SAMPLE_RATE_HZ = 44_100

const BEAT_SECONDS = 0.6
const BEATS_PER_BAR = 4
/** MIDI notes of A minor, F, C and G. */
const CHORDS = [
  [57, 60, 64, 69],
  [53, 57, 60, 65],
  [55, 60, 64, 67],
  [55, 59, 62, 67],
]
/** Sections of equal length: intro, verse, chorus, bridge, chorus, ending. */
const SECTION_LEVELS = [0.3, 0.4, 0.6, 0.65, 0.75, 1, 1, 0.9, 0.35, 0.5, 0.7, 1, 1, 0.85, 0.55, 0.3]
/** The first two formants of five vowels. */
const VOWEL_FORMANTS_HZ = [
  [730, 1090],
  [530, 1840],
  [270, 2290],
  [570, 840],
  [300, 870],
]

/** Returns the amplitude at a time since the sound's start. */
type Sound = (timeSeconds: number) => number

/** A Lehmer generator of numbers from 0 to 1. */
function createRandom(seed: number): () => number {
  let state = seed
  return () => {
    state = (state * 48_271) % 2_147_483_647
    return state / 2_147_483_647
  }
}

function getSine(frequencyHz: number, timeSeconds: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeSeconds)
}

function mixSound(
  samples: Float32Array,
  startSeconds: number,
  seconds: number,
  sound: Sound,
): void {
  const startIndex = Math.round(startSeconds * SAMPLE_RATE_HZ)
  const range = samples.subarray(startIndex, startIndex + Math.round(seconds * SAMPLE_RATE_HZ))
  range.forEach((sample, index) => {
    range[index] = sample + sound(index / SAMPLE_RATE_HZ)
  })
}

function createPluck(midiNote: number, level: number): Sound {
  const frequencyHz = 440 * 2 ** ((midiNote - 69) / 12)
  return time => {
    const envelope = Math.min(time * 300, 1) * Math.exp(-4.5 * time)
    const modulation = 1.6 * envelope * getSine(frequencyHz, time)
    return level * envelope * Math.sin(2 * Math.PI * frequencyHz * time + modulation)
  }
}

export function synthesizeMusic(durationSeconds: number, seed: number): Float32Array {
  const samples = new Float32Array(durationSeconds * SAMPLE_RATE_HZ)
  const getRandom = createRandom(seed)
  const beatCount = Math.floor(durationSeconds / BEAT_SECONDS) - 2
  const playKick: Sound = time => 0.3 * Math.exp(-18 * time) * getSine(70 - 60 * time, time)
  const playSnare: Sound = time => 0.3 * Math.exp(-28 * time) * (getRandom() - 0.5)

  for (let beat = 0; beat < beatCount; beat++) {
    const startSeconds = beat * BEAT_SECONDS
    const chord = CHORDS[Math.floor(beat / BEATS_PER_BAR) % CHORDS.length] ?? []
    const level = SECTION_LEVELS[Math.floor((beat / beatCount) * SECTION_LEVELS.length)] ?? 0
    for (const offset of [0, BEAT_SECONDS / 2]) {
      const note = chord[Math.floor(getRandom() * chord.length)] ?? 0
      const noteLevel = level * (0.14 + 0.22 * getRandom())
      mixSound(samples, startSeconds + offset, 1.2, createPluck(note + 12, noteLevel))
    }
    if (beat % 2 === 0) {
      mixSound(samples, startSeconds, 1.2, createPluck((chord[0] ?? 0) - 12, level * 0.25))
    }
    if (level > 0.5) mixSound(samples, startSeconds, 0.3, beat % 2 === 0 ? playKick : playSnare)
  }
  return samples
}

/** A falling pitch whose harmonics nearest to the vowel's formants sound. */
function createSyllable(pitchHz: number, formantsHz: number[], seconds: number): Sound {
  const harmonics = [1, 2, ...formantsHz.map(formantHz => Math.round(formantHz / pitchHz))]
  return time => {
    const frequencyHz = pitchHz * (1 - 0.2 * time)
    const voice = harmonics.reduce(
      (sum, harmonic, index) => sum + getSine(frequencyHz * harmonic, time) / (index + 2),
      0,
    )
    return voice * Math.sin((Math.PI * time) / seconds)
  }
}

export function synthesizeSpeech(durationSeconds: number, seed: number): Float32Array {
  const samples = new Float32Array(durationSeconds * SAMPLE_RATE_HZ)
  const getRandom = createRandom(seed)
  let startSeconds = 0.3
  while (startSeconds < durationSeconds - 0.5) {
    const seconds = 0.12 + 0.16 * getRandom()
    const formantsHz = VOWEL_FORMANTS_HZ[Math.floor(getRandom() * VOWEL_FORMANTS_HZ.length)] ?? []
    const level = 0.08 + 0.4 * getRandom() ** 2
    const playSyllable = createSyllable(110 + 45 * getRandom(), formantsHz, seconds)
    mixSound(samples, startSeconds, 0.04, () => 0.04 * (getRandom() - 0.5))
    mixSound(samples, startSeconds + 0.03, seconds, time => level * playSyllable(time))
    const endsPhrase = getRandom() < 0.1
    startSeconds += seconds + (endsPhrase ? 0.4 + getRandom() : 0.03)
  }
  return samples
}
