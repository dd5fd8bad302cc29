import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getProductLookupKeys, getSheetIndexKeys } from './indexKeys';
import { matchSheet } from './matchSheet';
import { buildSheet, getMatchKind } from './test/sampleMatch';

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
      const indexKeys = getSheetIndexKeys(sheet);
      expect(getProductLookupKeys(product).some((key) => indexKeys.includes(key))).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});
