import type { ItemSettings } from '@test/audio'
import { formatNumber } from '../filters'
import { createJobRendition } from '../rendition'
import { createTranscodePlan } from '../transcodePlan'
import { createSource, createTestItem } from './fixtures'

function createPlan(settings: ItemSettings, source = createSource()) {
  return createTranscodePlan(createJobRendition(createTestItem(settings, [source])), [])
}

describe('the time-stretch stage', () => {
  it.each([
    { speed: 0.95, semitones: 0, expectedRatio: 1 / 0.95 },
    { speed: 1, semitones: 12, expectedRatio: 2 },
    { speed: 1, semitones: -12, expectedRatio: 0.5 },
    { speed: 2, semitones: -12, expectedRatio: 0.25 },
  ])('is the vocoder at $speed x and $semitones semitones', ({ expectedRatio, ...params }) => {
    const plan = createPlan({ tool: 'speed', ...params })
    expect(plan.timeStretchRatio).toBeCloseTo(expectedRatio, 6)
    expect(plan.outputFilterDescription).not.toContain('atempo')
  })

  it.each([
    { speed: 1.05, expectedFilters: ['atempo=1.05'] },
    { speed: 2, expectedFilters: ['atempo=2'] },
    { speed: 2.25, expectedFilters: ['atempo=1.5', 'atempo=1.5'] },
  ])('is $expectedFilters at $speed x', ({ speed, expectedFilters }) => {
    const plan = createPlan({ tool: 'speed', speed })
    expect(plan.timeStretchRatio).toBeUndefined()
    expect(plan.outputFilterDescription.match(/atempo[^,]*/g)).toEqual(expectedFilters)
  })

  it('is absent at 1x', () => {
    const plan = createPlan({ tool: 'speed', speed: 1 })
    expect([plan.timeStretchRatio, plan.outputFilterDescription]).toEqual([undefined, 'anull'])
  })
})

it('a selection that ends at the rounded duration decodes to the end', () => {
  const plan = createPlan({ tool: 'trim', trimEndMs: 1000 }, createSource({ durationMs: 1000.4 }))
  expect(plan.inputs[0].endMs).toBeUndefined()
})

it('a selection that ends before it starts is rejected', () => {
  expect(() => createPlan({ tool: 'trim', trimStartMs: 2000, trimEndMs: 1000 })).toThrow('invalid')
})

it.each([
  ['low', 2],
  ['medium', 4],
  ['high', 6],
  ['max', 9],
] as const)('OGG at %s is encoded at q%i', (preset, quality) => {
  const lambdaPerQuality = 118
  const { encoder } = createPlan({ tool: 'convert', outputFormat: 'ogg', preset })
  expect(encoder.options.global_quality).toBe(`${quality * lambdaPerQuality}`)
})

it('FLAC is encoded at level 5', () => {
  const { encoder } = createPlan({ tool: 'convert', outputFormat: 'flac' })
  expect(encoder.options.compression_level).toBe('5')
})

it('WAV becomes RF64 when it needs to', () => {
  expect(createPlan({ tool: 'convert', outputFormat: 'wav' }).muxerOptions.rf64).toBe('auto')
})

it('an untagged AAC output gets no ID3 header', () => {
  expect(createPlan({ tool: 'convert', outputFormat: 'aac' }).muxerOptions).toEqual({})
})

it.each([
  [44_100, '44100'],
  [0, '0'],
  [0.5, '0.5'],
  [1e-7, '0.0000001'],
])('formatNumber writes %d as %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected)
})

it.each([NaN, Infinity])('formatNumber rejects %d', value => {
  expect(() => formatNumber(value)).toThrow(RangeError)
})
