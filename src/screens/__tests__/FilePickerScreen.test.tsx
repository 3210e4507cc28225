import { ERROR_MESSAGES } from '@app/lib/errors'
import { DEFAULT_MEDIA, VIDEO_WITHOUT_AUDIO } from '@test/fakes/createFakeAudioEngine'
import { createUserFile } from '@test/fakes/createFakeServices'
import { launchFakeApp } from '@test/fakes/launchFakeApp'
import { actAndFlush, openTool, press, renderApp } from '@test/ui/renderApp'
import { screen } from '@testing-library/react-native'

const getNextButton = () => screen.getByRole('button', { name: 'Next' })

describe('system picker', () => {
  it('opens at once, for several audio files', async () => {
    const app = await renderApp()
    await openTool(app, 'convert')
    expect(app.services.filePicker.pickFiles.mock.calls).toEqual([
      [{ kind: 'audio', allowsMultiple: true }],
    ])
  })

  it('waits for the choice of Photos or Files in Extract', async () => {
    const { services } = await renderApp()
    await press(/^Extract from Video/)
    expect(screen.getByRole('button', { name: 'Photos' })).toBeOnTheScreen()
    expect(services.filePicker.pickFiles).not.toHaveBeenCalled()
  })

  it('adds a video from Photos', async () => {
    const { services } = await renderApp()
    services.filePicker.pickVideosFromPhotos.mockResolvedValue([createUserFile(services, 'a.mov')])
    await press(/^Extract from Video/)
    await press('Photos')
    expect(screen.getByText('a')).toBeOnTheScreen()
  })

  it('drops its filter for "Show all file types"', async () => {
    const app = await renderApp()
    await openTool(app, 'trim')
    await press('Show all file types')
    expect(app.services.filePicker.pickFiles).toHaveBeenLastCalledWith({
      kind: 'any',
      allowsMultiple: false,
    })
  })

  it('does not open a second time while it is open', async () => {
    const { services } = await renderApp()
    services.filePicker.pickFiles.mockReturnValue(new Promise(() => {}))
    await press(/^Convert/)
    await press('Show all file types')
    expect(services.filePicker.pickFiles).toHaveBeenCalledTimes(1)
  })

  it('leaves the Voice Memos hint on iOS when it is dismissed', async () => {
    await openTool(await renderApp(), 'convert')
    expect(screen.getByText(/Voice Memos/)).toBeOnTheScreen()
  })
})

