import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeCheckDigit, decodeLabel, getProductKey, getProductKeys } from '.';
import { createDigitsArbitrary, lotArbitrary } from './test/arbitraries';

const SIGMA_GTIN = `0406183900001${computeCheckDigit('0406183900001')}`;
const MERCK_GTIN = `0402253699001${computeCheckDigit('0402253699001')}`;

describe('Sigma-Aldrich labels', () => {
  it.each([
    ['Q9901-100G,SLZZ0001', 'Q9901', '100 g', 'SLZZ0001'],
    ['W990105-1KG-K;MKZZ0002;100000001', 'W990105', '1 kg', 'MKZZ0002'],
    ['990177-2.5L,0000990001', '990177', '2.5 L', '0000990001'],
    ['990177-6X100ML,B1', '990177', '6 x 100 mL', 'B1'],
    ['Q9902-.5MG,B1', 'Q9902', '0.5 mg', 'B1'],
    ['Q9903-50TAB,B1', 'Q9903', null, 'B1'],
    [`(01)${SIGMA_GTIN}(10)B1(240)Q9901-250ML(422)840`, 'Q9901', '250 mL', 'B1'],
  ])('decodes %s', (code, partNumber, size, lot) => {
    expect(decodeLabel(code, 'datamatrix')).toMatchObject({
      manufacturer: 'Sigma-Aldrich',
      partNumber,
      size,
      lot,
    });
  });

  it('does not name the maker from a pack code alone', () => {
    expect(decodeLabel('q9901-100g')).toMatchObject({ barcode: 'Q9901-100G', manufacturer: null });
  });

  it.each(['16-PB', 'RACK12-4B', '2-146-12', 'Acetone, 1L'])('keeps %s as a plain code', (code) => {
    expect(decodeLabel(code)).toMatchObject({ barcode: code, partNumber: null, size: null });
  });

  it('gives every lot of a pack one key', () => {
    fc.assert(
      fc.property(createDigitsArbitrary(6), lotArbitrary, (article, lot) => {
        expect(getProductKey(`${article}-500G,${lot}`)).toBe(`${article}-500G`);
      }),
      { seed: 1 },
    );
  });
});

describe('Merck labels', () => {
  it.each([`01${MERCK_GTIN}42227610K1\u001d2401990011000`, '1.99001.1000'])(
    'gives the article of %j and no size',
    (code) => {
      expect(decodeLabel(code)).toMatchObject({
        manufacturer: 'Merck',
        partNumber: '199001',
        size: null,
      });
    },
  );

  it("leaves another maker's ten-digit number whole", () => {
    expect(decodeLabel('(01)00899871100106(240)1990011000')).toMatchObject({
      manufacturer: null,
      partNumber: '1990011000',
    });
  });

  it('finds any typed article and pack from its DataMatrix', () => {
    fc.assert(
      fc.property(createDigitsArbitrary(5), createDigitsArbitrary(4), (article, pack) => {
        const keys = getProductKeys(`(01)${MERCK_GTIN}(240)1${article}${pack}`, 'datamatrix');
        expect(keys).toContain(getProductKey(`1.${article}.${pack}`));
      }),
      { seed: 2 },
    );
  });
});
