import { describe, expect, it } from 'vitest';
import { matchSheet } from './matchSheet';
import { removeDoubtfulMatches } from './removeDoubtfulMatches';
import { buildProduct, buildSheet } from './test/sampleMatch';

/** Returns those of `sheets` that are offered. Each of them alone must match the product. */
function selectSheets(product, sheets) {
  const matches = sheets.map((sheet) => ({
    sheet,
    verdict: matchSheet(buildProduct(product), buildSheet(sheet)),
  }));
  expect(matches.map(({ verdict }) => verdict)).not.toContain(null);
  return removeDoubtfulMatches(matches).map(({ sheet }) => sheet);
}

describe('two companies of one name', () => {
  const american = { manufacturer: 'Northfield Inc.', partNumbers: ['B1040'] };
  const australian = { manufacturer: 'Northfield Pty Ltd' };

  it('offer no sheet for a chemical that both sell', () => {
    expect(selectSheets({ name: 'Boric acid' }, [american, australian])).toEqual([]);
  });

  it("are told apart by the product's part number", () => {
    const product = { name: 'Boric acid', partNumber: 'B1040' };
    expect(selectSheets(product, [american, australian])).toEqual([american]);
  });

  it('are one company if they sell the same proprietary product', () => {
    const sheets = [american, australian].map((sheet) => ({
      ...sheet,
      productName: 'Velox',
      isMixture: true,
    }));
    expect(selectSheets({ name: 'Velox' }, sheets)).toEqual(sheets);
  });
});

describe('a partial name', () => {
  const adhesive = { productName: 'Velox Adhesive' };

  it('matches every revision of the one product that it fits', () => {
    expect(selectSheets({ name: 'Velox' }, [adhesive, adhesive])).toHaveLength(2);
  });

  it('matches nothing if it fits two products', () => {
    expect(selectSheets({ name: 'Velox' }, [adhesive, { productName: 'Velox Lubricant' }])).toEqual(
      [],
    );
  });

  it('gives way to a complete name', () => {
    const velox = { productName: 'Velox' };
    expect(selectSheets({ name: 'Velox' }, [adhesive, velox])).toEqual([velox]);
  });
});
