import { VIDEO_WITHOUT_AUDIO } from '@test/fakes/createFakeAudioEngine'
import { actAndFlush, press } from '@test/ui/renderApp'
import { fireEvent, screen } from '@testing-library/react-native'
import { adjust, createMedia, getRunButton, renderOptions, UNREADABLE_FILE } from './renderOptions'

// The test double lacks functions that Merge's sortable list calls, so the real library runs.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated')
  // Jest has no native scroll view whose offset could be observed.
  const useScrollViewOffset = () => reanimated.useSharedValue(0)
  return { ...reanimated, __esModule: true, useScrollViewOffset }
})

const HOUR_MS = 3_600_000
const AAC_VIDEO = createMedia('mp4', { kind: 'video', format: null }, 'aac')

describe('Convert', () => {
  it('starts on MP3 at High', async () => {
    await renderOptions('convert')
    expect(screen.getByRole('radio', { name: 'MP3' })).toBeChecked()
    expect(screen.getByRole('radio', { name: 'High, 192 kbps' })).toBeChecked()
  })

  it('shows the presets for lossy formats only', async () => {
    await renderOptions('convert')
    await press('FLAC', 'radio')
    expect(screen.queryByText('Quality')).toBeNull()
    await press('OGG', 'radio')
    expect(screen.getByText('Quality')).toBeOnTheScreen()
  })

  it('updates the estimate with the preset', async () => {
    await renderOptions('convert')
    await press('Max, 320 kbps', 'radio')
    expect(screen.getByText('Estimated size: 1.2 MB')).toBeOnTheScreen()
  })

  it('says that an unreadable file will fail', async () => {
    await renderOptions('convert', { 'song.wav': {}, 'notes.mp3': UNREADABLE_FILE })
    expect(screen.getByText('1 file has no readable audio and will fail.')).toBeOnTheScreen()
  })

  it('blocks an AIFF of more than 2 GiB', async () => {
    await renderOptions('convert', { 'talk.wav': { media: { durationMs: 4 * HOUR_MS } } })
    await press('AIFF', 'radio')
    expect(screen.getByText('Too long for AIFF. Choose CAF, WAV or FLAC.')).toBeOnTheScreen()
    expect(getRunButton()).toBeDisabled()
  })

  it('opens Progress on Run', async () => {
    await renderOptions('convert')
    await press('Run')
    expect(screen.getByRole('button', { name: 'View outputs' })).toBeOnTheScreen()
  })
})

describe('low storage', () => {
  const SHORTAGE = 'Not enough storage — free up 2 MB.'
  let getFreeBytes

  beforeEach(async () => {
    const { services } = await renderOptions('convert')
    getFreeBytes = jest.spyOn(services.fileStore, 'getFreeBytes').mockResolvedValue(0)
    await press('Run')
  })

  it('shows the shortage until a setting changes', async () => {
    expect(screen.getByText(SHORTAGE)).toBeOnTheScreen()
    await press('M4A', 'radio')
    expect(screen.queryByText(SHORTAGE)).toBeNull()
  })

  it('runs once space is free', async () => {
    getFreeBytes.mockRestore()
    await press('Run')
    expect(screen.getByRole('button', { name: 'View outputs' })).toBeOnTheScreen()
  })
})

describe('Extract', () => {
  it('replaces the presets with Original quality for AAC tracks in M4A', async () => {
    const { getParams } = await renderOptions('extract', { 'clip.mp4': AAC_VIDEO })
    await press('M4A', 'radio')
    await fireEvent(screen.getByRole('switch', { name: 'Original quality' }), 'valueChange', true)
    await actAndFlush()
    expect(getParams().streamCopy).toBe(true)
    expect(screen.queryByText('Quality')).toBeNull()
  })

  it('does not offer Original quality when a track is not AAC', async () => {
    const amrVideo = createMedia('3gp', { kind: 'video', format: null }, 'amr_nb')
    await renderOptions('extract', { 'clip.mp4': AAC_VIDEO, 'old.3gp': amrVideo })
    await press('M4A', 'radio')
    expect(screen.queryByText('Original quality')).toBeNull()
  })

  it('lets a video without audio run', async () => {
    await renderOptions('extract', { 'silent.mov': { media: VIDEO_WITHOUT_AUDIO } })
    expect(getRunButton()).toBeEnabled()
  })
})

