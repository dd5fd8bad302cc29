import type * as PdfJs from 'pdfjs-dist';

/** metro.config.js copies pdf.js here, so that it loads with no internet. */
const BASE_PATH = '/pdfjs/dist';

let sharedWorker: PdfJs.PDFWorker | undefined;

/** Starts loading a PDF, after loading pdf.js itself on first use. */
export async function createLoadingTask(
  url: string,
  httpHeaders: Record<string, string>,
): Promise<PdfJs.PDFDocumentLoadingTask> {
  const baseUrl = window.location.origin + BASE_PATH;
  const libraryUrl = `${baseUrl}/legacy/build/pdf.min.mjs`;
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ libraryUrl);
  pdfJs.GlobalWorkerOptions.workerSrc = `${baseUrl}/legacy/build/pdf.worker.min.mjs`;
  sharedWorker ??= new pdfJs.PDFWorker();
  return pdfJs.getDocument({
    url,
    httpHeaders,
    worker: sharedWorker,
    standardFontDataUrl: `${baseUrl}/standard_fonts/`,
    wasmUrl: `${baseUrl}/wasm/`,
  });
}
