import { Directory, File } from 'expo-file-system'
import { loadContentResolverModule } from '../../../../modules/content-resolver'
import { createPickedDirectory } from '../createPickedDirectory'
import { clearDirectories, readFile, writeFile } from './helpers'

jest.mock('../../../../modules/content-resolver')

const IOS_DIRECTORY_URI = 'file:///icloud/Music/'
const ANDROID_DIRECTORY_URI =
  'content://com.android.externalstorage.documents/tree/primary%3AMusic/'
const SOURCE_URI = 'file:///mock/document/outputs/take%20%5B1%5D.mp3'

beforeEach(() => {
  jest.restoreAllMocks()
  clearDirectories(IOS_DIRECTORY_URI)
  writeFile(SOURCE_URI)
})

describe('on iOS', () => {
  const directory = createPickedDirectory(new Directory(IOS_DIRECTORY_URI))

  test.each(['take [1].mp3', '5% #2 🎵 (2).mp3'])('saveFile writes "%s"', async fileName => {
    await directory.saveFile(SOURCE_URI, fileName, 'audio/mpeg')
    expect(await directory.listFileNames()).toEqual([fileName])
    expect(readFile(IOS_DIRECTORY_URI + encodeURIComponent(fileName))).toBe('audio')
  })

  test('saveFile keeps the source', async () => {
    await directory.saveFile(SOURCE_URI, 'other.mp3', 'audio/mpeg')
    expect(readFile(SOURCE_URI)).toBe('audio')
  })

  test('saveFile removes the partial file of a failed copy', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async () => {
      writeFile(`${IOS_DIRECTORY_URI}take%20%5B1%5D.mp3`, 'au')
      throw new Error('No space left on device')
    })
    await expect(directory.saveFile(SOURCE_URI, 'take [1].mp3', 'audio/mpeg')).rejects.toThrow(
      'No space',
    )
    expect(await directory.listFileNames()).toEqual([])
  })

  test("saveFile rejects and keeps the user's file when the name is taken", async () => {
    const existingUri = writeFile(`${IOS_DIRECTORY_URI}take%20%5B1%5D.mp3`, 'original')
    await expect(directory.saveFile(SOURCE_URI, 'take [1].mp3', 'audio/mpeg')).rejects.toThrow()
    expect(readFile(existingUri)).toBe('original')
  })
})

describe('on Android', () => {
  function pickDirectory(contentResolver) {
    loadContentResolverModule.mockReturnValue(contentResolver)
    return createPickedDirectory(new Directory(ANDROID_DIRECTORY_URI))
  }

  test("listFileNames returns the provider's display names", async () => {
    const listFileNames = jest.fn().mockResolvedValue(['a b.mp3'])
    expect(await pickDirectory({ listFileNames }).listFileNames()).toEqual(['a b.mp3'])
    expect(listFileNames).toHaveBeenCalledWith(ANDROID_DIRECTORY_URI)
  })

  test('saveFile creates a document under fileName', async () => {
    const saveFile = jest.fn()
    await pickDirectory({ saveFile }).saveFile(SOURCE_URI, 'take (2).mp3', 'audio/mpeg')
    expect(saveFile).toHaveBeenCalledWith(SOURCE_URI, ANDROID_DIRECTORY_URI, 'take (2).mp3')
  })
})
