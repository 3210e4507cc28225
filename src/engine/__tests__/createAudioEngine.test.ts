import { createAudioEngine } from '../createAudioEngine'
import { createAnalysis, createMockTranscoder, createSource, createTestItem } from './fixtures'

const CONVERT = { tool: 'convert' } as const
const NORMALIZE = { tool: 'volume', volumeMode: 'normalize' } as const
const RANGE = { startMs: 0, endMs: 5000 }
const HOUR_MS = 3_600_000

let transcoder: ReturnType<typeof createMockTranscoder>
let engine: ReturnType<typeof createAudioEngine>

beforeEach(() => {
  transcoder = createMockTranscoder()
  engine = createAudioEngine(transcoder)
})

function ignoreProgress() {}

function createSignal() {
  return new AbortController().signal
}

describe('paths', () => {
  it.each([
    { uri: 'file:///a/b%20c%5B1%5D%23.mp3', path: '/a/b c[1]#.mp3' },
    { uri: 'file:///a/100%2525.mp3', path: '/a/100%25.mp3' },
    { uri: 'file:/a/%F0%9F%8E%B5.mp3', path: '/a/🎵.mp3' },
  ])('$uri is opened as $path', async ({ uri, path }) => {
    await engine.probe(uri)
    expect(transcoder.probe).toHaveBeenCalledWith(expect.any(Number), path)
  })

  it('a URI of another scheme is never opened', async () => {
    await expect(engine.probe('content://media/1')).rejects.toThrow('not a local file URI')
    expect(transcoder.probe).not.toHaveBeenCalled()
  })
})

describe('errors', () => {
  it.each([
    { message: '[not_found] a', code: 'file_unavailable' },
    { message: '[invalid_data] a', code: 'damaged_file' },
    { message: '[unsupported_codec] a', code: 'unsupported_codec' },
    { message: '[no_space] a', code: 'storage_full' },
    { message: '[cancelled] a', code: 'cancelled' },
    { message: '[io] cannot write song [cancelled].mp3', code: 'processing_failed' },
    { message: 'Transcoder.transcode(...): [no_space] a', code: 'storage_full' },
    { message: 'std::bad_alloc', code: 'processing_failed' },
  ])('the native error $message becomes $code', async ({ message, code }) => {
    transcoder.transcode.mockRejectedValue(new Error(message))
    await expect(engine.run(createTestItem(CONVERT), ignoreProgress)).rejects.toMatchObject({
      code,
    })
  })

  it('a source that the picker flagged fails with that reason', async () => {
    const source = { ...createSource(), track: null, probeErrorCode: 'unsupported_codec' } as const
    const run = engine.run(createTestItem(CONVERT, [source]), ignoreProgress)
    await expect(run).rejects.toMatchObject({ code: 'unsupported_codec' })
  })
})

describe('cancel', () => {
  it('reaches the operation of a run that has just been called', async () => {
    const run = engine.run(createTestItem(CONVERT), ignoreProgress)
    engine.cancel()
    await expect(run).rejects.toMatchObject({ code: 'cancelled' })
    expect(transcoder.cancel.mock.calls).toEqual([[transcoder.transcode.mock.calls[0][0]]])
  })

  it("between Normalize's passes prevents the next pass", async () => {
    transcoder.analyze.mockImplementation(async () => {
      engine.cancel()
      return createAnalysis(-6)
    })
    const run = engine.run(createTestItem(NORMALIZE), ignoreProgress)
    await expect(run).rejects.toMatchObject({ code: 'cancelled' })
    expect(transcoder.transcode).not.toHaveBeenCalled()
  })

  it('does not affect the next run', async () => {
    await engine.run(createTestItem(CONVERT), ignoreProgress)
    engine.cancel()
    const result = await engine.run(createTestItem(CONVERT), ignoreProgress)
    expect(result.durationMs).toBe(10_000)
  })

  it('does not affect an excerpt', async () => {
    const run = engine.run(createTestItem(CONVERT), ignoreProgress)
    const item = createTestItem(CONVERT)
    const excerpt = engine.renderExcerpt(item, RANGE, ignoreProgress, createSignal())
    engine.cancel()
    const [runOutcome, excerptOutcome] = await Promise.allSettled([run, excerpt])
    expect([runOutcome.status, excerptOutcome.status]).toEqual(['rejected', 'fulfilled'])
  })

  it('an excerpt whose signal is already aborted starts nothing', async () => {
    const item = createTestItem(CONVERT)
    const excerpt = engine.renderExcerpt(item, RANGE, ignoreProgress, AbortSignal.abort())
    await expect(excerpt).rejects.toMatchObject({ code: 'cancelled' })
    expect(transcoder.transcode).not.toHaveBeenCalled()
  })
})

