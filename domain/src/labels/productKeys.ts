import { decodeLabel } from './decodeLabel';
import { parseTypedGtins } from './retail';

/**
 * Returns the key under which a product with this `code` is stored: its 14-digit GTIN, else the
 * maker's article and pack, else the code itself. Every form and lot of a label gives one key.
 */
export function getProductKey(code: string): string {
  const { gtin, barcode } = decodeLabel(code);
  return gtin ?? barcode;
}

/**
 * Returns every key under which the product of `code` may be stored, the most likely first.
 *
 * @param symbology expo-camera's type name; absent for a typed code.
 */
export function getProductKeys(code: string, symbology?: string | null): string[] {
  const { barcode, packCode } = decodeLabel(code, symbology);
  const typedGtins = symbology ? [] : parseTypedGtins(code);
  return [...new Set([getProductKey(barcode), ...typedGtins, ...(packCode ? [packCode] : [])])];
}
