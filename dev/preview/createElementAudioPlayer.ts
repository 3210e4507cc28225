import { MIME_TYPES } from '@app/lib/formats'
import type { AudioPlayer, PlayerStatus } from '@app/services/AudioPlayer'
import type { ServerClient } from './createServerClient'

const STATUS_INTERVAL_MS = 100

function getPlayerState(element: HTMLAudioElement): PlayerStatus['state'] {
  if (element.error) return 'failed'
  if (element.ended) return 'ended'
  return element.paused ? 'paused' : 'playing'
}

export function createElementAudioPlayer(server: ServerClient): AudioPlayer {
  const element = document.body.appendChild(new Audio())
  // Sends the Origin header that the server requires.
  element.crossOrigin = 'anonymous'
  let statusListener: ((status: PlayerStatus) => void) | null = null

  function reportStatus(): void {
    statusListener?.({ state: getPlayerState(element), positionMs: element.currentTime * 1000 })
  }

  async function startPlayback(): Promise<void> {
    try {
      await element.play()
    } catch (error) {
      const wasSuperseded = error instanceof DOMException && error.name === 'AbortError'
      if (!wasSuperseded) throw error
    }
  }

  for (const type of ['playing', 'pause', 'error']) element.addEventListener(type, reportStatus)
  setInterval(() => {
    if (getPlayerState(element) === 'playing') reportStatus()
  }, STATUS_INTERVAL_MS)

  return {
    // ADTS has no index, so a browser seeks in it by estimate.
    supportsFormat: format => format !== 'aac' && element.canPlayType(MIME_TYPES[format]) !== '',
    playFile(uri, startMs, onStatus) {
      statusListener = onStatus
      element.src = server.getContentUrl(uri)
      element.currentTime = startMs / 1000
      return startPlayback()
    },
    pause: async () => element.pause(),
    resume: startPlayback,
    async seekTo(positionMs) {
      element.currentTime = positionMs / 1000
    },
    async stop() {
      statusListener = null
      element.removeAttribute('src')
      element.load()
    },
  }
}
