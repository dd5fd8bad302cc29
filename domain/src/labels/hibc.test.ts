import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeLabel, getProductKey } from '.';
import { isoDateArbitrary, lotArbitrary, toYymmdd } from './test/arbitraries';

const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-. $/+%';
const partNumberArbitrary = fc.stringMatching(/^[A-Z0-9]{1,18}$/);

function encodeHibc(message: string) {
  const sum = [...message].reduce((total, character) => total + ALPHABET.indexOf(character), 0);
  return message + ALPHABET[sum % 43];
}

describe('HIBC', () => {
  it.each([
    ['', null, null],
    ['/$L42', 'L42', null],
    ['/$$0429L42', 'L42', '2029-04-30'],
    ['/$$2041529L42', 'L42', '2029-04-15'],
    ['/$$3290415L42', 'L42', '2029-04-15'],
    ['/$$429041523L42', 'L42', '2029-04-15'],
    ['/$$529105L42', 'L42', '2029-04-15'],
    ['/$$62910523L42', 'L42', '2029-04-15'],
    ['/$$529366L42', 'L42', null],
    ['/$$7L42', 'L42', null],
    ['/$$8123290415L42', 'L42', '2029-04-15'],
    ['/$$9001443290415L42', 'L42', '2029-04-15'],
    ['/$$+3290415SN9', null, '2029-04-15'],
    ['/$+SN9', null, null],
    ['/$L42/16D20260101/14D20290415', 'L42', '2029-04-15'],
  ])('decodes the secondary data %j', (secondaryData, lot, expiry) => {
    const label = decodeLabel(encodeHibc(`+Z999OV3041${secondaryData}`), 'datamatrix');
    expect(label).toMatchObject({ gtin: null, partNumber: 'OV304', lot, expiry });
  });

  it('reads the text printed under the bars like the scanned code', () => {
    const code = encodeHibc('+Z999OV3041/$L42');

    expect(decodeLabel(`*${code}*`)).toEqual(decodeLabel(code, 'code39'));
  });

  it('reads nothing from a code with a wrong check character', () => {
    expect(decodeLabel('+Z999OV3041/$L42%')).toMatchObject({ partNumber: null, lot: null });
  });

  it('keys a case apart from its unit', () => {
    expect(getProductKey(encodeHibc('+Z999OV3040'))).not.toBe(
      getProductKey(encodeHibc('+Z999OV3045')),
    );
  });

  it('round-trips any part number, lot and expiry', () => {
    const labelArbitrary = fc.record({
      partNumber: partNumberArbitrary,
      lot: lotArbitrary,
      expiry: isoDateArbitrary,
    });
    fc.assert(
      fc.property(labelArbitrary, (label) => {
        const message = `+Z999${label.partNumber}1/$$3${toYymmdd(label.expiry)}${label.lot}/Q1`;
        expect(decodeLabel(encodeHibc(message), 'code128')).toMatchObject(label);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('gives every lot of a product one key', () => {
    fc.assert(
      fc.property(partNumberArbitrary, lotArbitrary, (partNumber, lot) => {
        const primaryData = `+Z999${partNumber}1`;
        expect(getProductKey(encodeHibc(`${primaryData}/$${lot}`))).toBe(
          getProductKey(encodeHibc(primaryData)),
        );
      }),
      { seed: 2, numRuns: 300 },
    );
  });
});
