import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'

/** Calls `onLeave` when navigation removes the screen, but not when the whole UI unmounts. */
export function useOnLeave(onLeave: () => void): void {
  const navigation = useNavigation()
  const handleLeave = useEffectEvent(onLeave)
  useEffect(() => navigation.addListener('beforeRemove', () => handleLeave()), [navigation])
}
