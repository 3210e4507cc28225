import { actAndFlush, press } from '@test/ui/renderApp'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { adjust, getRunButton, renderOptions, typeText } from './renderOptions'

describe('Speed', () => {
  it('offers six presets', async () => {
    await renderOptions('speed')
    const presets = screen.getAllByRole('radio').map(preset => preset.props.accessibilityLabel)
    expect(presets).toEqual(['0.5x', '0.75x', '1x', '1.25x', '1.5x', '2x'])
  })

  it('shows the duration that a preset gives', async () => {
    await renderOptions('speed')
    await press('2x', 'radio')
    expect(screen.getByText('0:30 becomes 0:15, at the same pitch')).toBeOnTheScreen()
  })

  it('steps by 0.05 for a screen reader', async () => {
    const { getParams } = await renderOptions('speed')
    await adjust('Speed', 'decrement')
    expect(getParams().speed).toBe(0.95)
  })

  it('also shifts the pitch', async () => {
    const { getParams } = await renderOptions('speed')
    await press('Lower pitch')
    expect(getParams().semitones).toBe(-1)
  })
})

describe('Pitch', () => {
  it('enables Run only with a shift', async () => {
    await renderOptions('pitch')
    expect(getRunButton()).toBeDisabled()
    await press('Raise pitch')
    expect(getRunButton()).toBeEnabled()
  })

  it('repeats a held button up to an octave', async () => {
    const { getParams } = await renderOptions('pitch')
    await fireEvent(screen.getByRole('button', { name: 'Raise pitch' }), 'longPress')
    await waitFor(() => expect(screen.getByRole('button', { name: 'Raise pitch' })).toBeDisabled())
    expect(getParams().semitones).toBe(12)
  })
})

describe('Volume', () => {
  it('runs with a typed gain whose field still has the focus', async () => {
    const { services } = await renderOptions('volume')
    const run = jest.spyOn(services.audioEngine, 'run')
    await typeText('Gain in dB', '−4,5')
    await press('Run')
    expect(run.mock.calls[0][0].params.gainDb).toBe(-4.5)
  })

  it('starts to measure the file when Loudness is chosen, without playing it', async () => {
    const { services } = await renderOptions('volume')
    const renderExcerpt = jest.spyOn(services.audioEngine, 'renderExcerpt')
    await press('Loudness', 'radio')
    expect(renderExcerpt.mock.lastCall[0].params.volumeMode).toBe('loudness')
    expect(services.audioPlayer.loadedUri).toBeNull()
  })

  it("gives the gain field iOS's keyboard with a minus key", async () => {
    await renderOptions('volume')
    expect(screen.getByLabelText('Gain in dB')).toHaveProp(
      'keyboardType',
      'numbers-and-punctuation',
    )
  })

  it('disables Run for a gain out of range', async () => {
    await renderOptions('volume')
    await typeText('Gain in dB', '45')
    expect(screen.getByText('Enter a gain from −30 to +30 dB.')).toBeOnTheScreen()
    expect(getRunButton()).toBeDisabled()
  })

  it('replaces invalid text when the slider moves', async () => {
    await renderOptions('volume')
    await typeText('Gain in dB', 'loud')
    await adjust('Gain', 'increment')
    expect(screen.getByLabelText('Gain in dB')).toHaveDisplayValue('+0.5')
  })

  it("warns when the gain exceeds the source's headroom", async () => {
    await renderOptions('volume')
    await typeText('Gain in dB', '1.5')
    expect(screen.queryByText(/limited/)).toBeNull()
    await typeText('Gain in dB', '2')
    expect(screen.getByText(/will be limited.*Up to \+1.5 dB stays clean/)).toBeOnTheScreen()
  })

  it("shows Normalize's target", async () => {
    await renderOptions('volume')
    await press('Normalize', 'radio')
    expect(screen.getByText('-0.1 dBFS peak, per file')).toBeOnTheScreen()
  })

  it('sets a loudness target', async () => {
    const { getParams } = await renderOptions('volume')
    await press('Loudness', 'radio')
    await press('Broadcast, −23 LUFS', 'radio')
    expect(getParams()).toMatchObject({ volumeMode: 'loudness', targetLufs: -23 })
  })
})

describe('Preview', () => {
  let services
  let renderExcerpt

  function expectLastExcerpt(params, range) {
    const [item, actualRange] = renderExcerpt.mock.lastCall
    expect([item.params, actualRange]).toMatchObject([params, range])
  }

  beforeEach(async () => {
    services = (await renderOptions('speed')).services
    renderExcerpt = jest.spyOn(services.audioEngine, 'renderExcerpt')
  })

  it('plays 15 s from the chosen position', async () => {
    await adjust('Preview from', 'increment')
    await press('Preview')
    expectLastExcerpt({ speed: 1 }, { startMs: 1000, endMs: 16_000 })
    expect(services.audioPlayer.status.state).toBe('playing')
  })

  it('is rendered again when a value changes', async () => {
    await press('Preview')
    await press('0.5x', 'radio')
    await waitFor(() => expectLastExcerpt({ speed: 0.5 }, { startMs: 0, endMs: 7500 }))
  })

  it('can be stopped while it is rendered', async () => {
    services.audioEngine.isSlow = true
    await press('Preview')
    expect(screen.getByRole('button', { name: 'Stop preview' })).toBeBusy()
    await press('Stop preview')
    await actAndFlush(services.audioEngine.resumeFullSpeed)
    expect(services.audioPlayer.loadedUri).toBeNull()
  })

  it('reports a failure', async () => {
    renderExcerpt.mockRejectedValue(new Error('render failed'))
    await press('Preview')
    expect(screen.getByText("This file couldn't be played.")).toBeOnTheScreen()
  })

  it('stops when the screen is left', async () => {
    await press('Preview')
    await press('Back')
    expect(services.audioPlayer.loadedUri).toBeNull()
  })
})
