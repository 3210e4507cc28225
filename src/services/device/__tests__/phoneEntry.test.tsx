import { render, screen } from '@testing-library/react-native'
import { registerRootComponent } from 'expo'
import { NitroModules } from 'react-native-nitro-modules'
import '../../../../index'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }))
jest.mock('expo-audio', () => ({}))
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: jest.fn(() => ({})) },
}))
jest.mock('../../../../modules/background-job', () => ({
  loadBackgroundJobModule: () => ({ addListener: jest.fn() }),
}))

const [[Root]] = registerRootComponent.mock.calls

test('index.ts launches the app on the device adapters and shows Home', async () => {
  await render(<Root />)
  expect(await screen.findByText('Recent outputs')).toBeOnTheScreen()
})

test('a remount reuses the native transcoder', async () => {
  await (await render(<Root />)).unmount()
  await render(<Root />)
  await screen.findByText('Recent outputs')
  expect(NitroModules.createHybridObject.mock.calls).toEqual([['Transcoder']])
})
