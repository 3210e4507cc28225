import { createAudioPlayer, type AudioStatus, type AudioPlayer as NativePlayer } from 'expo-audio'
import type { PlayerStatus } from '../AudioPlayer'

const PLAYER_OPTIONS = {
  updateInterval: 100,
  // Otherwise iOS's audio session is deactivated 100 ms after each pause or end, which can stop the
  // next file as it starts, and resumes another app's music between two excerpts.
  keepAudioSessionActive: true,
}

/**
 * expo-audio also reports "not playing" while a file loads, between `play()` and the first sample
 * (`starting`), and after the end. Only in the `active` phase does that status mean a pause.
 */
type Phase = 'loading' | 'starting' | 'active' | 'ended' | 'closed'

/** One file in its own native player, so that no status of an earlier file is mistaken for it. */
export class FilePlayback {
  private readonly player: NativePlayer
  private readonly subscription: { remove(): void }
  private readonly onStatus: (status: PlayerStatus) => void
  private phase: Phase = 'loading'
  private positionMs: number
  private shouldPlayWhenLoaded = true
  private isReleased = false
  private onLoadSettled: (() => void) | null = null

  constructor(uri: string, startMs: number, onStatus: (status: PlayerStatus) => void) {
    this.positionMs = startMs
    this.onStatus = onStatus
    this.player = createAudioPlayer({ uri }, PLAYER_OPTIONS)
    this.subscription = this.player.addListener('playbackStatusUpdate', status =>
      this.handleStatus(status),
    )
  }

  /** Waits for the file to load, since iOS cannot seek before that, then seeks and plays. */
  async start(): Promise<void> {
    if (this.isLoading() && !this.player.isLoaded) {
      await new Promise<void>(resolve => (this.onLoadSettled = resolve))
    }
    // seekTo() can change positionMs while a seek is in progress.
    let playerPositionMs = 0
    while (this.isLoading() && playerPositionMs !== this.positionMs) {
      playerPositionMs = this.positionMs
      await this.seekExactly(playerPositionMs)
    }
    if (!this.isLoading()) return
    this.phase = 'active'
    if (this.shouldPlayWhenLoaded) this.resume()
  }

  pause(): void {
    if (this.phase === 'closed' || this.phase === 'ended') return
    if (this.isLoading()) {
      this.shouldPlayWhenLoaded = false
    } else {
      this.player.pause()
      this.phase = 'active'
    }
    this.emitStatus('paused')
  }

  resume(): void {
    if (this.phase === 'closed' || this.phase === 'ended') return
    if (this.isLoading()) {
      this.shouldPlayWhenLoaded = true
    } else {
      this.player.play()
      this.phase = 'starting'
    }
    this.emitStatus('playing')
  }

  async seekTo(positionMs: number): Promise<void> {
    this.positionMs = positionMs
    if (this.phase === 'closed' || this.isLoading()) return
    if (this.phase === 'ended') {
      // Android would start playing again after the seek.
      this.player.pause()
      this.phase = 'active'
    }
    await this.seekExactly(positionMs)
  }

  /** On Android, pausing returns the audio focus to other apps, which `release` alone does not. */
  stop(): void {
    if (!this.isReleased) this.player.pause()
    this.release()
  }

  release(): void {
    if (this.isReleased) return
    this.isReleased = true
    this.close()
    this.player.remove()
    this.player.release()
  }

  private close(): void {
    this.phase = 'closed'
    this.subscription.remove()
    this.onLoadSettled?.()
  }

  private isLoading(): boolean {
    return this.phase === 'loading'
  }

  /** iOS's default tolerance is unlimited. */
  private seekExactly(positionMs: number): Promise<void> {
    return this.player.seekTo(positionMs / 1000, 0, 0)
  }

  private handleStatus(status: AudioStatus): void {
    if (status.error) {
      this.close()
      this.emitStatus('failed')
    } else if (this.isLoading()) {
      if (status.isLoaded) this.onLoadSettled?.()
    } else if (this.phase !== 'ended') {
      this.handlePlaybackStatus(status)
    }
  }

  private handlePlaybackStatus(status: AudioStatus): void {
    this.positionMs = Math.round(status.currentTime * 1000)
    if (status.didJustFinish) {
      this.phase = 'ended'
      this.emitStatus('ended')
    } else if (status.playing || status.timeControlStatus === 'waitingToPlayAtSpecifiedRate') {
      this.phase = 'active'
      this.emitStatus('playing')
    } else if (this.phase === 'active') {
      this.emitStatus('paused')
    }
  }

  private emitStatus(state: PlayerStatus['state']): void {
    this.onStatus({ state, positionMs: this.positionMs })
  }
}
