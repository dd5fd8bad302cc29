import { describe, expect, it } from 'vitest';
import { matchSheet } from './matchSheet';
import { buildProduct, buildSheet, getMatchKind } from './test/sampleMatch';

describe('matching by part number', () => {
  it('reports the printed maker and number', () => {
    const product = buildProduct({ partNumber: 'b 1040' });
    expect(matchSheet(product, buildSheet({ partNumbers: ['B-1039', 'B-1040'] }))).toMatchObject({
      matchedBy: 'partNumber',
      manufacturer: 'Northfield Inc.',
      value: 'B-1040',
    });
  });

  it.each([
    ['Merck', 'B0394-500G', 'Sigma-Aldrich', 'B0394', 'partNumber'],
    ['Merck', '1.00165.1000', 'Merck KGaA', '100165', 'partNumber'],
    ['Fisher', 'AC180570010', 'Acros Organics', '180570000', 'partNumber'],
    ['Roth', '6943.2', 'Carl Roth GmbH + Co. KG', '6943', 'partNumber'],
    ['Sigma', 'B039', 'Sigma-Aldrich', 'B0394', null],
    ['Sigma', '100165-5G', 'Merck KGaA', '100165', null],
    ['Merck', '1.00165.1000', 'Sigma-Aldrich', '100165', null],
    ['Fisher', 'A108-96', 'Alfa Aesar', 'A10896', null],
    ['Pierce', '28341', 'Alfa Aesar', '28341', null],
    ['Northfield', '4410-2', 'Northfield', '4410-1', null],
    ['Northfield', 'N/A', 'Northfield', 'NA', null],
    ['Talwerk', 'B0394', 'Northfield', 'B0394', null],
  ])(
    'judges %s %s against %s %s as %s',
    (manufacturer, partNumber, sheetMaker, printed, expected) => {
      const sheet = { manufacturer: sheetMaker, partNumbers: [printed] };
      expect(getMatchKind({ manufacturer, partNumber }, sheet)).toBe(expected);
    },
  );

  it("refuses the base number's sheet for a lettered variant of the same name", () => {
    const sheet = { productName: 'Brake cleaner', partNumbers: ['4410'] };
    expect(getMatchKind({ name: 'Brake cleaner', partNumber: '4410-LV' }, sheet)).toBeNull();
  });

  describe.each([
    ['an unknown suffix', '4410-2', { partNumbers: ['4410'] }],
    ['a pack code of letters', '4410-CS', { partNumbers: ['4410'] }],
    ['a pack code without a separator', 'HX4410L', { partNumbers: ['HX4410'] }],
    ['a pack code only on the sheet', '4410', { partNumbers: ['4410-12'] }],
    ['two pack digits only on the sheet', '44101', { partNumbers: ['4410100'] }],
    ['a placeholder for the pack code', 'S4410012', { partNumbers: ['S4410XXX'] }],
    ['a lost leading zero', '5089', { partNumbers: ['05089'] }],
    ['a series prefix', '441-0210', { partNumbers: ['FG 441-0210'] }],
    ['a code in the name', 'BA-210', { productName: 'Boric acid powder, fine, BA210' }],
    ['a document number', '001013', { otherNumbers: ['001013'] }],
  ])('with %s', (_, partNumber, sheet) => {
    it('matches if the names are related', () => {
      expect(getMatchKind({ partNumber, name: 'Boric acid, USP' }, sheet)).toBe('partNumber');
    });

    it('does not match otherwise', () => {
      expect(getMatchKind({ partNumber, name: 'Nitric acid' }, sheet)).toBeNull();
    });
  });

  it("refuses a primer's sheet that mentions the number of its adhesive", () => {
    const sheet = { productName: 'Velox Primer', otherNumbers: ['4410'] };
    expect(getMatchKind({ partNumber: '4410', name: 'Velox' }, sheet)).toBeNull();
  });

  it('does not take a concentration in the name for a part number', () => {
    const sheet = { productName: 'Lead standard 1000 ppm' };
    expect(getMatchKind({ partNumber: '1000', name: 'Lead standard' }, sheet)).toBeNull();
  });

  it('refuses an unknown suffix whose product has another concentration', () => {
    const sheet = { productName: 'Nitric acid 1%', partNumbers: ['4410'] };
    expect(getMatchKind({ partNumber: '4410-10', name: 'Nitric acid 10%' }, sheet)).toBeNull();
  });

  it.each([
    ['Epoxy, Part A', 'EPOXY PTB'],
    ['Elastomer base', 'Elastomer Curing Agent'],
    ['Sodium sulphide', 'Sodium sulfite, anhydrous'],
    ['Sodium hydroxide 10 M', '0.1M Sodium Hydroxide'],
    ['Sodium phosphate monobasic', 'Sodium phosphate dibasic'],
    ['Iron(II) chloride', 'Iron(III) chloride'],
    ['Degreaser', 'Degreaser (at 1:25 dilution)'],
    ['Degreaser', 'Degreaser RTU (1-64)'],
    ['Steel filler solidifier', 'Steel Filler Base'],
    ['Degreaser concentrate', 'Degreaser RTU'],
    ['Chlorinated degreaser', 'Non-Chlorinated Degreaser'],
    ['Ferrous chloride', 'Ferric chloride'],
    ['2-Bromoaniline', '4-Bromoaniline'],
  ])(
    'refuses an equal number if the product is %s and the sheet is for %s',
    (name, productName) => {
      const sheet = { productName, partNumbers: ['8320'] };
      expect(getMatchKind({ name, partNumber: '8320' }, sheet)).toBeNull();
    },
  );

  it('refuses the other component of a kit if only a synonym names the component', () => {
    const sheet = { productName: '832-A', synonyms: ['Epoxy (Part A)'], partNumbers: ['8320'] };
    expect(getMatchKind({ name: 'Epoxy Part B', partNumber: '8320' }, sheet)).toBeNull();
  });

  it.each([
    ['NaCl', 'Sodium chloride'],
    ['Copper(II) sulphate', 'Kupfer(II)-sulfat'],
    ['Hydrochloric acid 37%', 'Hydrochloric acid 36.5-38%'],
    ['Sodium hydroxide 0.1 N', 'Sodium Hydroxide, 0.100 Normal'],
    ['Buffer pH 7', 'Buffer, pH 7.00'],
  ])(
    'accepts an equal number if the product is %s and the sheet is for %s',
    (name, productName) => {
      const sheet = { productName, partNumbers: ['8320'] };
      expect(getMatchKind({ name, partNumber: '8320' }, sheet)).toBe('partNumber');
    },
  );

  it.each([
    ['Boric powder pillows', 'partNumber'],
    ['Toluene', null],
  ])('judges 441-02 against 44102 for %s as %s', (name, expected) => {
    expect(getMatchKind({ name, partNumber: '441-02' }, { partNumbers: ['44102'] })).toBe(expected);
  });
});

