import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics'
import { Platform } from 'react-native'
import type { Haptics } from '../Services'

function ignoreError(): void {}

export function createDeviceHaptics(): Haptics {
  return {
    playSnap() {
      // On Android, selectionAsync runs the vibration motor, which is too coarse for a drag.
      const feedback =
        Platform.OS === 'android'
          ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
          : selectionAsync()
      return feedback.catch(ignoreError)
    },
    playCompletion: () => notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
  }
}
