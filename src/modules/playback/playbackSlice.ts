import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

/** `preparing` covers rendering a playable copy and loading the player. */
export type PlaybackStatus = 'idle' | 'preparing' | 'playing' | 'paused' | 'ended'

export interface PlaybackState {
  /** What is loaded: an output's id, or the key given to `playExcerpt`. */
  key: string | null
  status: PlaybackStatus
  /** From the start of the output or the excerpt. */
  positionMs: number
  /** From 0 to 1 while a playable copy is rendered, else null. */
  renderProgress: number | null
}

const initialState: PlaybackState = {
  key: null,
  status: 'idle',
  positionMs: 0,
  renderProgress: null,
}

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    updatePlayback(playback, { payload: changes }: PayloadAction<Partial<PlaybackState>>) {
      Object.assign(playback, changes)
    },
    resetPlayback: () => initialState,
  },
  // Each selector returns a constant for any other key, so that only one row re-renders.
  selectors: {
    selectPlaybackStatus: (playback, key: string): PlaybackStatus =>
      playback.key === key ? playback.status : 'idle',
    selectPlaybackPositionMs: (playback, key: string) =>
      playback.key === key ? playback.positionMs : 0,
    selectRenderProgress: (playback, key: string) =>
      playback.key === key ? playback.renderProgress : null,
  },
})

export const { updatePlayback, resetPlayback } = playbackSlice.actions
export const { selectPlaybackStatus, selectPlaybackPositionMs, selectRenderProgress } =
  playbackSlice.selectors
