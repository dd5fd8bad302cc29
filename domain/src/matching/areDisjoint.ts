/** Tests whether both lists have entries, and none in common. */
export function areDisjoint(first: string[], second: string[]): boolean {
  return first.length > 0 && second.length > 0 && !first.some((item) => second.includes(item));
}
