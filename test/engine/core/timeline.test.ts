import {
  createAttacks,
  createTone,
  findAttackTimesMs,
  findClickTimesMs,
  getDurationMs,
  measureDominantFrequencyHz,
  measurePeakDbfs,
  measureSnrDb,
  runFfmpeg,
  sliceSignal,
  writeAudioFile,
  writeVideoFile,
} from '@test/audio'
import { readFileSync } from 'node:fs'
import { addGaplessTag, addSbrElements, createAmrFile, type AmrFrameKind } from './craftedFiles'
import { countSignalFrames, setUpTranscoder } from './setUpTranscoder'

const { getPath, probeTrack, createPlan, transcode, decode, writeBytes } = setUpTranscoder()

function remuxFile(path: string, name: string, inputOptions: string[] = []): string {
  runFfmpeg([...inputOptions, '-i', path, '-c', 'copy', getPath(name)])
  return getPath(name)
}

async function copyStream(path: string): Promise<string> {
  const plan = { ...(await createPlan(path)), encoder: undefined, muxer: 'ipod' }
  await transcode(plan)
  return plan.outputPath
}

describe('an edit list that removes the first 1.25 s', () => {
  const attacks = createAttacks({ durationMs: 4000, intervalMs: 1000, firstMs: 500 })
  const path = getPath('edited.mp4')
  beforeAll(() => {
    remuxFile(writeAudioFile(getPath('attacks.m4a'), attacks), 'edited.mp4', ['-ss', '1.25'])
  })

  it('shortens the probed duration', async () => {
    expect((await probeTrack(path)).durationMs).toBeCloseTo(2750, 0)
  })

  it('moves the audio', async () => {
    const { signal } = await decode(path)

    expect(findAttackTimesMs(signal).map(Math.round)).toEqual([250, 1250, 2250])
  })

  it('survives a stream copy', async () => {
    expect((await decode(await copyStream(path))).signal).toEqual((await decode(path)).signal)
  })
})

describe("Apple's gapless tag", () => {
  const tone = createTone({ durationMs: 1000, frequencyHz: 440 })
  const path = getPath('gapless.m4a')
  beforeAll(() => {
    // Through ADTS the track becomes whole packets, with no edit list to hide the delay.
    const adtsPath = writeAudioFile(getPath('gapless.aac'), tone)
    runFfmpeg(['-i', adtsPath, '-c', 'copy', '-use_editlist', '0', path])
    writeBytes('gapless.m4a', addGaplessTag(readFileSync(path), 1024, 956, 44100))
  })

  it('removes the delay and the padding', async () => {
    const { signal } = await decode(path)

    expect(countSignalFrames(signal)).toBe(44100)
    expect(measureSnrDb(tone, signal)).toBeGreaterThan(20)
  })

  it('becomes an edit list in a stream copy', async () => {
    expect((await probeTrack(await copyStream(path))).durationMs).toBe(1000)
  })
})

it.each([50, 100, 700])('an Ogg Vorbis file of %d ms, one page, is complete', async durationMs => {
  const path = writeAudioFile(getPath('short.ogg'), createTone({ durationMs }))

  expect(getDurationMs((await decode(path)).signal)).toBe(durationMs)
})

describe.each(['m4a', 'mka'])('a pause of 2 s in the timestamps of %s', extension => {
  const path = getPath(`paused.${extension}`)
  beforeAll(() => {
    const attacks = createAttacks({ durationMs: 3000, intervalMs: 2000, firstMs: 500 })
    writeAudioFile(path, attacks, ['-af', "asetpts='PTS+gte(T,1.5)*2/TB'", '-c:a', 'aac'])
  })

  it('becomes silence', async () => {
    const [firstMs, secondMs] = findAttackTimesMs((await decode(path)).signal)

    expect(secondMs - firstMs).toBeCloseTo(4000, -1)
  })

  it('counts as decoded audio', async () => {
    const { decodedDurationsMs } = await decode(path)

    expect(decodedDurationsMs[0]).toBeCloseTo((await probeTrack(path)).durationMs, -1)
  })
})

