import type { DecodedLabel } from './decodedLabel';
import { decodeDigitalLink } from './digitalLink';
import { decodeGs1 } from './gs1';
import { decodeHibc } from './hibc';
import { decodeMerckText } from './merck';
import { decodeRetailCode } from './retail';
import { normalizeScannerOutput } from './scannerOutput';
import { decodeSigmaText } from './sigma';

const EMPTY_FIELDS: Omit<DecodedLabel, 'barcode'> = {
  gtin: null,
  packCode: null,
  manufacturer: null,
  probableManufacturer: null,
  partNumber: null,
  size: null,
  lot: null,
  expiry: null,
};

interface DecodeOptions {
  /**
   * True if the scanner is known never to drop GS1 separators. Otherwise, in a code that has none,
   * a lot or part number is null if it could include the next element.
   */
  keepsSeparators?: boolean;
}

/**
 * Decodes any product code, and never throws. A code of no known format is returned as the
 * `barcode`, with every other field null.
 *
 * @param symbology expo-camera's type name; absent for a typed code.
 */
export function decodeLabel(
  code: string,
  symbology?: string | null,
  { keepsSeparators = false }: DecodeOptions = {},
): DecodedLabel {
  const output = normalizeScannerOutput(code, symbology);
  const fields =
    decodeRetailCode(output.text, output.symbology) ??
    decodeGs1(output, keepsSeparators) ??
    decodeDigitalLink(output.text) ??
    decodeHibc(output.text) ??
    decodeSigmaText(output.text) ??
    decodeMerckText(output.text);
  return { ...EMPTY_FIELDS, barcode: output.text, ...fields };
}
