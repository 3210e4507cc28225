// The messages between the preview page and its server.

import type { AnalysisRequest, TranscodePlan } from '@app/engine/NativeTranscoder'
import type { AppDirectory } from '@app/services/FileStore'

/** The response to `POST /api/workspaces/:workspaceId`. */
export interface WorkspaceDescription {
  /** Each URI ends with a slash. */
  directoryUris: Record<AppDirectory, string>
}

/** An element of the response to `GET /api/samples`. */
export interface SampleDescription {
  name: string
  description: string
  mimeType: string
}

/** Sent by the page on `/api/workspaces/:workspaceId/transcoder`. */
export type TranscoderCommand = { operationId: number } & (
  | { method: 'probe'; path: string }
  | { method: 'analyze'; request: AnalysisRequest }
  | { method: 'transcode'; plan: TranscodePlan }
  | { method: 'cancel' }
)

/** Sent by the server on the same socket. */
export type TranscoderEvent = { operationId: number } & (
  | { type: 'progress'; progress: number }
  | { type: 'result'; result: unknown }
  | { type: 'error'; message: string }
)
