const { getDefaultConfig } = require('expo/metro-config');

module.exports = getDefaultConfig(module.path);
