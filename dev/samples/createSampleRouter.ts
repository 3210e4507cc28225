import type { SampleDescription } from '@dev/server/protocol'
import express, { type Router } from 'express'
import { execFile } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, rename } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import { SAMPLE_RATE_HZ, synthesizeMusic, synthesizeSpeech } from './synthesis'

interface Sample extends SampleDescription {
  synthesize: () => Float32Array
  /** The ffmpeg arguments between the synthesized input and the output path. */
  ffmpegArguments: string
}

const SAMPLES: Sample[] = [
  {
    name: 'Harbor Lights.mp3',
    description: 'Music, 1:36',
    mimeType: 'audio/mpeg',
    synthesize: () => synthesizeMusic(96, 7),
    ffmpegArguments: '-ac 2 -b:a 192k',
  },
  {
    name: 'Backing track.flac',
    description: 'Music, 0:42',
    mimeType: 'audio/flac',
    synthesize: () => synthesizeMusic(42, 11),
    ffmpegArguments: '-ac 2 -sample_fmt s16',
  },
  {
    name: 'Interview with the band.m4a',
    description: 'Synthetic speech, 2:05',
    mimeType: 'audio/mp4',
    synthesize: () => synthesizeSpeech(125, 3),
    ffmpegArguments: '-b:a 96k',
  },
  {
    name: 'Voice memo.wav',
    description: 'Synthetic speech, 0:30',
    mimeType: 'audio/x-wav',
    synthesize: () => synthesizeSpeech(30, 5),
    ffmpegArguments: '-c:a pcm_s16le',
  },
  {
    name: 'Birthday song.mp4',
    description: 'Video with music, 0:24',
    mimeType: 'video/mp4',
    synthesize: () => synthesizeMusic(24, 13),
    ffmpegArguments: '-f lavfi -i testsrc2=size=320x180:rate=10:duration=24 -c:v mpeg4 -ac 2',
  },
]

/** Writes under a temporary name, because several pages can request one sample at once. */
async function writeSample(sample: Sample, samplePath: string): Promise<void> {
  const directory = path.dirname(samplePath)
  const temporaryPath = path.join(directory, randomUUID() + path.extname(samplePath))
  await mkdir(directory, { recursive: true })
  const ffmpegArguments = `-v error -f f32le -ar ${SAMPLE_RATE_HZ} -i - ${sample.ffmpegArguments}`
  const encoding = promisify(execFile)('ffmpeg', [...ffmpegArguments.split(' '), temporaryPath])
  // When ffmpeg exits early, `encoding` rejects with its message, which says more than EPIPE.
  encoding.child.stdin?.on('error', () => {}).end(Buffer.from(sample.synthesize().buffer))
  await encoding
  await rename(temporaryPath, samplePath)
}

/** Lists the samples, and generates each in `sampleDirectory` on its first request. */
export function createSampleRouter(sampleDirectory: string): Router {
  const router = express.Router()

  router.get('/', (_request, response) => {
    response.json(
      SAMPLES.map(({ name, description, mimeType }) => ({ name, description, mimeType })),
    )
  })

  router.get('/:name', async (request, response, next) => {
    const sample = SAMPLES.find(({ name }) => name === request.params.name)
    if (!sample) return next()
    const samplePath = path.join(sampleDirectory, sample.name)
    if (!existsSync(samplePath)) await writeSample(sample, samplePath)
    response.sendFile(sample.name, { root: sampleDirectory })
  })

  return router
}