describe('a part number that may be mistyped', () => {
  it.each([
    ['Acetone', 'Sodium chloride'],
    ['Potassium chloride', 'Sodium chloride'],
    ['Methanol', 'Ethanol'],
    ['NaOH', 'Sodium chloride'],
    ['THF', 'Acetone'],
    ['Boric acid', 'MOPS'],
    ['Kanamycin sulfate', 'Streptomycin sulfate'],
    ['Sodium pyruvate', 'Sodium lactate'],
    ['Acetone', 'Acetonitrile'],
    ['Nitric acid', 'Salzsäure'],
    ['Silicone mold release', 'Mold Cleaner 4'],
    ['Sodium sulfite', 'Acesulfame K'],
    ['Hardwood Cleaner', 'Jewelry Cleaner'],
    ['Deck Varnish Gloss', 'Deck Varnish Satin'],
    ['Velox Gear 220', 'Velox Turbo 46'],
    ['Velox Sustina', 'Velox Magna'],
    ['Velox Wheel Cleaner', 'Velox Leather Cleaner'],
    ['Velox Lemon', 'Velox Lavender'],
    ['Velox Primer LV', 'Velox Primer HS'],
    ['Toner, black', 'Toner, magenta'],
  ])('is refused if the product is %s and the sheet is for %s', (name, productName) => {
    const sheet = { productName, partNumbers: ['8320'] };
    expect(getMatchKind({ name, partNumber: '8320' }, sheet)).toBeNull();
  });

  it.each([
    ['Isopropanol', { productName: '2-Propanol' }],
    ['NaOH pellets', { productName: 'Sodium hydroxide' }],
    ['DMSO anhydrous', { productName: 'Dimethyl sulfoxide' }],
    ['PBS tablets', { productName: 'Phosphate buffered saline' }],
    ['DIPEA', { productName: 'N,N-Diisopropylethylamine' }],
    ['Ethyl alcohol 200 proof', { productName: 'Ethanol' }],
    ['Methyl ethyl ketone', { productName: '2-Butanone' }],
    ['Bleach', { productName: 'Sodium hypochlorite solution' }],
    ['Actone', { productName: 'Acetone' }],
    ['Urea', { productName: 'Harnstoff', language: 'de' }],
    ['Blue threadlocker', { productName: 'Velox 243' }],
    ['Dichloromethane', { productName: 'Methylene chloride' }],
    ['Hydrochloric acid', { productName: 'Salzsäure', language: 'de' }],
    ['Sodium hydroxide', { productName: 'Lessive de soude', language: 'fr' }],
    ['Oven cleaner', { productName: 'Nettoyant pour fours', language: 'fr' }],
    ['Quick set epoxy', { productName: 'NF 25ML QK ST EPX TUBE' }],
    ['Velox floor stripper', { productName: 'Velox' }],
    ['Velox spray', { productName: 'Velox Aerosol' }],
    ['HB 30 descaler', { productName: 'H.B. 30 Descaler' }],
    ['Nitric acid 60%', { productName: 'Nitric acid (20<65%)' }],
    ['Tromethamine', { productName: 'Trisbase buffer salt', keywords: 'tromethamine' }],
  ])('is accepted if the product is %s and the sheet has %j', (name, sheet) => {
    expect(getMatchKind({ name, partNumber: '8320' }, { ...sheet, partNumbers: ['8320'] })).toBe(
      'partNumber',
    );
  });
});

