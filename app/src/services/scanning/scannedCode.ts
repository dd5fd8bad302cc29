import { decodeLabel, LIMITS, parseSerial } from '@reagentry/domain';
import type { BarcodeScanningResult, BarcodeType } from 'expo-camera';

export type CodeKind = 'serial' | 'product';

export interface ScannedCode {
  kind: CodeKind;
  /** A serial is normalized. Any other code is as it was read. */
  code: string;
  /** expo-camera's name for the barcode type. Absent for a typed code. */
  symbology?: string;
}

/** The formats that can encode the letters of a serial. */
export const SERIAL_BARCODE_TYPES: BarcodeType[] = [
  'qr',
  'datamatrix',
  'code128',
  'code39',
  'code93',
  'aztec',
  'pdf417',
];

export const ALL_BARCODE_TYPES: BarcodeType[] = [
  ...SERIAL_BARCODE_TYPES,
  'upc_a',
  'upc_e',
  'ean13',
  'ean8',
  'itf14',
  'codabar',
];

/** iOS decodes these formats with ZXing, which reports AVFoundation's names for them. */
const IOS_TYPE_NAMES: Partial<Record<string, BarcodeType>> = {
  'org.iso.Code39': 'code39',
  'org.iso.PDF417': 'pdf417',
  Codabar: 'codabar',
};

/** Returns null if `text` is blank. */
export function classifyCode(text: string, symbology?: string): ScannedCode | null {
  const code = text.trim();
  if (code === '') return null;
  // `decodeLabel` removes the symbology prefix that a hand scanner may be configured to send.
  const serial =
    code.length > LIMITS.codeLength
      ? null
      : (parseSerial(code) ?? parseSerial(decodeLabel(code, symbology).barcode));
  return serial
    ? { kind: 'serial', code: serial, symbology }
    : { kind: 'product', code, symbology };
}

export function parseCameraResult({
  type,
  data,
  raw,
}: Pick<BarcodeScanningResult, 'type' | 'data' | 'raw'>): ScannedCode | null {
  // On Android, `data` is a display value that can omit GS1 separators, and a missing value
  // arrives as the string "null". Only Android has `raw`.
  const text = [raw, data].find((value) => value && value !== 'null');
  return classifyCode(text ?? '', IOS_TYPE_NAMES[type] ?? type);
}
