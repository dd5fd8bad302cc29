import { toComparisonKey } from '../text';

// NFKC turns the micro sign into the Greek letter mu.
const MICRO_UNITS_BY_PREFIX: Record<string, number> = { μ: 1, u: 1, m: 1e3, '': 1e6, k: 1e9 };

const METRIC_SIZE_PATTERN = /^(\d*\.?\d+)([μumk]?)(g|l)(?:r|t|rams?|iters?|itres?)?$/;

// A comma before exactly three digits may separate thousands, so it is left alone.
const DECIMAL_COMMA_PATTERN = /,(?=\d{1,2}(?!\d))/;

/** Returns a key that is equal for all spellings of one size: `1L`, `1 litre`, `1000 mL`. */
export function getSizeKey(size: string): string {
  const compactSize = toComparisonKey(size).replaceAll(' ', '').replace(DECIMAL_COMMA_PATTERN, '.');
  const [, quantity, prefix = '', baseUnit] = METRIC_SIZE_PATTERN.exec(compactSize) ?? [];
  const microUnits = MICRO_UNITS_BY_PREFIX[prefix];
  if (!quantity || !microUnits) return compactSize;
  return `${(Number(quantity) * microUnits).toPrecision(9)}μ${baseUnit}`;
}
