const { getDefaultConfig } = require('expo/metro-config');

const NON_INLINED_MODULES = [
  // Metro's defaults.
  'react',
  'react/jsx-dev-runtime',
  'react/jsx-runtime',
  'react-native',
  // When inlined, these are bundled twice: as ES modules and as CommonJS.
  '@reduxjs/toolkit',
  'immer',
];

const config = getDefaultConfig(process.cwd());
// The web build ships its own QR decoder.
config.resolver.assetExts.push('wasm');
// Evaluates a module at the first use of one of its exports, so start-up runs only what it needs.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: true,
    nonInlinedRequires: NON_INLINED_MODULES,
  },
});
// Settings are written into the code, and Metro's cache would otherwise keep the last build's.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
