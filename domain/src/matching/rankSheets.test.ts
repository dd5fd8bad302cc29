import { describe, expect, it } from 'vitest';
import { rankSheets } from './rankSheets';

const DEFAULTS = { matchedBy: 'name', language: 'en', revisionDate: '2020-01-01' };

describe('rankSheets', () => {
  it.each([
    ['a part number above the language', { matchedBy: 'partNumber' }, { language: 'fr' }],
    ['a name above an unchecked sheet', {}, { matchedBy: 'unchecked', language: 'fr' }],
    ['the language above the revision', { language: 'fr' }, { revisionDate: '2024-01-01' }],
    ['a newer revision above an older one', { revisionDate: '2024-01-01' }, {}],
    ['a dated sheet above an undated one', {}, { revisionDate: null }],
  ])('ranks %s', (_, betterFields, worseFields) => {
    const better = { ...DEFAULTS, ...betterFields };
    const worse = { ...DEFAULTS, ...worseFields };
    expect(rankSheets([worse, better], 'fr')).toEqual([better, worse]);
  });

  it("keeps the source's order among equals", () => {
    const candidates = [3, 1, 2].map((id) => ({ ...DEFAULTS, id }));
    expect(rankSheets(candidates, 'en')).toEqual(candidates);
  });
});
