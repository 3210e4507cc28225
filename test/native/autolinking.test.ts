import { execFileSync } from 'node:child_process'
import path from 'node:path'
import { MODULE_DIRECTORY, PROJECT_DIRECTORY } from './engineModule'

/** Runs the command that settings.gradle and the Podfile run. */
function resolveEngineModule(platform: 'android' | 'ios') {
  const output = execFileSync(
    path.join(PROJECT_DIRECTORY, 'node_modules/.bin/expo-modules-autolinking'),
    ['react-native-config', '--json', '--platform', platform],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  )
  return JSON.parse(output).dependencies['soundwright-audio-engine']?.platforms[platform]
}

it('Android autolinking registers the package that loads the engine', () => {
  expect(resolveEngineModule('android')).toMatchObject({
    sourceDir: path.join(MODULE_DIRECTORY, 'android'),
    packageImportPath: 'import com.margelo.nitro.audioengine.AudioEnginePackage;',
    packageInstance: 'new AudioEnginePackage()',
  })
})

it("iOS autolinking finds the engine's podspec", () => {
  expect(resolveEngineModule('ios')).toMatchObject({
    podspecPath: path.join(MODULE_DIRECTORY, 'SoundwrightAudioEngine.podspec'),
  })
})
