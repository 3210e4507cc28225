import { ERROR_MESSAGES, type ErrorCode } from '@app/lib/errors'
import {
  COMPRESS_LEVELS,
  COMPRESS_TYPES,
  ITEM_STATES,
  JOB_STATES,
  OUTPUT_FORMATS,
  PRESETS,
  TOOL_IDS,
  VOLUME_MODES,
  type Job,
  type JobItem,
  type JobParams,
  type OutputFile,
  type Settings,
} from '@app/lib/models'
import { z } from 'zod'

/** A change that an older record would fail needs a new version, and a migration to it. */
export const SCHEMA_VERSION = 1

export const envelopeSchema = z.object({ schemaVersion: z.number(), record: z.unknown() })

export const settingsSchema = z.object({
  defaultFormat: z.enum(OUTPUT_FORMATS),
  keepNames: z.boolean(),
}) satisfies z.ZodType<Settings>

export const jobParamsSchema = z.object({
  outputFormat: z.enum(OUTPUT_FORMATS),
  keepsSourceFormat: z.boolean(),
  preset: z.enum(PRESETS).nullable(),
  streamCopy: z.boolean(),
  trimStartMs: z.number(),
  trimEndMs: z.number().nullable(),
  fadeInMs: z.number(),
  fadeOutMs: z.number(),
  order: z.array(z.string()).nullable(),
  compressType: z.enum(COMPRESS_TYPES).nullable(),
  compressLevel: z.enum(COMPRESS_LEVELS).nullable(),
  speed: z.number(),
  semitones: z.number(),
  volumeMode: z.enum(VOLUME_MODES).nullable(),
  gainDb: z.number(),
  targetLufs: z.number(),
}) satisfies z.ZodType<JobParams>

const jobItemSchema = z.object({
  id: z.string(),
  jobId: z.string(),
  sourceIds: z.array(z.string()),
  name: z.string(),
  state: z.enum(ITEM_STATES),
  progress: z.number(),
  errorCode: z.enum(Object.keys(ERROR_MESSAGES) as ErrorCode[]).nullable(),
  errorMessage: z.string().nullable(),
  outputId: z.string().nullable(),
  wasLimited: z.boolean(),
}) satisfies z.ZodType<JobItem>

export const jobSchema = z.object({
  id: z.string(),
  tool: z.enum(TOOL_IDS),
  params: jobParamsSchema,
  state: z.enum(JOB_STATES),
  createdAt: z.iso.datetime(),
  finishedAt: z.iso.datetime().nullable(),
  isSummaryClosed: z.boolean(),
  items: z.array(jobItemSchema),
}) satisfies z.ZodType<Job>

export const outputSchema = z.object({
  id: z.string(),
  jobItemId: z.string().nullable(),
  name: z.string(),
  format: z.enum(OUTPUT_FORMATS),
  sizeBytes: z.number(),
  durationMs: z.number(),
  tool: z.enum(TOOL_IDS).nullable(),
  settingLabel: z.string(),
  peaks: z.array(z.number()),
  createdAt: z.iso.datetime(),
}) satisfies z.ZodType<OutputFile>
