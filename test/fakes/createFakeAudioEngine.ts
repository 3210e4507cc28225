import type { AudioEngine, EngineItem, ProgressListener } from '@app/engine/AudioEngine'
import { AppError } from '@app/lib/errors'
import { NO_AUDIO, type MediaInfo } from '@app/lib/models'
import { resolveOutputAudio } from '@app/lib/outputAudio'
import type { MemoryFileStore } from './createMemoryFileStore'

export const FAKE_OUTPUT_BYTES = 720_000
export const PROGRESS_STEPS = [0.25, 0.5, 0.75, 1]

/** 30 s of stereo WAV. */
export const DEFAULT_MEDIA: MediaInfo = {
  container: 'wav',
  kind: 'audio',
  format: 'wav',
  durationMs: 30_000,
  sampleRate: 44_100,
  channels: 2,
  bitrateKbps: 1411,
  hasAudioTrack: true,
  track: {
    streamIndex: 0,
    codec: 'pcm_s16le',
    channelLayout: 'stereo',
    isLossless: true,
    bitDepth: 16,
    exactDurationMs: 30_000,
    isDurationReliable: true,
    tags: {},
    coverStreamIndex: null,
    chapters: [],
  },
}

export const VIDEO_WITHOUT_AUDIO: MediaInfo = { ...NO_AUDIO, container: 'mov', kind: 'video' }

function createPeaks(count: number) {
  return Array.from({ length: count }, (_, index) => 0.2 + (index % 5) * 0.15)
}

/**
 * Returns each file's canned probe result or error, ticks progress in steps and writes a small
 * file. It uses no timer: while `isSlow` is true, each step waits for `advanceStep`.
 */
export function createFakeAudioEngine({ files }: MemoryFileStore) {
  let waitingSteps: (() => void)[] = []
  let runController = new AbortController()

  function readSource(uri: string) {
    const file = files.get(uri)
    if (file === undefined) throw new AppError('file_unavailable')
    return file
  }

  async function waitForStep(signal: AbortSignal) {
    await new Promise<void>(resolve => {
      if (!engine.isSlow || signal.aborted) return resolve()
      waitingSteps.push(resolve)
      signal.addEventListener('abort', () => resolve())
    })
    if (signal.aborted) throw new AppError('cancelled')
  }

  async function writeOutput(item: EngineItem, onProgress: ProgressListener, signal: AbortSignal) {
    for (const source of item.sources) {
      const { runErrorCode } = readSource(source.uri)
      if (!source.hasAudioTrack) throw new AppError('no_audio_track')
      if (runErrorCode) throw new AppError(runErrorCode)
    }
    files.set(item.outputUri, { sizeBytes: 0 })
    try {
      for (const progress of PROGRESS_STEPS) {
        await waitForStep(signal)
        onProgress(progress)
      }
    } catch (error) {
      files.delete(item.outputUri)
      throw error
    }
    const { format, durationMs } = resolveOutputAudio(item)
    const media = { container: format, format, durationMs }
    files.set(item.outputUri, { sizeBytes: FAKE_OUTPUT_BYTES, media })
    return { durationMs, peaks: createPeaks(48), wasLimited: engine.limitsPeaks }
  }

  const methods: AudioEngine = {
    async probe(uri) {
      const { media, probeErrorCode } = readSource(uri)
      if (probeErrorCode) throw new AppError(probeErrorCode)
      return { ...DEFAULT_MEDIA, ...media }
    },
    run(item, onProgress) {
      runController = new AbortController()
      return writeOutput(item, onProgress, runController.signal)
    },
    cancel: () => runController.abort(),
    async readWaveform({ bucketCount }, onPart, signal) {
      await waitForStep(signal)
      onPart({ firstBucketIndex: 0, peaks: createPeaks(bucketCount) })
    },
    renderExcerpt: (item, _, onProgress, signal) => writeOutput(item, onProgress, signal),
  }

  const engine = {
    ...methods,
    isSlow: false,
    limitsPeaks: false,
    /** Lets every waiting operation take one step. */
    advanceStep() {
      const steps = waitingSteps
      waitingSteps = []
      steps.forEach(resolve => resolve())
    },
    /** Ends slow mode, so that every operation runs to its end. */
    resumeFullSpeed() {
      engine.isSlow = false
      engine.advanceStep()
    },
  }
  return engine
}
