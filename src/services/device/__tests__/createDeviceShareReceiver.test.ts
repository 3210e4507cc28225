import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing'
import { AppState, Linking } from 'react-native'
import { loadContentResolverModule } from '../../../../modules/content-resolver'
import { createDeviceShareReceiver } from '../createDeviceShareReceiver'
import { clearDirectories, flushPromises, readFile, setPlatform, writeFile } from './helpers'

jest.mock('../../../../modules/content-resolver')
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }))
jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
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
  let intentPayloads
  let emitAppState
  let describeFile

  function setIntent(...documentIds: string[]) {
    intentPayloads = documentIds.map(documentId => ({
      value: `content://sender/${documentId}`,
      shareType: 'audio',
      mimeType: 'audio/mpeg',
    }))
  }

  async function resumeActivity() {
    emitAppState('active')
    await flushPromises()
  }

  beforeEach(() => {
    setPlatform('android')
    setIntent()
    describeFile = jest.fn(async uri => ({ name: `${uri.split('/').pop()}.mp3`, sizeBytes: 13 }))
    loadContentResolverModule.mockReturnValue({ describeFile })
    AppState.addEventListener.mockImplementation((_, listener) => (emitAppState = listener))
    getSharedPayloads.mockImplementation(() => intentPayloads)
    clearSharedPayloads.mockImplementation(() => setIntent())
  })

  test('receives the files that launched the app, in order', async () => {
    setIntent('b', 'a')
    await subscribe()
    expect(receivedFiles).toMatchObject([
      { name: 'b.mp3', sizeBytes: 13, mimeType: 'audio/mpeg' },
      { name: 'a.mp3' },
    ])
  })

  test("returns the sender's original without copying it", async () => {
    setIntent('a')
    await subscribe()
    expect(receivedFiles).toMatchObject([{ uri: 'content://sender/a', isTemporaryCopy: false }])
  })

  test('names a file after its URI when the provider reports no name', async () => {
    setIntent('voice%20note.opus')
    describeFile.mockResolvedValue({ name: null, sizeBytes: null })
    await subscribe()
    expect(receivedFiles).toMatchObject([{ name: 'voice note.opus', sizeBytes: null }])
  })

  test('receives files while the app is running', async () => {
    await subscribe()
    setIntent('a')
    await resumeActivity()
    expect(receivedFiles).toMatchObject([{ name: 'a.mp3' }])
  })

  test('receives an intent once, however often the activity resumes', async () => {
    await subscribe()
    setIntent('a')
    await Promise.all([resumeActivity(), resumeActivity()])
    await resumeActivity()
    expect(receivedFiles).toHaveLength(1)
  })

  test('receives an intent while the provider of an earlier one is blocked', async () => {
    setIntent('first')
    describeFile.mockReturnValueOnce(new Promise(() => {}))
    await subscribe()
    setIntent('second')
    await resumeActivity()
    expect(receivedFiles).toMatchObject([{ name: 'second.mp3' }])
  })

  test('reports an unreadable intent once', async () => {
    setIntent('a')
    describeFile.mockRejectedValue(new Error('Permission denied'))
    await subscribe()
    await resumeActivity()
    expect(errors).toEqual([new Error('Permission denied')])
  })

  test.each(['url', 'text'])('ignores a payload of shareType %s', async shareType => {
    intentPayloads = [{ value: 'https://example.com/a.mp3', shareType }]
    await subscribe()
    expect([receivedFiles, errors]).toEqual([[], []])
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
