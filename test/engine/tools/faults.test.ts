import {
  createItem,
  createMusicLike,
  createTone,
  getDurationMs,
  writeAudioFiles,
} from '@test/audio'
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { setUpRealEngine } from './setUpRealEngine'

const { directory, engine, getPath, probe, run, runAndDecode, writeSource } = setUpRealEngine()

const CONVERT = { tool: 'convert', outputFormat: 'wav' } as const
const tone = createTone({ durationMs: 300 })

it.each([
  { name: 'text.mp3', content: 'This is not audio.\n'.repeat(100) },
  { name: 'empty.mp3', content: '' },
])('probe of $name fails with damaged_file', async ({ name, content }) => {
  writeFileSync(getPath(name), content)
  await expect(probe(getPath(name))).rejects.toMatchObject({ code: 'damaged_file' })
})

it('probe of WMA fails with unsupported_codec', async () => {
  const path = writeSource('song.wma', tone)
  await expect(probe(path)).rejects.toMatchObject({ code: 'unsupported_codec' })
})

it.each([
  { format: { channelCount: 9 }, code: 'channel_limit' },
  { format: { sampleRateHz: 768_000 }, code: 'sample_rate_limit' },
])('probe of $format fails with $code', async ({ format, code }) => {
  const path = writeSource('limit.wav', createTone({ durationMs: 50, ...format }))
  await expect(probe(path)).rejects.toMatchObject({ code })
})

it('a source deleted before Run fails with file_unavailable and writes nothing', async () => {
  const path = writeSource('deleted.wav', tone)
  const item = createItem(CONVERT, [await probe(path)], directory)
  rmSync(path)
  await expect(engine.run(item, () => {})).rejects.toMatchObject({ code: 'file_unavailable' })
  expect(existsSync(fileURLToPath(item.outputUri))).toBe(false)
})

describe.each(['mp3', 'flac', 'wav', 'aiff', 'caf'])('the first half of a %s file', format => {
  const halfPath = getPath(`half.${format}`)

  beforeAll(() => {
    const [path] = writeAudioFiles(
      [getPath(`whole.${format}`)],
      createMusicLike({ durationMs: 4000 }),
    )
    const bytes = readFileSync(path)
    writeFileSync(halfPath, bytes.subarray(0, bytes.length / 2))
  })

  it.each([
    CONVERT,
    { tool: 'speed', speed: 2 },
    { tool: 'volume', volumeMode: 'normalize' },
    { tool: 'trim', trimStartMs: 1000, trimEndMs: 3500 },
    { tool: 'trim', trimStartMs: 3000, trimEndMs: 3500 },
  ] as const)('fails %j with damaged_file', async settings => {
    await expect(run(settings, halfPath)).rejects.toMatchObject({ code: 'damaged_file' })
  })

  it('can be trimmed within its intact part', async () => {
    const { durationMs } = await run({ tool: 'trim', trimEndMs: 1000 }, halfPath)
    expect(durationMs).toBe(1000)
  })
})

it.each([
  `it's "quoted" [1] (2), a=b;c:d.wav`,
  '100% %20 #1 ?.wav',
  '🎵 Привет.WAV',
  'voice note',
  'wav content.mp3',
  `${'é'.repeat(123)}.wav`,
])('a source named %j converts', async name => {
  const path = getPath(name)
  writeFileSync(path, readFileSync(writeSource('plain.wav', tone)))
  expect(getDurationMs(await runAndDecode(CONVERT, path))).toBe(300)
})

it.each([
  { name: 'note.opus', options: ['-c:a', 'libopus'], container: 'opus', format: null },
  { name: 'note.webm', options: ['-c:a', 'libopus'], container: 'webm', format: null },
  { name: 'note.m4a', options: ['-c:a', 'alac'], container: 'm4a', format: 'm4a' },
  { name: 'book.m4b', options: ['-brand', 'M4B '], container: 'm4b', format: 'm4a' },
  { name: 'note.qta', options: ['-f', 'mov', '-c:a', 'aac'], container: 'm4a', format: 'm4a' },
])('$name is accepted as $container', async ({ name, options, ...expected }) => {
  const path = writeSource(name, tone, options)
  expect(await probe(path)).toMatchObject({ ...expected, kind: 'audio' })
  expect((await run(CONVERT, path)).durationMs).toBe(300)
})

it('a cancel during encoding rejects with cancelled and leaves no file', async () => {
  const path = writeSource('long.wav', createTone({ durationMs: 1000 }))
  const sources = new Array(3000).fill(await probe(path))
  const item = createItem({ tool: 'merge' }, sources, directory)
  await expect(engine.run(item, () => engine.cancel())).rejects.toMatchObject({ code: 'cancelled' })
  expect(existsSync(fileURLToPath(item.outputUri))).toBe(false)
})
