import { createAudioEngine } from '../createAudioEngine'
import {
  createAnalysis,
  createMockTranscoder,
  createReport,
  createSource,
  createTestItem,
  createTrack,
} from './fixtures'

describe('Normalize of a source that peaks at -6 dBFS', () => {
  /** Returns the gain of each encode, when the encoded files have `outputPeaksDbfs`. */
  async function getGainsDb(outputPeaksDbfs: number[], durationMs = 50_000, outputFormat = 'mp3') {
    const transcoder = createMockTranscoder()
    for (const peakDbfs of [-6, ...outputPeaksDbfs]) {
      transcoder.analyze.mockResolvedValueOnce(createAnalysis(peakDbfs))
    }
    const settings = { tool: 'volume', volumeMode: 'normalize', outputFormat } as const
    const item = createTestItem(settings, [createSource({ durationMs })])
    await createAudioEngine(transcoder).run(item, () => {})
    return transcoder.transcode.mock.calls.map(([, plan]) => {
      const factor = Number(plan.outputFilterDescription.replace('volume=', ''))
      return Number((20 * Math.log10(factor)).toFixed(2))
    })
  }

  it('encodes a lossless output once', async () => {
    expect(await getGainsDb([], 50_000, 'flac')).toEqual([5.9])
  })

  it('encodes once when the first peak is on target', async () => {
    expect(await getGainsDb([-0.12])).toEqual([5.9])
  })

  it("corrects the gain by the first peak's error, and stops", async () => {
    expect(await getGainsDb([1.4, -0.6])).toEqual([5.9, 4.4])
  })

  it('aims lower while every attempt exceeds 0 dBFS', async () => {
    expect(await getGainsDb([0.9, 0.4, 0.1, -0.5])).toEqual([5.9, 4.9, 4.2, 3.6])
  })

  it.each([0.3, -1.5])('restores the first attempt when the second peaks at %d', async peakDbfs => {
    expect(await getGainsDb([-0.6, peakDbfs])).toEqual([5.9, 6.4, 5.9])
  })

  it('refines a near miss in a short file', async () => {
    expect(await getGainsDb([0.4, -0.2, -0.1], 5000)).toEqual([5.9, 5.4, 5.5])
  })

  it('fails instead of delivering a peak above 0 dBFS', async () => {
    const gains = getGainsDb(new Array(20).fill(0.5))
    await expect(gains).rejects.toMatchObject({ code: 'processing_failed' })
  })
})

describe('Compress at 96 kbps', () => {
  it.each([
    { measuredKbps: [100], expectedBps: ['96000'] },
    { measuredKbps: [60], expectedBps: ['96000'] },
    { measuredKbps: [128, 98], expectedBps: ['96000', '72000'] },
    { measuredKbps: [128, 72, 96], expectedBps: ['96000', '72000', '96000'] },
    {
      measuredKbps: [108, 128, 80, 120],
      expectedBps: ['96000', '85333', '64000', '76800', '96000'],
    },
  ])('requests $expectedBps when the files have $measuredKbps kbps', async testCase => {
    const transcoder = createMockTranscoder()
    for (const bitrateKbps of testCase.measuredKbps) {
      const audioTracks = [createTrack({ bitrateBps: bitrateKbps * 1000 })]
      transcoder.probe.mockResolvedValueOnce(createReport({ audioTracks }))
    }
    await createAudioEngine(transcoder).run(createTestItem({ tool: 'compress' }), () => {})
    const requestedBps = transcoder.transcode.mock.calls.map(([, plan]) => plan.encoder?.options.b)
    expect(requestedBps).toEqual(testCase.expectedBps)
  })
})
