import type { Transcoder } from '../../modules/audio-engine/src/Transcoder.nitro'

export type * from '../../modules/audio-engine/src/types'

/** The C++ core's operations, without the Nitro object that carries them on a phone. */
export type NativeTranscoder = Pick<Transcoder, 'probe' | 'analyze' | 'transcode' | 'cancel'>
