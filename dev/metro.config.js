const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)
// The app's source and its dependencies are in the repository root.
config.watchFolders = [path.dirname(__dirname)]
// Metro would otherwise watch every audio file that the preview writes.
config.resolver.blockList = [config.resolver.blockList, /\/dev\/workspace\//].flat()

module.exports = config
