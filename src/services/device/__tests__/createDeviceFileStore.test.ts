import { readDirectoryAsync } from 'expo-file-system/legacy'
import { loadContentResolverModule } from '../../../../modules/content-resolver'
import { createDeviceFileStore } from '../createDeviceFileStore'
import { clearDirectories, readFile, writeFile } from './helpers'

jest.mock('../../../../modules/content-resolver')
jest.mock('expo-file-system/legacy', () => ({
  getFreeDiskStorageAsync: async () => 5_000_000,
  readDirectoryAsync: jest.fn(),
}))

const AWKWARD_NAME = '100% [live] #1? 🎵.mp3'
const fileStore = createDeviceFileStore()

beforeEach(() => {
  jest.clearAllMocks()
  clearDirectories()
})

test.each([
  ['outputs', 'file:///mock/document/outputs/a.mp3'],
  ['partial', 'file:///mock/document/partial/a.mp3'],
  ['sources', 'file:///mock/cache/sources/a.mp3'],
  ['playback', 'file:///mock/cache/playback/a.mp3'],
])('getUri resolves a file in %s to %s', (directory, expectedUri) => {
  expect(fileStore.getUri(directory, 'a.mp3')).toBe(expectedUri)
})

test('getUri encodes every character that java.net.URI rejects', () => {
  expect(fileStore.getUri('outputs', '[a]|{b}^ 5%#?"é🎵')).toBe(
    'file:///mock/document/outputs/%5Ba%5D%7C%7Bb%7D%5E%205%25%23%3F%22%C3%A9%F0%9F%8E%B5',
  )
})

test('createDirectory keeps the files of an existing directory', async () => {
  const uri = writeFile(fileStore.getUri('outputs', 'a.mp3'))
  await fileStore.createDirectory('outputs')
  expect(readFile(uri)).toBe('audio')
})

test('listFileNames returns the names in an existing directory', async () => {
  jest.mocked(readDirectoryAsync).mockResolvedValue([AWKWARD_NAME])
  await fileStore.createDirectory('outputs')
  expect(await fileStore.listFileNames('outputs')).toEqual([AWKWARD_NAME])
  expect(readDirectoryAsync).toHaveBeenCalledWith('file:///mock/document/outputs')
})

test('listFileNames returns no names for a missing directory', async () => {
  expect(await fileStore.listFileNames('outputs')).toEqual([])
})

test('getFileInfo returns the size of a file', async () => {
  const uri = writeFile(fileStore.getUri('outputs', AWKWARD_NAME), '1234567')
  expect(await fileStore.getFileInfo(uri)).toMatchObject({ sizeBytes: 7 })
})

test('getFileInfo returns null for a missing file', async () => {
  expect(await fileStore.getFileInfo(fileStore.getUri('outputs', 'a.mp3'))).toBeNull()
})

test('copyFile keeps its source', async () => {
  const sourceUri = writeFile(fileStore.getUri('outputs', AWKWARD_NAME))
  const targetUri = fileStore.getUri('sources', AWKWARD_NAME)
  await fileStore.createDirectory('sources')
  await fileStore.copyFile(sourceUri, targetUri)
  expect([readFile(sourceUri), readFile(targetUri)]).toEqual(['audio', 'audio'])
})

test('copyFile streams a content URI', async () => {
  const copyFile = jest.fn()
  loadContentResolverModule.mockReturnValue({ copyFile })
  const targetUri = fileStore.getUri('sources', 'a.mp3')
  await fileStore.copyFile('content://media/audio/7', targetUri)
  expect(copyFile).toHaveBeenCalledWith('content://media/audio/7', targetUri)
})

test('moveFile removes its source', async () => {
  const sourceUri = writeFile(fileStore.getUri('partial', 'a'))
  const targetUri = fileStore.getUri('outputs', AWKWARD_NAME)
  await fileStore.createDirectory('outputs')
  await fileStore.moveFile(sourceUri, targetUri)
  expect([readFile(sourceUri), readFile(targetUri)]).toEqual([null, 'audio'])
})

test('deleteFile removes a file', async () => {
  const uri = writeFile(fileStore.getUri('outputs', AWKWARD_NAME))
  await fileStore.deleteFile(uri)
  expect(readFile(uri)).toBeNull()
})

test('deleteFile resolves for a missing file', async () => {
  await expect(fileStore.deleteFile(fileStore.getUri('outputs', 'a.mp3'))).resolves.toBeUndefined()
})

test('getFreeBytes returns the free space that the system reports', async () => {
  expect(await fileStore.getFreeBytes()).toBe(5_000_000)
})
