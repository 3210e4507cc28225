import { restoreState } from '@app/modules/launchSlice'
import { DEFAULT_SETTINGS } from '@app/modules/settingsSlice'
import { createFakeDirectory } from '@test/fakes/createFakeServices'
import { launchFakeApp, type FakeApp } from '@test/fakes/launchFakeApp'
import { actAndFlush, press, renderApp } from '@test/ui/renderApp'
import { fireEvent, screen } from '@testing-library/react-native'
import { AppState, BackHandler, Platform } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

let app: FakeApp

beforeEach(async () => {
  app = await launchFakeApp()
  await app.runJob('convert', ['a.wav'])
  await app.runJob('pitch', ['b.wav'], { semitones: -2 })
})

async function showOutputs() {
  await renderApp(app)
  await press('Outputs')
}

const getRowTitles = () => screen.queryAllByText(/^\w+_\w+$/).map(text => text.props.children)

describe('list', () => {
  it('shows the newest output first', async () => {
    await showOutputs()
    expect(getRowTitles()).toEqual(['b_pitch', 'a_convert'])
  })

  it('shows the format, duration, size and setting', async () => {
    await showOutputs()
    expect(screen.getByText('WAV · 0:30 · 0.72 MB · Pitch −2')).toBeOnTheScreen()
  })

  it('says that outputs live only in the app', async () => {
    await showOutputs()
    expect(screen.getByText(/^Outputs live only in this app/)).toBeOnTheScreen()
  })

  it('filters by tool', async () => {
    await showOutputs()
    await press('Convert', 'radio')
    expect(getRowTitles()).toEqual(['a_convert'])
  })

  it('explains a filter without results', async () => {
    await showOutputs()
    await press('Trim', 'radio')
    expect(screen.getByText('Nothing from Trim yet')).toBeOnTheScreen()
  })

  it('mounts fewer than 50 of 5,000 rows', async () => {
    const [output] = app.getState().outputs
    const outputs = Array.from({ length: 5000 }, (_, index) => ({ ...output, id: `${index}` }))
    app.dispatch(restoreState({ settings: DEFAULT_SETTINGS, jobs: [], outputs }))
    await showOutputs()
    expect(getRowTitles().length).toBeGreaterThan(5)
    expect(getRowTitles().length).toBeLessThan(50)
  })
})

describe('playback', () => {
  async function playOutput() {
    await showOutputs()
    await press('Play a_convert')
    return app.services.audioPlayer
  }

  const getSeekBar = () => screen.getByLabelText('Playback position')

  it('pauses', async () => {
    const player = await playOutput()
    await press('Pause a_convert')
    expect(player.status.state).toBe('paused')
  })

  it("follows the player's position", async () => {
    const player = await playOutput()
    await actAndFlush(() => player.emitStatus({ positionMs: 12_000 }))
    expect(getSeekBar()).toHaveAccessibilityValue({ text: '0:12 of 0:30' })
  })

  it('seeks to a tap on the waveform', async () => {
    const player = await playOutput()
    await fireEvent(getSeekBar(), 'layout', { nativeEvent: { layout: { width: 200 } } })
    await actAndFlush()
    await actAndFlush(() => fireGestureHandler(getByGestureTestId('seek-tap'), [{ x: 150 }]))
    expect(player.status.positionMs).toBe(22_500)
  })

  it('seeks by a tenth for a screen reader', async () => {
    const player = await playOutput()
    const event = { nativeEvent: { actionName: 'increment' } }
    await fireEvent(getSeekBar(), 'accessibilityAction', event)
    expect(player.status.positionMs).toBe(3000)
  })

  it('shows the progress of a playable copy', async () => {
    app.services.audioPlayer.unsupportedFormats = ['mp3']
    app.services.audioEngine.isSlow = true
    await playOutput()
    await actAndFlush(app.services.audioEngine.advanceStep)
    expect(screen.getByText('Preparing to play · 25%')).toBeOnTheScreen()
  })

  it('reports a file that cannot be played', async () => {
    const player = await playOutput()
    await actAndFlush(() => player.emitStatus({ state: 'failed' }))
    expect(screen.getByText("This file couldn't be played.")).toBeOnTheScreen()
  })

  it('stops on leaving the screen', async () => {
    const player = await playOutput()
    await press('Back')
    expect(player.loadedUri).toBeNull()
  })

  it('pauses when the app enters the background', async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear()
    const player = await playOutput()
    await actAndFlush(() =>
      addListener.mock.calls.forEach(([, onChange]) => onChange('background')),
    )
    expect(player.status.state).toBe('paused')
  })
})

