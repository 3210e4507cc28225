import { createDecodeInput, getWholeRange, isAtSourceEnd } from './audioSource'
import { createConversionFilters } from './conversionFilters'
import { createEncoderSettings } from './encoderSettings'
import { createFadeStage } from './fades'
import { countFrames, joinFilters } from './filters'
import { MUXERS } from './muxers'
import type { DecodeInput, TranscodePlan } from './NativeTranscoder'
import type { Rendition } from './rendition'
import { createTempoStage } from './tempo'

type LengthSettings = Pick<
  TranscodePlan,
  'expectedOutputDurationMs' | 'outputFrameCount' | 'outputDurationRatio'
>
type ContainerSettings = Pick<
  TranscodePlan,
  'muxer' | 'muxerOptions' | 'tags' | 'cover' | 'chapters' | 'outputPath'
>

function createInputs(rendition: Rendition, singleSourceRateHz: number): DecodeInput[] {
  const { params, audio, source, appendedSources, selection, range } = rendition
  // Resampling disturbs both ends of an input, so a merge gets the output's rate after the joins.
  const sampleRateHz =
    appendedSources.length === 0
      ? singleSourceRateHz
      : Math.max(source.sampleRateHz, ...appendedSources.map(appended => appended.sampleRateHz))
  const format = { sampleRateHz, channelCount: audio.channelCount }
  const fade = createFadeStage(params, selection, range, source.sampleRateHz)
  const filters = [...fade.filters, ...createConversionFilters(source, format)]
  return [
    createDecodeInput(source, { ...range, startMs: fade.decodeStartMs }, joinFilters(filters)),
    ...appendedSources.map(appended => {
      const filterDescription = joinFilters(createConversionFilters(appended, format))
      return createDecodeInput(appended, getWholeRange(appended), filterDescription)
    }),
  ]
}

function createLengthSettings(rendition: Rendition): LengthSettings {
  const { params, audio, source, appendedSources, range } = rendition
  const inputDurationMs = appendedSources.reduce(
    (totalMs, appended) => totalMs + appended.exactDurationMs,
    range.endMs - range.startMs,
  )
  const expectedOutputDurationMs = inputDurationMs / params.speed
  if (!isAtSourceEnd(source, range.endMs)) {
    const outputFrameCount = countFrames(expectedOutputDurationMs, audio.sampleRateHz)
    return { expectedOutputDurationMs, outputFrameCount }
  }
  // Only decoding tells the true length of an open range.
  if (params.speed === 1 && params.semitones === 0) return { expectedOutputDurationMs }
  return { expectedOutputDurationMs, outputDurationRatio: 1 / params.speed }
}

function isTimelineUnchanged({ params, source, range }: Rendition): boolean {
  return params.speed === 1 && range.startMs === 0 && isAtSourceEnd(source, range.endMs)
}

function createContainerSettings(rendition: Rendition): ContainerSettings {
  const { audio, source, appendedSources, isExcerpt, outputPath } = rendition
  const keepsMetadata = !isExcerpt && appendedSources.length === 0
  const { name, options, metadataOptions, holdsCover, holdsChapters } = MUXERS[audio.format]
  const tags = keepsMetadata ? source.tags : {}
  const cover =
    keepsMetadata && holdsCover && source.coverStreamIndex !== null
      ? { path: source.path, streamIndex: source.coverStreamIndex }
      : undefined
  const hasMetadata = cover !== undefined || Object.keys(tags).length > 0
  const keepsChapters = keepsMetadata && holdsChapters && isTimelineUnchanged(rendition)
  return {
    muxer: name,
    muxerOptions: hasMetadata ? { ...options, ...metadataOptions } : options,
    tags,
    cover,
    chapters: keepsChapters ? source.chapters : [],
    outputPath,
  }
}

/** `filters` are the last stage, such as a gain. */
export function createTranscodePlan(rendition: Rendition, filters: string[]): TranscodePlan {
  const { params, audio, source } = rendition
  const tempo = createTempoStage(params, source.sampleRateHz, audio.sampleRateHz)
  return {
    inputs: createInputs(rendition, tempo.inputRateHz),
    timeStretchRatio: tempo.timeStretchRatio,
    outputFilterDescription: joinFilters([...tempo.outputFilters, ...filters]),
    encoder: audio.isStreamCopy ? undefined : createEncoderSettings(audio, source.channelLayout),
    ...createLengthSettings(rendition),
    ...createContainerSettings(rendition),
  }
}
