import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeLabel, getProductKey, getProductKeys, parseGtin } from '.';
import { createDigitsArbitrary, createGtinArbitrary } from './test/arbitraries';

const FRAGMENTS = ['01', '10', '17', '240', '(01)', '(240)', '\u001d', ']C1', '+', '/', '-1L', ','];

const codeArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom(...FRAGMENTS),
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.constantFrom(8, 12, 13, 14).chain(createGtinArbitrary),
      createDigitsArbitrary(6),
    ),
    { maxLength: 5 },
  )
  .map((fragments) => fragments.join(''));
const symbologyArbitrary = fc.constantFrom(undefined, 'ean8', 'ean13', 'upc_e', 'code128', 'qr');
const RUN_OPTIONS = { seed: 1, numRuns: 3000 };

describe('decodeLabel', () => {
  it('keeps a code of no known format as it is', () => {
    expect(decodeLabel(' Lab-0042 b\r\n', 'code128')).toMatchObject({
      barcode: 'Lab-0042 b',
      gtin: null,
      partNumber: null,
    });
  });

  it('gives a valid GTIN or none for any input', () => {
    fc.assert(
      fc.property(codeArbitrary, symbologyArbitrary, (code, symbology) => {
        const { gtin } = decodeLabel(code, symbology);
        expect(parseGtin(gtin ?? '')).toBe(gtin);
      }),
      RUN_OPTIONS,
    );
  });

  it('gives only a lot that the code contains', () => {
    fc.assert(
      fc.property(codeArbitrary, symbologyArbitrary, (code, symbology) => {
        expect(code.replaceAll('\0', '')).toContain(decodeLabel(code, symbology).lot ?? '');
      }),
      RUN_OPTIONS,
    );
  });
});

describe('product keys', () => {
  it('gives every form of a GTIN one key', () => {
    fc.assert(
      fc.property(createGtinArbitrary(12), (upc) => {
        const forms = [upc, `0${upc}`, `0100${upc}10B77`, `https://id.example/01/${upc}`];
        expect(new Set(forms.map(getProductKey))).toEqual(new Set([`00${upc}`]));
      }),
      { seed: 2 },
    );
  });

  it('stores the barcode of any scanned GTIN under that GTIN', () => {
    const scanArbitrary = fc.oneof(
      fc.tuple(createGtinArbitrary(8), fc.constant('ean8')),
      fc.tuple(createDigitsArbitrary(6), fc.constant('upc_e')),
      fc.tuple(createGtinArbitrary(13), fc.constant('ean13')),
    );
    fc.assert(
      fc.property(scanArbitrary, ([code, symbology]) => {
        const { barcode, gtin } = decodeLabel(code, symbology);
        expect(getProductKey(barcode)).toBe(gtin);
      }),
      RUN_OPTIONS,
    );
  });

  it.each([
    ['upc_e', ['00078314000054']],
    ['ean8', ['00000007831454']],
    [undefined, ['00078314000054', '00000007831454']],
  ])('reads eight ambiguous digits by the symbology %s', (symbology, keys) => {
    expect(getProductKeys('07831454', symbology)).toEqual(keys);
  });
});