describe('actions', () => {
  async function chooseAction(name: string) {
    await showOutputs()
    await press('Actions for a_convert')
    await press(name)
  }

  async function renameOutput(name: string) {
    await chooseAction('Rename')
    await fireEvent.changeText(screen.getByLabelText('Name'), name)
    await press('Rename')
  }

  it('shares the file', async () => {
    await chooseAction('Share')
    const uri = app.services.fileStore.getUri('outputs', 'a_convert.mp3')
    expect(app.services.shareSheet.shareFile).toHaveBeenCalledWith(uri, 'audio/mpeg')
  })

  it('confirms a save', async () => {
    app.services.filePicker.pickDirectory.mockResolvedValue(createFakeDirectory())
    await chooseAction('Save to…')
    expect(screen.getByText('Saved 1 file.')).toBeOnTheScreen()
  })

  it('reports a failed save', async () => {
    const directory = createFakeDirectory()
    directory.saveFile.mockRejectedValue(new Error('ENOSPC'))
    app.services.filePicker.pickDirectory.mockResolvedValue(directory)
    await chooseAction('Save to…')
    expect(screen.getByText(/^1 file couldn't be saved/)).toBeOnTheScreen()
  })

  it('opens another tool with the file', async () => {
    await chooseAction('Use in another tool')
    await press(/^Compress/)
    expect(screen.getByRole('button', { name: 'Remove a_convert.mp3' })).toBeOnTheScreen()
  })

  it('renames the file', async () => {
    await renameOutput('new_name')
    expect(getRowTitles()).toEqual(['b_pitch', 'new_name'])
  })

  it('keeps the dialog open with the reason for a refused name', async () => {
    await renameOutput('  ')
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen()
  })

  it('deletes the file after confirmation', async () => {
    await chooseAction('Delete')
    await press('Delete')
    expect(getRowTitles()).toEqual(['b_pitch'])
  })

  it('keeps the file when the deletion is cancelled', async () => {
    await chooseAction('Delete')
    await press('Cancel')
    expect(getRowTitles()).toEqual(['b_pitch', 'a_convert'])
  })
})

describe('selection mode', () => {
  async function selectAll() {
    await showOutputs()
    await press('Select')
    await press('Select all')
  }

  it('starts with the row that is long-pressed', async () => {
    await showOutputs()
    await fireEvent(screen.getByText('a_convert'), 'longPress')
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^a_convert/)
  })

  it('disables its actions while nothing is selected', async () => {
    await showOutputs()
    await press('Select')
    expect(screen.getByRole('button', { name: 'Save to…' })).toBeDisabled()
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled()
  })

  it('counts the files while it saves them', async () => {
    const directory = createFakeDirectory()
    directory.saveFile.mockResolvedValueOnce(undefined).mockReturnValueOnce(new Promise(() => {}))
    app.services.filePicker.pickDirectory.mockResolvedValue(directory)
    await selectAll()
    await press('Save to…')
    expect(screen.getByText('Saving 2 of 2…')).toBeOnTheScreen()
  })

  it('shows the empty state after deleting everything', async () => {
    await selectAll()
    await press('Delete')
    await press('Delete')
    expect(screen.getByText('No files yet — pick a tool to start.')).toBeOnTheScreen()
  })
})

describe("Android's back button", () => {
  let listeners: (() => boolean | null | undefined)[]

  beforeEach(() => {
    listeners = []
    jest.replaceProperty(Platform, 'OS', 'android')
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      listeners.unshift(listener)
      return { remove: () => (listeners = listeners.filter(other => other !== listener)) }
    })
  })

  afterEach(() => jest.restoreAllMocks())

  const pressBackButton = () => actAndFlush(() => listeners.some(listener => listener()))

  it('closes a sheet and stays on the screen', async () => {
    await showOutputs()
    await press('Actions for a_convert')
    await pressBackButton()
    expect(screen.getByRole('heading', { name: 'Outputs' })).toBeOnTheScreen()
  })

  it('closes a dialog before it ends the selection', async () => {
    await showOutputs()
    await fireEvent(screen.getByText('a_convert'), 'longPress')
    await press('Delete')
    await pressBackButton()
    expect(screen.getByRole('heading', { name: '1 selected' })).toBeOnTheScreen()
    await pressBackButton()
    expect(screen.getByRole('heading', { name: 'Outputs' })).toBeOnTheScreen()
  })
})
