import { selectNotice } from '@app/modules/noticesSlice'
import { deleteOutputs, renameOutput } from '@app/modules/outputs/outputThunks'
import { selectPlaybackStatus } from '@app/modules/playback/playbackSlice'
import {
  playExcerpt,
  seekOutput,
  stopPlayback,
  toggleOutput,
} from '@app/modules/playback/playbackThunks'
import { selectJobRequest } from '@app/modules/sourceFiles/sourceFilesSlice'
import { createUserFile } from '@test/fakes/createFakeServices'
import { flushPromises, launchFakeApp, type FakeApp } from '@test/fakes/launchFakeApp'

let app: FakeApp
beforeEach(async () => {
  app = await launchFakeApp()
  app.services.audioPlayer.unsupportedFormats = ['aiff']
})

async function createOutput(outputFormat: string, durationMs = 30_000) {
  const file = createUserFile(app.services, 'song.wav', { media: { durationMs } })
  return app.getJob(await app.runJob('convert', [file], { outputFormat })).items[0].outputId
}

const getStatus = (key: string) => selectPlaybackStatus(app.getState(), key)
const listCopies = () => app.services.fileStore.listNames('playback')

test('a supported format plays from the output itself', async () => {
  await app.dispatch(toggleOutput(await createOutput('mp3')))
  expect(app.services.audioPlayer.loadedUri).toBe('file:///app/outputs/song_convert.mp3')
})

test.each([
  [15, 'wav'],
  [16, 'm4a'],
])('an unsupported output of %i minutes plays from a copy in %s', async (minutes, extension) => {
  await app.dispatch(toggleOutput(await createOutput('aiff', minutes * 60_000)))
  expect(app.services.audioPlayer.loadedUri).toMatch(new RegExp(`/playback/.+\\.${extension}$`))
})

test('a replay reuses the cached copy', async () => {
  const outputId = await createOutput('aiff')
  const renderExcerpt = jest.spyOn(app.services.audioEngine, 'renderExcerpt')
  await app.dispatch(toggleOutput(outputId))
  app.services.audioPlayer.emitStatus({ state: 'ended' })
  await app.dispatch(toggleOutput(outputId))
  expect(getStatus(outputId)).toBe('playing')
  expect(renderExcerpt).toHaveBeenCalledTimes(1)
})

test('the play button pauses a playing output', async () => {
  const outputId = await createOutput('mp3')
  await app.dispatch(toggleOutput(outputId))
  await app.dispatch(toggleOutput(outputId))
  expect(app.services.audioPlayer.status.state).toBe('paused')
})

test('playing an output abandons the render of another', async () => {
  const [aiffId, mp3Id] = [await createOutput('aiff'), await createOutput('mp3')]
  app.services.audioEngine.isSlow = true
  void app.dispatch(toggleOutput(aiffId))
  await flushPromises()
  await app.dispatch(toggleOutput(mp3Id))
  await flushPromises()
  expect([getStatus(aiffId), getStatus(mp3Id)]).toEqual(['idle', 'playing'])
  expect(listCopies()).toEqual([])
})

test('seeking an idle output plays it from that position', async () => {
  await app.dispatch(seekOutput(await createOutput('mp3'), 12_000))
  expect(app.services.audioPlayer.status).toEqual({ state: 'playing', positionMs: 12_000 })
})

test('deleting a playing output stops it and deletes its copy', async () => {
  const outputId = await createOutput('aiff')
  await app.dispatch(toggleOutput(outputId))
  await app.dispatch(deleteOutputs([outputId]))
  expect(app.services.audioPlayer.loadedUri).toBeNull()
  expect(listCopies()).toEqual([])
})

test('renaming a playing output stops it', async () => {
  const outputId = await createOutput('mp3')
  await app.dispatch(toggleOutput(outputId))
  await app.dispatch(renameOutput(outputId, 'other'))
  expect(app.services.audioPlayer.loadedUri).toBeNull()
})

