/** A concentration or a range of them, in percent, mol/L, equivalents/L, ppm or times (10X). */
interface Concentration {
  min: number;
  max: number;
  unit: string;
}

const NUMBER = String.raw`\d*[.,]?\d+`;
/** Captures an open bound, the number, the end of a range and the unit: ">47%", "40 to 50%". */
const CONCENTRATION = new RegExp(
  String.raw`([>≥<≤]|min|max)?[=. ]*?(?<![\w.])(${NUMBER})(?: ?%? ?(?:[-/<]|to) ?(${NUMBER}))?` +
    String.raw`\+? ?(?:wt\.? ?)?(%|(?:mol/l|ppm|[mnx])\b(?! ?\d))`,
  'g',
);
/** Introduces a stabilizer or an impurity, whose concentration is not the product's. */
const ADDITIVE = /(?:\b(?:with|contain|stabili|inhibit|mit\b|avec|con\b)|\((?:approx|max)).*/;
const STRENGTH_WORDS: [RegExp, Concentration][] = [
  [/\b(?:absolute?|glacial)\b/, { min: 95, max: 100, unit: '%' }],
  [/(?=.*\b(?:acid|hcl)\b).*\b(?:conc|concentrated|fuming)\b/, { min: 30, max: 100, unit: '%' }],
];
/** The percentages that one of each unit can be, over the molar masses of common solutes. */
const PERCENTAGES_BY_UNIT: Record<string, { min: number; max: number }> = {
  '%': { min: 1, max: 1 },
  m: { min: 1.5, max: 40 },
  n: { min: 1.5, max: 40 },
  ppm: { min: 0.0001, max: 0.001 },
};
/** Labels round: the 98% acid is sold as "95-97%". */
const TOLERANCE_FACTOR = 1.1;

function parseNumber(text: string): number {
  return Number(text.replace(',', '.'));
}

function findConcentrations(name: string): Concentration[] {
  const text = name.replace(ADDITIVE, '');
  const concentrations = [...text.matchAll(CONCENTRATION)].map(
    ([, bound = '', start = '', end = start, unit = '']) => ({
      min: /[<≤]|max/.test(bound) ? 0 : parseNumber(start),
      max: /[>≥]|min/.test(bound) ? Infinity : parseNumber(end),
      unit: unit === 'mol/l' ? 'm' : unit,
    }),
  );
  if (concentrations.length > 0) return concentrations;
  return STRENGTH_WORDS.filter(([pattern]) => pattern.test(text)).map(([, range]) => range);
}

function toPercentages({ min, max, unit }: Concentration): Concentration {
  const factors = PERCENTAGES_BY_UNIT[unit] ?? { min: 0, max: Infinity };
  return { min: min * factors.min, max: max * factors.max, unit: '%' };
}

function mayBeEqual(first: Concentration, second: Concentration): boolean {
  if (first.unit !== second.unit) return mayBeEqual(toPercentages(first), toPercentages(second));
  return first.min <= second.max * TOLERANCE_FACTOR && second.min <= first.max * TOLERANCE_FACTOR;
}

/** Tests whether two normalized names state concentrations that cannot be equal: 37% and 0.1 M. */
export function haveDifferentConcentrations(first: string, second: string): boolean {
  const firstValues = findConcentrations(first);
  const secondValues = findConcentrations(second);
  return (
    firstValues.length > 0 &&
    secondValues.length > 0 &&
    !firstValues.some((value) => secondValues.some((other) => mayBeEqual(value, other)))
  );
}

const PERCENTAGE = new RegExp(String.raw`(?<![\d.,])(${NUMBER}) ?%`, 'g');
const PERCENTAGE_RANGE = new RegExp(
  String.raw`(?<![\d.,])(${NUMBER}) ?%? ?(?:[-–]|to) ?(${NUMBER}) ?%`,
);

/** Replaces a range in `sheetName`, such as "25-50%", with the percentage of `name` if it is inside. */
export function narrowPercentageRange(sheetName: string, name: string): string {
  const [match, ...otherMatches] = name.matchAll(PERCENTAGE);
  if (!match || otherMatches.length > 0 || PERCENTAGE_RANGE.test(name)) return sheetName;
  const percentage = parseNumber(match[1] ?? '');
  return sheetName.replace(PERCENTAGE_RANGE, (range, min: string, max: string) =>
    parseNumber(min) <= percentage && percentage <= parseNumber(max) ? match[0] : range,
  );
}
