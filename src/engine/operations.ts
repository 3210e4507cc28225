import type { ProgressListener } from './AudioEngine'
import { throwIfCancelled } from './engineErrors'
import type {
  AnalysisRequest,
  AnalysisResult,
  NativeTranscoder,
  ProbeReport,
  TranscodePlan,
  TranscodeResult,
} from './NativeTranscoder'

/** The native operations of one engine call, which one signal cancels. */
export interface Operations {
  probe(path: string): Promise<ProbeReport>
  analyze(request: AnalysisRequest, onProgress: ProgressListener): Promise<AnalysisResult>
  transcode(plan: TranscodePlan, onProgress: ProgressListener): Promise<TranscodeResult>
}

/** Shared by all engines, since several can use one transcoder. */
let nextOperationId = 1

export function createOperations(transcoder: NativeTranscoder, signal: AbortSignal): Operations {
  async function runOperation<T>(start: (operationId: number) => Promise<T>): Promise<T> {
    throwIfCancelled(signal)
    const operationId = nextOperationId++
    const cancelOperation = (): void => transcoder.cancel(operationId)
    signal.addEventListener('abort', cancelOperation)
    try {
      return await start(operationId)
    } finally {
      signal.removeEventListener('abort', cancelOperation)
      // The operation can end before the cancellation reaches it.
      throwIfCancelled(signal)
    }
  }

  return {
    probe: path => runOperation(id => transcoder.probe(id, path)),
    analyze: (request, onProgress) =>
      runOperation(id => transcoder.analyze(id, request, onProgress)),
    transcode: (plan, onProgress) => runOperation(id => transcoder.transcode(id, plan, onProgress)),
  }
}
