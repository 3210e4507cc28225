import type { TranscoderCommand, TranscoderEvent } from '@dev/server/protocol'
import type { Page, WebSocketRoute } from '@playwright/test'

type Method = Exclude<TranscoderCommand['method'], 'cancel'>

interface Rule {
  method: Method
  /** The number of operations that still run normally. */
  skipCount: number
  /** Null holds the operation. */
  errorMessage: string | null
}

const HELD_PROGRESS = 0.6

/**
 * Relays the page's socket to the real engine. It can hold or fail operations, which keeps a
 * short-lived state on the screen.
 */
export class TranscoderProxy {
  private rule: Rule | null = null
  private readonly heldOperations = new Map<number, () => void>()

  static async install(page: Page): Promise<TranscoderProxy> {
    const proxy = new TranscoderProxy()
    await page.routeWebSocket(/\/transcoder$/, socket => proxy.relayCommands(socket))
    return proxy
  }

  /** A held operation reports 60% and waits for `resumeOperations` or its cancellation. */
  holdOperations(method: Method, { skipCount = 0 } = {}): void {
    this.rule = { method, skipCount, errorMessage: null }
  }

  /** `errorMessage` starts with the engine's error kind, such as "[no_space]". */
  failOperations(method: Method, errorMessage: string): void {
    this.rule = { method, skipCount: 0, errorMessage }
  }

  resumeOperations(): void {
    this.rule = null
    this.heldOperations.forEach(forwardCommand => forwardCommand())
    this.heldOperations.clear()
  }

  private relayCommands(pageSocket: WebSocketRoute): void {
    const serverSocket = pageSocket.connectToServer()
    const sendEvent = (event: TranscoderEvent) => pageSocket.send(JSON.stringify(event))
    // A reload ends the operations of the previous page.
    this.heldOperations.clear()

    pageSocket.onMessage(message => {
      const { method, operationId }: TranscoderCommand = JSON.parse(String(message))
      const { rule } = this
      if (method === 'cancel' && this.heldOperations.delete(operationId)) {
        sendEvent({ operationId, type: 'error', message: '[cancelled] The operation was held' })
      } else if (rule?.method !== method) {
        serverSocket.send(message)
      } else if (rule.skipCount > 0) {
        rule.skipCount--
        serverSocket.send(message)
      } else if (rule.errorMessage !== null) {
        sendEvent({ operationId, type: 'error', message: rule.errorMessage })
      } else {
        this.heldOperations.set(operationId, () => serverSocket.send(message))
        sendEvent({ operationId, type: 'progress', progress: HELD_PROGRESS })
      }
    })
  }
}
