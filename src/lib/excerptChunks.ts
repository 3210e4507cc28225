import type { TimeRange } from './models'

/** The first chunk renders fast. Later ones are long, because the player pauses between two. */
const FIRST_CHUNK_MS = 60_000
const LATER_CHUNK_MS = 5 * 60_000
/** A shorter remainder joins the chunk before it. */
const MIN_LAST_CHUNK_MS = 30_000

/** Splits an excerpt into the consecutive ranges that are rendered for the player. */
export function splitExcerpt({ startMs, endMs }: TimeRange): TimeRange[] {
  const chunks: TimeRange[] = []
  let chunkStartMs = startMs
  while (chunkStartMs < endMs) {
    const fullEndMs = chunkStartMs + (chunks.length === 0 ? FIRST_CHUNK_MS : LATER_CHUNK_MS)
    const chunkEndMs = endMs - fullEndMs < MIN_LAST_CHUNK_MS ? endMs : fullEndMs
    chunks.push({ startMs: chunkStartMs, endMs: chunkEndMs })
    chunkStartMs = chunkEndMs
  }
  return chunks
}
