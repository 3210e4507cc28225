import type { WaveformPart } from '@app/engine/AudioEngine'
import { useServices } from '@app/hooks/useServices'
import { ERROR_MESSAGES, getErrorCode } from '@app/lib/errors'
import type { SourceFile } from '@app/lib/models'
import {
  createEmptySeries,
  getDetailRange,
  getFullScale,
  getHighestMean,
  getOverviewRange,
  insertPeaks,
  MISSING_PEAK,
  type BucketRange,
  type PeakSeries,
  type Waveform,
} from '@app/lib/waveformBars'
import { useEffect, useMemo, useState } from 'react'
import type { Timeline } from './useTimeline'
import { useViewportValue } from './useViewportValue'

/** A pinch or a fling passes through ranges that are not worth reading. */
const DETAIL_DELAY_MS = 60
/** Earlier series fill the view while the latest one loads. */
const MAX_SERIES_COUNT = 3

interface LoadedSeries {
  /** The latest first. */
  seriesList: PeakSeries[]
  errorMessage: string | null
}

function usePeakSeries(
  source: SourceFile,
  range: BucketRange | null,
  delayMs: number,
): LoadedSeries {
  const { audioEngine } = useServices()
  const [seriesList, setSeriesList] = useState<PeakSeries[]>([])
  const [errorMessage, setErrorMessage] = useState<string | null>(null)

  useEffect(() => {
    if (range === null) return
    const controller = new AbortController()
    let series = createEmptySeries(range)

    function addPart({ firstBucketIndex, peaks }: WaveformPart): void {
      const previous = series
      const updated = insertPeaks(previous, firstBucketIndex, peaks)
      series = updated
      setSeriesList(list =>
        [updated, ...list.filter(other => other !== previous)].slice(0, MAX_SERIES_COUNT),
      )
    }

    const timeout = setTimeout(() => {
      audioEngine.readWaveform({ source, ...range }, addPart, controller.signal).catch(error => {
        if (!controller.signal.aborted) setErrorMessage(ERROR_MESSAGES[getErrorCode(error)])
      })
    }, delayMs)
    return () => {
      clearTimeout(timeout)
      controller.abort()
    }
  }, [audioEngine, source, range, delayMs])

  return { seriesList, errorMessage }
}

export interface WaveformState {
  waveform: Waveform
  /** The part of the overview that has been read, from 0 to 1. */
  progress: number
  errorMessage: string | null
}

/** Reads the whole file coarsely, and the surroundings of a zoomed viewport finely. */
export function useWaveform(source: SourceFile, timeline: Timeline): WaveformState {
  const overviewRange = useMemo(() => getOverviewRange(source.durationMs), [source.durationMs])
  const detailRange = useViewportValue(timeline, getDetailRange)
  const { seriesList: overviews, errorMessage } = usePeakSeries(source, overviewRange, 0)
  const { seriesList: details } = usePeakSeries(source, detailRange, DETAIL_DELAY_MS)

  return useMemo(() => {
    const overview = overviews[0] ?? createEmptySeries(overviewRange)
    const loadedCount = overview.peaks.filter(peak => peak !== MISSING_PEAK).length
    return {
      waveform: {
        overview,
        details,
        fullScale: getFullScale([overview, ...details]),
        highestMean: getHighestMean(overview),
      },
      progress: loadedCount / overviewRange.bucketCount,
      errorMessage,
    }
  }, [overviews, overviewRange, details, errorMessage])
}
