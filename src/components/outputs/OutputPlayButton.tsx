import { useAppDispatch, useAppSelector } from '@app/hooks/useAppStore'
import type { OutputFile } from '@app/lib/models'
import { selectPlaybackStatus } from '@app/modules/playback/playbackSlice'
import { toggleOutput } from '@app/modules/playback/playbackThunks'
import type { ReactElement } from 'react'
import { PlayButton } from '../PlayButton'
import { getOutputTitle } from './outputLabels'

const BUTTON_STATES = {
  idle: 'idle',
  preparing: 'loading',
  playing: 'playing',
  paused: 'idle',
  ended: 'idle',
} as const

export function OutputPlayButton({ output }: { output: OutputFile }): ReactElement {
  const dispatch = useAppDispatch()
  const status = useAppSelector(state => selectPlaybackStatus(state, output.id))
  return (
    <PlayButton
      state={BUTTON_STATES[status]}
      subject={getOutputTitle(output)}
      onPress={() => void dispatch(toggleOutput(output.id))}
    />
  )
}
