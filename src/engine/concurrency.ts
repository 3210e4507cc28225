/** Each native operation has its own thread, and phones have about this many fast cores. */
export const MAX_CONCURRENT_OPERATIONS = 4

/** Like `Promise.all` over `map`, with a bounded concurrency. No call starts after a rejection. */
export async function mapConcurrently<Item, Result>(
  items: Item[],
  processItem: (item: Item, index: number) => Promise<Result>,
): Promise<Result[]> {
  const queue = items.map((item, index) => ({ item, index }))
  const results: Result[] = []

  async function drainQueue(): Promise<void> {
    try {
      for (let entry = queue.shift(); entry; entry = queue.shift()) {
        results[entry.index] = await processItem(entry.item, entry.index)
      }
    } finally {
      queue.length = 0
    }
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENT_OPERATIONS }, drainQueue))
  return results
}
