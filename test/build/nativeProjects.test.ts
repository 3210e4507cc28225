import plist from '@expo/plist'
import { AndroidConfig } from 'expo/config-plugins'
import fs from 'node:fs'
import path from 'node:path'
import { generateNativeProjects } from './nativeProjects'

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest
const BACKGROUND_JOB_MANIFEST = 'modules/background-job/android/src/main/AndroidManifest.xml'
const FONT_FAMILIES = ['Lato-Regular', 'Lato-Bold', 'Vollkorn-Medium', 'Vollkorn-Black']

let root

const readText = file => fs.readFileSync(path.join(root, file), 'utf8')
const readManifest = file => readAndroidManifestAsync(path.join(root, file))

beforeAll(() => {
  root = generateNativeProjects()
})

afterAll(() => fs.rmSync(root, { recursive: true }))

describe('Android', () => {
  let manifest

  /** As in Gradle's manifest merger, a removal in the app's manifests overrides any request. */
  async function listPermissions(manifestFiles) {
    const manifests = await Promise.all(manifestFiles.map(readManifest))
    const entries = manifests.flatMap(item => item.manifest['uses-permission'] ?? [])
    const getName = entry => entry.$['android:name'].replace('android.permission.', '')
    const removedNames = entries.filter(entry => entry.$['tools:node'] === 'remove').map(getName)
    return [...new Set(entries.map(getName))].filter(name => !removedNames.includes(name)).sort()
  }

  function listLibraryManifests() {
    const { dependencies } = JSON.parse(readText('package.json'))
    return Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(file => fs.existsSync(path.join(root, file)))
  }

  beforeAll(async () => {
    manifest = await readManifest('android/app/src/main/AndroidManifest.xml')
  })

  test('a release has no network, storage, camera, microphone or overlay permission', async () => {
    const permissions = await listPermissions([
      'android/app/src/release/AndroidManifest.xml',
      'android/app/src/main/AndroidManifest.xml',
      BACKGROUND_JOB_MANIFEST,
      ...listLibraryManifests(),
    ])
    expect(permissions).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'FOREGROUND_SERVICE_MEDIA_PROCESSING',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ])
  })

  test('a debug build keeps INTERNET for Metro', async () => {
    const permissions = await listPermissions([
      'android/app/src/debug/AndroidManifest.xml',
      'android/app/src/main/AndroidManifest.xml',
    ])
    expect(permissions).toContain('INTERNET')
  })

  test('the job service is private and declares both foreground types', async () => {
    const { application } = (await readManifest(BACKGROUND_JOB_MANIFEST)).manifest
    expect(application[0].service.map(service => service.$)).toEqual([
      {
        'android:name': '.JobService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'dataSync|mediaProcessing',
      },
    ])
  })

  test('no plugin adds a playback or recording service', () => {
    expect(getMainApplicationOrThrow(manifest).service).toBeUndefined()
  })

  test('backups are off', () => {
    expect(getMainApplicationOrThrow(manifest).$['android:allowBackup']).toBe('false')
  })

  test('the activity rotates', () => {
    expect(getMainActivityOrThrow(manifest).$['android:screenOrientation']).toBe('unspecified')
  })

  test.each(['SEND', 'SEND_MULTIPLE'])('the activity receives audio and video by %s', action => {
    const filter = getMainActivityOrThrow(manifest)['intent-filter'].find(
      item => item.action[0].$['android:name'] === `android.intent.action.${action}`,
    )
    const mimeTypes = filter.data.map(data => data.$['android:mimeType'])
    expect(mimeTypes).toEqual(['audio/*', 'video/*', 'application/ogg'])
  })

  test.each([
    'reactNativeArchitectures=arm64-v8a,armeabi-v7a,x86_64',
    'AsyncStorage_db_size_in_MB=100',
    'edgeToEdgeEnabled=true',
  ])('gradle.properties has %s', line => {
    expect(readText('android/gradle.properties').split('\n')).toContain(line)
  })

  test.each(FONT_FAMILIES)('the font %s is registered at launch', fontFamily => {
    const source = readText('android/app/src/main/java/app/soundwright/MainApplication.kt')
    expect(source).toContain(`addCustomFont(this, "${fontFamily}"`)
  })

  test.each(['background', 'foreground', 'monochrome'])(
    'the adaptive icon has a %s layer',
    layer => {
      const icon = readText('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')
      expect(icon).toContain(`<${layer} android:drawable="@mipmap/ic_launcher_${layer}"`)
    },
  )
})

describe('iOS', () => {
  const readPlist = file => plist.parse(readText(`ios/Soundwright/${file}`))

  test.each([
    ['CFBundleDisplayName', 'Soundwright'],
    ['BGTaskSchedulerPermittedIdentifiers', ['$(PRODUCT_BUNDLE_IDENTIFIER).processing.*']],
    ['UIBackgroundModes', ['processing']],
    ['UIUserInterfaceStyle', 'Automatic'],
    ['UIRequiresFullScreen', false],
    // The system then hands the app a copy, never the user's original.
    ['LSSupportsOpeningDocumentsInPlace', false],
  ])('Info.plist sets %s to %j', (key, expectedValue) => {
    expect(readPlist('Info.plist')[key]).toEqual(expectedValue)
  })

  // The App Store rejects a build that links these APIs without a description, even if unused.
  test.each([
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('Info.plist has its own %s', key => {
    expect(readPlist('Info.plist')[key]).toMatch(/^Soundwright /)
  })

  test('the app opens audio and video files', () => {
    const [documentType] = readPlist('Info.plist').CFBundleDocumentTypes
    expect(documentType.LSItemContentTypes).toEqual(['public.audio', 'public.movie'])
  })

  test('the app uses the scene life cycle', () => {
    const { UISceneConfigurations } = readPlist('Info.plist').UIApplicationSceneManifest
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ])
  })

  test('the app runs on iPhone and iPad', () => {
    expect(readText('ios/Soundwright.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    )
  })

  test('the four fonts are embedded', () => {
    expect(readPlist('Info.plist').UIAppFonts).toEqual([
      'Lato_400Regular.ttf',
      'Lato_700Bold.ttf',
      'Vollkorn_500Medium.ttf',
      'Vollkorn_900Black.ttf',
    ])
  })

  test('the app needs no entitlement', () => {
    expect(Object.keys(readPlist('Soundwright.entitlements'))).toEqual([])
  })

  test('the privacy manifest declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    })
  })

  test.each([
    ['DiskSpace', 'E174.1'],
    ['FileTimestamp', 'C617.1'],
  ])('the privacy manifest gives the %s API the reason %s', (category, reason) => {
    expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([reason]),
    })
  })
})