test('a player failure shows a notice', async () => {
  await app.dispatch(toggleOutput(await createOutput('mp3')))
  app.services.audioPlayer.emitStatus({ state: 'failed' })
  expect(selectNotice(app.getState())).toBe("This file couldn't be played.")
})

test.each([
  ['speed', 'wav'],
  ['compress', 'm4a'],
])('a preview of %s is rendered as %s', async (tool, extension) => {
  await app.prepareDraft(tool, ['song.wav'])
  const request = selectJobRequest(app.getState())
  await app.dispatch(playExcerpt('preview', request, { startMs: 0, endMs: 15_000 }))
  expect(listCopies()).toEqual([expect.stringMatching(new RegExp(`\\.${extension}$`))])
})

test('playback that starts while an output is being renamed is stopped', async () => {
  const outputId = await createOutput('mp3')
  const { moveFile } = app.services.fileStore
  jest.spyOn(app.services.fileStore, 'moveFile').mockImplementation(async (...uris) => {
    await app.dispatch(toggleOutput(outputId))
    return moveFile(...uris)
  })
  await app.dispatch(renameOutput(outputId, 'other'))
  expect(app.services.audioPlayer.loadedUri).toBeNull()
})

describe('an excerpt of 3 hours', () => {
  let renderExcerpt
  const listRenderedRanges = () => renderExcerpt.mock.calls.map(([, range]) => range)

  async function endChunk() {
    app.services.audioPlayer.emitStatus({ state: 'ended' })
    await flushPromises()
  }

  beforeEach(async () => {
    const durationMs = 3 * 3_600_000
    await app.prepareDraft('trim', [
      createUserFile(app.services, 'talk.wav', { media: { durationMs } }),
    ])
    renderExcerpt = jest.spyOn(app.services.audioEngine, 'renderExcerpt')
    const request = selectJobRequest(app.getState())
    await app.dispatch(playExcerpt('selection', request, { startMs: 5000, endMs: durationMs }))
    await flushPromises()
  })

  it('plays its first minute while the next chunk is rendered', () => {
    expect(app.services.audioPlayer.loadedUri).toBe(renderExcerpt.mock.calls[0][0].outputUri)
    expect(listRenderedRanges()).toEqual([
      { startMs: 5000, endMs: 65_000 },
      { startMs: 65_000, endMs: 365_000 },
    ])
  })

  it('continues with the next chunk when one ends', async () => {
    await endChunk()
    expect(app.services.audioPlayer.loadedUri).toBe(renderExcerpt.mock.calls[1][0].outputUri)
    expect(app.services.audioPlayer.status).toEqual({ state: 'playing', positionMs: 0 })
  })

  it('reports positions from the start of the excerpt', async () => {
    await endChunk()
    app.services.audioPlayer.emitStatus({ positionMs: 2000 })
    expect(app.getState().playback.positionMs).toBe(62_000)
  })

  it('keeps only the playing chunk and the next one', async () => {
    for (let count = 0; count < 3; count++) await endChunk()
    expect(listCopies()).toHaveLength(2)
    expect(app.services.fileStore.files.has(app.services.audioPlayer.loadedUri)).toBe(true)
  })

  it('deletes both chunks when another sound is rendered', async () => {
    const request = selectJobRequest(app.getState())
    await app.dispatch(playExcerpt('selection', request, { startMs: 0, endMs: 2000 }))
    expect(listCopies()).toHaveLength(1)
  })

  it('does not start a chunk that is rendered after a stop', async () => {
    app.services.audioEngine.isSlow = true
    await endChunk()
    await endChunk()
    await app.dispatch(stopPlayback())
    app.services.audioEngine.resumeFullSpeed()
    await flushPromises()
    expect(app.services.audioPlayer.loadedUri).toBeNull()
  })

  it('reports a chunk that failed to render when it is due', async () => {
    renderExcerpt.mockRejectedValue(new Error('render failed'))
    await endChunk()
    expect(getStatus('selection')).toBe('playing')
    await endChunk()
    expect(selectNotice(app.getState())).toBe("This file couldn't be played.")
  })
})
