import { describe, expect, it } from 'vitest';
import { parseIdentification, parseParts } from '../test/sample-facts';
import { IDENTIFICATION, LATER_SECTIONS, toPage } from '../test/sample-text';
import { parseSheet } from './parse-sheet';

describe('product name', () => {
  it.each([
    ['beside its label', ['Trade name      :   Zinc Primer']],
    ['after a dotted leader', ['PRODUCT NAME......: Zinc Primer']],
    ['after a colon and a dotted leader', ['PRODUCT NAME:...... Zinc Primer']],
    ['after alternative labels', ['Trade Name or Designation: Zinc Primer']],
    ['after a label without a colon', ['Product name Zinc Primer']],
    ['after a letter-spaced label', ['P ro duc t N a me:  Zinc Primer']],
    ['under a subheading', ['1.1. Product identifier', 'Zinc Primer', 'For steel only']],
    ['on two rows', ['Product name     Zinc', '                 Primer', 'Color     Gray']],
    ['beside another field', ['Product name:   Zinc Primer     Region:   Canada']],
    ['before another field in its cell', ['Product name: Zinc Primer Product code: ZP-100']],
    ['after a numeric identifier', ['Product identifier: 771234', 'Name: Zinc Primer']],
    ['after a similar label', ['Product form: Paste', 'Product: Zinc Primer']],
    ['beside a label on two rows', ['Identificateur du     Zinc Primer', 'produit']],
    ['hyphenated over two rows', ['Trade name     Zinc Pri-', '               mer']],
    ['where it runs into the next column', ['Product name:   Zinc Primer Item number:   100']],
    [
      'in a table under a subheading',
      ['1.1.     Product identifier', 'Trade name     : Zinc Primer', 'UFI            : 0F1X-G86J'],
    ],
    ['under two labels', ['Product Identification', 'Identifier Used on the Label', 'Zinc Primer']],
    [
      'beside a Spanish label on two rows',
      ['Nombre comercial o            Zinc Primer', 'denominación de la mezcla'],
    ],
    ['after a label that the vocabulary lacks', ['Primary Trade Name: Zinc Primer']],
    ['after a label with two objects', ['Bezeichnung des Stoffes/des Gemisches: Zinc Primer']],
    ['after a bullet of a symbol font', ['Product Name     l Zinc Primer']],
    ['after a remark and a dotted leader', ['Trade Name (Synonym) ……… Zinc Primer']],
    ['under a label beside a hazard rating', ['Product name:        Health - 1', 'Zinc Primer']],
    ['without a label', ['Zinc Primer']],
    ['after a full-width colon', ['Product name： Zinc Primer']],
    ['after a label whose words are separate cells', ['PRODUCT  NAME:  Zinc  Primer']],
    ['after the last word of a wrapped label', ['PRODUCT       USE', 'IDENTIFIER Zinc Primer']],
    [
      'before the note of an OSHA form',
      ['Identity', 'Zinc Primer no information is available, the'],
    ],
    ['under a label beside the title', ['Material name:     Safety Data Sheet', 'Zinc Primer']],
    ['below a hazard rating', ['1  Health Hazard', 'Product name: Zinc Primer']],
    ['after a lettered label', ['A. Product name: Zinc Primer']],
    ['beside a label that ends in a dash', ['Product name -     Zinc Primer']],
    ['beside an unknown label without a colon', ['Name of Sample     Zinc Primer']],
    ['after a label that matches no pattern', ['Sold as: Zinc Primer']],
    ['beside the second row of its label', ['GHS product', 'identifier     Zinc Primer']],
    ['beside the first row of a short label', ['PRODUCT        Zinc Primer', 'IDENTIFIER']],
    ['under the label of an OSHA form', ['Identification (As Used on Label)', 'Zinc Primer']],
    ['above and beside a centered label', ['                 Zinc', 'Product name     Primer']],
    ['under a raised trademark symbol', ['Product name:', '    ®', 'Zinc Primer']],
    ['above a trademark notice', ['Product name   Zinc Primer', '               ™ Trademark']],
    ['after a cross-reference', ['Product name: See section 3', 'Product: Zinc Primer']],
  ])('is read %s', (_, lines) => {
    const facts = parseIdentification([...lines, 'Company: Northfield Inc.']);
    expect(facts.productName).toBe('Zinc Primer');
  });

  it('is read after a table of contents', () => {
    const header = `1. Identification\n2. Hazards identification${LATER_SECTIONS}`;
    expect(parseParts({ header }).productName).toBe('Bench Cleaner');
  });

  it('keeps a wrapped concentration that is not indented', () => {
    const facts = parseIdentification(['Product name: Nitric acid', '10% v/v', IDENTIFICATION]);
    expect(facts.productName).toBe('Nitric acid 10% v/v');
  });

  it.each([
    [['Product name:     Velox: Zinc Primer'], 'Velox: Zinc Primer'],
    [['Product name:     Primers:', '                  Zinc Gray'], 'Primers: Zinc Gray'],
    [['Product identifier', 'V76, Zinc Primer: V7624'], 'V76, Zinc Primer: V7624'],
    [['Product name:     Emergency Eyewash'], 'Emergency Eyewash'],
  ])('is not mistaken for a label in %j', (lines, expected) => {
    expect(parseIdentification([...lines, 'Company: Northfield Inc.']).productName).toBe(expected);
  });

  it('is read beside the heading of its section', () => {
    const text = `Safety Data Sheet\n1. Identification     Product name: Zinc Primer${LATER_SECTIONS}`;
    expect(parseSheet([toPage(text)]).productName).toBe('Zinc Primer');
  });

  it.each(['Safety Data Sheet for Velox Primer', 'Velox Primer MSDS'])(
    'is read from the title "%s"',
    (header) => {
      const facts = parseParts({ header, identification: 'Company: Northfield Inc.' });
      expect(facts.productName).toBe('Velox Primer');
    },
  );

  it('continues under its label when its column is full', () => {
    const facts = parseIdentification(['Product name: Velox Marine  Use: Paint', 'Hardener']);
    expect(facts.productName).toBe('Velox Marine Hardener');
  });

  it('sets a subtitle apart with a dash', () => {
    const facts = parseIdentification([
      'Trade name:   Velox',
      '              Heavy Duty Degreaser',
    ]);
    expect(facts.productName).toBe('Velox - Heavy Duty Degreaser');
  });

  it('restores a trademark symbol that is extracted as letters', () => {
    expect(parseIdentification(['Trade name: VELOXTM Primer']).productName).toBe('VELOX™ Primer');
  });

  it('joins the rows of a list of products', () => {
    const facts = parseIdentification(['Trade name:   Velox Black', '              Velox White']);
    expect(facts).toMatchObject({
      productName: 'Velox Black | Velox White',
      otherNames: ['Velox Black', 'Velox White'],
    });
  });

  it('includes a component that only the page header states', () => {
    const facts = parseParts({ header: 'Part B (Hardener)' });
    expect(facts.productName).toBe('Bench Cleaner Part B (Hardener)');
  });

  it('ignores a page header that has only the first words of the name', () => {
    const facts = parseParts({
      header: 'Product name: Velox Primer',
      identification: 'Product name: Velox Primer Remover',
    });
    expect(facts).toMatchObject({ productName: 'Velox Primer Remover', otherNames: [] });
  });

  it('is not read after a heading that repeats its number', () => {
    const facts = parseIdentification([
      'Product identifier: NF 92.18',
      '3.SECTION 3: Composition/information on ingredients',
      'Substance: Nickel',
    ]);
    expect(facts.productName).toBe('NF 92.18');
  });

  it('appends the marker of a list to each of its rows', () => {
    const rows = ['Velox', 'Solvex 20', 'Brightline', 'Talcast Brushable Silicone'].map(
      (row) => ' '.repeat(15) + row,
    );
    expect(parseIdentification(['Product name   Part A:', ...rows]).otherNames).toEqual([
      'Velox Part A',
      'Solvex 20 Part A',
      'Brightline Part A',
      'Talcast Brushable Silicone Part A',
    ]);
  });

  it('does not take a wrapped name that repeats its first word for a list', () => {
    const facts = parseIdentification([
      'Trade name:   Velox Hardener for',
      '              Velox Primer',
    ]);
    expect(facts).toMatchObject({ productName: 'Velox Hardener for Velox Primer', otherNames: [] });
  });

  it('does not take a name that wraps in a narrow column for a list', () => {
    const rows = ['Standard', 'Solution', 'Certified'].map((row) => ' '.repeat(15) + row);
    const facts = parseIdentification(['Product name   Nitric Acid', ...rows]);
    expect([facts.productName, ...facts.otherNames]).not.toContain('Nitric Acid');
  });

  it('is not read from a table of contacts', () => {
    const facts = parseIdentification([IDENTIFICATION, 'Emergency: 112', 'Name', 'Dayton Clinic']);
    expect(facts.otherNames).toEqual([]);
  });

  it('records the current and the former name of a renamed product', () => {
    const facts = parseIdentification(['Trade name: Primer 20 (formerly Primer Z)']);
    expect(facts.otherNames).toEqual(['Primer 20', 'Primer Z']);
  });

  it('does not split a synonym at its comma', () => {
    const facts = parseIdentification(['Synonyms: Acetic acid, zinc salt; E650', IDENTIFICATION]);
    expect(facts.synonyms).toEqual(['Acetic acid, zinc salt', 'E650']);
  });
});
