import type { LabelFields } from './decodedLabel';
import { hasGtinLength, parseGtin, toShortestGtin } from './gtin';
import { compressToUpcE, expandUpcE } from './upcE';

const ADD_ON_LENGTHS = [0, 2, 5];
const TYPED_ADD_ON_PATTERN = /^(\d{12,13})[\s+-](?:\d{2}|\d{5})$/;

type GtinParser = (digits: string) => string | null;

const parseLongForm: GtinParser = (digits) =>
  digits.length === 12 || digits.length === 13 ? parseGtin(digits) : null;

// iOS and browsers report a UPC-A as `ean13`, and browsers expand a UPC-E to 13 digits.
const PARSERS_BY_SYMBOLOGY = new Map<string, GtinParser>([
  ['ean13', parseLongForm],
  ['upc_a', parseLongForm],
  ['ean8', (digits) => (digits.length === 8 ? parseGtin(digits) : null)],
  ['upc_e', (digits) => expandUpcE(digits) ?? parseExpandedUpcE(digits)],
]);

function parseExpandedUpcE(digits: string): string | null {
  const gtin = parseLongForm(digits);
  return gtin && compressToUpcE(gtin) ? gtin : null;
}

function removeSeparators(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '');
}

/**
 * Returns every GTIN that typed `text` can mean, the most likely first. Eight digits can be both
 * a UPC-E and an EAN-8; with a leading 0 the EAN-8 would be an in-store number, which is rarer.
 */
export function parseTypedGtins(text: string): string[] {
  const digits = removeSeparators(text.replace(TYPED_ADD_ON_PATTERN, '$1'));
  const upcEGtin = digits.length === 8 ? expandUpcE(digits) : null;
  const gtins = digits.startsWith('0')
    ? [upcEGtin, parseGtin(digits)]
    : [parseGtin(digits), upcEGtin];
  return gtins.filter((gtin) => gtin !== null);
}

function parseScannedGtin(text: string, symbology: string): string | null {
  if (!/^\d+$/.test(text)) return null;
  const parseMainSymbol = PARSERS_BY_SYMBOLOGY.get(symbology);
  for (const addOnLength of ADD_ON_LENGTHS) {
    const mainSymbol = text.slice(0, text.length - addOnLength);
    // Below eight digits there is no check digit to show where an add-on starts.
    if (addOnLength > 0 && mainSymbol.length < 8) break;
    const gtin = parseMainSymbol?.(mainSymbol);
    if (gtin) return gtin;
  }
  // In other symbologies, eight digits are more often a lot or asset number than a GTIN.
  return text.length === 8 ? null : parseGtin(text);
}

/** Returns `printedDigits`, or a longer form if, typed, they would mean another GTIN first. */
export function formatGtin(gtin: string, printedDigits: string = toShortestGtin(gtin)): string {
  return parseTypedGtins(printedDigits)[0] === gtin ? printedDigits : gtin.slice(2);
}

/** Decodes a UPC-A, UPC-E, EAN-8, EAN-13 or ITF-14, with or without an add-on. */
export function decodeRetailCode(text: string, symbology?: string): LabelFields | null {
  const gtin = symbology ? parseScannedGtin(text, symbology) : parseTypedGtins(text)[0];
  if (!gtin) return null;
  const upcEDigits = compressToUpcE(gtin);
  const isUpcE = upcEDigits && (symbology === 'upc_e' || upcEDigits === removeSeparators(text));
  return { gtin, barcode: isUpcE ? formatGtin(gtin, upcEDigits) : formatGtin(gtin) };
}

/** Whether typed `text` has the length of a GTIN but fails its check digit. */
export function hasWrongCheckDigit(text: string): boolean {
  return hasGtinLength(removeSeparators(text)) && parseTypedGtins(text).length === 0;
}
