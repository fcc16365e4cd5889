const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite for the browser, and the sorter's weights.
config.resolver.assetExts.push('wasm', 'bin');

module.exports = config;
