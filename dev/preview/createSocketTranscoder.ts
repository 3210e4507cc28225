import type { NativeTranscoder } from '@app/engine/NativeTranscoder'
import type { TranscoderCommand, TranscoderEvent } from '@dev/server/protocol'

const DISCONNECTED_MESSAGE = '[internal] The connection to the preview server is closed'

interface PendingOperation {
  resolve(result: unknown): void
  reject(error: Error): void
  onProgress?: (progress: number) => void
}

/**
 * All operations share one WebSocket. With a request each, six long operations would exhaust the
 * browser's connections to the server, and a cancellation could not reach it.
 */
export async function createSocketTranscoder(url: string): Promise<NativeTranscoder> {
  const socket = new WebSocket(url)
  const operations = new Map<number, PendingOperation>()

  function startOperation<Result>(
    command: TranscoderCommand,
    onProgress?: PendingOperation['onProgress'],
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (socket.readyState !== WebSocket.OPEN) throw new Error(DISCONNECTED_MESSAGE)
      operations.set(command.operationId, { resolve, reject, onProgress })
      socket.send(JSON.stringify(command))
    })
  }

  socket.addEventListener('message', ({ data }) => {
    const event: TranscoderEvent = JSON.parse(data)
    const operation = operations.get(event.operationId)
    if (event.type === 'progress') return operation?.onProgress?.(event.progress)
    operations.delete(event.operationId)
    if (event.type === 'result') operation?.resolve(event.result)
    else operation?.reject(new Error(event.message))
  })
  socket.addEventListener('close', () => {
    for (const operation of operations.values()) operation.reject(new Error(DISCONNECTED_MESSAGE))
    operations.clear()
  })
  await new Promise((resolve, reject) => {
    socket.addEventListener('open', resolve)
    socket.addEventListener('error', () => reject(new Error(`Cannot connect to ${url}`)))
  })

  return {
    probe: (operationId, path) => startOperation({ operationId, method: 'probe', path }),
    analyze: (operationId, request, onProgress) =>
      startOperation({ operationId, method: 'analyze', request }, onProgress),
    transcode: (operationId, plan, onProgress) =>
      startOperation({ operationId, method: 'transcode', plan }, onProgress),
    cancel(operationId) {
      const command: TranscoderCommand = { operationId, method: 'cancel' }
      if (operations.has(operationId)) socket.send(JSON.stringify(command))
    },
  }
}
