import { useServices } from '@app/hooks/useServices'
import {
  findEdgeAt,
  moveEdge,
  snapTime,
  type Selection,
  type SelectionEdge,
} from '@app/lib/trimSelection'
import {
  clampNumber,
  convertTimeToX,
  convertXToTime,
  scrollViewportAtEdge,
  type Viewport,
} from '@app/lib/viewport'
import { useFrameCallback, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { Timeline } from './useTimeline'

export interface HandleDragListeners {
  onDragStart: (edge: SelectionEdge) => void
  onDragEnd: (edge: SelectionEdge, timeMs: number) => void
}

/** Worklets. Each `x` is in the viewport's coordinates. */
interface HandleDrag {
  /** Returns false if no handle is within reach of `x`. */
  start: (x: number) => boolean
  move: (x: number) => void
  /** A drag that is interrupted, as by the second finger of a pinch, is undone. */
  end: (isCompleted: boolean) => void
}

interface Drag {
  edge: SelectionEdge
  /** The distance from the finger to the edge, which the drag preserves. */
  offsetX: number
  initialSelection: Selection
}

/** Snaps that follow each other faster would feel like a continuous vibration. */
const MIN_HAPTIC_INTERVAL_MS = 70

/** Moves a handle on the UI thread. React is notified only of the drag's start and end. */
export function useHandleDrag(timeline: Timeline, listeners: HandleDragListeners): HandleDrag {
  const { durationMs, selection, viewport, viewStartMs } = timeline
  const { haptics } = useServices()
  const drag = useSharedValue<Drag | null>(null)
  const edgeX = useSharedValue(0)
  const lastHapticTimeMs = useSharedValue(0)

  const playSnap = (): void => void haptics.playSnap()

  const moveEdgeToFinger = (edge: SelectionEdge, view: Viewport): void => {
    'worklet'
    const visibleX = clampNumber(edgeX.get(), 0, view.width)
    const timeMs = snapTime(convertXToTime(view, visibleX), durationMs)
    const moved = moveEdge(selection.get(), edge, timeMs, durationMs)
    if (moved[edge] === selection.get()[edge]) return
    selection.set(moved)
    if (Date.now() - lastHapticTimeMs.get() < MIN_HAPTIC_INTERVAL_MS) return
    lastHapticTimeMs.set(Date.now())
    scheduleOnRN(playSnap)
  }

  const edgeScrolling = useFrameCallback(({ timeSincePreviousFrame }) => {
    const edge = drag.get()?.edge
    if (edge === undefined) return
    const x = edgeX.get()
    // A handle that rests against the other one cannot follow the view any further.
    const isBlocked = selection.get().startMs === selection.get().endMs
    const isScrollingInward =
      edge === 'startMs' ? x > viewport.get().width / 2 : x < viewport.get().width / 2
    if (isBlocked && isScrollingInward) return
    const scrolled = scrollViewportAtEdge(
      viewport.get(),
      x,
      timeSincePreviousFrame ?? 0,
      durationMs,
    )
    if (scrolled.startMs === viewport.get().startMs) return
    viewStartMs.set(scrolled.startMs)
    moveEdgeToFinger(edge, scrolled)
  }, false)

  const notifyStart = (edge: SelectionEdge): void => {
    edgeScrolling.setActive(true)
    listeners.onDragStart(edge)
  }
  const notifyEnd = (edge: SelectionEdge, timeMs: number): void => {
    edgeScrolling.setActive(false)
    listeners.onDragEnd(edge, timeMs)
  }

  const start = (x: number): boolean => {
    'worklet'
    const edge = findEdgeAt(selection.get(), viewport.get(), x)
    if (edge === null) return false
    edgeX.set(convertTimeToX(viewport.get(), selection.get()[edge]))
    drag.set({ edge, offsetX: edgeX.get() - x, initialSelection: selection.get() })
    scheduleOnRN(notifyStart, edge)
    return true
  }

  const move = (x: number): void => {
    'worklet'
    const current = drag.get()
    if (current === null) return
    edgeX.set(x + current.offsetX)
    moveEdgeToFinger(current.edge, viewport.get())
  }

  const end = (isCompleted: boolean): void => {
    'worklet'
    const current = drag.get()
    if (current === null) return
    drag.set(null)
    if (!isCompleted) selection.set(current.initialSelection)
    scheduleOnRN(notifyEnd, current.edge, selection.get()[current.edge])
  }

  return { start, move, end }
}
