import * as textModule from '@app/components/Text'
import { ERROR_MESSAGES } from '@app/lib/errors'
import { createFakeDirectory, createUserFile } from '@test/fakes/createFakeServices'
import { launchFakeApp, type FakeApp } from '@test/fakes/launchFakeApp'
import { actAndFlush, openTool, press, renderApp } from '@test/ui/renderApp'
import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

let app: FakeApp

beforeEach(async () => {
  app = await launchFakeApp()
})

/** Starts a job, and opens it from its banner on Home. */
async function showJob(files: Parameters<FakeApp['runJob']>[1]) {
  await app.runJob('convert', files)
  await renderApp(app)
  await press(/^Convert(ing| finished| failed),/)
}

async function showRunningJob() {
  app.services.audioEngine.isSlow = true
  await showJob(['a.wav', 'b.wav'])
}

async function showPartialJob() {
  await showJob(['a.wav', createUserFile(app.services, 'b.wav', { runErrorCode: 'damaged_file' })])
}

async function advanceSteps(stepCount: number) {
  for (let step = 0; step < stepCount; step++) {
    await actAndFlush(app.services.audioEngine.advanceStep)
  }
}

it('opens on Run, directly above Home', async () => {
  await openTool(await renderApp(app), 'convert', ['a.wav'])
  await press('Next')
  await press('Run')
  expect(screen.getByText('1 succeeded, 0 failed')).toBeOnTheScreen()
  await press('Back')
  expect(screen.getByText('Recent outputs')).toBeOnTheScreen()
})

describe('running job', () => {
  it("shows each row's state while progress is late", async () => {
    await showRunningJob()
    expect(screen.getByText('Processing · 0%')).toBeOnTheScreen()
    expect(screen.getByText('Waiting')).toBeOnTheScreen()
  })

  it('shows the overall progress', async () => {
    await showRunningJob()
    await advanceSteps(6)
    expect(screen.getByText('File 2 of 2')).toBeOnTheScreen()
    const ring = screen.getByRole('progressbar', { name: 'Overall progress' })
    expect(ring).toHaveAccessibilityValue({ now: 75 })
  })

  it('re-renders only the active row and the overall figures on a progress event', async () => {
    await showRunningJob()
    const renderText = jest.spyOn(textModule, 'Text')
    // A remount makes React use the spy as the component.
    await screen.unmount()
    await renderApp(app)
    await press(/^Converting/)
    renderText.mockClear()

    await advanceSteps(1)
    const renderedTexts = renderText.mock.calls.map(([{ children }]) => [children].flat()[0])
    renderText.mockRestore()

    const row = ['a', 'Processing · 25%']
    const ring = [12, '%']
    const homeBanner = ['Converting', 'File 1 of 2 · 12%']
    expect(new Set(renderedTexts)).toEqual(new Set([...row, ...ring, ...homeBanner]))
  })

  it('estimates the time left', async () => {
    await showRunningJob()
    await advanceSteps(1)
    expect(await screen.findByText(/seconds left$|minutes? left$/)).toBeOnTheScreen()
  })

  it('continues while the UI remounts', async () => {
    await showRunningJob()
    await screen.unmount()
    await advanceSteps(5)
    await renderApp(app)
    await press('Converting, File 2 of 2 · 62%')
    await actAndFlush(app.services.audioEngine.resumeFullSpeed)
    expect(screen.getByText('2 succeeded, 0 failed')).toBeOnTheScreen()
  })

  it('continues after Back', async () => {
    await showRunningJob()
    await press('Back')
    await actAndFlush(app.services.audioEngine.resumeFullSpeed)
    expect(app.services.fileStore.listNames('outputs')).toHaveLength(2)
  })

  it('keeps the finished file on Cancel', async () => {
    await showRunningJob()
    await advanceSteps(5)
    await press('Cancel')
    expect(screen.getByText('1 succeeded, 0 failed, 1 cancelled')).toBeOnTheScreen()
  })

  it('keeps the screen on until it ends', async () => {
    const { keepAwake, audioEngine } = app.services
    await showRunningJob()
    expect(keepAwake.activate).toHaveBeenCalledTimes(1)
    expect(keepAwake.deactivate).not.toHaveBeenCalled()
    await actAndFlush(audioEngine.resumeFullSpeed)
    expect(keepAwake.deactivate).toHaveBeenCalledTimes(1)
  })

  it.each([
    [false, 1],
    [true, 0],
  ])('with background processing %s, has %i keep-open notes', async (canContinue, noteCount) => {
    app.services.backgroundJob.start.mockResolvedValue(canContinue)
    await showRunningJob()
    expect(screen.queryAllByText(/^Keep the app open/)).toHaveLength(noteCount)
  })
})

