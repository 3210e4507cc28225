// The development machine's FFmpeg has far more components than the phones' build, so no
// real-engine test on it notices one that is missing from components.txt.
import { createEncoderSettings } from '@app/engine/encoderSettings'
import { MUXERS } from '@app/engine/muxers'
import { OUTPUT_FORMATS } from '@app/lib/models'
import { runFfmpeg } from '@test/audio/ffmpeg'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { findMatches, MODULE_DIRECTORY, PROJECT_DIRECTORY, readFiles } from './engineModule'

/** libavfilter always contains the source and the sink of a graph. */
const BUILT_IN_FILTERS = ['abuffer', 'abuffersink']

const plannerSource = readSource(path.join(PROJECT_DIRECTORY, 'src/engine'))
const coreSource = readSource(path.join(MODULE_DIRECTORY, 'cpp/core'))

function readSource(directory: string): string {
  return Object.entries(readFiles(directory))
    .filter(([filePath]) => !filePath.includes('__tests__'))
    .map(([, text]) => text.replace(/^\s*(\/\/|\/?\*).*$/gm, ''))
    .join('\n')
}

function listComponents(kind: string): string[] {
  const text = readFileSync(path.join(MODULE_DIRECTORY, 'ffmpeg/components.txt'), 'utf8')
  return findMatches(text, new RegExp(`^${kind} (.+)`, 'gm')).flatMap(names => names.split(' '))
}

/** Reads the source instead of running it, so that a filter on a rare branch is found too. */
function findFilterNames(source: string): string[] {
  const filterTable = runFfmpeg(['-filters']).toString()
  const audioFilters = findMatches(filterTable, /^ \S+ (\w+) +(?:A+->\S+|\S+->A+) /gm)
  return findMatches(source, /['"`,](\w+)(?=['"`=,])/g).filter(name => audioFilters.includes(name))
}

it.each([
  ['planner', plannerSource],
  ['core', coreSource],
])('components.txt has every filter that the %s names', (_, source) => {
  const availableFilters = [...listComponents('filter'), ...BUILT_IN_FILTERS]

  const usedFilters = findFilterNames(source)

  expect(usedFilters).toContain('aformat')
  expect(usedFilters.filter(name => !availableFilters.includes(name))).toEqual([])
})

it.each(OUTPUT_FORMATS)('components.txt has the encoder for %s', format => {
  const audio = { format, preset: 'high', bitrateKbps: 192, sampleRateHz: 44100, channelCount: 2 }

  for (const bitDepth of [16, 24]) {
    const { codec } = createEncoderSettings({ ...audio, bitDepth }, 'stereo')
    expect(listComponents('encoder')).toContain(codec)
  }
})

it.each(OUTPUT_FORMATS)('components.txt has the muxer for %s', format => {
  expect(listComponents('muxer')).toContain(MUXERS[format].name)
})

it('components.txt has exactly the demuxers that the core accepts', () => {
  const [supportedDemuxers] = findMatches(coreSource, /supportedDemuxers =\s+"(.+)"/g)

  expect(new Set(listComponents('demuxer'))).toEqual(new Set(supportedDemuxers.split(',')))
})

it('components.txt has a decoder for every encoder, so the app can read its own outputs', () => {
  const decoderNames = { libmp3lame: 'mp3float', libvorbis: 'vorbis' }

  const expectedDecoders = listComponents('encoder').map(name => decoderNames[name] ?? name)

  expect(listComponents('decoder')).toEqual(expect.arrayContaining(expectedDecoders))
})

it('components.txt has no protocol but file', () => {
  expect(listComponents('protocol')).toEqual(['file'])
})
