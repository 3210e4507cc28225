import { selectNotice } from '@app/modules/noticesSlice'
import { selectOutputs } from '@app/modules/outputs/outputsSlice'
import { updateSettings } from '@app/modules/settingsSlice'
import {
  dismissSharedFiles,
  openSharedFiles,
  selectToolsForSharedFiles,
} from '@app/modules/sharedFilesSlice'
import {
  discardDraft,
  openDraft,
  openDraftWithOutputs,
  pickFiles,
  removeSource,
} from '@app/modules/sourceFiles/draftThunks'
import { importFiles } from '@app/modules/sourceFiles/importFiles'
import { selectDraft, selectJobRequest } from '@app/modules/sourceFiles/sourceFilesSlice'
import { createUserFile } from '@test/fakes/createFakeServices'
import { flushPromises, launchFakeApp, type FakeApp } from '@test/fakes/launchFakeApp'

let app: FakeApp
beforeEach(async () => {
  app = await launchFakeApp()
})

const getSources = () => selectJobRequest(app.getState()).sources
const getSourceNames = () => getSources().map(source => source.originalName)
const listCopies = () => app.services.fileStore.listNames('sources')
const createTemporaryCopy = (name: string) => ({
  ...createUserFile(app.services, name),
  isTemporaryCopy: true,
})
const shareFiles = files => app.services.shareReceiver.subscribe.mock.calls[0][0](files)

test('a draft starts on the default format from Settings', () => {
  app.dispatch(updateSettings({ defaultFormat: 'flac' }))
  app.dispatch(openDraft('convert'))
  expect(selectDraft(app.getState()).params.outputFormat).toBe('flac')
})

test('an unreadable file is listed with its reason', async () => {
  const file = createUserFile(app.services, 'notes.mp3', { probeErrorCode: 'damaged_file' })
  await app.prepareDraft('convert', [file])
  expect(getSources()[0].probeError).toBe('The file appears damaged or incomplete.')
})

test('a file that disappears before it is copied is listed as no longer available', async () => {
  const file = createUserFile(app.services, 'gone.wav')
  app.services.fileStore.files.delete(file.uri)
  await app.prepareDraft('convert', [file])
  expect(getSources()[0].probeErrorCode).toBe('file_unavailable')
})

test('the first 50 of 53 files are kept', async () => {
  const names = Array.from({ length: 53 }, (_, index) => `${index}.wav`)
  await app.prepareDraft('convert', names)
  expect(getSourceNames()).toEqual(names.slice(0, 50))
  expect(selectDraft(app.getState()).omittedCount).toBe(3)
})

test('a new file in Trim replaces the old one and its range', async () => {
  await app.prepareDraft('trim', ['old.wav'], { trimEndMs: 20_000 })
  await app.dispatch(importFiles([createUserFile(app.services, 'new.wav')]))
  expect(getSourceNames()).toEqual(['new.wav'])
  expect(selectDraft(app.getState()).params.trimEndMs).toBeNull()
})

test('removing a file deletes its copy', async () => {
  await app.prepareDraft('convert', ['a.wav'])
  await app.dispatch(removeSource(getSources()[0].id))
  expect(listCopies()).toEqual([])
})

test('abandoning a draft during its import leaves only the originals', async () => {
  const files = [createUserFile(app.services, 'a.wav'), createTemporaryCopy('b.wav')]
  await app.dispatch(discardDraft(app.dispatch(openDraft('convert', files))))
  await flushPromises()
  expect([...app.services.fileStore.files.keys()]).toEqual([files[0].uri])
})

test('discarding a replaced draft keeps the current one', async () => {
  const oldDraftId = await app.prepareDraft('convert', ['old.wav'])
  await app.prepareDraft('speed', ['new.wav'])
  await app.dispatch(discardDraft(oldDraftId))
  expect(getSourceNames()).toEqual(['new.wav'])
})

test('files that exceed the free space are not copied', async () => {
  app.services.fileStore.freeBytes = 1_000_000
  await app.prepareDraft('convert', [createUserFile(app.services, 'a.wav', { sizeBytes: 9e6 })])
  expect(selectNotice(app.getState())).toBe('Not enough storage — free up 8 MB.')
  expect(listCopies()).toEqual([])
})

test('a disk that fills during a copy is reported, and the partial copy is deleted', async () => {
  const { fileStore } = app.services
  jest.spyOn(fileStore, 'copyFile').mockImplementation(async (_, targetUri) => {
    fileStore.files.set(targetUri, { sizeBytes: 100 })
    fileStore.freeBytes = 0
    throw new Error('write failed')
  })
  await app.prepareDraft('convert', ['a.wav'])
  expect(getSources()[0].probeErrorCode).toBe('storage_full')
  expect(listCopies()).toEqual([])
})

test('a picker that fails shows a notice', async () => {
  app.services.filePicker.pickFiles.mockRejectedValue(new Error('ERR_PICKER'))
  app.dispatch(openDraft('convert'))
  await app.dispatch(pickFiles('files'))
  expect(selectNotice(app.getState())).toBe("The files couldn't be opened. Try picking them again.")
})

test('outputs used in another tool arrive in the given order', async () => {
  const jobId = await app.runJob('convert', ['a.wav', 'b.wav'])
  app.dispatch(
    openDraftWithOutputs(
      'merge',
      app.getJob(jobId).items.map(item => item.outputId),
    ),
  )
  await flushPromises()
  expect(getSourceNames()).toEqual(['a_convert.mp3', 'b_convert.mp3'])
})

test('cleaning up an output that was used in another tool keeps the output', async () => {
  await app.runJob('convert', ['a.wav'])
  const draftId = app.dispatch(openDraftWithOutputs('trim', [selectOutputs(app.getState())[0].id]))
  await flushPromises()
  await app.dispatch(discardDraft(draftId))
  expect(listCopies()).toEqual([])
  expect(app.services.fileStore.listNames('outputs')).toEqual(['a_convert.mp3'])
})

test('a shared video fits Extract only', () => {
  shareFiles([{ ...createTemporaryCopy('clip.mp4'), mimeType: 'video/mp4' }])
  expect(selectToolsForSharedFiles(app.getState())).toEqual(['extract'])
})

test('shared files are already picked in the chosen tool', async () => {
  shareFiles([createTemporaryCopy('memo.m4a')])
  app.dispatch(openSharedFiles('trim'))
  await flushPromises()
  expect(getSourceNames()).toEqual(['memo.m4a'])
})

test('dismissing shared files deletes their temporary copies', async () => {
  shareFiles([createTemporaryCopy('memo.m4a')])
  await app.dispatch(dismissSharedFiles())
  expect(app.services.fileStore.files.size).toBe(0)
})
