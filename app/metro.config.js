const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Without this the dev server serves stale rules.
config.watchFolders.push(path.join(__dirname, '../rules'));
// The web's QR decoder is bundled, not fetched from a CDN.
config.resolver.assetExts.push('wasm');
// A module runs when it is first used, so a door starts without the other screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // Phones then measure classes as the web does: h-16 is 64 points.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
