const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

/**
 * Sets AsyncStorage's size limit on Android. The default, 6 MB, fills at a few thousand outputs.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeMegabytes: number }>}
 */
const withAsyncStorageSize = (config, { sizeMegabytes }) =>
  withGradleProperties(config, modConfig => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes),
    )
    return modConfig
  })

module.exports = withAsyncStorageSize
