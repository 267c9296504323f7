const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Without this the dev server serves stale rules.
config.watchFolders.push(path.join(__dirname, '../rules'));
// The web's QR decoder is bundled, not fetched from a CDN.
config.resolver.assetExts.push('wasm');
// date-fns-tz takes one function from the index, which brings all 250 with it.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name === 'date-fns' && context.originModulePath.includes('date-fns-tz')
      ? 'date-fns/getDefaultOptions'
      : name,
    platform,
  );
// A module that is imported by name runs when it is first used, so a door starts
// without the parts of other screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // Phones then measure classes as the web does: h-16 is 64 points.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
