import type { OutputFormat } from '@app/lib/models'
import type { PlayerStatus } from '@app/services/AudioPlayer'

export function createFakeAudioPlayer() {
  let statusListener: ((status: PlayerStatus) => void) | null = null
  const player = {
    unsupportedFormats: [] as OutputFormat[],
    loadedUri: null as string | null,
    status: { state: 'paused', positionMs: 0 } as PlayerStatus,
    /** Reports a change as the system player would. */
    emitStatus(changes: Partial<PlayerStatus>) {
      player.status = { ...player.status, ...changes }
      statusListener?.(player.status)
    },

    supportsFormat: (format: OutputFormat): boolean => !player.unsupportedFormats.includes(format),
    async playFile(uri: string, startMs: number, onStatus: (status: PlayerStatus) => void) {
      player.loadedUri = uri
      statusListener = onStatus
      player.emitStatus({ state: 'playing', positionMs: startMs })
    },
    pause: async (): Promise<void> => player.emitStatus({ state: 'paused' }),
    resume: async (): Promise<void> => player.emitStatus({ state: 'playing' }),
    seekTo: async (positionMs: number): Promise<void> => player.emitStatus({ positionMs }),
    async stop() {
      player.loadedUri = null
      statusListener = null
    },
  }
  return player
}
