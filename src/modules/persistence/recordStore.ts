import { createSerialQueue } from '@app/lib/serialQueue'
import type { KeyValueStore } from '@app/services/KeyValueStore'
import type { StoredState } from '../launchSlice'
import { DEFAULT_SETTINGS } from '../settingsSlice'
import {
  envelopeSchema,
  jobSchema,
  outputSchema,
  SCHEMA_VERSION,
  settingsSchema,
} from './recordSchemas'

const SETTINGS_KEY = 'settings'
const JOB_PREFIX = 'job:'
const OUTPUT_PREFIX = 'output:'
const CORRUPT_PREFIX = 'corrupt:'

/** Keeps one record per key, so that no value approaches AsyncStorage's 2 MB limit. */
export interface RecordStore {
  /** Never rejects. `isComplete` is false when something that is stored could not be read. */
  load(): Promise<{ stored: StoredState; isComplete: boolean }>
  /** Writes the records that changed. After a rejection, the next call writes them again. */
  save(state: StoredState): Promise<void>
}

/** Outputs come first: a stored item must never point to an output that is not stored. */
function toRecords({ settings, jobs, outputs }: StoredState): Map<string, object> {
  return new Map<string, object>([
    ...outputs.map(output => [OUTPUT_PREFIX + output.id, output] as const),
    ...jobs.map(job => [JOB_PREFIX + job.id, job] as const),
    [SETTINGS_KEY, settings],
  ])
}

function isRecordKey(key: string): boolean {
  return key === SETTINGS_KEY || key.startsWith(JOB_PREFIX) || key.startsWith(OUTPUT_PREFIX)
}

/** Adds the record to `stored`, unless the result says why it could not. */
function parseInto(stored: StoredState, key: string, value: string): 'ok' | 'newer' | 'corrupt' {
  try {
    const { schemaVersion, record } = envelopeSchema.parse(JSON.parse(value))
    if (schemaVersion > SCHEMA_VERSION) return 'newer'
    if (key === SETTINGS_KEY) stored.settings = settingsSchema.parse(record)
    else if (key.startsWith(JOB_PREFIX)) stored.jobs.push(jobSchema.parse(record))
    else stored.outputs.push(outputSchema.parse(record))
    return 'ok'
  } catch {
    return 'corrupt'
  }
}

export function createRecordStore(keyValueStore: KeyValueStore): RecordStore {
  const writeQueue = createSerialQueue()
  /** Records are immutable, so a changed reference is a changed record. */
  let savedRecords = new Map<string, object>()
  /** Jobs and outputs that were not read are safe, because new ones get new keys. */
  let hasUnreadSettings = true

  /** The value stays intact under another key, where no later write reaches it. */
  async function quarantineValue(key: string, value: string): Promise<void> {
    await keyValueStore.writeValue(`${CORRUPT_PREFIX}${Date.now()}:${key}`, value)
    await keyValueStore.removeValues([key])
  }

  async function readRecords(stored: StoredState): Promise<boolean> {
    const keys = (await keyValueStore.listKeys()).filter(isRecordKey)
    const values = await keyValueStore.readValues(keys)
    const corruptValues = new Map<string, string>()
    const newerKeys: string[] = []
    keys.forEach((key, index) => {
      const value = values[index] ?? ''
      const result = parseInto(stored, key, value)
      if (result === 'corrupt') corruptValues.set(key, value)
      if (result === 'newer') newerKeys.push(key)
    })
    for (const [key, value] of corruptValues) await quarantineValue(key, value)
    hasUnreadSettings = newerKeys.includes(SETTINGS_KEY)
    return corruptValues.size === 0 && newerKeys.length === 0
  }

  async function writeChanges(state: StoredState): Promise<void> {
    const records = toRecords(state)
    // Removals come first, because they can free the space that the writes need.
    const removedKeys = [...savedRecords.keys()].filter(key => !records.has(key))
    if (removedKeys.length > 0) await keyValueStore.removeValues(removedKeys)
    removedKeys.forEach(key => savedRecords.delete(key))

    for (const [key, record] of records) {
      if (savedRecords.get(key) === record) continue
      if (key === SETTINGS_KEY && hasUnreadSettings) {
        savedRecords.set(key, record)
        throw new Error('settings were not written, because the stored value was not read')
      }
      await keyValueStore.writeValue(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, record }))
      savedRecords.set(key, record)
    }
  }

  return {
    async load() {
      const stored: StoredState = { settings: DEFAULT_SETTINGS, jobs: [], outputs: [] }
      const isComplete = await readRecords(stored).catch(() => false)
      savedRecords = toRecords(stored)
      return { stored, isComplete }
    },
    save: state => writeQueue.enqueue(() => writeChanges(state)),
  }
}
