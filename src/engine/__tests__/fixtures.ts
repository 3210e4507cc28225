import type { SourceFile } from '@app/lib/models'
import { createItem, type ItemSettings } from '@test/audio'
import { createMediaInfo } from '../mediaInfo'
import type {
  AnalysisRequest,
  AnalysisResult,
  AudioTrack,
  ProbeReport,
  TranscodePlan,
} from '../NativeTranscoder'

export function createTrack(overrides: Partial<AudioTrack> = {}): AudioTrack {
  return {
    streamIndex: 0,
    codec: 'pcm_s16le',
    isDefault: false,
    isDecodable: true,
    isLossless: true,
    sampleRateHz: 44_100,
    channelCount: 2,
    channelLayout: 'stereo',
    bitDepth: 16,
    bitrateBps: 1_411_200,
    durationMs: 10_000,
    isDurationReliable: true,
    tags: {},
    ...overrides,
  }
}

export function createReport(overrides: Partial<ProbeReport> = {}): ProbeReport {
  return {
    container: 'wav',
    audioTracks: [createTrack()],
    hasVideoTrack: false,
    tags: {},
    chapters: [],
    ...overrides,
  }
}

export function createSource(track: Partial<AudioTrack> = {}): SourceFile {
  return {
    ...createMediaInfo(createReport({ audioTracks: [createTrack(track)] })),
    id: 'source',
    uri: 'file:///sources/source.wav',
    originalName: 'source.wav',
    sizeBytes: 1000,
    probeErrorCode: null,
    probeError: null,
  }
}

export function createTestItem(settings: ItemSettings, sources = [createSource()]) {
  return createItem(settings, sources, '/outputs')
}

export function createAnalysis(peakDbfs: number): AnalysisResult {
  return { decodedDurationMs: 1000, peakAmplitude: 10 ** (peakDbfs / 20), bucketPeaks: [] }
}

/** A transcoder whose operations succeed at once. Every source peaks at -6 dBFS. */
export function createMockTranscoder() {
  return {
    probe: jest.fn(async (_id: number, _path: string) => createReport()),
    analyze: jest.fn(async (_id: number, request: AnalysisRequest, onProgress) => {
      onProgress(1)
      return { ...createAnalysis(-6), bucketPeaks: new Array(request.bucketCount).fill(0.5) }
    }),
    transcode: jest.fn(async (_id: number, plan: TranscodePlan, onProgress) => {
      onProgress(0.5)
      return {
        decodedDurationsMs: plan.inputs.map(() => plan.expectedOutputDurationMs),
        outputDurationMs: plan.expectedOutputDurationMs,
        skippedPacketCount: 0,
        clippedSampleCount: 0,
        peaks: [0.5],
      }
    }),
    cancel: jest.fn(),
  }
}
