import type { NativeTranscoder } from '@app/engine/NativeTranscoder'
import type { WebSocket } from 'ws'
import {
  assertWorkspaceInput,
  assertWorkspacePath,
  assertWorkspacePlan,
  ForbiddenError,
} from './guards'
import type { TranscoderCommand, TranscoderEvent } from './protocol'

const INVALID_PAYLOAD_CLOSE_CODE = 1007

function parseCommand(text: string): TranscoderCommand | null {
  try {
    return JSON.parse(text) as TranscoderCommand | null
  } catch {
    return null
  }
}

/** Executes the commands that arrive on `socket`, on files inside `workspaceDirectory` only. */
export function serveTranscoder(
  socket: WebSocket,
  transcoder: NativeTranscoder,
  workspaceDirectory: string,
): void {
  function sendEvent(event: TranscoderEvent): void {
    socket.send(JSON.stringify(event))
  }

  async function executeOperation(command: TranscoderCommand): Promise<unknown> {
    const { operationId, method } = command
    const onProgress = (progress: number): void =>
      sendEvent({ operationId, type: 'progress', progress })
    switch (method) {
      case 'probe':
        assertWorkspacePath(workspaceDirectory, command.path)
        return transcoder.probe(operationId, command.path)
      case 'analyze':
        assertWorkspaceInput(workspaceDirectory, command.request.input)
        return transcoder.analyze(operationId, command.request, onProgress)
      case 'transcode':
        assertWorkspacePlan(workspaceDirectory, command.plan)
        return transcoder.transcode(operationId, command.plan, onProgress)
      default:
        throw new ForbiddenError(`method (${method}) is unknown`)
    }
  }

  socket.on('error', () => socket.terminate())
  socket.on('message', data => {
    const command = parseCommand(String(data))
    if (!command) return socket.close(INVALID_PAYLOAD_CLOSE_CODE)
    const { operationId } = command
    if (command.method === 'cancel') return transcoder.cancel(operationId)
    executeOperation(command).then(
      result => sendEvent({ operationId, type: 'result', result }),
      (error: Error) => sendEvent({ operationId, type: 'error', message: error.message }),
    )
  })
}
