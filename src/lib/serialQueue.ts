export interface SerialQueue {
  /** Starts `task` after every earlier task has settled. */
  enqueue<T>(task: () => Promise<T>): Promise<T>
}

export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve()
  return {
    enqueue(task) {
      const result = lastTask.then(task)
      // The caller receives the rejection through `result`; later tasks run regardless.
      lastTask = result.catch(() => undefined)
      return result
    },
  }
}
