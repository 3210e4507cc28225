import type { AudioSource } from './audioSource'
import { createResampleFilter } from './filters'

/** FFmpeg's names of the standard layouts, such as `quad` or `5.1(side)`, contain no space. */
function isStandardLayout(channelLayout: string): boolean {
  return !channelLayout.includes(' ') && channelLayout !== 'downmix'
}

export function selectChannelLayout(channelCount: number, sourceChannelLayout: string): string {
  if (channelCount === 1) return 'mono'
  return channelCount === 2 ? 'stereo' : sourceChannelLayout
}

/**
 * Mixes by channel index, for a layout that the resampler has no matrix for. A name such as
 * `3 channels (FL+FR+TC)` tells the sides; a channel without a side goes to both.
 */
function createPanFilter({ channelCount, channelLayout }: AudioSource, isMono: boolean): string {
  const names = /\((.+)\)/.exec(channelLayout)?.[1]?.split('+') ?? []
  const indexes = Array.from({ length: channelCount }, (_, index) => index)
  const joinChannels = (selected: number[]): string =>
    (selected.length > 0 ? selected : indexes).map(index => `c${index}`).join('+')

  if (isMono) return `pan=mono|c0<${joinChannels(indexes)}`
  const left = joinChannels(indexes.filter(index => !names[index]?.endsWith('R')))
  const right = joinChannels(indexes.filter(index => !names[index]?.endsWith('L')))
  return `pan=stereo|c0<${left}|c1<${right}`
}

function createChannelFilters(source: AudioSource, channelCount: number): string[] {
  const channelLayout = selectChannelLayout(channelCount, source.channelLayout)
  if (channelLayout === source.channelLayout) return []
  if (channelCount === source.channelCount) return ['channelmap=0|1:stereo']
  // The resampler's own upmix of mono loses 3 dB.
  if (source.channelCount === 1 || !isStandardLayout(source.channelLayout)) {
    return [createPanFilter(source, channelCount === 1)]
  }
  // In floating point, the resampler scales a downmix against clipping only when told to.
  return ['aresample=rematrix_maxval=1', `aformat=channel_layouts=${channelLayout}`]
}

/** Converts `source` to the given rate and channel count, and keeps its level. */
export function createConversionFilters(
  source: AudioSource,
  { sampleRateHz, channelCount }: { sampleRateHz: number; channelCount: number },
): string[] {
  const filters = createChannelFilters(source, channelCount)
  if (sampleRateHz === source.sampleRateHz) return filters
  return [...filters, createResampleFilter(sampleRateHz)]
}
