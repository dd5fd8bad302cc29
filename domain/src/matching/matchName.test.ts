import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getMatchKind } from './test/sampleMatch';

describe('matching by name', () => {
  it.each([
    ['calcium phosphate, dibasic', 'Calcium Phosphate Dibasic'],
    ['Aluminium sulphate', 'Aluminum sulfate'],
    ['Acetone', 'Acétone (Certified ACS), ≥99.5%'],
    ['Methanol 2.5 L', 'Methanol for HPLC'],
    ['10% nitric acid solution', 'Nitric Acid, 10 % v/v'],
    ['Thread locker 77', 'NORTHFIELD® Threadlocker 77'],
    ['Northfield Zinc Primer', 'Zinc Primer'],
    ['Salzsaeure 0,5 M', 'Salzsäure 0.5M'],
    ['0.1M Sodium hydroxide', 'Sodium Hydroxide, 0.10 Molar'],
    ['Boric acid', 'BORIC ACID, REAGENT, ACS'],
    ['Dimethyl sulfoxide', 'Dimethyl sulfoxide (DMSO)'],
    ['Hand Gel', 'Hand Gel - (EU GHS 2020 - EN)'],
    ['Bench Spray', 'Bench Spray EPA Reg. No. 1234-56'],
    ['Floor Soap', 'Floor Soap - All Fragrances'],
    ['Floor Soap Pine', 'Floor Soap (Pine Scent)'],
    ['Degreaser RTU', 'Ready-to-Use Degreaser'],
    ['Degreaser 2.5 gallons', 'Degreaser'],
    ['Degreaser, 32 fl. oz.', 'Degreaser'],
    ['Gear Oil 220', 'Gear Oil, ISO VG 220'],
    ['Desinfektionsspray', 'Desinfektions-Spray'],
    ['1M Tris, pH 8.5', 'Tris, pH8.5 [1M]'],
    ['Ant Killer', '240ml ANT KILLER'],
    ['Bench wipe', 'Bench Wipes'],
    ['Oxidised starch', 'Oxidized Starch'],
    ['X-6 paint sealant', 'X-6 Northfield Paint Sealant'],
    ['Velox Soap, 500 g jar', 'Velox Soap'],
    ['Velox R414B', 'R-414B Velox'],
    ['Velox 5W-30 motor oil', 'Velox Engine Oil 5W-30'],
    ['Hydrochloric acid 37%', 'Hydrochloric acid, fuming, 37%'],
    ['Velox Caulk, 10 oz tube', 'Velox Caulk'],
    ['Velox ATF', 'Velox Automatic Transmission Fluid'],
  ])('matches %s with %s', (name, productName) => {
    expect(getMatchKind({ name }, { productName })).toBe('name');
  });

  it.each([
    ['Potassium nitrite', 'Potassium nitrate'],
    ['Potassium', 'Potassium nitrate'],
    ['Nitric acid 1%', 'Nitric acid 10%'],
    ['Nitric acid 1 M', 'Nitric acid 1 N'],
    ['Nitric acid 1.0%', 'Nitric acid 10%'],
    ['Nitric acid', 'Nitric acid solution'],
    ['Nitric acid', 'Nitric acid 99%'],
    ['Ethanol 96%', 'Ethanol 99.8%'],
    ['Calcium phosphate monobasic', 'Calcium phosphate dibasic'],
    ['Epoxy Part A', 'Epoxy Part B'],
    ['Epoxy', 'Epoxy (Part B)'],
    ['Iron(II) chloride', 'Iron(III) chloride'],
    ['Chloride of iron', 'Chloride of iron (III)'],
    ['2-Methyl-1-butanol', '1-Methyl-2-butanol'],
    ['2′-Chloroacetophenone', '2-Chloroacetophenone'],
    ['(R)-Limonene', '(S)-Limonene'],
    ['(+)-Carvone', '(-)-Carvone'],
    ['Water in methanol', 'Methanol in water'],
    ['Contact Cleaner', 'Contact Cleaner (Aerosol)'],
    ['Contact Cleaner', 'Contact Cleaner (BULK)'],
    ['ACS', 'HPLC'],
    ['Floor Soap', 'Floor Soap (Pine Scent)'],
    ['Laundry Booster', 'Laundry Scent Booster'],
    ['Degreaser', 'Degreaser (Ready-to-Use)'],
    ['Degreaser 1 gal', 'Degreaser 12 oz'],
    ['Gear Oil 320', 'Gear Oil, ISO VG 220'],
    ['1M Tris, pH 8', 'Tris 8M, pH 1'],
    ['Hexane', 'Hexanes'],
    ['Velox oil', 'Velox Cylinder Oil'],
    ['Sulfuric acid 20%', 'Sulfuric acid, fuming, 20%'],
    ['Neon 90% Xenon 10%', 'Xenon 90% Neon 10%'],
    ['Benzene', 'Benzene Tubes'],
    ['ICP standard', 'ICP Standard Eu'],
    ['Velox 10-20-30', 'Velox 30-20-10'],
  ])('tells %s from %s', (name, productName) => {
    expect(getMatchKind({ name }, { productName })).toBeNull();
  });

  it('falls back to the name when the part number is not on the sheet', () => {
    const product = { name: 'Boric acid', partNumber: 'B2000' };
    expect(getMatchKind(product, { partNumbers: ['B1040'] })).toBe('name');
  });

  it('does not fall back to another grade that has its own number', () => {
    const sheet = { productName: 'Boric acid, USP', partNumbers: ['B1040'] };
    expect(getMatchKind({ name: 'Boric acid', partNumber: 'B2000' }, sheet)).toBeNull();
  });

  it('does not fall back to a formulation with another number of the same format', () => {
    const sheet = { productName: 'Thinner', partNumbers: ['182'] };
    expect(getMatchKind({ name: 'Thinner', partNumber: '112' }, sheet)).toBeNull();
  });

  it('does not fall back to a sheet whose name is another number of the same format', () => {
    const sheet = { productName: '16-5905Q', otherNames: ['Make-Up Fluid'] };
    expect(getMatchKind({ name: 'Make-up fluid', partNumber: '16-8535Q' }, sheet)).toBeNull();
  });

  it("falls back to a formulation whose number has another format, as a dealer's has", () => {
    const sheet = { productName: 'Velox Thinner', partNumbers: ['182'] };
    expect(getMatchKind({ name: 'Velox Thinner', partNumber: '5ZT40' }, sheet)).toBe('name');
  });

  it('does not fall back to another article of the same product line', () => {
    const product = { name: 'Boric acid', partNumber: '128-XL' };
    expect(getMatchKind(product, { partNumbers: ['12-XL'] })).toBeNull();
  });

  it('finds a part number that the sheet prints as the name', () => {
    expect(getMatchKind({ partNumber: '243' }, { productName: 'NORTHFIELD 243' })).toBe('name');
  });

  it.each(['NF204 - Heavy Duty Floor Soap', 'Heavy Duty Floor Soap, Item #204'])(
    'ignores the item code in %s for a product without a number',
    (productName) => {
      expect(getMatchKind({ name: 'Heavy Duty Floor Soap' }, { productName })).toBe('name');
    },
  );

  it('keeps the item code for a product with another number', () => {
    const product = { name: 'Heavy Duty Floor Soap', partNumber: 'NF205' };
    expect(getMatchKind(product, { productName: 'NF204 - Heavy Duty Floor Soap' })).toBeNull();
  });

  it('keeps the item code of a short name', () => {
    expect(getMatchKind({ name: 'Floor Soap' }, { productName: 'NF204 - Floor Soap' })).toBeNull();
  });

  it('matches one of the branded products that a name lists', () => {
    const sheet = { productName: 'Northfield Rock Salt, Northfield Pool Salt' };
    expect(getMatchKind({ name: 'Pool Salt' }, sheet)).toBe('name');
  });

  it('does not match one ingredient of a mixture', () => {
    const sheet = { productName: 'Sodium chloride, Sodium azide' };
    expect(getMatchKind({ name: 'Sodium chloride' }, sheet)).toBeNull();
  });

  it('matches a synonym of a substance', () => {
    const sheet = { productName: '2-Propanol', synonyms: ['Isopropanol'] };
    expect(getMatchKind({ name: 'Isopropanol' }, sheet)).toBe('name');
  });

  it('ignores the synonyms of a dilution', () => {
    const sheet = { productName: '2-Propanol 70%', synonyms: ['Isopropanol'] };
    expect(getMatchKind({ name: 'Isopropanol' }, sheet)).toBeNull();
  });

  it('ignores a synonym that drops a word of the name', () => {
    const sheet = { productName: 'Zinc powder', synonyms: ['Zinc'] };
    expect(getMatchKind({ name: 'Zinc' }, sheet)).toBeNull();
  });

  it('never matches two different concentrations', () => {
    const percentages = fc.integer({ min: 1, max: 1000 }).map((tenths) => tenths / 10);
    fc.assert(
      fc.property(fc.uniqueArray(percentages, { minLength: 2 }), ([first, second]) => {
        const sheet = { productName: `Ethanol, ${second} %` };
        expect(getMatchKind({ name: `Ethanol ${first}%` }, sheet)).toBeNull();
      }),
      { seed: 1 },
    );
  });
});
