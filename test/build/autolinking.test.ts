import { execFileSync } from 'node:child_process'
import path from 'node:path'
import { PROJECT_ROOT } from '../../scripts/exportBundles'

// test/native/autolinking.test.ts covers the audio engine, which is not an Expo module.

/** Runs the command that settings.gradle and the Podfile run. */
function listExpoModules(platform: 'android' | 'apple') {
  const output = execFileSync(
    path.join(PROJECT_ROOT, 'node_modules/.bin/expo-modules-autolinking'),
    ['resolve', '--json', '--platform', platform],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  )
  return JSON.parse(output).modules
}

function findModule(platform: 'android' | 'apple', packageName: string) {
  return listExpoModules(platform).find(item => item.packageName === packageName)
}

test.each([
  ['background-job', 'app.soundwright.backgroundjob.BackgroundJobModule'],
  ['content-resolver', 'app.soundwright.contentresolver.ContentResolverModule'],
])('Android links the %s module', (packageName, classifier) => {
  expect(findModule('android', packageName).projects).toMatchObject([{ modules: [{ classifier }] }])
})

test('iOS links the background-job module', () => {
  expect(findModule('apple', 'background-job')).toMatchObject({
    pods: [{ podName: 'BackgroundJob' }],
    modules: [{ class: 'BackgroundJobModule' }],
  })
})

test('no update, push or telemetry library is installed', () => {
  const forbiddenPattern =
    /node_modules\/(expo-(updates|insights|observe|notifications)$|@?(sentry|bugsnag|datadog|amplitude|segment|posthog|mixpanel|firebase|react-native-firebase|appcenter|react-native-code-push)\b)/
  const installedPaths = Object.keys(require('../../package-lock.json').packages)
  expect(installedPaths.filter(installedPath => forbiddenPattern.test(installedPath))).toEqual([])
})
