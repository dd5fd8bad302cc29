import { describe, expect, it } from 'vitest';
import { decodeLabel } from '../labels';
import { matchesLabel } from './labelMatch';

describe('matchesLabel', () => {
  it.each([
    ['199001-500G,B1', 'Aldrich', '199001', '500g', true],
    ['199001-500G,B1', 'Sigma', '199001-500G', '', true],
    ['199001-500G,B1', 'Sigma', '199001', '1 kg', false],
    ['199001-500G,B1', 'Halvern Scientific', '199001', '500 g', false],
    ['199001-500G,B1', 'Merck', '1.99001', '500 g', false],
    ['1.99001.1000', 'Merck', '199001', '1 L', true],
    ['1.99001.1000', 'Merck', '1.99001.2500', '2.5 L', false],
    ['1.99001.1000', 'Sigma', '199001', '1 L', false],
    ['(240)199001', 'Merck', '199001', '1 L', false],
  ])('%s against %s %s %j: %s', (code, manufacturer, partNumber, size, expected) => {
    const product = { name: 'Reagent', barcode: null, manufacturer, partNumber, size };
    expect(matchesLabel(product, decodeLabel(code))).toBe(expected);
  });
});
