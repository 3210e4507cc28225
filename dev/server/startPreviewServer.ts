import type { NativeTranscoder } from '@app/engine/NativeTranscoder'
import { createSampleRouter } from '@dev/samples/createSampleRouter'
import cors from 'cors'
import express, { type ErrorRequestHandler, type Express } from 'express'
import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import path from 'node:path'
import { WebSocketServer } from 'ws'
import { createWorkspaceRouter } from './createWorkspaceRouter'
import {
  ForbiddenError,
  isPreviewRequest,
  LOOPBACK_ADDRESS,
  resolveWorkspaceDirectory,
} from './guards'
import { serveTranscoder } from './serveTranscoder'

const TRANSCODER_URL_PATTERN = /^\/api\/workspaces\/([\w-]{1,64})\/transcoder$/

export interface PreviewServerOptions {
  /** 0: any free port. */
  port: number
  /** The only directory that the server writes to. It must be an absolute path. */
  workspaceRoot: string
  /** The page comes from Expo's server at `origin`, or from a static export in `directory`. */
  page: { origin: string } | { directory: string }
  /** Called once per page load. The page's operations end with it, as in a killed app. */
  createTranscoder: () => NativeTranscoder & { close(): Promise<void> }
}

export interface PreviewServer {
  url: string
  close(): Promise<void>
}

const sendError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error)
  response.status(error.status ?? 500).json({ message: error.message, code: error.code })
}

function getPreviewOrigin({ page }: PreviewServerOptions): string | null {
  return 'origin' in page ? page.origin : null
}

function createHttpApp(options: PreviewServerOptions): Express {
  const { workspaceRoot, page } = options
  const app = express()
  app.use('/api', (request, _response, next) => {
    const isAllowed = isPreviewRequest(request, getPreviewOrigin(options))
    next(isAllowed ? undefined : new ForbiddenError('The request is not from the preview'))
  })
  app.use('/api/samples', cors(), createSampleRouter(path.join(workspaceRoot, 'samples')))
  app.use('/api/workspaces', cors(), createWorkspaceRouter(path.join(workspaceRoot, 'devices')))
  if ('directory' in page) app.use(express.static(page.directory))
  app.use(sendError)
  return app
}

export async function startPreviewServer(options: PreviewServerOptions): Promise<PreviewServer> {
  const server = createHttpApp(options).listen(options.port, LOOPBACK_ADDRESS)
  const socketServer = new WebSocketServer({ noServer: true })

  server.on('upgrade', (request, connection, head) => {
    const workspaceId = TRANSCODER_URL_PATTERN.exec(request.url ?? '')?.[1]
    if (workspaceId === undefined || !isPreviewRequest(request, getPreviewOrigin(options))) {
      connection.on('error', () => connection.destroy())
      connection.end('HTTP/1.1 403 Forbidden\r\n\r\n')
      return
    }
    socketServer.handleUpgrade(request, connection, head, socket => {
      const devicesDirectory = path.join(options.workspaceRoot, 'devices')
      const transcoder = options.createTranscoder()
      serveTranscoder(socket, transcoder, resolveWorkspaceDirectory(devicesDirectory, workspaceId))
      socket.on('close', () => transcoder.close().catch(console.error))
    })
  })

  await once(server, 'listening')
  const { address, port } = server.address() as AddressInfo
  return {
    url: `http://${address}:${port}`,
    async close() {
      for (const socket of socketServer.clients) socket.terminate()
      server.close()
      server.closeAllConnections()
      await once(server, 'close')
    },
  }
}
