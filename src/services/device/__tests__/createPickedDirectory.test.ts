import { Directory, File } from 'expo-file-system'
import { createPickedDirectory } from '../createPickedDirectory'
import { clearDirectories, createExpoError, readFile, writeFile } from './helpers'

const IOS_DIRECTORY_URI = 'file:///icloud/Music/'
const ANDROID_DIRECTORY_URI =
  'content://com.android.externalstorage.documents/tree/primary%3AMusic/'
const SOURCE_URI = 'file:///mock/document/outputs/take%20%5B1%5D.mp3'

beforeEach(() => {
  jest.restoreAllMocks()
  clearDirectories(IOS_DIRECTORY_URI, ANDROID_DIRECTORY_URI)
  writeFile(SOURCE_URI)
})

describe.each([
  ['iOS', IOS_DIRECTORY_URI],
  ['Android', ANDROID_DIRECTORY_URI],
])('on %s', (_, directoryUri) => {
  const directory = createPickedDirectory(new Directory(directoryUri))

  test.each(['take [1].mp3', '5% #2 🎵 (2).mp3'])('saveFile writes "%s"', async fileName => {
    await directory.saveFile(SOURCE_URI, fileName, 'audio/mpeg')
    expect(await directory.listFileNames()).toEqual([fileName])
    expect(readFile(directoryUri + encodeURIComponent(fileName))).toBe('audio')
  })

  test('saveFile keeps the source', async () => {
    await directory.saveFile(SOURCE_URI, 'other.mp3', 'audio/mpeg')
    expect(readFile(SOURCE_URI)).toBe('audio')
  })

  test('saveFile removes the partial file of a failed copy', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async () => {
      writeFile(`${directoryUri}take%20%5B1%5D.mp3`, 'au')
      throw new Error('No space left on device')
    })
    await expect(directory.saveFile(SOURCE_URI, 'take [1].mp3', 'audio/mpeg')).rejects.toThrow(
      'No space',
    )
    expect(await directory.listFileNames()).toEqual([])
  })

  test("saveFile rejects and keeps the user's file when the name is taken", async () => {
    const existingUri = writeFile(`${directoryUri}take%20%5B1%5D.mp3`, 'original')
    jest
      .spyOn(File.prototype, 'copy')
      .mockRejectedValue(createExpoError('ERR_DESTINATION_ALREADY_EXISTS'))
    await expect(directory.saveFile(SOURCE_URI, 'take [1].mp3', 'audio/mpeg')).rejects.toThrow()
    expect(readFile(existingUri)).toBe('original')
  })
})

describe('on Android', () => {
  const directory = createPickedDirectory(new Directory(ANDROID_DIRECTORY_URI))

  test.each([
    ['primary%3AMusic%2Fa%20b.mp3', 'a b.mp3'],
    ['1A2B-3C4D%3Aroot.mp3', 'root.mp3'],
  ])('listFileNames reads the document id %s as "%s"', async (documentId, expectedName) => {
    writeFile(ANDROID_DIRECTORY_URI + documentId)
    expect(await directory.listFileNames()).toEqual([expectedName])
  })

  test('saveFile leaves no renamed copy in the cache', async () => {
    await directory.saveFile(SOURCE_URI, 'other.mp3', 'audio/mpeg')
    expect(new Directory('file:///mock/cache/staging').list()).toEqual([])
  })
})
