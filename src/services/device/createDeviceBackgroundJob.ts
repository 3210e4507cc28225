import { AppState } from 'react-native'
import type { BackgroundJobModule } from '../../../modules/background-job'
import type { BackgroundJob, BackgroundListeners } from '../BackgroundJob'

/** Android drops a notification's updates above 5 per second. */
const MIN_UPDATE_INTERVAL_MS = 500

export function createDeviceBackgroundJob(nativeModule: BackgroundJobModule): BackgroundJob {
  let listeners: BackgroundListeners | null = null
  let lastUpdateAtMs = -Infinity

  nativeModule.addListener('onCancel', () => listeners?.onCancel())
  nativeModule.addListener('onExpire', () => listeners?.onExpire())

  return {
    start(status, newListeners) {
      listeners = newListeners
      lastUpdateAtMs = -Infinity
      return nativeModule.start(status)
    },

    async update(status) {
      const nowMs = performance.now()
      if (!listeners || nowMs - lastUpdateAtMs < MIN_UPDATE_INTERVAL_MS) return
      lastUpdateAtMs = nowMs
      await nativeModule.update(status)
    },

    finish(summary) {
      listeners = null
      return nativeModule.finish(AppState.currentState === 'background' ? summary : null)
    },
  }
}
