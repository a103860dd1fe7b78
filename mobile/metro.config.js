const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// A module runs when it is first used, so the start pays only for what the first screen shows.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The PDF viewer's decoders for scanned pages, on the web.
config.resolver.assetExts.push('wasm');

module.exports = config;
