import {
  createMusicLike,
  createTemporaryDirectory,
  createTone,
  removeDirectory,
  writeAudioFile,
} from '@test/audio'
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { startJobProcess } from './jobProcess'

const DAMAGED = 'The file appears damaged or incomplete.'
const CONVERT = { tool: 'convert', outputFormat: 'mp3' }
const UNUSUAL_NAME = `it's "100%" [live] #1 🎸 录音`

const directory = createTemporaryDirectory()
const createJobDirectory = () => mkdtempSync(join(directory, 'job-'))
const writeTone = (name: string) =>
  writeAudioFile(join(directory, name), createTone({ durationMs: 500 }))
afterAll(() => removeDirectory(directory))

function writeText(name: string, content: string) {
  writeFileSync(join(directory, name), content)
  return join(directory, name)
}

describe('a batch of good and bad files', () => {
  let job: ReturnType<typeof startJobProcess>
  let report
  let sourcePaths: string[]
  let sourceBytes: Buffer

  beforeAll(async () => {
    sourcePaths = [
      writeTone('song.wav'),
      writeText('notes.mp3', 'Shopping list: strings, picks.\n'),
      writeText('empty.mp3', ''),
      join(directory, 'deleted.wav'),
      writeTone(`${UNUSUAL_NAME}.wav`),
      writeTone(`${'é'.repeat(123)}.wav`),
    ]
    sourceBytes = readFileSync(sourcePaths[0])
    const jobDirectory = createJobDirectory()
    mkdirSync(join(jobDirectory, 'results'))
    writeFileSync(join(jobDirectory, 'results', 'song_convert.mp3'), 'earlier result')
    job = startJobProcess(CONVERT, sourcePaths, jobDirectory)
    report = JSON.parse((await job.result).stdout)
  })

  test('ends partial with exit status 0', async () => {
    expect([report.state, (await job.result).exitCode]).toEqual(['partial', 0])
  })

  test.each([
    ['a text file named .mp3', 1, DAMAGED],
    ['an empty file', 2, DAMAGED],
    ['a deleted file', 3, 'The original file is no longer available; pick it again.'],
  ])('gives %s its message', (_, index, expected) => {
    expect(report.items[index]).toMatchObject({ errorMessage: expected, outputPath: null })
  })

  test.each([
    ['quotes, brackets, % and emoji', 4, `${UNUSUAL_NAME}_convert.mp3`],
    ['250 bytes', 5, `${'é'.repeat(121)}_convert.mp3`],
  ])('converts a file whose name has %s', (_, index, expected) => {
    expect(basename(report.items[index].outputPath)).toBe(expected)
  })

  test('overwrites nothing in the output directory', () => {
    expect(readFileSync(join(job.outputDirectory, 'song_convert.mp3'), 'utf8')).toBe(
      'earlier result',
    )
    expect(basename(report.items[0].outputPath)).toBe('song_convert (2).mp3')
  })

  test('leaves no partial file or source copy', () => {
    expect([...job.listFiles('partial'), ...job.listFiles('sources')]).toEqual([])
  })

  test('does not change a source', () => {
    expect(readFileSync(sourcePaths[0]).equals(sourceBytes)).toBe(true)
  })
})

test("a blocked run exits 2 with the app's message", async () => {
  const job = startJobProcess({ tool: 'pitch' }, [writeTone('a.wav')], createJobDirectory())
  expect(await job.result).toEqual({
    exitCode: 2,
    stdout: '',
    stderr: 'Choose a shift up or down.\n',
  })
})

test('SIGINT cancels the job and leaves no partial file', async () => {
  const path = writeAudioFile(join(directory, 'long.wav'), createMusicLike({ durationMs: 20_000 }))
  const params = { tool: 'speed', speed: 0.25, outputFormat: 'mp3' }
  const job = startJobProcess(params, Array(10).fill(path), createJobDirectory())
  await job.waitForFiles('partial', 1)
  job.sendSignal('SIGINT')
  const { state, items } = JSON.parse((await job.result).stdout)
  expect(state).toBe('cancelled')
  expect(items.filter(item => item.state === 'error')).toEqual([])
  expect(job.listFiles('partial')).toEqual([])
  expect(readdirSync(job.outputDirectory)).toHaveLength(
    items.filter(item => item.outputPath).length,
  )
})
