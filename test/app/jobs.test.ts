import { ERROR_MESSAGES } from '@app/lib/errors'
import { selectCanRetry, selectJobProgress } from '@app/modules/jobs/jobSelectors'
import { cancelJob, closeSummary, retryFailedItems, startJob } from '@app/modules/jobs/jobThunks'
import { selectNotice } from '@app/modules/noticesSlice'
import { updateSettings } from '@app/modules/settingsSlice'
import { discardDraft } from '@app/modules/sourceFiles/draftThunks'
import { selectJobRequest } from '@app/modules/sourceFiles/sourceFilesSlice'
import { PROGRESS_STEPS, VIDEO_WITHOUT_AUDIO } from '@test/fakes/createFakeAudioEngine'
import { createUserFile } from '@test/fakes/createFakeServices'
import { flushPromises, launchFakeApp, type FakeApp } from '@test/fakes/launchFakeApp'

let app: FakeApp
beforeEach(async () => {
  app = await launchFakeApp()
})

const listNames = directory => app.services.fileStore.listNames(directory)
const getItemStates = jobId => app.getJob(jobId).items.map(item => item.state)
const createFailingFile = (runErrorCode = 'damaged_file') =>
  createUserFile(app.services, 'bad.wav', { runErrorCode })

async function advanceSteps(stepCount: number) {
  for (let step = 0; step < stepCount; step++) {
    app.services.audioEngine.advanceStep()
    await flushPromises()
  }
}

describe('a batch', () => {
  test('of 50 files completes', async () => {
    const jobId = await app.runJob('convert', Array(50).fill('song.wav'))
    expect(app.getJob(jobId).state).toBe('completed')
    expect(listNames('outputs')).toHaveLength(50)
  })

  test('continues after a failure and ends partial', async () => {
    const jobId = await app.runJob('convert', ['a.wav', createFailingFile(), 'c.wav'])
    expect(getItemStates(jobId)).toEqual(['done', 'error', 'done'])
    expect(app.getJob(jobId).state).toBe('partial')
  })

  test('ends failed when no item succeeds', async () => {
    const video = createUserFile(app.services, 'clip.mov', { media: VIDEO_WITHOUT_AUDIO })
    expect(app.getJob(await app.runJob('extract', [video])).state).toBe('failed')
  })

  test('plays one haptic tap when it ends', async () => {
    await app.runJob('convert', ['a.wav', 'b.wav'])
    expect(app.services.haptics.playCompletion).toHaveBeenCalledTimes(1)
  })

  test('that fails plays no completion haptic', async () => {
    await app.runJob('convert', [createFailingFile()])
    expect(app.services.haptics.playCompletion).not.toHaveBeenCalled()
  })

  test('weights its progress by duration', async () => {
    app.services.audioEngine.isSlow = true
    const long = createUserFile(app.services, 'long.wav', { media: { durationMs: 90_000 } })
    const jobId = await app.runJob('convert', ['short.wav', long])
    await advanceSteps(PROGRESS_STEPS.length + 2)
    expect(selectJobProgress(app.getState(), jobId)).toBe(0.625)
  })

  test('waits as queued behind a running one', async () => {
    app.services.audioEngine.isSlow = true
    await app.runJob('convert', ['a.wav'])
    const secondJobId = await app.runJob('convert', ['b.wav'])
    expect(app.getJob(secondJobId).state).toBe('queued')
    await advanceSteps(2 * PROGRESS_STEPS.length)
    expect(app.getJob(secondJobId).state).toBe('completed')
  })
})

describe('an item', () => {
  test.each([
    ['unsupported_codec', "This file uses a codec the app can't read."],
    ['damaged_file', 'The file appears damaged or incomplete.'],
    ['file_unavailable', 'The original file is no longer available; pick it again.'],
    ['no_audio_track', 'This video has no audio track.'],
    ['silent_file', 'File is silent.'],
    ['storage_full', 'Not enough storage — free up some space and try again.'],
  ])('that fails with %s has its plain message', async (code, expectedMessage) => {
    const jobId = await app.runJob('convert', [createFailingFile(code)])
    expect(app.getJob(jobId).items[0].errorMessage).toBe(expectedMessage)
  })

  test('whose source was deleted before Run asks to pick it again', async () => {
    await app.prepareDraft('convert', ['a.wav'])
    app.services.fileStore.files.delete(selectJobRequest(app.getState()).sources[0].uri)
    const { jobId, ended } = await app.dispatch(startJob())
    await ended
    expect(app.getJob(jobId).items[0].errorCode).toBe('file_unavailable')
  })

  test('hides the text of an unexpected error', async () => {
    jest.spyOn(app.services.audioEngine, 'run').mockRejectedValue(new Error('EIO /data/app/x'))
    const jobId = await app.runJob('convert', ['a.wav'])
    expect(app.getJob(jobId).items[0].errorMessage).toBe(ERROR_MESSAGES.processing_failed)
  })

  test('leaves no partial file when its output cannot be renamed', async () => {
    jest.spyOn(app.services.fileStore, 'moveFile').mockRejectedValue(new Error('rename failed'))
    await app.runJob('convert', ['a.wav'])
    expect(listNames('partial')).toEqual([])
  })
})

