const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());
// The web build ships its own QR decoder.
config.resolver.assetExts.push('wasm');
// Settings are written into the code, and Metro's cache would otherwise keep the last build's.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
