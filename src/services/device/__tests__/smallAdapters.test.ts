import AsyncStorage from '@react-native-async-storage/async-storage'
import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { shareAsync } from 'expo-sharing'
import { createDeviceHaptics } from '../createDeviceHaptics'
import { createDeviceKeepAwake } from '../createDeviceKeepAwake'
import { createDeviceKeyValueStore } from '../createDeviceKeyValueStore'
import { createDeviceShareSheet } from '../createDeviceShareSheet'
import { createExpoError, setPlatform } from './helpers'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}))
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

describe('createDeviceKeyValueStore', () => {
  const store = createDeviceKeyValueStore()

  beforeEach(async () => {
    await AsyncStorage.clear()
    await store.writeValue('a', '1')
    await store.writeValue('b', '2')
  })

  test('readValues returns values in the order of the keys, and null for a missing key', async () => {
    expect(await store.readValues(['b', 'missing', 'a'])).toEqual(['2', null, '1'])
  })

  test('listKeys omits the keys that removeValues removed', async () => {
    await store.removeValues(['a'])
    expect(await store.listKeys()).toEqual(['b'])
  })

  test('writeValue rejects when the write fails', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'))
    await expect(store.writeValue('a', '3')).rejects.toThrow('disk is full')
  })
})

describe('createDeviceShareSheet', () => {
  const shareFile = () => createDeviceShareSheet().shareFile('file:///a%5B1%5D.mp3', 'audio/mpeg')

  test('shareFile passes the encoded URI and the MIME type', async () => {
    await shareFile()
    expect(shareAsync).toHaveBeenCalledWith('file:///a%5B1%5D.mp3', { mimeType: 'audio/mpeg' })
  })

  test('shareFile resolves when a sheet is already open', async () => {
    shareAsync.mockRejectedValueOnce(createExpoError('ERR_SHARING_IN_PROGRESS'))
    await expect(shareFile()).resolves.toBeUndefined()
  })

  test('shareFile rejects for any other error', async () => {
    shareAsync.mockRejectedValueOnce(createExpoError('ERR_SHARING_FAILED'))
    await expect(shareFile()).rejects.toThrow('ERR_SHARING_FAILED')
  })
})

describe('createDeviceKeepAwake', () => {
  test('activate clears a stale tag first', async () => {
    const calls = []
    deactivateKeepAwake.mockImplementation(tag => calls.push(`deactivate ${tag}`))
    activateKeepAwakeAsync.mockImplementation(tag => calls.push(`activate ${tag}`))
    await createDeviceKeepAwake().activate()
    expect(calls).toEqual(['deactivate job', 'activate job'])
  })

  test('deactivate clears the tag when activate is still pending', async () => {
    const activeTags = new Set()
    deactivateKeepAwake.mockImplementation(async tag => activeTags.delete(tag))
    activateKeepAwakeAsync.mockImplementation(async tag => activeTags.add(tag))
    const keepAwake = createDeviceKeepAwake()
    await Promise.all([keepAwake.activate(), keepAwake.deactivate()])
    expect([...activeTags]).toEqual([])
  })

  test('deactivate clears the same tag', async () => {
    deactivateKeepAwake.mockClear()
    await createDeviceKeepAwake().deactivate()
    expect(deactivateKeepAwake).toHaveBeenCalledWith('job')
  })
})

describe('createDeviceHaptics', () => {
  afterEach(() => jest.restoreAllMocks())

  test.each([
    ['playSnap', 'ios', selectionAsync],
    ['playSnap', 'android', performAndroidHapticsAsync],
    ['playCompletion', 'ios', notificationAsync],
  ])('%s on %s resolves although the feedback fails', async (method, os, playFeedback) => {
    setPlatform(os)
    playFeedback.mockRejectedValueOnce(new Error('No vibrator'))
    await createDeviceHaptics()[method]()
    expect(playFeedback).toHaveBeenCalledTimes(1)
  })
})
