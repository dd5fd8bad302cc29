const { cpSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const PDF_JS_PATHS = [
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'standard_fonts',
  'wasm',
];

// pdf.js loads its worker, fonts and image decoders by URL, and Expo serves `public` unchanged.
const pdfJsDirectory = dirname(require.resolve('pdfjs-dist/package.json'));
for (const path of PDF_JS_PATHS) {
  cpSync(join(pdfJsDirectory, path), join(__dirname, 'public/pdfjs/dist', path), {
    recursive: true,
  });
}

const config = getDefaultConfig(__dirname);

// Serves the barcode decoder's WebAssembly module as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
