import type { LevelRequest, Levels } from './levels'

/** Keeps the measurements of sources, so that previews and the job after them share one. */
export interface LevelCache {
  getOrMeasure(request: LevelRequest, measure: () => Promise<Levels>): Promise<Levels>
}

const MAX_ENTRY_COUNT = 100

export function createLevelCache(): LevelCache {
  const entries = new Map<string, Levels>()
  return {
    async getOrMeasure({ source, ...settings }, measure) {
      const key = JSON.stringify([source.id, settings])
      const levels = entries.get(key) ?? (await measure())
      entries.set(key, levels)
      const [oldestKey = key] = entries.keys()
      if (entries.size > MAX_ENTRY_COUNT) entries.delete(oldestKey)
      return levels
    },
  }
}
