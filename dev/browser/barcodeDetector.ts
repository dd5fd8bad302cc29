import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/**
 * Defines the global `BarcodeDetector`, without which expo-camera downloads a decoder from a CDN.
 * The module is loaded at start, so that scanning still works after the connection is lost.
 */
export function installBarcodeDetector(): void {
  Object.assign(globalThis, { BarcodeDetector });
  void prepareZXingModule({
    overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri },
    fireImmediately: true,
  });
}
