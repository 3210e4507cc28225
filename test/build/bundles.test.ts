import licenses from '@app/assets/licenses.json'
import { exportBundles, PLATFORMS } from '../../scripts/exportBundles'
import { createLicenseData } from '../../scripts/licenses/createLicenseData'

const EXPORT_TIMEOUT_MS = 600_000

let bundles

beforeAll(() => {
  bundles = exportBundles()
}, EXPORT_TIMEOUT_MS)

describe.each(PLATFORMS)('the %s bundle', platform => {
  test('contains the app and its device adapters', () => {
    expect(bundles[platform].sourcePaths).toEqual(
      expect.arrayContaining(['App.tsx', 'src/services/device/createDeviceServices.ts']),
    )
  })

  test('contains no file from dev/, test/, e2e/, scripts/ or __tests__/', () => {
    const devPattern = /^(dev|test|e2e|scripts)\/|\/__tests__\//
    expect(bundles[platform].sourcePaths.filter(file => devPattern.test(file))).toEqual([])
  })

  test('contains no web package', () => {
    const webPattern = /node_modules\/(react-native-web|react-dom)\//
    expect(bundles[platform].sourcePaths.filter(file => webPattern.test(file))).toEqual([])
  })
})

test('src/assets/licenses.json is what `npm run generate:licenses` writes', () => {
  const { libraries, texts } = createLicenseData(Object.values(bundles))
  expect(licenses.libraries).toEqual(libraries)
  expect(licenses.texts).toEqual(texts)
})

test.each(['FFmpeg', 'LAME'])("%s's license is the complete LGPL 2.1", name => {
  const { textIndex } = licenses.libraries.find(library => library.name === name)
  expect(licenses.texts[textIndex]).toMatch(
    /^GNU LESSER GENERAL PUBLIC LICENSE Version 2\.1.*END OF TERMS AND CONDITIONS/s,
  )
})
