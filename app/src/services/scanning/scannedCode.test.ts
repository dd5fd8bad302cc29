import { classifyCode, parseCameraResult } from './scannedCode';

describe('classifyCode', () => {
  it.each(['ORG-AB12CD34', ' org-ab12cd34\r\n', ']Q1ORG-AB12CD34', ']C0ORG-AB12CD34'])(
    'reads %j as a serial',
    (text) => {
      expect(classifyCode(text)).toEqual({ kind: 'serial', code: 'ORG-AB12CD34' });
    },
  );

  it.each(['036000291452', 'ORG-AB12', 'nv-20417/b'])('keeps %j as a product code', (code) => {
    expect(classifyCode(code)).toEqual({ kind: 'product', code });
  });

  it('ignores blank text', () => {
    expect(classifyCode(' \n')).toBeNull();
  });
});

describe('parseCameraResult', () => {
  it('prefers the raw value on Android, which keeps GS1 separators', () => {
    const raw = '010401234567890110AB\u001d17300615';
    expect(
      parseCameraResult({ type: 'datamatrix', raw, data: raw.replace('\u001d', '') }).code,
    ).toBe(raw);
  });

  it('ignores an Android result without any value', () => {
    expect(parseCameraResult({ type: 'qr', raw: 'null', data: 'null' })).toBeNull();
  });

  it.each([
    ['org.iso.Code39', 'code39'],
    ['org.iso.PDF417', 'pdf417'],
    ['ean13', 'ean13'],
  ])('names the iOS type %s as %s', (type, expectedSymbology) => {
    expect(parseCameraResult({ type, data: '036000291452' }).symbology).toBe(expectedSymbology);
  });
});
