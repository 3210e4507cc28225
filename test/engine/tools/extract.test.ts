import {
  createMusicLike,
  createTone,
  decodeFile,
  getDurationMs,
  measureDominantFrequencyHz,
  measureSnrDb,
  probeFile,
  readAudioPackets,
  writeAudioFile,
  writeVideoFile,
  writeVideoFileWithoutAudio,
} from '@test/audio'
import { expectWithin, setUpRealEngine } from './setUpRealEngine'

const { getPath, probe, run, runAndDecode } = setUpRealEngine()

const tone = createTone({ durationMs: 1000 })

describe.each(['mp4', 'mov', 'm4v', '3gp', '3g2'])('a video in %s', container => {
  const path = getPath(`video.${container}`)
  beforeAll(() => writeVideoFile(path, tone))

  it('probes as a video in that container', async () => {
    expect(await probe(path)).toMatchObject({ container, kind: 'video', format: null })
  })

  it('gives its audio track', async () => {
    const output = await runAndDecode({ tool: 'extract' }, path)
    expectWithin(getDurationMs(output), 1000, 1)
    expectWithin(measureDominantFrequencyHz(output), 1000, 1)
  })
})

it('a video without audio fails with no_audio_track', async () => {
  const path = writeVideoFileWithoutAudio(getPath('silent.mov'), 1000)
  await expect(run({ tool: 'extract' }, path)).rejects.toMatchObject({ code: 'no_audio_track' })
})

it('the default track is extracted, not the first', async () => {
  const secondTrack = ['-f', 'lavfi', '-i', 'sine=440:d=1', '-map', '0', '-map', '1']
  const dispositions = ['-disposition:a:0', '0', '-disposition:a:1', 'default']
  const path = getPath('two-tracks.mp4')
  writeAudioFile(path, tone, [...secondTrack, ...dispositions])
  const output = await runAndDecode({ tool: 'extract' }, path)
  expectWithin(measureDominantFrequencyHz(output), 440, 1)
})

describe('Original quality', () => {
  const settings = { tool: 'extract', outputFormat: 'm4a', streamCopy: true } as const
  const videoPath = getPath('original.mov')
  let result: Awaited<ReturnType<typeof run>>

  beforeAll(async () => {
    writeVideoFile(videoPath, createMusicLike({ durationMs: 2000 }), ['-b:a', '80k'])
    result = await run(settings, videoPath)
  })

  it('copies the packets bit for bit', () => {
    expect(readAudioPackets(result.outputPath).equals(readAudioPackets(videoPath))).toBe(true)
  })

  it('leaves the video out', () => {
    expect(probeFile(result.outputPath)).toMatchObject({ codec: 'aac', hasVideo: false })
  })

  it('keeps the start and the duration', () => {
    expectWithin(result.durationMs, 2000, 1)
    expect(measureSnrDb(decodeFile(videoPath), decodeFile(result.outputPath))).toBe(Infinity)
  })

  it('reports peaks for the small waveform', () => {
    expect(Math.min(...result.peaks)).toBeGreaterThan(0.1)
  })

  it('encodes a track that is not AAC', async () => {
    const path = writeVideoFile(getPath('pcm.mov'), tone, ['-c:a', 'pcm_s16le'])
    expect(probeFile((await run(settings, path)).outputPath).codec).toBe('aac')
  })
})
