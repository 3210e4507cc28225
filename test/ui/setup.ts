import { configure } from '@testing-library/react-native'

configure({ asyncUtilTimeout: 20_000 })

// Jest has no UI thread and no layout pass, so these libraries run on their own test doubles.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}))

jest.mock('react-native-safe-area-context', () => {
  return jest.requireActual('react-native-safe-area-context/jest/mock').default
})

jest.mock('@gorhom/bottom-sheet', () => {
  const mock = jest.requireActual('@gorhom/bottom-sheet/mock')
  class BottomSheet extends mock.default {
    // Like the real sheet, it later calls the `onClose` that it had when it started to close.
    close() {
      void Promise.resolve().then(this.props.onClose)
    }
  }
  return { ...mock, __esModule: true, default: BottomSheet }
})

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 844 }
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 64 }),
  }
})