it('shows a second job as queued', async () => {
  app.services.audioEngine.isSlow = true
  await app.runJob('convert', ['a.wav'])
  await app.runJob('speed', ['b.wav'])
  await renderApp(app)
  await press(/^Changing speed/)
  expect(screen.getByText('Starts when the current run finishes')).toBeOnTheScreen()
})

describe('summary', () => {
  it.each([
    'unsupported_codec',
    'damaged_file',
    'file_unavailable',
    'no_audio_track',
    'silent_file',
    'storage_full',
    'processing_failed',
  ] as const)('shows the message of %s in its row', async runErrorCode => {
    await showJob([createUserFile(app.services, 'a.wav', { runErrorCode })])
    expect(screen.getByText(ERROR_MESSAGES[runErrorCode])).toBeOnTheScreen()
  })

  it('is announced with the errors', async () => {
    await showPartialJob()
    const { announceForAccessibility } = AccessibilityInfo
    expect(announceForAccessibility).toHaveBeenCalledWith('Partly done. 1 succeeded, 1 failed')
    expect(announceForAccessibility).toHaveBeenCalledWith(`b: ${ERROR_MESSAGES.damaged_file}`)
  })

  it('retries the failed items', async () => {
    await showPartialJob()
    app.services.fileStore.files.forEach(file => delete file.runErrorCode)
    await press('Retry failed')
    expect(screen.getByText('2 succeeded, 0 failed')).toBeOnTheScreen()
  })

  it('offers no retry when nothing failed', async () => {
    await showJob(['a.wav'])
    expect(screen.queryByRole('button', { name: 'Retry failed' })).toBeNull()
  })

  it('still offers the retry after a visit to Outputs', async () => {
    await showPartialJob()
    await press('View outputs')
    await press('Back')
    expect(screen.getByRole('button', { name: 'Retry failed' })).toBeOnTheScreen()
  })

  it('closes on Done, and deletes the copies kept for a retry', async () => {
    await showPartialJob()
    await press('Done')
    expect(screen.queryByText('Convert finished')).toBeNull()
    expect(app.services.fileStore.listNames('sources')).toEqual([])
  })

  it('says when peaks were limited', async () => {
    app.services.audioEngine.limitsPeaks = true
    await showJob(['a.wav'])
    expect(screen.getByText(/^Peaks were limited in 1 file/)).toBeOnTheScreen()
    expect(screen.getByText(/^Done, peaks limited/)).toBeOnTheScreen()
  })

  it('mentions the limiting of Loudness without a warning', async () => {
    app.services.audioEngine.limitsPeaks = true
    await app.runJob('volume', ['a.wav'], { volumeMode: 'loudness' })
    await renderApp(app)
    await press(/^Volume finished/)
    expect(screen.getByText('The loudest peaks were lowered in 1 file.')).toBeOnTheScreen()
    expect(screen.queryByText(/limited/)).toBeNull()
  })

  it('plays a finished row', async () => {
    await showJob(['a.wav'])
    await press('Play a_convert')
    expect(app.services.audioPlayer.loadedUri).toMatch(/a_convert\.mp3$/)
  })

  it('shares a finished row', async () => {
    await showJob(['a.wav'])
    await press('Share a_convert')
    const uri = app.services.fileStore.getUri('outputs', 'a_convert.mp3')
    expect(app.services.shareSheet.shareFile).toHaveBeenCalledWith(uri, 'audio/mpeg')
  })

  it('saves all outputs', async () => {
    const directory = createFakeDirectory()
    app.services.filePicker.pickDirectory.mockResolvedValue(directory)
    await showJob(['a.wav', 'b.wav'])
    await press('Save all')
    expect(directory.fileNames).toEqual(['a_convert.mp3', 'b_convert.mp3'])
  })

  it('opens another tool with all outputs in order', async () => {
    await showJob(['a.wav', 'b.wav'])
    await press('Use in another tool')
    await press(/^Merge/)
    const names = screen.getAllByText(/_convert$/).map(text => text.props.children)
    expect(names).toEqual(['a_convert', 'b_convert'])
    expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled()
  })
})