it("progress rises across Normalize's passes and ends at 1", async () => {
  const values: number[] = []
  await engine.run(createTestItem(NORMALIZE), progress => values.push(progress))
  expect(values.map(value => value.toFixed(2))).toEqual(['0.20', '0.60', '1.00'])
})

describe("a source's measurement", () => {
  it('is shared by a preview and the job', async () => {
    await engine.renderExcerpt(createTestItem(NORMALIZE), RANGE, ignoreProgress, createSignal())
    await engine.run(createTestItem({ ...NORMALIZE, outputFormat: 'flac' }), ignoreProgress)
    expect(transcoder.analyze).toHaveBeenCalledTimes(1)
  })

  it('is not used for another source at the same path', async () => {
    await engine.run(createTestItem(NORMALIZE), ignoreProgress)
    await engine.run(createTestItem(NORMALIZE, [{ ...createSource(), id: 'b' }]), ignoreProgress)
    expect(transcoder.analyze).toHaveBeenCalledTimes(2)
  })

  it('is repeated after it failed', async () => {
    transcoder.analyze.mockRejectedValueOnce(new Error('[io] a'))
    await expect(engine.run(createTestItem(NORMALIZE), ignoreProgress)).rejects.toThrow('[io]')
    await expect(engine.run(createTestItem(NORMALIZE), ignoreProgress)).resolves.toBeDefined()
  })

  it('covers a long source in four adjoining ranges', async () => {
    const item = createTestItem(NORMALIZE, [createSource({ durationMs: 400_000 })])
    await engine.run(item, ignoreProgress)
    expect(
      transcoder.analyze.mock.calls.map(([, { input }]) => [input.startMs, input.endMs]),
    ).toEqual([
      [0, 100_000],
      [100_000, 200_000],
      [200_000, 300_000],
      [300_000, undefined],
    ])
  })
})

describe('readWaveform of 3 hours', () => {
  const source = createSource({ durationMs: 3 * HOUR_MS })
  const request = { source, startMs: 0, endMs: 3 * HOUR_MS, bucketCount: 2000 }

  it('delivers every bucket once', async () => {
    const indexes: number[] = []
    await engine.readWaveform(
      request,
      part => indexes.push(...part.peaks.map((_, offset) => part.firstBucketIndex + offset)),
      createSignal(),
    )
    expect(indexes.sort((a, b) => a - b)).toEqual([...new Array(2000).keys()])
  })

  it('starts with four concurrent ranges, the first under 30 s', async () => {
    const reading = engine.readWaveform(request, () => {}, createSignal())
    expect(transcoder.analyze).toHaveBeenCalledTimes(4)
    expect(transcoder.analyze.mock.calls[0][1].expectedDurationMs).toBeLessThan(30_000)
    await reading
  })

  it('delivers nothing after its signal is aborted', async () => {
    const controller = new AbortController()
    const onPart = jest.fn()
    const reading = engine.readWaveform(request, onPart, controller.signal)
    controller.abort()
    await expect(reading).rejects.toMatchObject({ code: 'cancelled' })
    expect(onPart).not.toHaveBeenCalled()
  })

  it('cancels the other ranges when one fails', async () => {
    transcoder.analyze.mockRejectedValueOnce(new Error('[not_found] a'))
    transcoder.analyze.mockReturnValue(new Promise(() => {}))
    const reading = engine.readWaveform(request, () => {}, createSignal())
    await expect(reading).rejects.toMatchObject({ code: 'file_unavailable' })
    expect(transcoder.cancel).toHaveBeenCalledTimes(3)
  })
})
