import { hash } from 'node:crypto';
import { getManufacturerKey, toComparisonKey } from '@reagentry/domain';

const UUID_HEX_LENGTH = 32;

/** Hashes `key` to a value for a uuid column, because a key can exceed the size of an index row. */
export function hashKey(key: string): string {
  return hash('sha256', key).slice(0, UUID_HEX_LENGTH);
}

/** Returns a key that is equal for all packs that one maker sells under one name. */
export function getNameKey(manufacturer: string, name: string): string {
  return `${getManufacturerKey(manufacturer)}:${toComparisonKey(name)}`;
}
