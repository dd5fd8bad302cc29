const MAX_ENTRY_COUNT = 5000;

/** Caches the results of a pure function of one string. A full cache is emptied. */
export function memoize<Result>(compute: (input: string) => Result): (input: string) => Result {
  const results = new Map<string, Result>();
  return (input) => {
    if (results.has(input)) return results.get(input) as Result;
    if (results.size >= MAX_ENTRY_COUNT) results.clear();
    const result = compute(input);
    results.set(input, result);
    return result;
  };
}
