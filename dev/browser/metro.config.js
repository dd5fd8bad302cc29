const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Serves the barcode decoder's WebAssembly module as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
