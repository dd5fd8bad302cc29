/** Returns the form in which two user-typed names compare equal: no case, single spaces. */
export function toComparisonKey(text: string): string {
  return text.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/**
 * Returns a key whose binary order is the natural order of names: "Shelf 2" before "Shelf 10".
 * The server stores it in `locations.sort_key`, so a change here needs a migration.
 */
export function toSortKey(text: string): string {
  return toComparisonKey(text)
    .normalize('NFD')
    .replace(/\d+/g, (digits) => digits.padStart(8, '0'));
}
