import type { CDPSession, Locator, Page } from '@playwright/test'

export interface Point {
  x: number
  y: number
}

const PRESS_FRAME_COUNT = 10
const MOVE_STEP_COUNT = 12

/** Waits until the element is in view and at rest, then returns its center. */
export async function getCenter(locator: Locator): Promise<Point> {
  await locator.scrollIntoViewIfNeeded()
  const { x, y, width, height } = (await locator.boundingBox())!
  return { x: x + width / 2, y: y + height / 2 }
}

/** Real touch events. Playwright's own touchscreen can only tap. */
export class Touchscreen {
  private fingers: Point[] = []

  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async pressFingers(points: Point[]): Promise<void> {
    await this.dispatchTouches('touchStart', points)
    // In a browser, a sortable list takes a few frames to claim the touch from the scroll view.
    for (let frame = 0; frame < PRESS_FRAME_COUNT; frame++) await this.waitForFrame()
  }

  /** Moves each pressed finger in a straight line, one step per frame. */
  async moveFingers(targets: Point[]): Promise<void> {
    const origins = this.fingers
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const fraction = step / MOVE_STEP_COUNT
      const points = origins.map(({ x, y }, index) => ({
        x: x + (targets[index].x - x) * fraction,
        y: y + (targets[index].y - y) * fraction,
      }))
      await this.dispatchTouches('touchMove', points)
    }
  }

  async releaseFingers(): Promise<void> {
    await this.dispatchTouches('touchEnd', [])
  }

  async dragFinger(origin: Point, target: Point): Promise<void> {
    await this.pressFingers([origin])
    await this.moveFingers([target])
    await this.releaseFingers()
  }

  /** Two fingers, level with `center`, go from `startGap` to `endGap` points apart. */
  async pinchAround({ x, y }: Point, startGap: number, endGap: number): Promise<void> {
    const getPoints = (gap: number) => [
      { x: x - gap / 2, y },
      { x: x + gap / 2, y },
    ]
    await this.pressFingers(getPoints(startGap))
    await this.moveFingers(getPoints(endGap))
    await this.releaseFingers()
  }

  private async dispatchTouches(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ): Promise<void> {
    this.fingers = points
    const touchPoints = points.map((point, id) => ({ ...point, id }))
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints })
    await this.waitForFrame()
  }

  private async waitForFrame(): Promise<void> {
    await this.page.evaluate(() => new Promise(requestAnimationFrame))
  }
}
