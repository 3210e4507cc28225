import { getDocumentAsync } from 'expo-document-picker'
import { Directory } from 'expo-file-system'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { createDeviceFilePicker } from '../createDeviceFilePicker'
import { createExpoError, setPlatform, writeFile } from './helpers'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))

const DISMISSED = { canceled: true, assets: null }
const AUDIO_OPTIONS = { kind: 'audio', allowsMultiple: true }
const filePicker = createDeviceFilePicker()

beforeEach(() => {
  jest.restoreAllMocks()
  getDocumentAsync.mockResolvedValue(DISMISSED)
  launchImageLibraryAsync.mockResolvedValue(DISMISSED)
})

describe('pickFiles', () => {
  test.each([
    ['android', 'audio', ['audio/*', 'application/ogg', 'application/octet-stream']],
    ['ios', 'audio', ['audio/*', 'audio/ogg']],
    ['android', 'video', ['video/*']],
    ['ios', 'any', ['*/*']],
  ])('on %s filters the kind %s by %j', async (os, kind, type) => {
    setPlatform(os)
    await filePicker.pickFiles({ kind, allowsMultiple: false })
    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type,
      multiple: false,
      copyToCacheDirectory: false,
    })
  })

  test("on Android returns the user's original, which the app must not move", async () => {
    setPlatform('android')
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'content://drive/7', name: 'a.wav' }] })
    expect(await filePicker.pickFiles(AUDIO_OPTIONS)).toEqual([
      {
        uri: 'content://drive/7',
        name: 'a.wav',
        sizeBytes: null,
        mimeType: null,
        isTemporaryCopy: false,
      },
    ])
  })

  test("on iOS returns the system's temporary copy", async () => {
    setPlatform('ios')
    const asset = { uri: 'file:///tmp/a.wav', name: 'a.wav', size: 44, mimeType: 'audio/wav' }
    getDocumentAsync.mockResolvedValue({ assets: [asset] })
    expect(await filePicker.pickFiles(AUDIO_OPTIONS)).toEqual([
      {
        uri: asset.uri,
        name: 'a.wav',
        sizeBytes: 44,
        mimeType: 'audio/wav',
        isTemporaryCopy: true,
      },
    ])
  })

  test('returns no files when the picker is dismissed', async () => {
    expect(await filePicker.pickFiles(AUDIO_OPTIONS)).toEqual([])
  })
})

describe('pickVideosFromPhotos', () => {
  test('opens the picker for videos, without the editor that needs a permission', async () => {
    await filePicker.pickVideosFromPhotos()
    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
      mediaTypes: ['videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
    })
  })

  test("returns the picker's temporary copies", async () => {
    const asset = {
      uri: 'file:///cache/1.mov',
      fileName: 'IMG_1.mov',
      fileSize: 9,
      mimeType: 'video/quicktime',
    }
    launchImageLibraryAsync.mockResolvedValue({ assets: [asset] })
    expect(await filePicker.pickVideosFromPhotos()).toEqual([
      {
        uri: asset.uri,
        name: 'IMG_1.mov',
        sizeBytes: 9,
        mimeType: 'video/quicktime',
        isTemporaryCopy: true,
      },
    ])
  })

  test('names a video that has no name', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'file:///cache/1.mp4', fileName: null }],
    })
    expect(await filePicker.pickVideosFromPhotos()).toMatchObject([{ name: 'Video.mp4' }])
  })

  test('returns no files when the picker is dismissed', async () => {
    expect(await filePicker.pickVideosFromPhotos()).toEqual([])
  })
})

describe('pickDirectory', () => {
  test('returns the chosen directory', async () => {
    writeFile('file:///icloud/Music/a.mp3')
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockResolvedValue(new Directory('file:///icloud/Music/'))
    const directory = await filePicker.pickDirectory()
    expect(await directory.listFileNames()).toEqual(['a.mp3'])
  })

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns null for %s',
    async code => {
      jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(createExpoError(code))
      expect(await filePicker.pickDirectory()).toBeNull()
    },
  )

  test('rejects for any other error', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(createExpoError('ERR_UNEXPECTED'))
    await expect(filePicker.pickDirectory()).rejects.toThrow('ERR_UNEXPECTED')
  })
})
