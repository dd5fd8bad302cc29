import { describe, expect, it } from 'vitest';
import { getMatchKind } from './test/sampleMatch';

describe('a description that only the pack prints', () => {
  it.each([
    ['Velox refrigerant', { productName: 'Velox', uses: ['Refrigerant'] }],
    ['Velox blanket wash', { productName: 'Velox', uses: ['For use as a blanket wash'] }],
    ['Velox floor finish', { productName: 'Velox' }],
    ['Velox 220 slideway oil', { productName: 'Velox 220', uses: ['Lubricant'] }],
    ['Velox tablets', { productName: 'Velox', appearance: 'White tablet' }],
    [
      'Velox 506 corrosion preventive compound',
      { productName: 'Velox 506', uses: ['Anti-rust compound'] },
    ],
    ['Original Velox Glue', { productName: 'Velox Glue' }],
  ])('is ignored in %s for a sheet with %j', (name, sheet) => {
    expect(getMatchKind({ name }, sheet)).toBe('name');
  });

  it.each([
    ['Velox oven cleaner', { productName: 'Velox', uses: ['Lubricant'] }],
    ['Velox cleaner', { productName: 'Velox' }],
    ['Velox additive', { productName: 'Velox' }],
    ['Velox grease', { productName: 'Velox', uses: ['Hydraulic oil'] }],
    ['Velox herbicide', { productName: 'Velox', uses: ['Insecticide'] }],
    ['Velox ATF', { productName: 'Velox', uses: ['Motor oil'] }],
    ['Velox 221 cleaner', { productName: 'Velox 221' }],
    ['R-134a compressor oil', { productName: 'R-134a' }],
    ['Velox 90 cleaner', { productName: 'Velox 90', uses: ['Adhesive'] }],
    ['Velox Diesel 15W-40', { productName: 'Velox 15W-40', uses: ['Lubricant'] }],
    ['Velox 90 gear oil', { productName: 'Velox 90', uses: ['Compressor oil'] }],
    ['Velox 90 refrigerant oil', { productName: 'Velox 90', uses: ['Refrigerant'] }],
    ['Velox 90 silicone', { productName: 'Velox 90', uses: ['Lubricant'] }],
    ['Velox 90 with weed control', { productName: 'Velox 90', uses: ['Fertilizer'] }],
    ['Velox silicone lubricant', { productName: 'Velox Lubricant' }],
    ['Velox injector cleaner', { productName: 'Velox - Winter Blend', uses: ['Injector cleaner'] }],
    ['Velox 222 Special grease', { productName: 'Velox 222', uses: ['Grease'] }],
    ['Tris buffer', { productName: 'Tris', uses: ['Buffer'] }],
    ['EDTA standard', { productName: 'EDTA', uses: ['Laboratory reagent'] }],
    ['Velox developer', { productName: 'Velox', uses: ['Photoresist'] }],
    ['Velox hardener', { productName: 'Velox', uses: ['Resin for use with hardener'] }],
    ['Velox Marine cutting fluid', { productName: 'Velox', uses: ['Cutting fluid'] }],
    ['Velox aerosol', { productName: 'Velox', appearance: 'Liquid' }],
    ['Lacquer thinner', { productName: 'Thinner', uses: ['Paint thinner'] }],
    ['Tin silver', { productName: 'Tin', appearance: 'Silver solid' }],
    ['Northfield degreaser', { productName: 'Northfield' }],
    ['Ethylene oxide', { productName: 'Ethylene', uses: ['Ethylene oxide production'] }],
  ])('is significant in %s for a sheet with %j', (name, sheet) => {
    expect(getMatchKind({ name }, sheet)).toBeNull();
  });
});

describe('a description that only the sheet prints', () => {
  it.each([
    ['Velox soluble cutting fluid', 'Velox Soluble Emulsion Cutting Fluid'],
    ['Velox 488', 'Alloy Velox 488'],
    ['Velox 220', 'Velox 220 Industrial Lubricant'],
    ['Velox cleaner', 'Velox Cleaner Degreaser'],
  ])('may be missing from %s for %s', (name, productName) => {
    expect(getMatchKind({ name }, { productName })).toBe('name');
  });

  it.each([
    ['Velox acrylic enamel', 'Velox Acrylic Lacquer'],
    ['Velox foam handwash', 'Velox Foam Antibacterial Handwash'],
    ['Velox ice melter', 'Velox Liquid Ice Melter'],
    ['Velox cleaner', 'Velox Wheel Cleaner'],
    ['Velox lubricant', 'Velox Silicone Lubricant'],
    ['Velox 221', 'Velox 221 Cleaner'],
    ['Velox 5000', 'Velox 5000 Concrete Sealer'],
    ['R-134a', 'R-134a Leak Sealer'],
    ['Neem', 'Neem oil'],
    ['Gear oil 220', 'Marine Gear Oil 220'],
    ['Velox toilet bowl cleaner', 'Velox Toilet Bowl Cleaner with Bleach'],
    ['Velox exterior spar varnish', 'Velox Water Based Exterior Spar Varnish'],
    ['Velox 1', 'Velox 1 Transmission Fluid'],
    ['Velox 5W-40', 'Velox Diesel 5W-40'],
    ['Velox 409 cleaner', 'Velox 409 Carpet Cleaner'],
    ['Velox 20', 'Velox 20 in water'],
    ['Velox 20', 'Velox 20 Marine'],
    ['Velox 30', 'Velox 30 Thickener'],
    ['Velox 24 fertilizer', 'Velox 24 Herbicide Fertilizer'],
    ['PVC', 'PVC Cement'],
  ])('tells %s from %s', (name, productName) => {
    expect(getMatchKind({ name }, { productName })).toBeNull();
  });

  it("tells a brand from one of its products, although the sheet's use repeats the name", () => {
    const sheet = { productName: 'Velox Oven Cleaner', uses: ['Oven cleaner'] };
    expect(getMatchKind({ name: 'Velox' }, sheet)).toBeNull();
  });
});
