import { describe, expect, it } from 'vitest';
import { buildSheetText, IDENTIFICATION, LATER_SECTIONS, toPage } from '../test/sample-text';
import { describesMixture } from './composition';
import { parseSheet } from './parse-sheet';

function parseWithLines(...lines: string[]) {
  const identification = [IDENTIFICATION, ...lines].join('\n    ');
  return parseSheet([toPage(buildSheetText({ identification }))]);
}

describe('other numbers', () => {
  it.each([
    ['Also sold as: HX 70007P', ['70007P', 'HX 70007P']],
    ['Formula ref. 4410/4411', ['4410', '4411']],
    ['CAS No.: 7664-93-9', []],
    ['Telephone: 555-010-0100', []],
    ['Revision date: 2021-03-04', []],
    ['1200 Mill Road', []],
  ])('reads %s as %j', (line, expected) => {
    expect(parseWithLines(line).otherNumbers).toEqual(expected);
  });
});

describe('uses', () => {
  it.each([
    ['Recommended use: Floor finish', ['Floor finish']],
    ['Verwendung des Produkts: Fettlöser', ['Fettlöser']],
    ['Uses advised against: Food contact', []],
  ])('reads %s as %j', (line, expected) => {
    expect(parseWithLines(line).uses).toEqual(expected);
  });
});

describe('mentions', () => {
  it('include a division', () => {
    expect(parseWithLines('Divisions: Brightline').mentions).toContain('Brightline');
  });

  it('include a brand that labels its part numbers', () => {
    expect(parseWithLines('Brightline: 5008, 5018').mentions).toContain('Brightline');
  });

  it.each(['12 Brightline Road', 'Brightline, OH 45400', 'Recommended use: Brightline printers'])(
    'exclude the name in %s',
    (line) => {
      expect(parseWithLines(line).mentions.join()).not.toContain('Brightline');
    },
  );
});

describe('describesMixture', () => {
  it.each([
    ['Acetone   67-64-1   <= 100 %', false],
    ['Acetone   67-64-1   200-662-2', false],
    ['Formaldehyde   50-00-0   30 - 40', true],
    ['Acetone   67-64-1   95%\nWater   7732-18-5   5%', true],
  ])('judges %j as %s', (text, expected) => {
    expect(describesMixture(toPage(text))).toBe(expected);
  });
});

it('reads the appearance from the section on properties', () => {
  const text = buildSheetText().replace('chemical properties', '$&\n    Appearance: White tablet');
  expect(parseSheet([toPage(text)]).appearance).toBe('White tablet');
});

it('names each grade that a family sheet lists', () => {
  expect(parseWithLines('Product grades: 32, 46').otherNames).toEqual([
    'Bench Cleaner 32',
    'Bench Cleaner 46',
  ]);
});

it.each([
  ['Brightline Bench Cleaner', ['Brightline Bench Cleaner']],
  ['Bench', []],
  ['Acetone', []],
])('takes the title %s for the other names %j', (header, expected) => {
  expect(parseSheet([toPage(buildSheetText({ header }))]).otherNames).toEqual(expected);
});

it('reads a page whose sections stand in two columns', () => {
  const lines = buildSheetText()
    .split('\n')
    .filter((line) => line.trim());
  const rightLines = lines.splice(lines.findIndex((line) => line.includes('6. Accidental')));
  const text = rightLines
    .map((line, index) => (lines[index] ?? '').padEnd(64) + line.padEnd(60, '.'))
    .join('\n');
  expect(parseSheet([toPage(text)])).toMatchObject({
    productName: 'Bench Cleaner',
    manufacturer: 'Northfield Inc.',
    otherNumbers: [],
  });
});

it('does not take centered headings for a second column', () => {
  const text = buildSheetText({
    identification: `Product name:${' '.repeat(30)}Bench Cleaner`,
    hazards: `Ingredients\n${' '.repeat(70)}Page 1 of 2`,
  }).replace(/^ +(?=\d+\. )/gm, ' '.repeat(40));
  expect(parseSheet([toPage(text)]).productName).toBe('Bench Cleaner');
});

it('does not join a name with the text of the next column', () => {
  const identification =
    'Product name:        Chemical family:\n    Bench Cleaner        Glycol Ether';
  expect(parseSheet([toPage(buildSheetText({ identification }))]).otherNames).toEqual([]);
});

it('drops the first row of a title that wraps', () => {
  const text = buildSheetText({ header: 'Brightline Bench\n    Cleaner' });
  expect(parseSheet([toPage(text)]).otherNames).toEqual(['Brightline Bench Cleaner']);
});

describe('unlabelled names', () => {
  it.each([
    'U.S. Department of Labor',
    'Street Address',
    '4 - Extreme',
    'keep it out of the reach of children',
  ])('exclude the preprinted text "%s"', (header) => {
    const text = buildSheetText({ header, identification: 'Company: Northfield Inc.' });
    expect(parseSheet([toPage(text)]).productName).toBeNull();
  });

  it('exclude the text of a second section whose title is unknown', () => {
    const text = `Safety Data Sheet     Velox Guide Coat
      Section I
      Company: Northfield Inc.
      Section II - Contents
      Acetone${LATER_SECTIONS}`;
    expect(parseSheet([toPage(text)])).toMatchObject({
      productName: 'Velox Guide Coat',
      otherNames: [],
    });
  });

  it('exclude the ingredients above the first readable heading', () => {
    const text = `Safety Data Sheet
      Velox Guide Coat
      Product code: 4410
      Components        CAS
      Acetone           67-64-1
      Propane           74-98-6
      1. Identification${LATER_SECTIONS}`;
    expect(parseSheet([toPage(text)])).toMatchObject({
      productName: 'Velox Guide Coat',
      otherNames: [],
    });
  });
});
