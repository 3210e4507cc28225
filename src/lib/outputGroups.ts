import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format as formatDate } from 'date-fns/format'
import type { OutputFile } from './models'

export interface DayGroup {
  title: string
  outputs: OutputFile[]
}

function formatDay(date: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date)
  if (dayCount === 0) return 'Today'
  if (dayCount === 1) return 'Yesterday'
  return formatDate(date, date.getFullYear() === now.getFullYear() ? 'MMMM d' : 'MMMM d, yyyy')
}

/** Groups by local calendar day, in the order of `outputs`. */
export function groupOutputsByDay(outputs: OutputFile[], now: Date = new Date()): DayGroup[] {
  const groupsByDay = new Map<string, DayGroup>()
  for (const output of outputs) {
    const date = new Date(output.createdAt)
    const day = date.toDateString()
    const group = groupsByDay.get(day) ?? { title: formatDay(date, now), outputs: [] }
    group.outputs.push(output)
    groupsByDay.set(day, group)
  }
  return [...groupsByDay.values()]
}
