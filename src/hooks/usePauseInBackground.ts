import { pausePlayback } from '@app/modules/playback/playbackThunks'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useAppDispatch } from './useAppStore'

export function usePauseInBackground(): void {
  const dispatch = useAppDispatch()
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') void dispatch(pausePlayback())
    })
    return () => subscription.remove()
  }, [dispatch])
}
