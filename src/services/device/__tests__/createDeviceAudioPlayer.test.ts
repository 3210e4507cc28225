import { OUTPUT_FORMATS } from '@app/lib/models'
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { createDeviceAudioPlayer } from '../createDeviceAudioPlayer'
import { flushPromises, setPlatform } from './helpers'

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }))

let player
let nativePlayer
let statuses

function createFakeNativePlayer() {
  const listeners = new Set()
  return {
    isLoaded: false,
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
    remove: jest.fn(),
    release: jest.fn(),
    addListener(_, listener) {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
    emitStatus(status) {
      this.isLoaded ||= Boolean(status.isLoaded)
      const defaults = { currentTime: 0, playing: false, timeControlStatus: 'paused', error: null }
      listeners.forEach(listener => listener({ ...defaults, ...status }))
    },
  }
}

/** `result` is wrapped so that the caller can await this function while the file still loads. */
async function startLoading(startMs = 0) {
  const result = player.playFile('file:///a.mp3', startMs, status => statuses.push(status))
  await flushPromises()
  return { result }
}

async function finishLoading({ result }) {
  nativePlayer.emitStatus({ isLoaded: true })
  await result
}

async function startPlaying() {
  await finishLoading(await startLoading())
  nativePlayer.emitStatus({ playing: true, currentTime: 1 })
  statuses.length = 0
}

beforeEach(() => {
  jest.restoreAllMocks()
  jest.clearAllMocks()
  createAudioPlayer.mockImplementation(() => (nativePlayer = createFakeNativePlayer()))
  player = createDeviceAudioPlayer()
  statuses = []
})

test.each([
  ['ios', 26, ['mp3', 'm4a', 'aac', 'wav', 'flac', 'aiff', 'caf']],
  ['android', 27, ['mp3', 'm4a', 'ogg', 'wav', 'flac']],
  ['android', 26, ['mp3', 'm4a', 'ogg', 'wav']],
])('%s %i supports %j', (os, version, expectedFormats) => {
  setPlatform(os, version)
  expect(OUTPUT_FORMATS.filter(player.supportsFormat)).toEqual(expectedFormats)
})

describe('while a file loads', () => {
  test('the audio mode allows playback in silent mode and pauses other apps', async () => {
    await startLoading()
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true, interruptionMode: 'doNotMix' }),
    )
  })

  test('the audio mode keeps expo-audio from resuming on a return to the foreground', async () => {
    await startLoading()
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ shouldPlayInBackground: true }),
    )
  })

  test("the player keeps iOS's audio session active for the next file", async () => {
    await startLoading()
    expect(createAudioPlayer).toHaveBeenCalledWith(
      { uri: 'file:///a.mp3' },
      expect.objectContaining({ keepAudioSessionActive: true }),
    )
  })

  test('the player neither seeks nor plays', async () => {
    await startLoading(1500)
    expect(nativePlayer.seekTo).not.toHaveBeenCalled()
    expect(nativePlayer.play).not.toHaveBeenCalled()
  })

  test('stop resolves playFile, and the file never plays', async () => {
    const loading = await startLoading()
    await player.stop()
    await finishLoading(loading)
    expect(nativePlayer.play).not.toHaveBeenCalled()
  })

  test('pause keeps the file from playing once it has loaded', async () => {
    const loading = await startLoading()
    await player.pause()
    await finishLoading(loading)
    expect(nativePlayer.play).not.toHaveBeenCalled()
  })

  test('seekTo replaces the start position', async () => {
    const loading = await startLoading(1500)
    await player.seekTo(4000)
    await finishLoading(loading)
    expect(nativePlayer.seekTo.mock.calls).toEqual([[4, 0, 0]])
  })

  test('an error resolves playFile and reports "failed"', async () => {
    const { result } = await startLoading()
    nativePlayer.emitStatus({ error: 'Source error' })
    await result
    expect(statuses).toEqual([{ state: 'failed', positionMs: 0 }])
  })
})

describe('once a file has loaded', () => {
  test('the player seeks to startMs with no tolerance, and plays', async () => {
    await finishLoading(await startLoading(1500))
    expect(nativePlayer.seekTo).toHaveBeenCalledWith(1.5, 0, 0)
    expect(nativePlayer.play).toHaveBeenCalledTimes(1)
  })

  test('the delay before the first sample is not reported as a pause', async () => {
    await finishLoading(await startLoading(1500))
    nativePlayer.emitStatus({ playing: false, currentTime: 1.5 })
    expect(statuses).toEqual([{ state: 'playing', positionMs: 1500 }])
  })
})

describe('during playback', () => {
  beforeEach(startPlaying)

  test.each([
    ['progress', { playing: true }, 'playing'],
    ['buffering', { timeControlStatus: 'waitingToPlayAtSpecifiedRate' }, 'playing'],
    ['an interruption', { playing: false }, 'paused'],
    ['the end of the file', { didJustFinish: true }, 'ended'],
  ])('%s is reported with its position', (_, nativeStatus, state) => {
    nativePlayer.emitStatus({ ...nativeStatus, currentTime: 2.5 })
    expect(statuses).toEqual([{ state, positionMs: 2500 }])
  })

  test('no "paused" follows "ended"', () => {
    nativePlayer.emitStatus({ didJustFinish: true })
    nativePlayer.emitStatus({ playing: false })
    expect(statuses).toMatchObject([{ state: 'ended' }])
  })

  test('pause pauses the native player and reports it', async () => {
    await player.pause()
    expect(nativePlayer.pause).toHaveBeenCalled()
    expect(statuses).toEqual([{ state: 'paused', positionMs: 1000 }])
  })

  test('resume plays again after a seek back from the end', async () => {
    nativePlayer.emitStatus({ didJustFinish: true })
    await player.seekTo(0)
    await player.resume()
    expect(statuses.at(-1)).toEqual({ state: 'playing', positionMs: 0 })
  })

  test('stop releases the native player', async () => {
    await player.stop()
    expect(nativePlayer.release).toHaveBeenCalledTimes(1)
  })

  test('no status follows stop', async () => {
    await player.stop()
    nativePlayer.emitStatus({ playing: false })
    expect(statuses).toEqual([])
  })

  test('playFile releases the previous file', async () => {
    const previousPlayer = nativePlayer
    await startLoading()
    expect(previousPlayer.release).toHaveBeenCalledTimes(1)
  })
})
