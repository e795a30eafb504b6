const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());
// The web build ships its own QR decoder.
config.resolver.assetExts.push('wasm');

module.exports = config;
