import { selectNotice } from '@app/modules/noticesSlice'
import { saveOutputs, shareOutput } from '@app/modules/outputs/exportThunks'
import { selectOutputs, selectStorageUsedBytes } from '@app/modules/outputs/outputsSlice'
import { clearOutputs, deleteOutputs, renameOutput } from '@app/modules/outputs/outputThunks'
import { FAKE_OUTPUT_BYTES } from '@test/fakes/createFakeAudioEngine'
import { createFakeDirectory } from '@test/fakes/createFakeServices'
import { flushPromises, launchFakeApp, type FakeApp } from '@test/fakes/launchFakeApp'

let app: FakeApp
let outputIds: string[]
beforeEach(async () => {
  app = await launchFakeApp()
  const jobId = await app.runJob('convert', ['a.wav', 'b.wav'])
  outputIds = app.getJob(jobId).items.map(item => item.outputId)
})

const listFiles = () => app.services.fileStore.listNames('outputs').sort()
const listRecords = () => selectOutputs(app.getState()).map(output => output.name)

test('outputs are listed newest first', () => {
  expect(listRecords()).toEqual(['b_convert.mp3', 'a_convert.mp3'])
})

test.each([
  [' Ringtone ', 'Ringtone.mp3'],
  ['Ringtone.MP3', 'Ringtone.mp3'],
  ['Ringtone.wav', 'Ringtone.wav.mp3'],
  ['../x', '_x.mp3'],
  ['A_CONVERT', 'A_CONVERT.mp3'],
])('renaming to "%s" gives the file and its record the name "%s"', async (typedName, expected) => {
  await app.dispatch(renameOutput(outputIds[0], typedName))
  expect(listFiles()).toContain(expected)
  expect(listRecords()).toContain(expected)
})

test.each([
  ['B_convert', 'Another output has this name.'],
  ['  ', 'Enter a name.'],
])('renaming to "%s" is refused with "%s"', async (typedName, expected) => {
  expect(await app.dispatch(renameOutput(outputIds[0], typedName))).toBe(expected)
  expect(listFiles()).toEqual(['a_convert.mp3', 'b_convert.mp3'])
})

test('deleting an output removes its file and lowers the storage figure', async () => {
  await app.dispatch(deleteOutputs([outputIds[0]]))
  expect(listFiles()).toEqual(['b_convert.mp3'])
  expect(selectStorageUsedBytes(app.getState())).toBe(FAKE_OUTPUT_BYTES)
})

test('an output whose file cannot be deleted stays listed', async () => {
  jest.spyOn(app.services.fileStore, 'deleteFile').mockRejectedValueOnce(new Error('busy'))
  await app.dispatch(deleteOutputs(outputIds))
  expect(listRecords()).toEqual(['a_convert.mp3'])
  expect(selectNotice(app.getState())).toBe("1 file couldn't be deleted. Try again.")
})

test("clearing during a job keeps the job's later output", async () => {
  app.services.audioEngine.isSlow = true
  await app.runJob('convert', ['c.wav'])
  await app.dispatch(clearOutputs())
  app.services.audioEngine.resumeFullSpeed()
  await flushPromises()
  expect(listFiles()).toEqual(['c_convert.mp3'])
})

test("sharing passes the output's URI and MIME type", async () => {
  await app.dispatch(shareOutput(outputIds[0]))
  expect(app.services.shareSheet.shareFile).toHaveBeenCalledWith(
    'file:///app/outputs/a_convert.mp3',
    'audio/mpeg',
  )
})

test('saving never overwrites a file in the picked directory', async () => {
  const directory = createFakeDirectory(['A_convert.mp3'])
  app.services.filePicker.pickDirectory.mockResolvedValue(directory)
  await app.dispatch(saveOutputs(outputIds))
  expect(directory.fileNames).toEqual(['A_convert.mp3', 'a_convert (2).mp3', 'b_convert.mp3'])
})

test('saving continues after a failed copy and reports both counts', async () => {
  const directory = createFakeDirectory()
  directory.saveFile.mockRejectedValueOnce(new Error('ENOSPC'))
  app.services.filePicker.pickDirectory.mockResolvedValue(directory)
  await app.dispatch(saveOutputs(outputIds))
  expect(selectNotice(app.getState())).toMatch(/^Saved 1 file\. 1 file couldn't be saved\./)
})

test('dismissing the directory picker shows no notice', async () => {
  expect(await app.dispatch(saveOutputs(outputIds))).toBe(false)
  expect(selectNotice(app.getState())).toBeNull()
})
