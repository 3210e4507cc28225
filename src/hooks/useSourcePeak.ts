import type { AudioEngine } from '@app/engine/AudioEngine'
import type { SourceFile } from '@app/lib/models'
import { useEffect, useEffectEvent, useState } from 'react'
import { useServices } from './useServices'

/** More than one, so that the engine can read a long file's ranges concurrently. */
const BUCKET_COUNT = 8

async function measurePeak(
  audioEngine: AudioEngine,
  sources: SourceFile[],
  signal: AbortSignal,
): Promise<number> {
  let highestPeak = 0
  for (const source of sources) {
    await audioEngine.readWaveform(
      { source, startMs: 0, endMs: source.durationMs, bucketCount: BUCKET_COUNT },
      ({ peaks }) => (highestPeak = Math.max(highestPeak, ...peaks)),
      signal,
    )
  }
  return highestPeak
}

/** The highest amplitude in `sources`. Null while it is measured, and if a source fails. */
export function useSourcePeak(sources: SourceFile[], isEnabled: boolean): number | null {
  const { audioEngine } = useServices()
  const sourceKey = sources.map(({ id }) => id).join()
  const [result, setResult] = useState<{ sourceKey: string; peak: number | null } | null>(null)
  const isMeasured = result?.sourceKey === sourceKey
  const measureSources = useEffectEvent((signal: AbortSignal) =>
    measurePeak(audioEngine, sources, signal).catch(() => null),
  )

  useEffect(() => {
    if (!isEnabled || isMeasured) return
    const controller = new AbortController()
    void measureSources(controller.signal).then(peak => {
      if (!controller.signal.aborted) setResult({ sourceKey, peak })
    })
    return () => controller.abort()
  }, [sourceKey, isEnabled, isMeasured])

  return isMeasured ? result.peak : null
}
