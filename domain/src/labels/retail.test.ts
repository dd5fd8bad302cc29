import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeLabel, hasWrongCheckDigit, isInStoreGtin, toShortestGtin } from '.';
import { createDigitsArbitrary, createGtinArbitrary } from './test/arbitraries';

describe('UPC, EAN and ITF-14', () => {
  it.each([
    ['UPC-A on Android', '899871100106', 'upc_a', '00899871100106', '899871100106'],
    ['UPC-A on iOS', '899871100106', 'ean13', '00899871100106', '899871100106'],
    ['UPC-A in a browser', '0899871100106', 'ean13', '00899871100106', '899871100106'],
    ['UPC-A as ITF-14', '00899871100106', 'itf14', '00899871100106', '899871100106'],
    ['UPC-A in a QR code', '899871100106', 'qr', '00899871100106', '899871100106'],
    ['typed UPC-A', ' 8 99871-10010 6 ', undefined, '00899871100106', '899871100106'],
    ['UPC-A with an AIM prefix', ']E00899871100106', undefined, '00899871100106', '899871100106'],
    ['a 2-digit add-on', '89987110010607', 'upc_a', '00899871100106', '899871100106'],
    ['a 5-digit add-on', '089987110010651299', 'ean13', '00899871100106', '899871100106'],
    ['a typed add-on', '899871100106 51299', undefined, '00899871100106', '899871100106'],
    ['a case code', '10899871100103', 'itf14', '10899871100103', '10899871100103'],
    ['UPC-E of 8 digits', '07831416', 'upc_e', '00078100003146', '07831416'],
    ['UPC-E without a check digit', '0783141', 'upc_e', '00078100003146', '07831416'],
    ['UPC-E without a number system', '7831416', 'upc_e', '00078100003146', '07831416'],
    ['UPC-E of 6 digits', '783141', 'upc_e', '00078100003146', '07831416'],
    ['UPC-E in a browser', '0078100003146', 'upc_e', '00078100003146', '07831416'],
    ['UPC-E with an add-on', '0783141612', 'upc_e', '00078100003146', '07831416'],
    ['typed UPC-E', '0 783141 6', undefined, '00078100003146', '07831416'],
    ['EAN-8', '46998729', 'ean8', '00000046998729', '46998729'],
  ])('decodes %s', (_name, code, symbology, gtin, barcode) => {
    expect(decodeLabel(code, symbology)).toMatchObject({ gtin, barcode, manufacturer: null });
  });

  it.each([
    ['a wrong check digit', '899871100104', 'upc_a'],
    ['eight digits in Code 128', '46998729', 'code128'],
    ['six typed digits', '783141', undefined],
    ['ten digits in ITF', '0089987110', 'itf14'],
  ])('keeps %s as a plain code', (_name, code, symbology) => {
    expect(decodeLabel(code, symbology)).toMatchObject({ gtin: null, barcode: code });
  });

  it('rejects every single-digit error', () => {
    const errors = fc.record({ index: fc.nat(12), offset: fc.integer({ min: 1, max: 9 }) });
    fc.assert(
      fc.property(createGtinArbitrary(13), errors, (ean, { index, offset }) => {
        const wrongDigit = (Number(ean[index]) + offset) % 10;
        const mistyped = ean.slice(0, index) + wrongDigit + ean.slice(index + 1);
        expect(decodeLabel(mistyped, 'ean13').gtin).toBeNull();
      }),
      { seed: 1 },
    );
  });

  it('gives any UPC-E and its expanded form one GTIN', () => {
    fc.assert(
      fc.property(createDigitsArbitrary(6), (body) => {
        const gtin = decodeLabel(body, 'upc_e').gtin ?? '';
        expect(decodeLabel(gtin.slice(1), 'upc_e').gtin).toBe(gtin);
      }),
      { seed: 2 },
    );
  });
});

describe('hasWrongCheckDigit', () => {
  it.each([
    ['8 99871 10010 4', true],
    ['46998722', true],
    ['899871100106', false],
    ['07831416', false],
    ['12345', false],
    ['LAB-0042', false],
  ])('%s: %s', (text, expected) => {
    expect(hasWrongCheckDigit(text)).toBe(expected);
  });
});

describe('toShortestGtin', () => {
  it.each(['46998729', '000123456784', '899871100106', '4699872900709', '10899871100103'])(
    'restores %s',
    (digits) => {
      expect(toShortestGtin(digits.padStart(14, '0'))).toBe(digits);
    },
  );
});

describe('isInStoreGtin', () => {
  it.each([
    ['00212345678909', true],
    ['00412345678903', true],
    ['02912345678906', true],
    ['00000021234569', true],
    ['00899871100106', false],
    ['00023456789019', false],
    ['00000046998729', false],
  ])('%s: %s', (gtin, expected) => {
    expect(isInStoreGtin(gtin)).toBe(expected);
  });
});
