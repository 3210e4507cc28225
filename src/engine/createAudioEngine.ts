import type { JobParams } from '@app/lib/models'
import type { AudioEngine, ProgressListener, RunResult } from './AudioEngine'
import { writeCompressedOutput } from './compress'
import { convertToAppError } from './engineErrors'
import { createGainFilters } from './filters'
import { createLevelCache } from './levelCache'
import { writeOutputAtLoudness } from './loudness'
import { createMediaInfo } from './mediaInfo'
import type { NativeTranscoder, TranscodeResult } from './NativeTranscoder'
import { writeNormalizedOutput } from './normalize'
import { createOperations, type Operations } from './operations'
import { convertUriToPath } from './paths'
import { createProgressTracker } from './progress'
import { createRenderer, type Renderer } from './renderer'
import { createExcerptRendition, createJobRendition, type Rendition } from './rendition'
import { readWaveform } from './waveform'

async function writeOutput(
  renderer: Renderer,
  { compressType, volumeMode, gainDb, targetLufs }: JobParams,
): Promise<{ result: TranscodeResult; wasLimited: boolean }> {
  if (volumeMode === 'loudness') return writeOutputAtLoudness(renderer, targetLufs)
  if (volumeMode === 'normalize') {
    return { result: await writeNormalizedOutput(renderer), wasLimited: false }
  }
  if (compressType !== null) {
    return { result: await writeCompressedOutput(renderer), wasLimited: false }
  }
  const result = await renderer.writeOutput(createGainFilters(gainDb))
  // A lossy source can exceed 0 dBFS without any gain, which is not the user's doing.
  return { result, wasLimited: gainDb > 0 && result.clippedSampleCount > 0 }
}

export function createAudioEngine(transcoder: NativeTranscoder): AudioEngine {
  const levelCache = createLevelCache()
  let runController: AbortController | undefined

  /** Runs one engine call. Concurrent operations that outlive its failure are cancelled. */
  async function runCall<T>(
    signal: AbortSignal | undefined,
    perform: (operations: Operations) => Promise<T>,
  ): Promise<T> {
    const controller = new AbortController()
    const abortCall = (): void => controller.abort()
    if (signal?.aborted) abortCall()
    signal?.addEventListener('abort', abortCall)
    try {
      return await perform(createOperations(transcoder, controller.signal))
    } catch (error) {
      abortCall()
      throw convertToAppError(error)
    } finally {
      signal?.removeEventListener('abort', abortCall)
    }
  }

  async function renderOutput(
    operations: Operations,
    rendition: Rendition,
    onProgress: ProgressListener,
  ): Promise<RunResult> {
    const progress = createProgressTracker(onProgress)
    const renderer = createRenderer(rendition, operations, levelCache, progress)
    const { result, wasLimited } = await writeOutput(renderer, rendition.params)
    progress.finish()
    return { durationMs: Math.round(result.outputDurationMs), peaks: result.peaks, wasLimited }
  }

  return {
    probe: uri =>
      runCall(undefined, async operations =>
        createMediaInfo(await operations.probe(convertUriToPath(uri))),
      ),
    run(item, onProgress) {
      runController = new AbortController()
      return runCall(runController.signal, operations =>
        renderOutput(operations, createJobRendition(item), onProgress),
      )
    },
    cancel: () => runController?.abort(),
    readWaveform: (request, onPart, signal) =>
      runCall(signal, operations => readWaveform(operations, request, onPart)),
    renderExcerpt: (item, range, onProgress, signal) =>
      runCall(signal, operations =>
        renderOutput(operations, createExcerptRendition(item, range), onProgress),
      ),
  }
}
