const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// A module runs when it is first used, so the start pays only for what the first screen shows.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
