import { describe, expect, it } from 'vitest';
import { buildSheetText, IDENTIFICATION, LATER_SECTIONS, toPage } from '../test/sample-text';
import { parseSheet } from './parse-sheet';

const joinLines = (lines) => lines.join('\n    ');
const parseParts = (parts) => parseSheet([toPage(buildSheetText(parts))]);
const parseIdentification = (lines) => parseParts({ identification: joinLines(lines) });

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

describe('part numbers', () => {
  it.each([
    [
      ['Cat No. :     B12-1; B12-4;', '              B12-500'],
      ['B12-1', 'B12-4', 'B12-500'],
    ],
    [
      ['Product Identification Numbers', '70-0001-5     70-0002-3'],
      ['70-0001-5', '70-0002-3'],
    ],
    [['Product code   No. 05089 (Item# 1003708)'], ['05089', '1003708']],
    [['Part Number(s): 12-XL, 8-XL & XL-TS'], ['12-XL', '8-XL', 'XL-TS']],
    [['Item #: 4410 (500 mL), 4411 (2.5 L)'], ['4410', '4411']],
    [['Related Part # 417-55ML, 417-1L'], ['417-55ML', '417-1L']],
    [['Product identifier: 771234'], ['771234']],
    [['Produit n°:   34100'], ['34100']],
    [
      ['Product numbers', '70-0001-5, 70-', '0002-3'],
      ['70-0001-5', '70-0002-3'],
    ],
    [['Other means of identification   EPA 1234-56'], []],
    [['Other means of identification: NF-2040'], ['NF-2040']],
    [['Other means of identification: 7664-93-9'], []],
    [['Synonyms: C2H2; UN 1001'], []],
    [['Synonyms: E330'], []],
    [['Product code: Part#4410 16oz'], ['4410']],
    [['Trade name: TX-10,TX-20,TX-30 Toner'], ['TX-10', 'TX-20', 'TX-30']],
    [['Product code: NF\u20102040; NF \u20102041'], ['NF-2040', 'NF-2041']],
    [['Synonyms: 7664\u201093\u20109'], []],
    [['Item #441 07 200 00 - Case of 12'], ['441 07 200 00']],
    [['Product code   : Article/SKU: 44100; 44101'], ['44100', '44101']],
    [['Item # 44100 VELOX 60 DAY PRIMER'], ['44100']],
    [['Product code: 4410', '1-555-010-0100'], ['4410']],
    [['Emergency telephone   Day 555-010-0100', 'number                Night 555 010 0101'], []],
    [['Part number: see Section 16'], []],
    [['Product code: Not available'], []],
    [['CAS No.: 67-64-1', 'Zip code: 45400'], []],
  ])('reads %j as %j', (lines, expected) => {
    expect(parseIdentification([...lines, IDENTIFICATION]).partNumbers).toEqual(expected);
  });
});

describe('manufacturer', () => {
  it.each([
    [['Supplier:   Northfield Labs, 12 Mill Road, Dayton'], 'Northfield Labs'],
    [['Company           Emergency number', 'Northfield        555-010-0100'], 'Northfield'],
    [['Emergency: 3E Company', 'Northfield, LLC P.O. Box 9'], 'Northfield, LLC'],
    [['Northfield Science', '12 Mill Road'], 'Northfield Science'],
    [['1.3 Details of the supplier', 'France', 'Vallon SAS'], 'Vallon SAS'],
    [['For more information, contact Northfield Inc.'], 'Northfield Inc.'],
    [
      ['Supplier     Northfield, LLC (Cage Code: 1X)', '             12 Mill Circle'],
      'Northfield, LLC',
    ],
    [['Website: www.northfield.com'], 'northfield.com'],
    [['Company: General Chemical'], 'General Chemical'],
    [['Company:  Northfield  Labs  Inc.'], 'Northfield Labs Inc.'],
    [['Northfield Labs     12 Mill Road'], 'Northfield Labs'],
    [['Applicant: Northfield Labs'], 'Northfield Labs'],
    [['Company: 2040 Northfield Pty Ltd'], '2040 Northfield Pty Ltd'],
    [['Manufacturer:', 'United States', 'Northfield Labs'], 'Northfield Labs'],
    [['1.3 Details of the supplier', 'Name: Northfield Labs'], 'Northfield Labs'],
    [['Contact: Northfield Labs', '12 Mill Road'], 'Northfield Labs'],
  ])('reads %j as %s', (lines, expected) => {
    const facts = parseIdentification(['Product name: Zinc Primer', ...lines]);
    expect(facts.manufacturer).toBe(expected);
  });

  it('falls back to the page footer', () => {
    const facts = parseParts({
      identification: 'Product name: Zinc Primer',
      closing: '© 2021 Northfield Inc. All rights reserved.',
    });
    expect(facts.manufacturer).toBe('Northfield Inc.');
  });

  it('falls back to the disclaimer', () => {
    const closing =
      'To the best of our knowledge, and without any warranty, this is what Northfield Inc. knows.';
    const facts = parseParts({ identification: 'Product name: Zinc Primer', closing });
    expect(facts.manufacturer).toBe('Northfield Inc.');
  });

  it('ignores the disclaimer if section 1 names a company', () => {
    const facts = parseParts({
      identification: 'Product name: Zinc Primer\n    Company: Northfield',
      closing:
        'Note: this sheet was written, without any warranty and to the best of their knowledge, by Dayton Authors Inc. in Ohio.',
    });
    expect(facts.otherManufacturers).toEqual([]);
  });

  it('does not take the hazard class STOT SE for a company', () => {
    expect(parseIdentification([IDENTIFICATION, 'H335 STOT SE']).otherManufacturers).toEqual([]);
  });

  it('does not take a surname for a known brand', () => {
    const facts = parseIdentification([IDENTIFICATION, 'Prepared by: Baker']);
    expect(facts.otherManufacturers).toEqual([]);
  });

  it('records both companies of a pair that a slash joins', () => {
    const facts = parseIdentification(['Product: Primer', 'Company: Northfield Inc./Talwerk AG']);
    expect(facts.otherManufacturers).toEqual(['Talwerk AG']);
  });

  it('records a parent company and a web domain', () => {
    const facts = parseIdentification([IDENTIFICATION, 'A division of Talwerk AG', 'sds@nf.com']);
    expect(facts.otherManufacturers).toEqual(['Talwerk AG', 'nf.com']);
  });
});

describe('signal word', () => {
  it.each([
    [['Signal word (GHS-US)   : Danger'], 'Danger'],
    [['Signal Word', 'WARNING!'], 'Warning'],
    [['Emergency overview: Clear liquid. Danger! Corrosive.'], 'Danger'],
    [['WARNING: CAUSES EYE IRRITATION.'], 'Warning'],
    [['Signal word: None', 'WARNING: Keep away from children.'], null],
    [['Danger of cumulative effects.'], null],
  ])('reads %j as %s', (lines, expected) => {
    expect(parseParts({ hazards: joinLines(lines) }).signalWord).toBe(expected);
  });
});
