import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getManufacturerKey, isSameManufacturer } from './manufacturer';

describe('getManufacturerKey', () => {
  it.each([
    ['Sigma', 'Sigma-Aldrich Chemie GmbH'],
    ['MilliporeSigma', 'Merck KGaA'],
    ['Sigma / Merck', 'EMD Millipore Corporation'],
    ['https://www.sigmaaldrich.com/US/en', 'ALDRICH'],
    ['fishersci.co.uk', 'Acros Organics BVBA'],
    ['us.vwr.com', 'J.T.Baker®'],
    ['LePage', 'Henkel AG & Co. KGaA'],
    ['P&G', 'The Procter and Gamble Company'],
    ['Würth', 'WUERTH'],
    ['Química Norteña, S.A. de C.V.', 'quimica nortena'],
    ['Northfield', 'Northfield Chemical Products (Canada) Ltd.'],
    ['north-field.de', 'Northfield'],
    ["O'Keefe", 'OKeefe Inc'],
  ])('is equal for %s and %s', (first, second) => {
    expect(getManufacturerKey(first)).toBe(getManufacturerKey(second));
  });

  it.each([
    ['Baker Hughes', 'J.T. Baker'],
    ['Alfa Laval', 'Alfa Aesar'],
    ['Sigma Coatings', 'Sigma'],
    ['National Chemical', 'National Scientific'],
    ['関東化学', '和光純薬'],
    ['?', '-'],
  ])('differs for %s and %s', (first, second) => {
    expect(getManufacturerKey(first)).not.toBe(getManufacturerKey(second));
  });

  it('ignores the case and legal form of any name', () => {
    const names = fc.stringMatching(/^[a-z]{4,10}( [a-z]{4,10}){0,2}$/);
    const legalForms = fc.constantFrom(', Inc.', ' GmbH & Co. KG', ' S.A.', ' (Pty) Ltd');
    fc.assert(
      fc.property(names, legalForms, (name, legalForm) => {
        expect(getManufacturerKey(name.toUpperCase() + legalForm)).toBe(getManufacturerKey(name));
      }),
      { seed: 1 },
    );
  });
});

describe('isSameManufacturer', () => {
  it.each([
    ['Northfield', 'Northfield Flavors Corp.', true],
    ['NDH', 'Northfield Drug House (P) Ltd', true],
    ['NDH Products Co.', 'Northfield Drug House', false],
    ['Spectrum Brands', 'Spectrum Chemical', false],
    ['North', 'Northfield Flavors Corp.', false],
    ['Northfield Paints', 'Northfield Flavors', false],
    ['Northfield Paints', 'Northfield Scientific', false],
    ['Chem Service', 'Chem-Supply Pty Ltd', false],
    ['Research Products', 'Research Chemicals Inc.', false],
    ['General', 'General Abrasives', false],
    ['Baker', 'Baker Hughes', false],
  ])('compares %s with %s as %s', (first, second, expected) => {
    expect(isSameManufacturer(first, second)).toBe(expected);
  });
});
