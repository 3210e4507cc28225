import type { AppDirectory, FileStore } from '@app/services/FileStore'
import { createNodeFileStore } from '@dev/node/createNodeFileStore'
import express, { type Router } from 'express'
import { randomUUID } from 'node:crypto'
import { createWriteStream } from 'node:fs'
import { mkdir } from 'node:fs/promises'
import path from 'node:path'
import { pipeline } from 'node:stream/promises'
import { pathToFileURL } from 'node:url'
import { ForbiddenError, resolveWorkspaceDirectory, resolveWorkspaceUri } from './guards'
import type { WorkspaceDescription } from './protocol'

const APP_DIRECTORIES: AppDirectory[] = ['outputs', 'partial', 'sources', 'playback']
/** Holds uploads, which stand in for the temporary copies that a phone's picker makes. */
const UPLOAD_DIRECTORY_NAME = 'picked'

function callFileStore(
  workspaceDirectory: string,
  method: string,
  [firstArgument, secondArgument]: unknown[],
): Promise<unknown> {
  const fileStore: FileStore = createNodeFileStore(workspaceDirectory)
  const parseUri = (uri: unknown): string =>
    pathToFileURL(resolveWorkspaceUri(workspaceDirectory, uri)).href

  switch (method) {
    case 'createDirectory':
    case 'listFileNames': {
      const directory = APP_DIRECTORIES.find(name => name === firstArgument)
      if (!directory) throw new ForbiddenError(`directory (${String(firstArgument)}) is unknown`)
      return fileStore[method](directory)
    }
    case 'getFileInfo':
    case 'deleteFile':
      return fileStore[method](parseUri(firstArgument))
    case 'copyFile':
    case 'moveFile':
      return fileStore[method](parseUri(firstArgument), parseUri(secondArgument))
    case 'getFreeBytes':
      return fileStore.getFreeBytes()
    default:
      throw new ForbiddenError(`method (${method}) is unknown`)
  }
}

/** One workspace stands in for one phone's app container. */
export function createWorkspaceRouter(rootDirectory: string): Router {
  const router = express.Router()

  router.post('/:workspaceId', async (request, response) => {
    const workspaceDirectory = resolveWorkspaceDirectory(rootDirectory, request.params.workspaceId)
    await mkdir(path.join(workspaceDirectory, UPLOAD_DIRECTORY_NAME), { recursive: true })
    const fileStore = createNodeFileStore(workspaceDirectory)
    const directoryUris = Object.fromEntries(
      APP_DIRECTORIES.map(name => [name, new URL('.', fileStore.getUri(name, 'file')).href]),
    ) as WorkspaceDescription['directoryUris']
    response.json({ directoryUris })
  })

  router.post('/:workspaceId/file-store/:method', express.json(), async (request, response) => {
    const { workspaceId, method } = request.params
    const workspaceDirectory = resolveWorkspaceDirectory(rootDirectory, workspaceId)
    response.json((await callFileStore(workspaceDirectory, method, request.body)) ?? null)
  })

  router.post('/:workspaceId/uploads', async (request, response) => {
    const workspaceDirectory = resolveWorkspaceDirectory(rootDirectory, request.params.workspaceId)
    const filePath = path.join(workspaceDirectory, UPLOAD_DIRECTORY_NAME, randomUUID())
    await pipeline(request, createWriteStream(filePath))
    response.json(pathToFileURL(filePath).href)
  })

  router.get('/:workspaceId/content', (request, response) => {
    const workspaceDirectory = resolveWorkspaceDirectory(rootDirectory, request.params.workspaceId)
    response.sendFile(resolveWorkspaceUri(workspaceDirectory, request.query.uri), {
      dotfiles: 'allow',
      headers: { 'Cache-Control': 'no-store' },
    })
  })

  return router
}
