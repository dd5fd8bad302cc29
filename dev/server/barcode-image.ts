import bwipjs from 'bwip-js/node';

export interface BarcodeSpec {
  /** A bwip-js name: upca, ean13, code128, code39, qrcode, datamatrix, gs1datamatrix, ... */
  format: string;
  text: string;
}

/** Renders a barcode as a PNG with a quiet zone. */
export function renderBarcode({ format, text }: BarcodeSpec): Promise<Buffer> {
  const isMatrix = /qrcode|datamatrix|aztec/.test(format);
  return bwipjs.toBuffer({
    bcid: format,
    text,
    padding: 10,
    backgroundcolor: 'FFFFFF',
    ...(isMatrix ? { scale: 4 } : { scale: 3, height: 18 }),
  });
}
