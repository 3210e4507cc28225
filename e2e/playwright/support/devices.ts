export interface DeviceOptions {
  /** The status bar, the home indicator and the camera cutout, in points. */
  safeAreaInsets: { top?: number; bottom?: number; left?: number; right?: number }
}

export interface StateOptions {
  /** Null writes no screenshots. */
  screenshotDirectory: string | null
}

export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20 } },
  tablet: { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } },
  landscape: {
    viewport: { width: 844, height: 390 },
    safeAreaInsets: { left: 47, right: 47, bottom: 21 },
  },
}
