const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // Logs, emulator data and test builds change constantly and need no watching.
    blockList: [
      defaultConfig.resolver.blockList,
      /[/\\]\.cache[/\\](emulators|logs|vite|web)[/\\]/,
    ].flat(),
  },
});
