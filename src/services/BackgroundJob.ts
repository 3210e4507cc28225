export interface BackgroundStatus {
  title: string
  text: string
  /** From 0 to 1. */
  progress: number
}

export interface BackgroundSummary {
  title: string
  text: string
  isSuccess: boolean
}

export interface BackgroundListeners {
  /** The user chose Cancel in the notification. */
  onCancel: () => void
  /** The system ended background time. Processing resumes when the user returns. */
  onExpire: () => void
}

/** Keeps the process running while the app is in the background. */
export interface BackgroundJob {
  /**
   * Called in the foreground. Resolves true if processing can continue in the background for the
   * whole job. It does not wait for the answer to a permission prompt.
   */
  start(status: BackgroundStatus, listeners: BackgroundListeners): Promise<boolean>
  update(status: BackgroundStatus): Promise<void>
  /** Notifies the user with `summary` if the app is in the background. Null: no notification. */
  finish(summary: BackgroundSummary | null): Promise<void>
}
