import type { NativeTranscoder } from '@app/engine/NativeTranscoder'
import { spawn } from 'node:child_process'
import { createInterface } from 'node:readline'
import { getExecutablePath } from './hostPaths'

export interface HostTranscoder extends NativeTranscoder {
  /** Undefined if the executable did not start. */
  processId: number | undefined
  /** Cancels the running operations and waits for the process. Rejects if it exited abnormally. */
  close(): Promise<void>
}

/** One line of the executable's output, which `cpp/host/main.cpp` describes. */
type Message = { id: number } & ({ progress: number } | { result: unknown } | { error: string })

interface PendingOperation {
  resolve(result: unknown): void
  reject(error: Error): void
  onProgress?(progress: number): void
}

/** Starts the host executable, which `buildHostExecutable` builds. */
export function createHostTranscoder(
  executablePath: string = getExecutablePath(),
  executableArguments: string[] = [],
): HostTranscoder {
  const child = spawn(executablePath, executableArguments, { stdio: ['pipe', 'pipe', 'inherit'] })
  const pendingOperations = new Map<number, PendingOperation>()
  let exitError: Error | undefined

  // A write fails only if the process is gone, which the exit handler reports.
  child.stdin.on('error', () => {})

  const exitStatus = new Promise<number | string | null>(resolve => {
    child.on('error', error => resolve(error.message))
    child.on('close', (code, signal) => resolve(signal ?? code))
  }).then(status => {
    exitError = new Error(`[internal] the host executable exited with status ${status}`)
    for (const operation of pendingOperations.values()) operation.reject(exitError)
    pendingOperations.clear()
    return status
  })

  createInterface({ input: child.stdout }).on('line', line => {
    const message = JSON.parse(line) as Message
    const operation = pendingOperations.get(message.id)
    if ('progress' in message) {
      operation?.onProgress?.(message.progress)
      return
    }
    pendingOperations.delete(message.id)
    if ('error' in message) operation?.reject(new Error(message.error))
    else operation?.resolve(message.result)
  })

  function sendRequest(id: number, method: keyof NativeTranscoder, argument?: unknown): void {
    child.stdin.write(`${JSON.stringify({ id, method, argument })}\n`)
  }

  function startOperation<Result>(
    id: number,
    method: keyof NativeTranscoder,
    argument: unknown,
    onProgress?: (progress: number) => void,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (exitError) throw exitError
      if (pendingOperations.has(id)) throw new Error(`[internal] operationId (${id}) is in use`)
      pendingOperations.set(id, { resolve, reject, onProgress })
      sendRequest(id, method, argument)
    })
  }

  return {
    processId: child.pid,
    probe: (id, path) => startOperation(id, 'probe', path),
    analyze: (id, request, onProgress) => startOperation(id, 'analyze', request, onProgress),
    transcode: (id, plan, onProgress) => startOperation(id, 'transcode', plan, onProgress),
    cancel: id => sendRequest(id, 'cancel'),
    async close() {
      child.stdin.end()
      if ((await exitStatus) !== 0) throw exitError
    },
  }
}
