import { Asset } from 'expo-asset';
import type * as PdfJs from 'pdfjs-dist';
import libraryAsset from 'pdfjs-dist/legacy/build/pdf.min.mjs';
import workerAsset from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';
import jbig2Asset from 'pdfjs-dist/wasm/jbig2.wasm';
import openJpegAsset from 'pdfjs-dist/wasm/openjpeg.wasm';

const DECODER_ASSETS: Record<string, number> = {
  'jbig2.wasm': jbig2Asset,
  'openjpeg.wasm': openJpegAsset,
};

let sharedWorker: PdfJs.PDFWorker | undefined;

/** Supplies the image decoders that scanned sheets need. Metro's assets share no base URL. */
class DecoderAssetFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const asset = DECODER_ASSETS[filename];
    if (asset === undefined) throw new Error(`No bundled asset has filename=${filename}`);
    const response = await fetch(Asset.fromModule(asset).uri);
    return new Uint8Array(await response.arrayBuffer());
  }
}

/** Starts loading a PDF. pdf.js itself comes from the app's assets on first use. */
export async function createLoadingTask(
  url: string,
  httpHeaders: Record<string, string>,
): Promise<PdfJs.PDFDocumentLoadingTask> {
  const libraryUrl = Asset.fromModule(libraryAsset).uri;
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ libraryUrl);
  pdfJs.GlobalWorkerOptions.workerSrc = Asset.fromModule(workerAsset).uri;
  sharedWorker ??= new pdfJs.PDFWorker();
  return pdfJs.getDocument({
    url,
    httpHeaders,
    worker: sharedWorker,
    BinaryDataFactory: DecoderAssetFactory,
  });
}
