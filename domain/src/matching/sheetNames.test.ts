import { describe, expect, it } from 'vitest';
import { getMatchKind } from './test/sampleMatch';

describe('the names of a sheet', () => {
  it.each([
    ['Velox 90', 'Velox 90 Adhesive'],
    ['Velox', 'Velox (Export)'],
    ['Velox', 'NORTHFIELD INC. -- VELOX -- 6520-0049'],
    ['Velox', 'Velox (4410-12, 4410-55)'],
    ['Velox Wash', 'VELOX WASH 5G PAIL'],
    ['Gear Oil 220', 'Gear Oil 150, 220, 320'],
    ['Velox Tape, white', 'Velox Tape (Black, White, Camo)'],
    ['Velox HLP 46', 'Velox HLP Series (32, 46, 68)'],
    ['Solvex', 'Velox®, Solvex®'],
    ['Blasting beads', 'Glass Beads, Blasting Beads'],
    ['Copper alloy', 'Copper Alloys'],
    ['Argon', 'Argon, compressed'],
    ['Caustic soda 30%', 'Caustic Soda 25% - 50%'],
    ['Benzal chloride', 'Benzylidene Chloride (Benzal Chloride)'],
    ['Velox Plus', 'Velox Plus - for hard surfaces'],
    ['Velox 20', 'Solvex® Velox 20'],
    ['Velox defoamer', 'Velox Defoamer/Antifoam'],
    ['Velox Cut A', 'Velox Cut, Velox Cut A, Solvex HX'],
    ['Velox ink cyan', 'Velox Ink Black, Cyan, Magenta'],
    ['Velox Cleanser', 'Velox Cleanser - Nettoyant en crème Velox'],
    ['Velox Polish', 'Velox Polish (P/N 7030, 7032 & 7072)'],
  ])('include %s for %s', (name, productName) => {
    expect(getMatchKind({ name }, { productName })).toBe('name');
  });

  it.each([
    ['Velox', 'Velox Thinner'],
    ['Velox', 'Velox Marine'],
    ['Velox 980', 'Velox 980 Hardener'],
    ['Velox Lubricant', 'Velox Conditioner'],
    ['Northfield', 'Northfield Degreaser'],
    ['Gear Oil 460', 'Gear Oil 150, 220, 320'],
    ['Coolant 50', 'Coolant 50/50'],
    ['Solvent acetone', 'Solvent (acetone, methanol, toluene)'],
    ['Lead', 'Lead standard'],
    ['Stainless steel', 'Stainless Steel Cleaner'],
    ['Diesel', 'Diesel Treatment'],
    ['Tris', 'Tris buffer'],
    ['Ninhydrin', 'Ninhydrin reagent'],
    ['Paraffin', 'Paraffin oil'],
    ['Velox 460', 'Velox 460 Moly'],
    ['Argon', 'Argon, refrigerated liquid'],
    ['Caustic soda 5%', 'Caustic Soda 25% - 50%'],
    ['Acetic acid', 'Acetic acid (sodium salt)'],
    ['Velox Plus', 'Velox Plus - Aerosol Cleaner'],
    ['Velox Cement', 'Velox Cement - Water Based'],
    ['Velox Soap', 'Velox Soap - Antimicrobial'],
    ['Velox', 'Velox for Lawns'],
    ['Velox Cleaner', 'Velox Cleaner/Disinfectant'],
    ['Velox', 'Velox / Solvex'],
    ['Velox Enamel', 'Reducer for Solvex Enamel, Velox Enamel'],
    ['Velox Filler', 'Velox Filler - Velox Cream Hardener'],
    ['Solvex', 'Velox® - with Solvex®'],
    ['Penicillin', 'Penicillin, Streptomycin, Neomycin'],
    ['Velox', 'Velox - Electronics Cleaner'],
    ['Velox 20', 'Velox 20/10/20'],
    ['Gear Oil 220', 'Solvex® Gear Oil 220'],
    ['Oxygen', 'Velox Mix (argon, oxygen, helium) or Velox Blend'],
  ])('exclude %s for %s', (name, productName) => {
    expect(getMatchKind({ name }, { productName })).toBeNull();
  });

  it('include a trade name without the use that the sheet states', () => {
    const sheet = { productName: 'Velox for Hard Water', uses: ['Softener for hard water'] };
    expect(getMatchKind({ name: 'Velox' }, sheet)).toBe('name');
  });

  it("exclude a mixture's synonym that names an ingredient", () => {
    const sheet = { productName: 'Formalin', synonyms: ['Formaldehyde'], isMixture: true };
    expect(getMatchKind({ name: 'Formaldehyde' }, sheet)).toBeNull();
  });

  it('exclude a synonym where the purities differ', () => {
    const sheet = { productName: 'Ethyl alcohol 96%', synonyms: ['Ethanol'] };
    expect(getMatchKind({ name: 'Ethanol 99.8%' }, sheet)).toBeNull();
  });

  // A pattern with nested repetition takes exponential time on these.
  it.each([`${'4410, '.repeat(30)}etc`, `Velox (${'4410-'.repeat(35)}!)`])(
    'include a long list of codes',
    (productName) => {
      expect(getMatchKind({ name: productName }, { productName })).toBe('name');
    },
  );

  it('exclude a synonym that only names the kind of product', () => {
    const sheet = { productName: 'Velox Tractor Fluid', synonyms: ['Hydraulic oil'] };
    expect(getMatchKind({ name: 'Hydraulic oil' }, sheet)).toBeNull();
  });

  it('include a synonym that names one grade of a family', () => {
    const sheet = { productName: 'Velox Grease', synonyms: ['Velox Grease #1', 'Velox Grease #2'] };
    expect(getMatchKind({ name: 'Velox Grease No. 2' }, sheet)).toBe('name');
  });
});
