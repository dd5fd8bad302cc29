/** Returns the form in which two user-typed names compare equal: no case, single spaces. */
export function toComparisonKey(text: string): string {
  return text.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}
