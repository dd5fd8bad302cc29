const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Serves WebAssembly modules and the prebuilt pdf.js as assets.
config.resolver.assetExts.push('wasm', 'min.mjs');

module.exports = config;
