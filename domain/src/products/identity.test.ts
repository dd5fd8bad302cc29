import { describe, expect, it } from 'vitest';
import { getProductArticleKey, getProductIdentity } from './identity';

const ACETONE = { name: 'Acetone', size: '2.5 L', manufacturer: 'Sigma', partNumber: 'Q-9901' };

describe('getProductIdentity', () => {
  it.each([
    { name: ' ACETONE ' },
    { size: '2,5l' },
    { size: '2500 mL' },
    { size: '2.5 litres' },
    { manufacturer: 'Sigma-Aldrich Inc.' },
    { partNumber: 'q9901' },
  ])('ignores the spelling %j', (change) => {
    expect(getProductIdentity({ ...ACETONE, ...change })).toBe(getProductIdentity(ACETONE));
  });

  it.each([
    { name: 'Acetone-d6' },
    { size: '25 L' },
    { size: '2.5 kg' },
    { manufacturer: 'Halvern Scientific' },
    { partNumber: null },
  ])('distinguishes %j', (change) => {
    expect(getProductIdentity({ ...ACETONE, ...change })).not.toBe(getProductIdentity(ACETONE));
  });

  it('distinguishes sister brands without a part number', () => {
    const glue = { name: 'Super glue', size: '2 g', partNumber: null };
    expect(getProductIdentity({ ...glue, manufacturer: 'Loctite' })).not.toBe(
      getProductIdentity({ ...glue, manufacturer: 'LePage' }),
    );
  });
});

describe('getProductArticleKey', () => {
  it('is equal for two packs of one article', () => {
    expect(getProductArticleKey('Sigma', 'Q9901-1KG')).toBe(
      getProductArticleKey('Aldrich', 'Q9901'),
    );
  });

  it.each([null, 'n/a', '-'])('is null for the part number %j', (partNumber) => {
    expect(getProductArticleKey('Sigma', partNumber)).toBeNull();
  });
});
