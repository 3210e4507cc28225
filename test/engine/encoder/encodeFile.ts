import { createEncoderSettings } from '@app/engine/encoderSettings'
import { MUXERS } from '@app/engine/muxers'
import type { EncoderSettings, NativeTranscoder } from '@app/engine/NativeTranscoder'
import type { JobParams, SourceFile } from '@app/lib/models'
import { resolveOutputAudio } from '@app/lib/outputAudio'
import { NEUTRAL_PARAMS } from '@app/lib/tools'
import { randomUUID } from 'node:crypto'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

export type Schedule = Pick<EncoderSettings, 'threadCount' | 'segmentPacketCount'>

let nextOperationId = 1

/** Encodes `source` with the app's settings for `params`, into a new file beside it. */
export async function encodeFile(
  transcoder: NativeTranscoder,
  source: SourceFile,
  params: Partial<JobParams>,
  schedule: Schedule,
): Promise<string> {
  const sourcePath = fileURLToPath(source.uri)
  const audio = resolveOutputAudio({
    tool: 'convert',
    params: { ...NEUTRAL_PARAMS, ...params },
    sources: [source],
  })
  const outputPath = join(dirname(sourcePath), `${randomUUID()}.${audio.format}`)
  const plan = {
    inputs: [{ path: sourcePath, streamIndex: 0, startMs: 0, filterDescription: 'anull' }],
    outputFilterDescription: 'anull',
    expectedOutputDurationMs: source.durationMs,
    encoder: { ...createEncoderSettings(audio, source.track!.channelLayout), ...schedule },
    muxer: MUXERS[audio.format].name,
    muxerOptions: MUXERS[audio.format].options,
    tags: {},
    chapters: [],
    outputPath,
  }
  await transcoder.transcode(nextOperationId++, plan, () => {})
  return outputPath
}