describe('Merge', () => {
  it('totals the readable files, and says that the other is left out', async () => {
    await renderOptions('merge', { 'a.wav': {}, 'notes.mp3': UNREADABLE_FILE, 'b.wav': {} })
    expect(screen.getByText('Total 1:00')).toBeOnTheScreen()
    expect(screen.getByText('1 file has no readable audio and will be left out.')).toBeOnTheScreen()
  })

  it.each([
    ['b', 'increment', ['b.wav', 'a.wav', 'c.wav']],
    ['b', 'decrement', ['a.wav', 'c.wav', 'b.wav']],
    ['a', 'increment', ['a.wav', 'b.wav', 'c.wav']],
  ])('after a screen reader gives row %s an %s, merges %j', async (name, action, expectedNames) => {
    const { services } = await renderOptions('merge', { 'a.wav': {}, 'b.wav': {}, 'c.wav': {} })
    const run = jest.spyOn(services.audioEngine, 'run')
    await adjust(`Reorder ${name}`, action)
    await press('Run')
    expect(run.mock.calls[0][0].sources.map(source => source.originalName)).toEqual(expectedNames)
  })

  it('blocks more than 10 hours', async () => {
    const longFile = { media: { durationMs: 6 * HOUR_MS } }
    await renderOptions('merge', { 'a.wav': longFile, 'b.wav': longFile })
    expect(screen.getByText(/limited to 10 hours/)).toBeOnTheScreen()
    expect(getRunButton()).toBeDisabled()
  })
})

describe('Compress', () => {
  it('starts on Music at Medium', async () => {
    await renderOptions('compress')
    expect(screen.getByRole('radio', { name: 'Music, Stereo' })).toBeChecked()
    expect(screen.getByRole('radio', { name: 'Medium, 96 kbps' })).toBeChecked()
  })

  it('explains the levels', async () => {
    await renderOptions('compress')
    expect(
      screen.getByLabelText('Low is the smallest file, High the best sound.'),
    ).toBeOnTheScreen()
  })

  it('estimates each file and the total', async () => {
    await renderOptions('compress', {
      'a.wav': { sizeBytes: 10_000_000, media: { durationMs: 60_000 } },
      'b.wav': { sizeBytes: 1_000_000, media: { durationMs: 30_000 } },
    })
    await press('Speech, Mono', 'radio')
    expect(screen.getByText('Estimated size: 0.37 MB (−96%)')).toBeOnTheScreen()
    expect(screen.getByText('Estimated size: 0.18 MB (−82%)')).toBeOnTheScreen()
    expect(screen.getByText('Estimated size: 0.55 MB (−95%)')).toBeOnTheScreen()
  })

  it('warns while the estimate is not smaller than the source', async () => {
    await renderOptions('compress', { 'small.wav': { sizeBytes: 300_000 } })
    expect(screen.getByText('Output may not be smaller.')).toBeOnTheScreen()
    await press('Low, 64 kbps', 'radio')
    expect(screen.queryByText('Output may not be smaller.')).toBeNull()
  })
})

describe('the format sheet', () => {
  it("changes the source's format", async () => {
    const { getParams } = await renderOptions('pitch', { 'song.mp3': createMedia('mp3') })
    await press('Format, MP3 · High')
    await press('FLAC', 'radio')
    expect(getParams()).toMatchObject({ outputFormat: 'flac', keepsSourceFormat: false })
  })

  it("returns to each file's own format", async () => {
    const { getParams } = await renderOptions('pitch', { 'a.wav': {}, 'b.mp3': createMedia('mp3') })
    await press('Format, Same as each file · High')
    await press('FLAC', 'radio')
    await fireEvent(screen.getByRole('switch', { name: 'Same as each file' }), 'valueChange', true)
    expect(getParams().keepsSourceFormat).toBe(true)
  })
})
