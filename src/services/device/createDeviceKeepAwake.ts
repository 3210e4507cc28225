import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import type { KeepAwake } from '../Services'

/** The screen stays on while any tag is active, so this one affects no other caller. */
const KEEP_AWAKE_TAG = 'job'

export function createDeviceKeepAwake(): KeepAwake {
  return {
    async activate() {
      // On Android the tag can outlive its activity, and activating it again would then do nothing.
      await deactivateKeepAwake(KEEP_AWAKE_TAG)
      await activateKeepAwakeAsync(KEEP_AWAKE_TAG)
    },
    deactivate: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
  }
}
