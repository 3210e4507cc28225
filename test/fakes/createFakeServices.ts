import type { PickedFile } from '@app/services/FilePicker'
import { randomUUID } from 'node:crypto'
import { createFakeAudioEngine } from './createFakeAudioEngine'
import { createFakeAudioPlayer } from './createFakeAudioPlayer'
import { createMemoryFileStore, type FakeFile } from './createMemoryFileStore'
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore'

/** What outlives the process. Pass the same one to a second app to relaunch. */
export function createFakeDevice() {
  return { fileStore: createMemoryFileStore(), keyValueStore: createMemoryKeyValueStore() }
}

const createAsyncMock = <T = void>(result?: T) => jest.fn(async (..._: unknown[]) => result as T)

/** The pickers behave as if dismissed until a test gives them a result. */
export function createFakeServices({ fileStore, keyValueStore } = createFakeDevice()) {
  return {
    fileStore,
    keyValueStore,
    audioEngine: createFakeAudioEngine(fileStore),
    audioPlayer: createFakeAudioPlayer(),
    backgroundJob: {
      start: createAsyncMock(true),
      update: createAsyncMock(),
      finish: createAsyncMock(),
    },
    filePicker: {
      pickFiles: createAsyncMock<PickedFile[]>([]),
      pickVideosFromPhotos: createAsyncMock<PickedFile[]>([]),
      pickDirectory: jest.fn().mockResolvedValue(null),
    },
    haptics: { playSnap: createAsyncMock(), playCompletion: createAsyncMock() },
    keepAwake: { activate: createAsyncMock(), deactivate: createAsyncMock() },
    shareReceiver: { subscribe: jest.fn() },
    shareSheet: { shareFile: createAsyncMock() },
    generateUuid: (): string => randomUUID(),
  }
}

export type FakeServices = ReturnType<typeof createFakeServices>

/** Creates one of the user's own files, outside the app, as a picker would return it. */
export function createUserFile(
  { fileStore }: FakeServices,
  name: string,
  content: Partial<FakeFile> = {},
): PickedFile {
  const file = { sizeBytes: 5_292_044, ...content }
  const uri = `file:///user/${randomUUID()}`
  fileStore.files.set(uri, file)
  return { uri, name, sizeBytes: file.sizeBytes, mimeType: null, isTemporaryCopy: false }
}

/** A directory for `filePicker.pickDirectory` to resolve with. */
export function createFakeDirectory(fileNames: string[] = []) {
  return {
    fileNames,
    listFileNames: async () => [...fileNames],
    saveFile: jest.fn(async (_: string, fileName: string) => void fileNames.push(fileName)),
  }
}
