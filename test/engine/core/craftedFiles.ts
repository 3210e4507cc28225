// Builds the kinds of file that ffmpeg cannot encode.
import { createRandom } from '@test/audio'

const AMR_VARIANTS = {
  narrowband: { signature: '#!AMR\n', speech: [7, 31], comfortNoise: [8, 5], noData: [15, 0] },
  wideband: { signature: '#!AMR-WB\n', speech: [2, 32], comfortNoise: [9, 5], noData: [15, 0] },
}

export type AmrFrameKind = 'speech' | 'comfortNoise' | 'noData'

/** One frame is 20 ms. The speech frames hold random parameters, which decode to noise. */
export function createAmrFile(variant: keyof typeof AMR_VARIANTS, kinds: AmrFrameKind[]): Buffer {
  const getRandom = createRandom(1)
  const frames = kinds.map(kind => {
    const [type, payloadByteCount] = AMR_VARIANTS[variant][kind]
    const payload = Array.from({ length: payloadByteCount }, () => (getRandom() + 1) * 128)
    const qualityBit = 0x04
    return Buffer.from([(type << 3) | qualityBit, ...payload])
  })
  return Buffer.concat([Buffer.from(AMR_VARIANTS[variant].signature), ...frames])
}

/**
 * Turns AAC-LC in ADTS into HE-AAC with implicit signaling: each frame gets an empty SBR element,
 * so it decodes at twice the sample rate that its header states.
 */
export function addSbrElements(adts: Buffer): Buffer {
  const lengthBitOffset = 30
  const lengthBitCount = 13
  const endElement = '111'
  // A fill element of 2 bytes, whose extension type is SBR data.
  const sbrElement = '110' + '0010' + '1101' + '0'.repeat(12)
  const frames: Buffer[] = []
  for (let offset = 0; offset < adts.length;) {
    const byteCount = (adts.readUInt32BE(offset + 3) >>> 13) & 0x1fff
    const bytes = [...adts.subarray(offset, offset + byteCount)]
    const bits = bytes.map(byte => byte.toString(2).padStart(8, '0')).join('')
    const extended = bits.slice(0, bits.lastIndexOf(endElement)) + sbrElement + endElement
    const newByteCount = Math.ceil(extended.length / 8)
    const frameBits =
      extended.slice(0, lengthBitOffset) +
      newByteCount.toString(2).padStart(lengthBitCount, '0') +
      extended.slice(lengthBitOffset + lengthBitCount).padEnd(8 * newByteCount - 43, '0')
    frames.push(Buffer.from(frameBits.match(/.{8}/g)!.map(byte => parseInt(byte, 2))))
    offset += byteCount
  }
  return Buffer.concat(frames)
}

function createBox(type: string, ...contents: Buffer[]): Buffer {
  const box = Buffer.concat([Buffer.from(`size${type}`), ...contents])
  box.writeUInt32BE(box.length)
  return box
}

/** Adds Apple's gapless tag to an M4A from ffmpeg, which ends with its `ilst` box. */
export function addGaplessTag(m4a: Buffer, delay: number, padding: number, length: number): Buffer {
  const fields = [0, delay, padding, length].map(value => value.toString(16).padStart(8, '0'))
  const tag = createBox(
    '----',
    createBox('mean', Buffer.alloc(4), Buffer.from('com.apple.iTunes')),
    createBox('name', Buffer.alloc(4), Buffer.from('iTunSMPB')),
    createBox('data', Buffer.from([0, 0, 0, 1, 0, 0, 0, 0]), Buffer.from(` ${fields.join(' ')}`)),
  )
  const tagged = Buffer.concat([m4a, tag])
  for (const type of ['moov', 'udta', 'meta', 'ilst']) {
    const sizeOffset = m4a.lastIndexOf(type) - 4
    tagged.writeUInt32BE(m4a.readUInt32BE(sizeOffset) + tag.length, sizeOffset)
  }
  return tagged
}

/** An ID3v2.3 tag. Each value is a frame's whole body. */
export function createId3v2Tag(frames: Record<string, Buffer>): Buffer {
  const body = Buffer.concat(
    Object.entries(frames).flatMap(([id, content]) => {
      const header = Buffer.from(id.padEnd(10, '\0'))
      header.writeUInt32BE(content.length, 4)
      return [header, content]
    }),
  )
  const size = [21, 14, 7, 0].map(shift => (body.length >> shift) & 0x7f)
  return Buffer.concat([Buffer.from('ID3\x03\0\0'), Buffer.from(size), body])
}

/** The body of an APIC frame. Picture type 3 is the front cover. */
export function createPictureFrame(mimeType: string, image: Buffer, pictureType = 3): Buffer {
  return Buffer.concat([Buffer.from(`\0${mimeType}\0`), Buffer.from([pictureType, 0]), image])
}

export function createRandomBytes(byteCount: number, seed = 1): Buffer {
  const getRandom = createRandom(seed)
  return Buffer.from(new Uint8Array(byteCount).map(() => (getRandom() + 1) * 128))
}
