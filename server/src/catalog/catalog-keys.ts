import { hash } from 'node:crypto';
import { decodeLabel, getManufacturerKey, toComparisonKey } from '@reagentry/domain';

const UUID_HEX_LENGTH = 32;
const UPC_E_LENGTH = 8;
const UPC_A_LENGTH = 12;
const SHORTENED_UPC_PATTERN = /^(?:\d{7}|\d{9,11})$/;

/** Hashes `key` to a value for a uuid column, because a key can exceed the size of an index row. */
export function hashKey(key: string): string {
  return hash('sha256', key).slice(0, UUID_HEX_LENGTH);
}

/**
 * Hashes a result of `getProductKey`. Spreadsheets drop a UPC's leading zeros, so digits that pass
 * the check with zeros restored hash as that UPC. Lookups do the same, so an in-house code that
 * passes by chance is still found.
 */
export function hashBarcodeKey(key: string): string {
  if (!SHORTENED_UPC_PATTERN.test(key)) return hashKey(key);
  const paddedKey = key.padStart(key.length < UPC_E_LENGTH ? UPC_E_LENGTH : UPC_A_LENGTH, '0');
  return hashKey(decodeLabel(paddedKey).gtin ?? key);
}

/** Returns a hash that is equal for all packs that one maker sells under one name. */
export function hashName(manufacturer: string, name: string): string {
  return hashKey(`${getManufacturerKey(manufacturer)}:${toComparisonKey(name)}`);
}
