import type { Page } from '@playwright/test'

/** Libraries log these in a browser only, and the app cannot prevent them. */
const EXEMPT_MESSAGES = [
  // react-native-svg writes the origin of react-native-circular-progress's ring as a DOM attribute.
  /^Invalid DOM property .* transform-origin transformOrigin$/,
  // Paper's Snackbar asks for the native animation driver, which react-native-web lacks.
  /^Animated: `useNativeDriver` is not supported/,
]

/** Collects the page's uncaught exceptions and its console errors and warnings. */
export class ConsoleMonitor {
  private readonly messages: string[] = []
  private readonly allowedMessages = [...EXEMPT_MESSAGES]

  constructor(page: Page) {
    page.on('pageerror', error => this.messages.push(error.stack ?? error.message))
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) this.messages.push(message.text())
    })
  }

  /** For a fault that the test injects. */
  allowMessage(pattern: RegExp): void {
    this.allowedMessages.push(pattern)
  }

  listUnexpectedMessages(): string[] {
    return this.messages.filter(text => !this.allowedMessages.some(pattern => pattern.test(text)))
  }
}
