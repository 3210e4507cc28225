import { createAudioEngine } from '@app/engine/createAudioEngine'
import type { Services } from '@app/services/Services'
import { createDialogFilePicker } from './createDialogFilePicker'
import { createDropShareReceiver } from './createDropShareReceiver'
import { createElementAudioPlayer } from './createElementAudioPlayer'
import { createHttpFileStore } from './createHttpFileStore'
import { createLocalStorageStore } from './createLocalStorageStore'
import { createServerClient } from './createServerClient'
import { createSocketTranscoder } from './createSocketTranscoder'

const WORKSPACE_ID_KEY = 'previewWorkspaceId'
const SNAP_VIBRATION_MS = 5
const COMPLETION_VIBRATION_MS = 40

/** The id is stored beside the app's records, so each browser profile acts as one phone. */
function loadWorkspaceId(): string {
  const workspaceId = localStorage.getItem(WORKSPACE_ID_KEY) ?? crypto.randomUUID()
  localStorage.setItem(WORKSPACE_ID_KEY, workspaceId)
  return workspaceId
}

async function playVibration(durationMs: number): Promise<void> {
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) {
    navigator.vibrate(durationMs)
  }
}

async function doNothing(): Promise<void> {}

export async function createPreviewServices(serverUrl: string): Promise<Services> {
  const server = createServerClient(serverUrl, loadWorkspaceId())
  const fileStore = await createHttpFileStore(server)
  const transcoder = await createSocketTranscoder(server.transcoderUrl)
  return {
    audioEngine: createAudioEngine(transcoder),
    audioPlayer: createElementAudioPlayer(server),
    // The server processes a job whether or not the tab is visible.
    backgroundJob: { start: async () => true, update: doNothing, finish: doNothing },
    filePicker: createDialogFilePicker(server),
    fileStore,
    haptics: {
      playSnap: () => playVibration(SNAP_VIBRATION_MS),
      playCompletion: () => playVibration(COMPLETION_VIBRATION_MS),
    },
    keepAwake: { activate: doNothing, deactivate: doNothing },
    keyValueStore: createLocalStorageStore(),
    shareReceiver: createDropShareReceiver(server),
    shareSheet: {
      shareFile: uri => server.downloadFile(uri, decodeURIComponent(uri.replace(/.*\//, ''))),
    },
    generateUuid: () => crypto.randomUUID(),
  }
}
