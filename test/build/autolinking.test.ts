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

const findBackgroundJob = modules => modules.find(item => item.packageName === 'background-job')

test('Android links the background job module', () => {
  expect(findBackgroundJob(listExpoModules('android')).projects).toMatchObject([
    { modules: [{ classifier: 'app.soundwright.backgroundjob.BackgroundJobModule' }] },
  ])
})

test('iOS links the background job module', () => {
  expect(findBackgroundJob(listExpoModules('apple'))).toMatchObject({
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
