import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeLabel } from '.';
import { createGtinArbitrary, isoDateArbitrary, lotArbitrary, toYymmdd } from './test/arbitraries';

const GS = '\u001d';
const GTIN = '00899871100106';
const labelArbitrary = fc.record({
  gtin: createGtinArbitrary(14),
  lot: lotArbitrary,
  expiry: isoDateArbitrary,
});

describe('GS1 element strings', () => {
  it.each([
    ['raw', `01${GTIN}10B77x${GS}17290415`],
    ['with a leading separator', `${GS}01${GTIN}10B77x${GS}17290415`],
    ['with an AIM prefix and a line end', `]d201${GTIN}10B77x${GS}17290415\r\n`],
    ['with surplus separators', `01${GTIN}${GS}10B77x${GS}${GS}17290415${GS}`],
    ['with the lot last', `01${GTIN}1729041510B77x`],
    ['with the GTIN last', `10B77x${GS}1729041501${GTIN}`],
    ['with other elements', `01${GTIN}310300050021S9${GS}10B77x${GS}91Z${GS}17290415`],
    ['bracketed', `(01)${GTIN}(10)B77x(17)290415`],
    ['bracketed with spaces', `(01) ${GTIN} (17) 290415 (10) B77x`],
    ['bracketed with a grouped GTIN', '(01) 0 08 99871 10010-6 (17) 290415 (10) B77x'],
  ])('decodes a label %s', (_name, code) => {
    expect(decodeLabel(code, 'datamatrix')).toMatchObject({
      barcode: '899871100106',
      gtin: GTIN,
      lot: 'B77x',
      expiry: '2029-04-15',
    });
  });

  it.each([
    ['day 00 as the last of the month', '17280200', '2028-02-29'],
    ['the best-before date without an expiry', '15290415', '2029-04-15'],
    ['the expiry over the best-before date', '1529041517300101', '2030-01-01'],
    ['no date from a day that does not exist', '17290231', null],
    ['no date from month 13', '17291300', null],
  ])('reads %s', (_name, elements, expiry) => {
    expect(decodeLabel(`01${GTIN}${elements}`).expiry).toBe(expiry);
  });

  it("identifies a label without a GTIN by the maker's number", () => {
    expect(decodeLabel(`10B77${GS}240HS-1040`)).toMatchObject({
      barcode: '(240)HS-1040',
      partNumber: 'HS-1040',
    });
  });

  it('gives no GTIN for a wrong check digit', () => {
    expect(decodeLabel('(01)00899871100104(10)B77').gtin).toBeNull();
  });

  it.each(['10448812', '15290415', '17290415'])('does not read the plain number %s', (code) => {
    expect(decodeLabel(code, 'code128')).toMatchObject({ barcode: code, lot: null, expiry: null });
  });

  it('round-trips any GTIN, lot and expiry', () => {
    fc.assert(
      fc.property(labelArbitrary, (label) => {
        const code = `01${label.gtin}10${label.lot}${GS}17${toYymmdd(label.expiry)}`;
        expect(decodeLabel(code, 'code128')).toMatchObject(label);
      }),
      { seed: 1 },
    );
  });

  it.each([
    '17290415',
    '16290415',
    '2001',
    '217',
    '240A1',
    '241B',
    '3012',
    '3103000500',
    '422276',
    '91Z',
    '1129041521S9',
  ])('gives no lot when the separator before %s was lost', (elements) => {
    fc.assert(
      fc.property(labelArbitrary, fc.constantFrom('', ']d2'), ({ gtin, lot }, prefix) => {
        const code = `${prefix}01${gtin}10${lot}${elements}`;
        expect(decodeLabel(code, 'datamatrix')).toMatchObject({ gtin, lot: null });
      }),
      { seed: 2 },
    );
  });

  it('gives no part number when the separator before the lot was lost', () => {
    expect(decodeLabel(`01${GTIN}240X510B77`, 'datamatrix').partNumber).toBeNull();
  });

  it('reads a lot that resembles two elements if the code starts with a separator', () => {
    expect(decodeLabel(`${GS}01${GTIN}10B7721S9`, 'datamatrix').lot).toBe('B7721S9');
  });

  it('reads any final lot from a scanner that keeps separators', () => {
    fc.assert(
      fc.property(labelArbitrary, ({ gtin, lot }) => {
        const label = decodeLabel(`01${gtin}10${lot}`, 'datamatrix', { keepsSeparators: true });
        expect(label).toMatchObject({ gtin, lot });
      }),
      { seed: 4 },
    );
  });
});

describe('GS1 Digital Link', () => {
  it.each([
    [`https://id.example/01/${GTIN}`, null],
    ['HTTP://ID.EXAMPLE/SHOP/01/899871100106/', null],
    [`https://id.example/01/${GTIN}/22/V2/10/B%2F77/21/9#top`, 'B/77'],
    [`https://id.example/01/${GTIN}?utm=x&10=B77`, 'B77'],
    [`https://id.example/01/${GTIN}/10/%E0%A4`, null],
  ])('decodes %s', (code, lot) => {
    expect(decodeLabel(code, 'qr')).toMatchObject({ barcode: '899871100106', gtin: GTIN, lot });
  });

  it.each(['https://maker.example/products/1040', 'https://id.example/01/899871100104'])(
    'keeps %s as a plain code',
    (code) => {
      expect(decodeLabel(code, 'qr')).toMatchObject({ barcode: code, gtin: null });
    },
  );

  it('round-trips any GTIN, lot and expiry', () => {
    fc.assert(
      fc.property(labelArbitrary, (label) => {
        const path = `/01/${label.gtin}/10/${label.lot}?17=${toYymmdd(label.expiry)}`;
        expect(decodeLabel(`https://id.example${path}`, 'qr')).toMatchObject(label);
      }),
      { seed: 3 },
    );
  });
});
