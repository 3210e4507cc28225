const { AndroidConfig, withDangerousMod } = require('expo/config-plugins')
const path = require('node:path')

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    ],
  },
}

/**
 * Removes the INTERNET permission from Android release builds, whichever library asks for it.
 * `android.blockedPermissions` would also remove it from debug builds, which need it for Metro.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withOfflineRelease = config =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const { platformProjectRoot } = modConfig.modRequest
      const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml')
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, RELEASE_MANIFEST)
      return modConfig
    },
  ])

module.exports = withOfflineRelease
