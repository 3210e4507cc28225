import type { DecodeInput, TranscodePlan } from '@app/engine/NativeTranscoder'
import { readFileSync } from 'node:fs'
import type { IncomingMessage } from 'node:http'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

export const LOOPBACK_ADDRESS = '127.0.0.1'

const WORKSPACE_ID_PATTERN = /^[\w-]{1,64}$/
const PHONE_COMPONENTS_PATH = path.join(
  __dirname,
  '../../modules/audio-engine/ffmpeg/components.txt',
)

/** Express answers with an error's `status`. */
export class ForbiddenError extends Error {
  readonly status = 403
}

/** `previewOrigin` is null when the server serves the page itself. */
export function isPreviewRequest(request: IncomingMessage, previewOrigin: string | null): boolean {
  const { host, origin, 'sec-fetch-site': fetchSite } = request.headers
  const serverHost = `${LOOPBACK_ADDRESS}:${request.socket.localPort}`
  // Any other host name could belong to a site that resolves its name to the loopback address.
  if (host !== serverHost) return false
  // A browser omits Origin from a same-origin GET.
  if (origin === undefined) return fetchSite === 'same-origin'
  return origin === (previewOrigin ?? `http://${serverHost}`)
}

export function resolveWorkspaceDirectory(rootDirectory: string, workspaceId: string): string {
  if (!WORKSPACE_ID_PATTERN.test(workspaceId)) {
    throw new ForbiddenError(`workspaceId (${workspaceId}) does not match ${WORKSPACE_ID_PATTERN}`)
  }
  return path.join(rootDirectory, workspaceId)
}

/** Also rejects relative paths and the URLs of FFmpeg's other protocols. */
export function assertWorkspacePath(workspaceDirectory: string, filePath: string): void {
  if (!path.normalize(filePath).startsWith(workspaceDirectory + path.sep)) {
    throw new ForbiddenError(`path (${filePath}) is outside the workspace`)
  }
}

export function resolveWorkspaceUri(workspaceDirectory: string, uri: unknown): string {
  if (typeof uri !== 'string' || !uri.startsWith('file:///')) {
    throw new ForbiddenError(`uri (${String(uri)}) is not a file URI`)
  }
  const filePath = fileURLToPath(uri)
  assertWorkspacePath(workspaceDirectory, filePath)
  return filePath
}

function readPhoneComponents(kind: string): string[] {
  return readFileSync(PHONE_COMPONENTS_PATH, 'utf8')
    .split('\n')
    .filter(line => line.startsWith(`${kind} `))
    .flatMap(line => line.split(' ').slice(1))
}

/** The host's FFmpeg has filters and muxers that open further files; the phone's has none. */
function assertPhoneComponent(kind: 'filter' | 'muxer', name: string): void {
  if (!readPhoneComponents(kind).includes(name)) {
    throw new ForbiddenError(`${kind} (${name}) is not in the phone's FFmpeg build`)
  }
}

function assertPhoneFilters(filterDescription: string): void {
  for (const filter of filterDescription.split(/[,;]/).filter(Boolean)) {
    assertPhoneComponent('filter', filter.replace(/=.*/s, ''))
  }
}

export function assertWorkspaceInput(workspaceDirectory: string, input: DecodeInput): void {
  assertWorkspacePath(workspaceDirectory, input.path)
  assertPhoneFilters(input.filterDescription)
}

export function assertWorkspacePlan(workspaceDirectory: string, plan: TranscodePlan): void {
  for (const input of plan.inputs) assertWorkspaceInput(workspaceDirectory, input)
  if (plan.cover) assertWorkspacePath(workspaceDirectory, plan.cover.path)
  assertWorkspacePath(workspaceDirectory, plan.outputPath)
  assertPhoneFilters(plan.outputFilterDescription)
  assertPhoneComponent('muxer', plan.muxer)
}
