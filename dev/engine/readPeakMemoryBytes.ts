import { readFileSync } from 'node:fs'

/** The largest resident set that a running process has had. It needs Linux's /proc. */
export function readPeakMemoryBytes(processId: number | undefined): number {
  const match = /VmHWM:\s+(\d+) kB/.exec(readFileSync(`/proc/${processId}/status`, 'utf8'))
  if (!match) throw new Error(`process ${processId} reports no VmHWM`)
  return Number(match[1]) * 1024
}
