const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: require.resolve('./global.css'),
  configPath: require.resolve('./tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
