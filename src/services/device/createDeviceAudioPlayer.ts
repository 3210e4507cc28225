import type { OutputFormat } from '@app/lib/models'
import { setAudioModeAsync } from 'expo-audio'
import { Platform } from 'react-native'
import type { AudioPlayer } from '../AudioPlayer'
import { FilePlayback } from './FilePlayback'

const FIRST_ANDROID_API_WITH_FLAC = 27

function supportsFormat(format: OutputFormat): boolean {
  if (Platform.OS !== 'android') return format !== 'ogg'
  if (format === 'flac') return Platform.Version >= FIRST_ANDROID_API_WITH_FLAC
  // Android plays raw AAC but cannot seek in it.
  return format !== 'aac' && format !== 'aiff' && format !== 'caf'
}

export function createDeviceAudioPlayer(): AudioPlayer {
  let playback: FilePlayback | null = null
  let isAudioModeSet = false

  async function setAudioModeOnce(): Promise<void> {
    if (isAudioModeSet) return
    await setAudioModeAsync({
      playsInSilentMode: true,
      // usePauseInBackground pauses instead. With `false`, expo-audio starts a paused file again
      // when the app returns to the foreground, even after headphones were unplugged.
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    })
    isAudioModeSet = true
  }

  return {
    supportsFormat,

    async playFile(uri, startMs, onStatus) {
      playback?.release()
      const newPlayback = new FilePlayback(uri, startMs, onStatus)
      playback = newPlayback
      await setAudioModeOnce()
      await newPlayback.start()
    },

    pause: async () => playback?.pause(),
    resume: async () => playback?.resume(),
    seekTo: async positionMs => playback?.seekTo(positionMs),

    async stop() {
      playback?.stop()
      playback = null
    },
  }
}
