import type { TranscodePlan } from '@app/engine/NativeTranscoder'
import { createHostTranscoder } from '@dev/engine/createHostTranscoder'
import { getExecutablePath } from '@dev/engine/hostPaths'
import { createNoise, writeAudioFile } from '@test/audio'
import { existsSync, statSync, symlinkSync } from 'node:fs'
import { createInput, setUpTranscoder } from './setUpTranscoder'

const { transcoder, createOperationId, getPath, probe, createPlan, transcode } = setUpTranscoder()

const noisePath = getPath('noise.wav')
beforeAll(() => {
  writeAudioFile(noisePath, createNoise({ durationMs: 3000 }))
})

const OUTPUTS = {
  mp3: { codec: 'libmp3lame', sampleFormat: 'fltp' },
  ipod: { codec: 'aac', sampleFormat: 'fltp', options: { aac_coder: 'fast' } },
  adts: { codec: 'aac', sampleFormat: 'fltp', options: { aac_coder: 'fast' } },
  ogg: { codec: 'libvorbis', sampleFormat: 'fltp' },
  flac: { codec: 'flac' },
  wav: {},
  aiff: { codec: 'pcm_s16be' },
  caf: {},
}
const MUXER_NAMES = Object.keys(OUTPUTS) as (keyof typeof OUTPUTS)[]

async function createPlanFor(muxer: keyof typeof OUTPUTS, endMs?: number): Promise<TranscodePlan> {
  const plan = await createPlan(noisePath, { endMs })
  return { ...plan, muxer, encoder: { ...plan.encoder, ...OUTPUTS[muxer] } }
}

/** Pads the input to 100 hours, so that only a cancellation ends it. */
async function createEndlessPlan(muxer: keyof typeof OUTPUTS = 'flac'): Promise<TranscodePlan> {
  const frameCount = 100 * 3600 * 44100
  return { ...(await createPlanFor(muxer)), outputFrameCount: frameCount }
}

describe('cancel', () => {
  it.each(['flac', 'mp3'] as const)('stops a %s transcode and deletes its output', async muxer => {
    const plan = await createEndlessPlan(muxer)
    const id = createOperationId()

    const result = transcoder.transcode(id, plan, () => transcoder.cancel(id))

    await expect(result).rejects.toThrow('[cancelled]')
    expect(existsSync(plan.outputPath)).toBe(false)
  })

  it('stops a transcode that has only just been requested', async () => {
    const plan = await createEndlessPlan()
    const id = createOperationId()

    const result = transcoder.transcode(id, plan, () => {})
    transcoder.cancel(id)

    await expect(result).rejects.toThrow('[cancelled]')
  })

  it.each([false, true])('stops an analysis (loudness: %s)', async measuresLoudness => {
    const input = createInput(noisePath, { filterDescription: 'apad' })
    const request = { input, expectedDurationMs: 1000, bucketCount: 1, measuresLoudness }
    const id = createOperationId()

    const result = transcoder.analyze(id, request, () => transcoder.cancel(id))

    await expect(result).rejects.toThrow('[cancelled]')
  })

  it('leaves the other operations running', async () => {
    const id = createOperationId()
    const cancelled = transcoder.transcode(id, await createEndlessPlan(), () => {})
    const other = transcode(await createPlanFor('mp3'))

    transcoder.cancel(id)

    await expect(cancelled).rejects.toThrow('[cancelled]')
    expect((await other).outputDurationMs).toBe(3000)
  })

  it('ignores an unknown id', async () => {
    transcoder.cancel(-1)

    expect((await probe(noisePath)).container).toBe('wav')
  })
})

it('a plan with an unknown filter fails as internal and leaves no output', async () => {
  const plan = { ...(await createPlanFor('wav')), outputFilterDescription: 'unknown' }

  await expect(transcode(plan)).rejects.toThrow('[internal]')
  expect(existsSync(plan.outputPath)).toBe(false)
})

it('a missing output directory is an I/O error, not a missing source', async () => {
  const plan = { ...(await createPlanFor('wav')), outputPath: getPath('missing/output.wav') }

  await expect(transcode(plan)).rejects.toThrow('[io]')
})

// Every write to /dev/full fails with ENOSPC. macOS has no such device.
const itWithFullDevice = existsSync('/dev/full') ? it : it.skip

itWithFullDevice.each(MUXER_NAMES)('a full disk fails the %s muxer with no_space', async muxer => {
  const plan = await createPlanFor(muxer, 200)
  symlinkSync('/dev/full', plan.outputPath)

  await expect(transcode(plan)).rejects.toThrow('[no_space]')
  expect(existsSync(plan.outputPath)).toBe(false)
})

it.each(MUXER_NAMES)('a failed write of its last bytes fails the %s muxer', async muxer => {
  const plan = await createPlanFor(muxer, 500)
  await transcode(plan)
  const blockCount = Math.floor((statSync(plan.outputPath).size - 1) / 512)
  const script = `trap '' XFSZ; ulimit -f ${blockCount}; exec "$0"`
  const limitedTranscoder = createHostTranscoder('sh', ['-c', script, getExecutablePath()])

  await expect(limitedTranscoder.transcode(1, plan, () => {})).rejects.toThrow('[io]')

  await limitedTranscoder.close()
  expect(existsSync(plan.outputPath)).toBe(false)
})

describe('the host executable', () => {
  it('cancels its operations when it is closed', async () => {
    const host = createHostTranscoder()
    const result = host.transcode(1, await createEndlessPlan(), () => {})

    await Promise.all([expect(result).rejects.toThrow('[cancelled]'), host.close()])
  })

  it('rejects its operations when it dies', async () => {
    const host = createHostTranscoder()
    const kill = () => process.kill(host.processId!, 'SIGKILL')

    await expect(host.transcode(1, await createEndlessPlan(), kill)).rejects.toThrow('SIGKILL')
  })

  it('rejects an operation when it cannot start', async () => {
    await expect(createHostTranscoder(getPath('missing')).probe(1, '')).rejects.toThrow('ENOENT')
  })
})
