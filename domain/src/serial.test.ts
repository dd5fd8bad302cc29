import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { generateSerial, parseSerial } from './serial';

describe('parseSerial', () => {
  it('trims and upper-cases its input', () => {
    expect(parseSerial(' org-ab12cd34\r\n')).toBe('ORG-AB12CD34');
  });

  it.each(['', 'AB12CD34', 'ORG-AB12CD3', 'ORG-AB12CD345', 'LAB-AB12CD34', 'ORG-AB12 D34'])(
    'returns null for %j',
    (text) => {
      expect(parseSerial(text)).toBeNull();
    },
  );
});

describe('generateSerial', () => {
  it('yields a valid serial without 0, O, 1 or I for any random bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ minLength: 8, maxLength: 8 }), (bytes) => {
        expect(generateSerial(() => bytes)).toMatch(/^ORG-[2-9A-HJ-NP-Z]{8}$/);
      }),
      { seed: 1 },
    );
  });
});
