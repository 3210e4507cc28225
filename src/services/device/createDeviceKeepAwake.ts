import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import type { KeepAwake } from '../Services'

/** The screen stays on while any tag is active, so this one affects no other caller. */
const KEEP_AWAKE_TAG = 'job'

export function createDeviceKeepAwake(): KeepAwake {
  return {
    async activate() {
      // On Android the tag can outlive its activity, and activating it again would then do nothing.
      // Native calls run in order. Both are queued at once, so a later deactivate() runs after them.
      await Promise.all([
        deactivateKeepAwake(KEEP_AWAKE_TAG),
        activateKeepAwakeAsync(KEEP_AWAKE_TAG),
      ])
    },
    deactivate: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
  }
}
