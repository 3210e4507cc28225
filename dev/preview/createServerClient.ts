import type { PickedFile } from '@app/services/FilePicker'
import type { SampleDescription } from '@dev/server/protocol'

/** The preview server's HTTP interface, for one workspace. */
export interface ServerClient {
  transcoderUrl: string
  getContentUrl(uri: string): string
  /** `route` is relative to the workspace. */
  postJson<Result>(route: string, body?: unknown): Promise<Result>
  uploadFile(file: File): Promise<PickedFile>
  downloadFile(uri: string, fileName: string): Promise<void>
  listSamples(): Promise<SampleDescription[]>
  fetchSample(sample: SampleDescription): Promise<File>
}

const OBJECT_URL_LIFETIME_MS = 60_000

async function fetchOrThrow(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init)
  if (!response.ok) {
    throw new Error(`${url} failed with status ${response.status}: ${await response.text()}`)
  }
  return response
}

export function createServerClient(serverUrl: string, workspaceId: string): ServerClient {
  const workspaceUrl = `${serverUrl}/api/workspaces/${workspaceId}`
  const samplesUrl = `${serverUrl}/api/samples`
  const getContentUrl = (uri: string): string =>
    `${workspaceUrl}/content?uri=${encodeURIComponent(uri)}`

  return {
    transcoderUrl: `${workspaceUrl.replace(/^http/, 'ws')}/transcoder`,
    getContentUrl,

    async postJson(route, body) {
      const response = await fetchOrThrow(workspaceUrl + route, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      })
      return response.json()
    },

    async uploadFile(file) {
      const response = await fetchOrThrow(`${workspaceUrl}/uploads`, { method: 'POST', body: file })
      return {
        uri: await response.json(),
        name: file.name,
        sizeBytes: file.size,
        mimeType: file.type || null,
        isTemporaryCopy: true,
      }
    },

    async downloadFile(uri, fileName) {
      // A link's `download` name is ignored for another origin, so the link points to a blob.
      const response = await fetchOrThrow(getContentUrl(uri))
      const href = URL.createObjectURL(await response.blob())
      Object.assign(document.createElement('a'), { href, download: fileName }).click()
      setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS)
    },

    async listSamples() {
      return (await fetchOrThrow(samplesUrl)).json()
    },

    async fetchSample({ name, mimeType }) {
      const response = await fetchOrThrow(`${samplesUrl}/${encodeURIComponent(name)}`)
      return new File([await response.blob()], name, { type: mimeType })
    },
  }
}
