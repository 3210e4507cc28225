import { Directory } from 'expo-file-system'
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing'
import { AppState, Linking } from 'react-native'
import { createDeviceShareReceiver } from '../createDeviceShareReceiver'
import { clearDirectories, flushPromises, readFile, setPlatform, writeFile } from './helpers'

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }))
jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
}))

let receivedFiles
let errors

async function subscribe() {
  createDeviceShareReceiver().subscribe(
    files => receivedFiles.push(...files),
    error => errors.push(error),
  )
  await flushPromises()
}

beforeEach(() => {
  jest.restoreAllMocks()
  jest.clearAllMocks()
  clearDirectories()
  receivedFiles = []
  errors = []
})

describe('on Android', () => {
  const COPY_DIRECTORY_URI = 'file:///mock/cache/expo-sharing/'
  let intentPayloads
  let emitAppState

  function setIntent(...names: string[]) {
    intentPayloads = names.map(name => ({ value: `content://sender/${name}`, shareType: 'audio' }))
  }

  /** Like expo-sharing, copies the file into its own cache directory. */
  function resolvePayload(payload) {
    const originalName = payload.value.split('/').pop()
    const contentUri = writeFile(COPY_DIRECTORY_URI + originalName, `data of ${originalName}`)
    return { ...payload, originalName, contentUri, contentSize: 13, contentMimeType: 'audio/mpeg' }
  }

  async function resumeActivity() {
    emitAppState('active')
    await flushPromises()
  }

  beforeEach(() => {
    setPlatform('android')
    setIntent()
    AppState.addEventListener.mockImplementation((_, listener) => (emitAppState = listener))
    getSharedPayloads.mockImplementation(() => intentPayloads)
    getResolvedSharedPayloadsAsync.mockImplementation(async () =>
      intentPayloads.map(resolvePayload),
    )
    clearSharedPayloads.mockImplementation(() => {
      setIntent()
      const copyDirectory = new Directory(COPY_DIRECTORY_URI)
      if (copyDirectory.exists) copyDirectory.delete()
    })
  })

  test('receives the files that launched the app, in order', async () => {
    setIntent('b.mp3', 'a.mp3')
    await subscribe()
    expect(receivedFiles).toMatchObject([
      { name: 'b.mp3', sizeBytes: 13, mimeType: 'audio/mpeg', isTemporaryCopy: true },
      { name: 'a.mp3' },
    ])
  })

  test('keeps a received copy after the intent is cleared', async () => {
    setIntent('a.mp3')
    await subscribe()
    expect(readFile(receivedFiles[0].uri)).toBe('data of a.mp3')
  })

  test('receives files while the app is running', async () => {
    await subscribe()
    setIntent('a.mp3')
    await resumeActivity()
    expect(receivedFiles).toMatchObject([{ name: 'a.mp3' }])
  })

  test('receives an intent once, however often the activity resumes', async () => {
    await subscribe()
    setIntent('a.mp3')
    await Promise.all([resumeActivity(), resumeActivity()])
    await resumeActivity()
    expect(receivedFiles).toHaveLength(1)
  })

  test('receives an intent that arrives while an earlier one is being copied', async () => {
    setIntent('first.mp3')
    getResolvedSharedPayloadsAsync.mockImplementationOnce(async () => {
      const resolvedPayloads = intentPayloads.map(resolvePayload)
      setIntent('second.mp3')
      return resolvedPayloads
    })
    await subscribe()
    expect(receivedFiles).toMatchObject([{ name: 'second.mp3' }])
  })

  test('returns the original, not as a temporary copy, when the copy failed', async () => {
    setIntent('a.mp3')
    getResolvedSharedPayloadsAsync.mockResolvedValue([
      { ...intentPayloads[0], originalName: 'a.mp3', contentUri: `${COPY_DIRECTORY_URI}missing` },
    ])
    await subscribe()
    expect(receivedFiles).toMatchObject([{ uri: 'content://sender/a.mp3', isTemporaryCopy: false }])
  })

  test('reports an unreadable intent once', async () => {
    setIntent('a.mp3')
    getResolvedSharedPayloadsAsync.mockRejectedValue(new Error('Permission denied'))
    await subscribe()
    await resumeActivity()
    expect(errors).toEqual([new Error('Permission denied')])
  })

  test('never resolves a link, which would use the network', async () => {
    intentPayloads = [{ value: 'https://example.com/a.mp3', shareType: 'url' }]
    await subscribe()
    expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled()
  })
})

describe('on iOS', () => {
  const INBOX_FILE_URI = 'file:///mock/document/Inbox/Memo%20%5B2%5D%20%23%25.m4a'
  let emitUrl

  beforeEach(() => {
    setPlatform('ios')
    Linking.getInitialURL.mockResolvedValue(null)
    Linking.addEventListener.mockImplementation(
      (_, listener) => (emitUrl = url => listener({ url })),
    )
  })

  test('receives the file that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValue(writeFile(INBOX_FILE_URI))
    await subscribe()
    expect(receivedFiles).toMatchObject([
      { name: 'Memo [2] #%.m4a', sizeBytes: 5, isTemporaryCopy: true },
    ])
  })

  test('moves a copy out of the Inbox', async () => {
    await subscribe()
    emitUrl(writeFile(INBOX_FILE_URI))
    expect([readFile(INBOX_FILE_URI), readFile(receivedFiles[0].uri)]).toEqual([null, 'audio'])
  })

  test.each(['file:///icloud/Inbox/a.m4a', 'file:///mock/document/outputs/a.m4a'])(
    'leaves %s in place',
    async uri => {
      await subscribe()
      emitUrl(writeFile(uri))
      expect(receivedFiles).toMatchObject([{ uri, isTemporaryCopy: false }])
      expect(readFile(uri)).toBe('audio')
    },
  )

  test('ignores a URL that is not a file', async () => {
    await subscribe()
    emitUrl('soundwright://home')
    expect([receivedFiles, errors]).toEqual([[], []])
  })

  test('reports a missing Inbox file as an error', async () => {
    await subscribe()
    emitUrl(INBOX_FILE_URI)
    expect([receivedFiles, errors]).toEqual([[], [expect.any(Error)]])
  })

  test('deletes the copies that an earlier process left', async () => {
    const staleUri = writeFile('file:///mock/cache/received/stale')
    await subscribe()
    expect(readFile(staleUri)).toBeNull()
  })
})
