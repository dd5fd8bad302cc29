import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getProductLookupKeys, getSheetIndexKeys } from './indexKeys';
import { matchSheet } from './matchSheet';
import type { MatchableProduct, SheetFacts } from './sheetFacts';
import { buildProduct, buildSheet, getMatchKind } from './test/sampleMatch';

function shareIndexKey(product: MatchableProduct, sheet: SheetFacts): boolean {
  const indexKeys = getSheetIndexKeys(sheet);
  return getProductLookupKeys(product).some((key) => indexKeys.includes(key));
}

it.each([false, null])('never matches a document whose isSds is %s', (isSds) => {
  expect(getMatchKind({ name: 'Boric acid' }, { isSds })).toBeNull();
});

it('finds every matching sheet through the index keys', () => {
  const makers = fc.constantFrom('Sigma', 'Merck', 'Acros', 'Fisher', 'Northfield');
  const names = fc.constantFrom(
    'Boric acid',
    'Acid, boric',
    'Northfield Boric acid',
    'Sigma 4410',
    'Velox',
    'Velox floor cleaner',
    'Velox (Export)',
  );
  const numbers = fc.constantFrom(
    '100165',
    '1.00165.1000',
    '100165-5G',
    'AC180570010',
    '18057',
    '04410',
    '4410-2',
    '4410',
    '441012',
  );
  const products = fc.record({ manufacturer: makers, name: names, partNumber: fc.option(numbers) });
  const sheets = fc
    .record({
      manufacturer: makers,
      productName: names,
      partNumbers: fc.array(numbers, { maxLength: 2 }),
    })
    .map(buildSheet);
  fc.assert(
    fc.property(products, sheets, (product, sheet) => {
      fc.pre(matchSheet(product, sheet) !== null);
      expect(shareIndexKey(product, sheet)).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it.each([
  ['a compound', ['Velox', 'Ve lox', 'Ve-lo-x'], ['threadlocker', 'thread locker', '']],
  ['a compound of common words', ['Handwash', 'Hand wash', 'Northfield Wash'], ['genuine', '']],
  [
    'omitted words',
    ['Velox 20', '20 Velox', 'K67', 'Original Glue', 'Glue'],
    ['wood adhesive', 'product', ''],
  ],
  [
    'a list',
    ['Velox A, Velox B', 'Velox B', 'Oil 32, 46, 68', 'Oil 46'],
    ['(Export)', '- for tools', ''],
  ],
])('finds a sheet through the index keys if the names differ by %s', (_, starts, endings) => {
  const names = fc
    .tuple(fc.constantFrom(...starts), fc.constantFrom(...endings))
    .map((parts) => parts.join(' ').trim());
  fc.assert(
    fc.property(names, names, (name, productName) => {
      const product = buildProduct({ name });
      const sheet = buildSheet({ productName, uses: ['Adhesive'] });
      fc.pre(matchSheet(product, sheet) !== null);
      expect(shareIndexKey(product, sheet)).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});
