import { AppError } from '@app/lib/errors'
import { findOutputFormat } from '@app/lib/formats'
import {
  MAX_SOURCE_CHANNEL_COUNT,
  MAX_SOURCE_DURATION_MS,
  MAX_SOURCE_SAMPLE_RATE_HZ,
} from '@app/lib/limits'
import { NO_AUDIO, type MediaInfo } from '@app/lib/models'
import type { AudioTrack, ProbeReport } from './NativeTranscoder'
import { selectTags } from './tags'

/** One demuxer reads the whole MP4 family, whose members differ in their brand's prefix. */
function getMp4ContainerName({ tags, hasVideoTrack }: ProbeReport): string {
  // QuickTime files that predate brands have none.
  const brand = (tags.major_brand ?? 'qt').toLowerCase()
  const namedBrand = ['3gp', '3g2', 'm4b', 'm4v'].find(prefix => brand.startsWith(prefix))
  if (namedBrand) return namedBrand
  if (!hasVideoTrack) return 'm4a'
  return brand.startsWith('qt') ? 'mov' : 'mp4'
}

function getContainerName(report: ProbeReport, codec?: string): string {
  switch (report.container) {
    case 'mov':
      return getMp4ContainerName(report)
    case 'matroska':
      return codec === 'opus' || codec === 'vorbis' ? 'webm' : 'mkv'
    case 'ogg':
      return codec === 'opus' ? 'opus' : 'ogg'
    default:
      return report.container
  }
}

function selectTrack(tracks: AudioTrack[]): AudioTrack {
  const decodableTracks = tracks.filter(track => track.isDecodable)
  if (decodableTracks.length === 0) {
    const codecs = tracks.map(track => track.codec).join(', ')
    throw new AppError('unsupported_codec', `no decoder for any audio track (${codecs})`)
  }
  const usableTracks = decodableTracks.filter(track => track.durationMs > 0)
  const track = usableTracks.find(({ isDefault }) => isDefault) ?? usableTracks[0]
  if (!track) throw new AppError('damaged_file', 'every audio track is empty')
  return track
}

function checkLimits({ durationMs, channelCount, sampleRateHz }: AudioTrack): void {
  if (durationMs > MAX_SOURCE_DURATION_MS) {
    throw new AppError('duration_limit', `durationMs (${durationMs}) exceeds the limit`)
  }
  if (channelCount > MAX_SOURCE_CHANNEL_COUNT) {
    throw new AppError('channel_limit', `channelCount (${channelCount}) exceeds the limit`)
  }
  if (sampleRateHz > MAX_SOURCE_SAMPLE_RATE_HZ) {
    throw new AppError('sample_rate_limit', `sampleRateHz (${sampleRateHz}) exceeds the limit`)
  }
}

/** Throws for a file that no tool can process. */
export function createMediaInfo(report: ProbeReport): MediaInfo {
  if (report.audioTracks.length === 0) {
    if (report.hasVideoTrack)
      return { ...NO_AUDIO, container: getContainerName(report), kind: 'video' }
    throw new AppError('damaged_file', 'the file has neither an audio nor a video track')
  }
  const track = selectTrack(report.audioTracks)
  checkLimits(track)
  const container = getContainerName(report, track.codec)
  return {
    container,
    kind: report.hasVideoTrack ? 'video' : 'audio',
    format: container === 'm4b' ? 'm4a' : (findOutputFormat(container) ?? null),
    durationMs: Math.round(track.durationMs),
    sampleRate: track.sampleRateHz,
    channels: track.channelCount,
    bitrateKbps: track.bitrateBps > 0 ? Math.round(track.bitrateBps / 1000) : null,
    hasAudioTrack: true,
    track: {
      streamIndex: track.streamIndex,
      codec: track.codec,
      channelLayout: track.channelLayout,
      isLossless: track.isLossless,
      bitDepth: track.bitDepth,
      exactDurationMs: track.durationMs,
      isDurationReliable: track.isDurationReliable,
      tags: selectTags(report, track),
      coverStreamIndex: report.coverStreamIndex ?? null,
      chapters: report.chapters,
    },
  }
}