describe('a suffix that may be a variant', () => {
  it.each([
    ['Brake cleaner, non-flammable', 'Brake cleaner'],
    ['Brake cleaner', 'Brake cleaner aerosol'],
    ['Sodium acetate', 'Sodium'],
    ['Sulfuric acid', 'Sulfuric acid 0.02 N'],
    ['Magnesium sulfate', 'Magnesium sulfate heptahydrate'],
    ['L-Cysteine', 'L-Cystine'],
    ['Tris buffer', 'Tris'],
    ['Velox LS', 'Velox'],
    ['Velox cleaner', 'Velox Cleaner Concentrate'],
    ['Velox', 'Velox Wipes'],
    ['Velox', 'Velox Remover'],
    ['Velox', 'Velox Non-Chlorinated'],
    ['Velox', 'Velox with Bleach'],
    ['Velox 460 Moly', 'Velox 460'],
    ['Velox brake fluid', 'Velox brake cleaner'],
    ['Deck paint thinner', 'Deck paint'],
  ])('is refused if the product is %s and the sheet is for %s', (name, productName) => {
    expect(
      getMatchKind({ name, partNumber: '4410-2' }, { productName, partNumbers: ['4410'] }),
    ).toBeNull();
  });

  it('is accepted if a trade name is only shortened', () => {
    const sheet = { productName: 'Velox Heavy Duty Cleaner', partNumbers: ['4410'] };
    expect(getMatchKind({ name: 'Velox cleaner', partNumber: '4410-2' }, sheet)).toBe('partNumber');
  });

  it("is accepted if the sheet's properties state the form that its name lacks", () => {
    const sheet = { partNumbers: ['4410'], appearance: 'White powder' };
    expect(getMatchKind({ name: 'Boric acid powder', partNumber: '4410-2' }, sheet)).toBe(
      'partNumber',
    );
  });
});