describe('file list', () => {
  it("shows a file's name, format, duration and size", async () => {
    await openTool(await renderApp(), 'convert', ['song.wav'])
    for (const text of ['song', 'WAV', '0:30 · 5.3 MB']) {
      expect(screen.getByText(text)).toBeOnTheScreen()
    }
  })

  it('shows a file that is being copied', async () => {
    const app = await renderApp()
    jest.spyOn(app.services.fileStore, 'copyFile').mockReturnValue(new Promise(() => {}))
    await openTool(app, 'convert', ['song.wav'])
    expect(screen.getByText('Importing…')).toBeOnTheScreen()
  })

  it('disables Next until every file is probed', async () => {
    const app = await renderApp()
    const probe = jest.spyOn(app.services.audioEngine, 'probe')
    probe.mockResolvedValueOnce(DEFAULT_MEDIA).mockReturnValueOnce(new Promise(() => {}))
    await openTool(app, 'convert', ['a.wav', 'b.wav'])
    expect(screen.getByText('Checking…')).toBeOnTheScreen()
    expect(screen.getByText('Reading 1 file…')).toBeOnTheScreen()
    expect(getNextButton()).toBeDisabled()
  })

  it.each([
    'damaged_file',
    'unsupported_codec',
    'file_unavailable',
    'duration_limit',
    'channel_limit',
    'sample_rate_limit',
  ] as const)('flags a file whose probe fails with %s', async probeErrorCode => {
    const app = await renderApp()
    await openTool(app, 'convert', [createUserFile(app.services, 'a.mp3', { probeErrorCode })])
    expect(screen.getByText(ERROR_MESSAGES[probeErrorCode])).toBeOnTheScreen()
    expect(getNextButton()).toBeDisabled()
  })

  it('enables Next when one of the files is readable', async () => {
    const app = await renderApp()
    const damagedFile = createUserFile(app.services, 'a.mp3', { probeErrorCode: 'damaged_file' })
    await openTool(app, 'convert', [damagedFile, 'b.wav'])
    expect(getNextButton()).toBeEnabled()
  })

  it('warns of a video without audio, and accepts it', async () => {
    const app = await renderApp()
    const video = createUserFile(app.services, 'a.mov', { media: VIDEO_WITHOUT_AUDIO })
    await openTool(app, 'extract', [video])
    expect(screen.getByText('This video has no audio track.')).toBeOnTheScreen()
    expect(getNextButton()).toBeEnabled()
  })

  it('asks for a second file in Merge', async () => {
    await openTool(await renderApp(), 'merge', ['a.wav'])
    expect(screen.getByText('Add at least two readable files.')).toBeOnTheScreen()
    expect(getNextButton()).toBeDisabled()
  })

  it('keeps the first 50 files and says so', async () => {
    const names = Array.from({ length: 52 }, (_, index) => `${index}.wav`)
    await openTool(await renderApp(), 'convert', names)
    expect(screen.getByText('50 files')).toBeOnTheScreen()
    expect(
      screen.getByText('The limit is 50 files, so the last 2 were left out.'),
    ).toBeOnTheScreen()
  })

  it('says how much to free up when the copies would not fit', async () => {
    const app = await renderApp()
    app.services.fileStore.freeBytes = 1_000_000
    await openTool(app, 'convert', ['a.wav'])
    expect(screen.getByText('Not enough storage — free up 5 MB.')).toBeOnTheScreen()
  })

  it('removes a file', async () => {
    await openTool(await renderApp(), 'convert', ['a.wav', 'b.wav'])
    await press('Remove a.wav')
    expect(screen.queryByText('a')).toBeNull()
  })

  it('deletes the copies on Back', async () => {
    const app = await renderApp()
    await openTool(app, 'convert', ['a.wav'])
    expect(app.services.fileStore.listNames('sources')).toHaveLength(1)
    await press('Back')
    expect(app.services.fileStore.listNames('sources')).toEqual([])
  })
})

describe('From Outputs', () => {
  async function openOutputPicker(tool: 'merge' | 'trim') {
    const app = await launchFakeApp()
    await app.runJob('convert', ['a.wav', 'b.wav'])
    await openTool(await renderApp(app), tool)
    await press('From Outputs')
    await press(/^a_convert/, 'checkbox')
    await press(/^b_convert/, 'checkbox')
  }

  it('adds outputs in the order of selection', async () => {
    await openOutputPicker('merge')
    await press('Add 2 files')
    const names = screen.getAllByText(/_convert$/).map(text => text.props.children)
    expect(names).toEqual(['a_convert', 'b_convert'])
  })

  it('selects one output at a time for Trim', async () => {
    await openOutputPicker('trim')
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^b_convert/)
  })
})

describe('files shared from another app', () => {
  async function launchWithSharedFile(name: string) {
    const app = await launchFakeApp()
    const [onFiles] = app.services.shareReceiver.subscribe.mock.calls[0]
    onFiles([createUserFile(app.services, name)])
    await renderApp(app)
    await actAndFlush()
    return app
  }

  it('offers only the tools that fit', async () => {
    await launchWithSharedFile('memo.m4a')
    expect(screen.getByRole('button', { name: /^Trim/ })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^(Merge|Extract)/ })).toBeNull()
  })

  it('opens the chosen tool with the file, and no system picker', async () => {
    const { services } = await launchWithSharedFile('memo.m4a')
    await press(/^Convert/)
    expect(screen.getByRole('button', { name: 'Remove memo.m4a' })).toBeOnTheScreen()
    expect(services.filePicker.pickFiles).not.toHaveBeenCalled()
  })

  it('returns to Home when the sheet is closed', async () => {
    await launchWithSharedFile('memo.m4a')
    await press('Close')
    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen()
  })
})
