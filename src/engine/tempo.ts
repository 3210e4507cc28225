import type { JobParams } from '@app/lib/models'
import { createLimiterFilter, createResampleFilter, formatNumber } from './filters'

/** How a plan changes speed and pitch. */
export interface TempoStage {
  /** The rate that the inputs are converted to. */
  inputRateHz: number
  timeStretchRatio?: number
  outputFilters: string[]
}

/** Above this factor, one `atempo` skips input instead of blending it. */
const MAX_ATEMPO_FACTOR = 2
/** `atempo` loses its last window, so silence follows the input. The plan's length removes it. */
const ATEMPO_PADDING_SECONDS = 0.5

function createAtempoFilters(speed: number): string[] {
  const factors = speed > MAX_ATEMPO_FACTOR ? [Math.sqrt(speed), Math.sqrt(speed)] : [speed]
  return [
    `apad=pad_dur=${ATEMPO_PADDING_SECONDS}`,
    ...factors.map(factor => `atempo=${formatNumber(factor)}`),
  ]
}

/**
 * A pitch shift is a stretch whose result is declared to have another rate. The vocoder's cost
 * follows its sample count, so the input first drops whatever the output's rate cannot hold.
 */
function createVocoderStage(
  { speed, semitones }: JobParams,
  sourceRateHz: number,
  outputRateHz: number,
): TempoStage {
  const pitchFactor = 2 ** (semitones / 12)
  const baseRateHz = Math.min(sourceRateHz, outputRateHz)
  const declaredRateHz = Math.min(Math.round(baseRateHz * pitchFactor), outputRateHz)
  const inputRateHz = semitones > 0 ? Math.round(declaredRateHz / pitchFactor) : baseRateHz
  return {
    inputRateHz,
    timeStretchRatio: declaredRateHz / inputRateHz / speed,
    outputFilters: [
      ...(semitones === 0 ? [] : [`asetrate=${formatNumber(declaredRateHz)}`]),
      createResampleFilter(outputRateHz),
      // New phases raise the peaks of a loud master by up to 5 dB, which would otherwise clip.
      createLimiterFilter(0),
    ],
  }
}

/** `atempo` suits faster speech, but doubles attacks when it slows or transposes music. */
export function createTempoStage(
  params: JobParams,
  sourceRateHz: number,
  outputRateHz: number,
): TempoStage {
  const { speed, semitones } = params
  if (semitones !== 0 || speed < 1) return createVocoderStage(params, sourceRateHz, outputRateHz)
  if (speed === 1) return { inputRateHz: outputRateHz, outputFilters: [] }
  const inputRateHz = Math.min(sourceRateHz, outputRateHz)
  return { inputRateHz, outputFilters: createAtempoFilters(speed) }
}
