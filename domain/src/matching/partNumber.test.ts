import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getArticleKey, getPartNumberKey } from './partNumber';

describe('getPartNumberKey', () => {
  it.each([
    [' a-412-4 ', 'A4124'],
    ['Cat. No. T1503', 'T1503'],
    ['#T1503–1kg', 'T15031KG'],
    ['34860-2,5 L', '348602.5L'],
    ['34860-25L', '3486025L'],
    ['1.06009.2500', '1060092500'],
  ])('maps %s to %s', (partNumber, expected) => {
    expect(getPartNumberKey(partNumber)).toBe(expected);
  });
});

describe('getArticleKey', () => {
  it.each([
    ['Sigma', 'T1503-250G', 'T1503'],
    ['Sigma', 't1503 250 g', 'T1503'],
    ['Aldrich', 'W200611-1KG-K', 'W200611'],
    ['Sigma', '34860-4X2.5L-R', '34860'],
    ['Sigma', '106009', '106009'],
    ['Merck', '106009-5G', '106009'],
    ['Merck', '106009', '1.06009'],
    ['Merck', '1060092500', '1.06009'],
    ['Sigma', '1.06009.2500', '1.06009'],
    ['Fisher', 'AC177150010', 'AC17715'],
    ['Acros', '17715-0010', 'AC17715'],
    ['Alfa Aesar', '17715', '17715'],
    ['Thermo Scientific', 'A10862.36', 'A10862'],
    ['Fisher', 'A-412-500', 'A412'],
    ['Carl Roth', '4627.1', '4627'],
    ['VWR', '20847.307', '20847'],
    ['Northfield', '4627.1', '46271'],
    ['Northfield', '16-XL', '16XL'],
    ['Northfield', '10-40L', '1040L'],
  ])('maps %s %s to %s', (manufacturer, partNumber, expected) => {
    expect(getArticleKey(manufacturer, partNumber)).toBe(expected);
  });

  it('is equal for every pack size of an article', () => {
    const articles = fc.stringMatching(/^[A-Z]?[0-9]{4,6}$/);
    const packs = fc.stringMatching(/^-[1-9][0-9]{0,2}(MG|G|KG|ML|L)$/);
    fc.assert(
      fc.property(articles, packs, (article, pack) => {
        expect(getArticleKey('Northfield', article + pack)).toBe(article);
      }),
      { seed: 1 },
    );
  });
});