describe('output names', () => {
  test('get a numbered suffix on a collision', async () => {
    await app.runJob('convert', ['song.wav', 'Song.flac'])
    expect(listNames('outputs')).toEqual(['song_convert.mp3', 'Song_convert (2).mp3'])
  })

  test('omit the tool when keepNames is set', async () => {
    app.dispatch(updateSettings({ keepNames: true }))
    await app.runJob('convert', ['song.wav'])
    expect(listNames('outputs')).toEqual(['song.mp3'])
  })

  test('of a merge hold the date and time', async () => {
    await app.runJob('merge', ['a.wav', 'b.wav'])
    expect(listNames('outputs')).toEqual([expect.stringMatching(/^merged_\d{8}-\d{4}\.mp3$/)])
  })
})

describe('Run', () => {
  test('is blocked when free space is under 1.5 times the estimate', async () => {
    await app.prepareDraft('convert', ['a.wav'], { outputFormat: 'wav' })
    app.services.fileStore.freeBytes = 6_000_000
    expect(await app.dispatch(startJob())).toEqual({
      outcome: 'blocked',
      message: 'Not enough storage — free up 2 MB.',
    })
  })

  test('tapped twice creates one job', async () => {
    await app.prepareDraft('convert', ['a.wav'])
    await Promise.all([app.dispatch(startJob()), app.dispatch(startJob())])
    expect(app.getState().jobs.jobs).toHaveLength(1)
  })

  test('hands the copies to the job, so that closing the picker keeps them', async () => {
    app.services.audioEngine.isSlow = true
    const draftId = await app.prepareDraft('convert', ['a.wav'])
    await app.dispatch(startJob())
    await app.dispatch(discardDraft(draftId))
    expect(listNames('sources')).toHaveLength(1)
  })
})

describe('Cancel', () => {
  beforeEach(() => {
    app.services.audioEngine.isSlow = true
  })

  test('during file 2 keeps file 1 and cancels the others', async () => {
    const jobId = await app.runJob('convert', ['a.wav', 'b.wav', 'c.wav'])
    await advanceSteps(PROGRESS_STEPS.length + 1)
    await app.dispatch(cancelJob(jobId))
    await flushPromises()
    expect(getItemStates(jobId)).toEqual(['done', 'cancelled', 'cancelled'])
    expect(app.getJob(jobId).state).toBe('cancelled')
    expect(listNames('partial')).toEqual([])
  })

  test('before the engine starts an item still stops it', async () => {
    await app.prepareDraft('convert', ['a.wav'])
    jest.spyOn(app.services.fileStore, 'createDirectory').mockImplementation(async () => {
      await app.dispatch(cancelJob(app.getState().jobs.jobs[0].id))
    })
    const { jobId, ended } = await app.dispatch(startJob())
    await ended
    expect(getItemStates(jobId)).toEqual(['cancelled'])
  })

  test('twice does not reach the next job', async () => {
    const firstJobId = await app.runJob('convert', ['a.wav'])
    const secondJobId = await app.runJob('convert', ['b.wav'])
    await app.dispatch(cancelJob(firstJobId))
    await flushPromises()
    await app.dispatch(cancelJob(firstJobId))
    await advanceSteps(PROGRESS_STEPS.length)
    expect(app.getJob(secondJobId).state).toBe('completed')
  })

  test('of a queued job leaves the running one alone', async () => {
    const runningJobId = await app.runJob('convert', ['a.wav'])
    const queuedJobId = await app.runJob('convert', ['b.wav'])
    await app.dispatch(cancelJob(queuedJobId))
    await advanceSteps(PROGRESS_STEPS.length)
    expect(app.getJob(queuedJobId).state).toBe('cancelled')
    expect(app.getJob(runningJobId).state).toBe('completed')
  })
})

describe('after a failure', () => {
  let jobId: string
  beforeEach(async () => {
    jobId = await app.runJob('convert', ['good.wav', createFailingFile('storage_full')])
  })

  test("only the failed item's copy remains", () => {
    expect(listNames('sources')).toEqual([`${app.getJob(jobId).items[1].sourceIds[0]}.wav`])
  })

  test('Retry failed runs the failed item only', async () => {
    app.services.fileStore.files.forEach(file => delete file.runErrorCode)
    await app.dispatch(retryFailedItems(jobId))
    expect(app.getJob(jobId).state).toBe('completed')
    expect(listNames('outputs')).toEqual(['good_convert.mp3', 'bad_convert.mp3'])
  })

  test('Retry failed is refused while space is short', async () => {
    app.services.fileStore.freeBytes = 0
    await app.dispatch(retryFailedItems(jobId))
    expect(selectNotice(app.getState())).toBe('Not enough storage — free up 2 MB.')
    expect(selectCanRetry(app.getState(), jobId)).toBe(true)
  })

  test('closing the summary deletes the copy and ends retries', async () => {
    await app.dispatch(closeSummary(jobId))
    expect(listNames('sources')).toEqual([])
    expect(selectCanRetry(app.getState(), jobId)).toBe(false)
  })
})
