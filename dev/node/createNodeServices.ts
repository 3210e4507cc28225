import type { AudioEngine } from '@app/engine/AudioEngine'
import type { Services } from '@app/services/Services'
import { randomUUID } from 'node:crypto'
import path from 'node:path'
import { createFileKeyValueStore } from './createFileKeyValueStore'
import { createNodeFileStore } from './createNodeFileStore'

async function doNothing(): Promise<void> {}

async function rejectWithoutUi(): Promise<never> {
  throw new Error('this service needs a UI')
}

/** The services of a process without a UI. The app's files and records go in `rootDirectory`. */
export async function createNodeServices(
  rootDirectory: string,
  audioEngine: AudioEngine,
): Promise<Services> {
  return {
    audioEngine,
    audioPlayer: {
      supportsFormat: () => false,
      playFile: rejectWithoutUi,
      pause: rejectWithoutUi,
      resume: rejectWithoutUi,
      seekTo: rejectWithoutUi,
      stop: doNothing,
    },
    backgroundJob: { start: async () => true, update: doNothing, finish: doNothing },
    filePicker: {
      pickFiles: rejectWithoutUi,
      pickVideosFromPhotos: rejectWithoutUi,
      pickDirectory: rejectWithoutUi,
    },
    fileStore: createNodeFileStore(rootDirectory),
    haptics: { playSnap: doNothing, playCompletion: doNothing },
    keepAwake: { activate: doNothing, deactivate: doNothing },
    keyValueStore: await createFileKeyValueStore(path.join(rootDirectory, 'records')),
    shareReceiver: { subscribe: () => undefined },
    shareSheet: { shareFile: rejectWithoutUi },
    generateUuid: randomUUID,
  }
}
