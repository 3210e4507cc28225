import { TRACK_INSET } from '@app/components/trim/useTimeline'
import { AppError } from '@app/lib/errors'
import { actAndFlush, press } from '@test/ui/renderApp'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { adjust, getRunButton, renderOptions, typeText } from './renderOptions'

// The test double lacks the frame callbacks and reactions that the editor runs on.
jest.unmock('react-native-reanimated')

const getField = label => screen.getByLabelText(label)

describe('the waveform', () => {
  it('shows its progress until it is read', async () => {
    const { services } = await renderOptions('trim', undefined, app => {
      app.services.audioEngine.isSlow = true
    })
    expect(screen.getByText('Reading the waveform… 0%')).toBeOnTheScreen()
    await actAndFlush(services.audioEngine.resumeFullSpeed)
    expect(screen.queryByText(/Reading the waveform/)).toBeNull()
  })

  it('explains a failure, and leaves Run enabled', async () => {
    await renderOptions('trim', undefined, ({ services }) =>
      jest
        .spyOn(services.audioEngine, 'readWaveform')
        .mockRejectedValue(new AppError('damaged_file')),
    )
    expect(screen.getByText(/couldn't be drawn. The file appears damaged/)).toBeOnTheScreen()
    expect(getRunButton()).toBeEnabled()
  })

  it('is no longer read after the screen is left', async () => {
    const { services } = await renderOptions('trim', undefined, app =>
      jest.spyOn(app.services.audioEngine, 'readWaveform'),
    )
    await press('Back')
    const [, , signal] = services.audioEngine.readWaveform.mock.lastCall
    expect(signal.aborted).toBe(true)
  })
})

describe('editing', () => {
  let app
  beforeEach(async () => {
    app = await renderOptions('trim')
  })

  it('runs with typed times whose field still has the focus', async () => {
    const run = jest.spyOn(app.services.audioEngine, 'run')
    await typeText('Start', '10,123')
    await typeText('End', '0:20')
    await press('Run')
    expect(run.mock.calls[0][0].params).toMatchObject({ trimStartMs: 10_123, trimEndMs: 20_000 })
  })

  it('formats a typed time when its field loses the focus', async () => {
    await typeText('Start', '5.5')
    expect(getField('Start')).toHaveDisplayValue('5.5')
    await fireEvent(getField('Start'), 'blur')
    expect(getField('Start')).toHaveDisplayValue('00:05.500')
  })

  it.each([
    ['End', '0.05', 'The minimum length is 100 ms.'],
    ['End', '31', "The end can't be past the end of the file."],
    ['Start', '45', 'The start must be before the end.'],
    ['Start', 'soon', 'Enter a time like 1:05.5 or 65.'],
  ])('disables Run when %s is "%s"', async (label, text, expectedHint) => {
    await typeText(label, text)
    expect(screen.getByText(expectedHint)).toBeOnTheScreen()
    expect(getRunButton()).toBeDisabled()
  })

  it('nudges a time by 100 ms', async () => {
    await press('End 100 ms earlier')
    expect(getField('End')).toHaveDisplayValue('00:29.900')
  })

  it('moves a handle for a screen reader', async () => {
    await adjust('Start handle', 'increment')
    expect(getField('Start')).toHaveDisplayValue('00:00.300')
  })

  it('summarizes the fades that the sheet sets', async () => {
    await press('Fade, Off')
    await adjust('Fade out', 'increment')
    await press('Close')
    expect(screen.getByRole('button', { name: 'Fade, Out 0.1 s' })).toBeOnTheScreen()
  })
})

describe('gestures', () => {
  let app
  const trackWidth = Dimensions.get('window').width - 2 * TRACK_INSET
  const getX = timeMs => TRACK_INSET + (timeMs / 30_000) * trackWidth

  function dragHandle(fromMs, toMs, finalState = State.END) {
    return actAndFlush(() =>
      fireGestureHandler(getByGestureTestId('waveform-pan'), [
        { state: State.BEGAN, x: getX(fromMs) },
        { state: State.ACTIVE, x: getX(fromMs) },
        { state: State.ACTIVE, x: getX(toMs) },
        { state: finalState, x: getX(toMs) },
      ]),
    )
  }

  beforeEach(async () => {
    app = await renderOptions('trim')
  })

  it('snaps a dragged handle to 10 ms with a haptic tap', async () => {
    await dragHandle(0, 12_346)
    expect(getField('Start')).toHaveDisplayValue('00:12.350')
    expect(app.services.haptics.playSnap).toHaveBeenCalled()
  })

  it('undoes a drag that is interrupted', async () => {
    await dragHandle(30_000, 20_000, State.CANCELLED)
    expect(getField('End')).toHaveDisplayValue('00:30.000')
  })

  it('plays from a tapped time', async () => {
    const renderExcerpt = jest.spyOn(app.services.audioEngine, 'renderExcerpt')
    await actAndFlush(() =>
      fireGestureHandler(getByGestureTestId('waveform-tap'), [{ x: getX(15_000) }]),
    )
    expect(renderExcerpt.mock.lastCall[1]).toEqual({ startMs: 15_000, endMs: 30_000 })
  })
})

describe('play-selection', () => {
  let services
  let renderExcerpt
  const getLastRange = () => renderExcerpt.mock.lastCall[1]

  beforeEach(async () => {
    services = (await renderOptions('trim')).services
    renderExcerpt = jest.spyOn(services.audioEngine, 'renderExcerpt')
    await typeText('Start', '10')
    await press('Play selection')
  })

  it('plays the selected range', () => {
    expect(getLastRange()).toEqual({ startMs: 10_000, endMs: 30_000 })
    expect(services.audioPlayer.status.state).toBe('playing')
  })

  it('resumes where it was paused', async () => {
    await actAndFlush(() => services.audioPlayer.emitStatus({ positionMs: 4000 }))
    await press('Pause selection')
    await press('Play selection')
    expect(services.audioPlayer.status).toEqual({ state: 'playing', positionMs: 4000 })
  })

  it('plays the last 2 s after the end moves', async () => {
    await press('End 100 ms earlier')
    await waitFor(() => expect(getLastRange()).toEqual({ startMs: 27_900, endMs: 29_900 }))
  })

  it('stops when the selection becomes too short', async () => {
    await typeText('End', '10.05')
    await waitFor(() => expect(services.audioPlayer.loadedUri).toBeNull())
  })

  it('discards a paused position when the selection changes', async () => {
    await press('Pause selection')
    await press('Start 100 ms later')
    await press('Play selection')
    expect(getLastRange().startMs).toBe(10_100)
  })
})
