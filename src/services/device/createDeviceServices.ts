import { createAudioEngine } from '@app/engine/createAudioEngine'
import { randomUUID } from 'expo-crypto'
import { NitroModules } from 'react-native-nitro-modules'
import type { Transcoder } from '../../../modules/audio-engine/src/Transcoder.nitro'
import { loadBackgroundJobModule } from '../../../modules/background-job'
import type { Services } from '../Services'
import { createDeviceAudioPlayer } from './createDeviceAudioPlayer'
import { createDeviceBackgroundJob } from './createDeviceBackgroundJob'
import { createDeviceFilePicker } from './createDeviceFilePicker'
import { createDeviceFileStore } from './createDeviceFileStore'
import { createDeviceHaptics } from './createDeviceHaptics'
import { createDeviceKeepAwake } from './createDeviceKeepAwake'
import { createDeviceKeyValueStore } from './createDeviceKeyValueStore'
import { createDeviceShareReceiver } from './createDeviceShareReceiver'
import { createDeviceShareSheet } from './createDeviceShareSheet'

/** Call it once per process and keep the result: a collected Transcoder cancels its operations. */
export function createDeviceServices(): Services {
  return {
    audioEngine: createAudioEngine(NitroModules.createHybridObject<Transcoder>('Transcoder')),
    audioPlayer: createDeviceAudioPlayer(),
    backgroundJob: createDeviceBackgroundJob(loadBackgroundJobModule()),
    filePicker: createDeviceFilePicker(),
    fileStore: createDeviceFileStore(),
    haptics: createDeviceHaptics(),
    keepAwake: createDeviceKeepAwake(),
    keyValueStore: createDeviceKeyValueStore(),
    shareReceiver: createDeviceShareReceiver(),
    shareSheet: createDeviceShareSheet(),
    generateUuid: randomUUID,
  }
}
