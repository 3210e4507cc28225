import {
  clampToRange,
  FADE_MS_RANGE,
  GAIN_DB_RANGE,
  SEMITONES_RANGE,
  SPEED_RANGE,
  type ValueRange,
} from '@app/lib/limits'
import { TOOL_IDS, type JobParams, type ToolId } from '@app/lib/models'
import { LOUDNESS_TARGETS_LUFS } from '@app/lib/presets'
import { TOOLS } from '@app/lib/tools'
import { jobParamsSchema } from '@app/modules/persistence/recordSchemas'
import { z } from 'zod'

const COMMON_PARAM_NAMES = ['outputFormat', 'preset']

function createRangeSchema({ min, max }: ValueRange): z.ZodNumber {
  return z.number().min(min).max(max)
}

/** Accepts the values that the screens' controls can produce. */
const argumentSchema = jobParamsSchema
  .extend({
    trimStartMs: z.number().nonnegative(),
    fadeInMs: createRangeSchema(FADE_MS_RANGE),
    fadeOutMs: createRangeSchema(FADE_MS_RANGE),
    speed: z.number().transform(speed => clampToRange(speed, SPEED_RANGE)),
    semitones: createRangeSchema(SEMITONES_RANGE).int(),
    gainDb: createRangeSchema(GAIN_DB_RANGE),
    targetLufs: z.literal(Object.values(LOUDNESS_TARGETS_LUFS)),
  })
  .omit({ order: true })
  .partial()
  .extend({ tool: z.enum(TOOL_IDS) })
  .strict()

/** Reads `--params`. A null field counts as omitted. Throws for a field that the tool ignores. */
export function parseJobParams(json: string): { tool: ToolId; changes: Partial<JobParams> } {
  const result = argumentSchema.safeParse(JSON.parse(json, (_, value) => value ?? undefined))
  if (!result.success) throw new Error(`--params is invalid:\n${z.prettifyError(result.error)}`)
  const { tool, ...changes } = result.data
  const paramNames = [...COMMON_PARAM_NAMES, ...Object.keys(TOOLS[tool].initialParams)]
  const unusedName = Object.keys(changes).find(name => !paramNames.includes(name))
  if (unusedName) throw new Error(`--params has ${unusedName}, which tool ${tool} does not use`)
  return { tool, changes }
}