describe('packets that are stamped with a wall clock', () => {
  async function decodeWithOffsets(offsetSeconds: string) {
    const options = ['-af', `asetnsamples=1024,asetpts='PTS+(${offsetSeconds})/TB'`, '-c:a', 'aac']
    const tone = createTone({ durationMs: 3000 })
    return (await decode(writeAudioFile(getPath('clock.m4a'), tone, options))).signal
  }

  it.each([
    ['jitter', '0.015*mod(floor(T*10),2)'],
    ['drift', '0.03*T'],
  ])('get no silence for %s', async (_, offsetSeconds) => {
    const signal = await decodeWithOffsets(offsetSeconds)

    expect(findClickTimesMs(sliceSignal(signal, 100, 2900), 1000)).toEqual([])
  })

  it('get silence for many short dropouts', async () => {
    expect(getDurationMs(await decodeWithOffsets('0.025*floor(T*10)'))).toBeGreaterThan(3600)
  })
})

it.each(['mp4', 'mkv'])(
  'audio that starts 3 s into a %s is not taken for truncated',
  async type => {
    const tone = createTone({ durationMs: 2000 })
    const path = writeVideoFile(getPath(`late.${type}`), tone, ['-af', 'asetpts=PTS+3/TB'])

    const { decodedDurationsMs } = await decode(path)

    expect((await probeTrack(path)).durationMs).toBeCloseTo(decodedDurationsMs[0], 0)
  },
)

describe('HE-AAC whose header states half its sample rate', () => {
  beforeAll(() => {
    const tone = createTone({ durationMs: 3000, sampleRateHz: 22050 })
    const adts = readFileSync(writeAudioFile(getPath('lc.aac'), tone, ['-b:a', '64k']))
    remuxFile(writeBytes('he.aac', addSbrElements(adts)), 'he.m4a')
    remuxFile(getPath('he.m4a'), 'he-edited.m4a', ['-ss', '0.5'])
  })

  it.each(['he.aac', 'he.m4a'])('%s probes at the decoded rate', async name => {
    expect((await probeTrack(getPath(name))).sampleRateHz).toBe(44100)
  })

  it.each(['he.aac', 'he.m4a'])('%s keeps its speed', async name => {
    const { signal } = await decode(getPath(name))

    expect(measureDominantFrequencyHz(signal)).toBeCloseTo(1000, 0)
  })

  it('loses exactly what an edit list removes', async () => {
    const whole = await decode(getPath('he.m4a'))
    const edited = await decode(getPath('he-edited.m4a'))

    expect(whole.outputDurationMs - edited.outputDurationMs).toBeCloseTo(500, -1)
  })
})

describe.each(['narrowband', 'wideband'] as const)('%s AMR with pauses', variant => {
  const speech = Array<AmrFrameKind>(50).fill('speech')
  const pause = Array.from({ length: 100 }, (_, index): AmrFrameKind =>
    index % 8 === 0 ? 'comfortNoise' : 'noData',
  )
  beforeAll(() => {
    const amr = createAmrFile(variant, [...pause, ...speech, ...pause, ...speech, ...pause])
    writeBytes(`${variant}.amr`, amr)
  })

  it('probes and decodes with the pauses at both ends', async () => {
    const path = getPath(`${variant}.amr`)

    expect((await probeTrack(path)).durationMs).toBe(8000)
    expect((await decode(path)).decodedDurationsMs).toEqual([8000])
  })

  it('keeps the speech in place', async () => {
    const { signal } = await decode(getPath(`${variant}.amr`))

    expect(measurePeakDbfs(sliceSignal(signal, 3000, 5000))).toBe(-Infinity)
    expect(measurePeakDbfs(sliceSignal(signal, 5000, 6000))).toBeGreaterThan(-40)
  })
})
