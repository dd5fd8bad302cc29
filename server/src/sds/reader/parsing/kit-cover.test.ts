import { describe, expect, it } from 'vitest';
import { buildSheetText, toPage } from '../test/sample-text';
import { parseSheet } from './parse-sheet';

function buildComponent(name, signalWord) {
  return buildSheetText({
    identification: `Product name: ${name}\n    Company: Northfield Inc.`,
    // Sixteen headings without text between them would be read as a table of contents.
    hazards: `Signal word: ${signalWord}${'\nKeep the container closed.'.repeat(16)}`,
  });
}

function readBundle(cover) {
  const components = [
    buildComponent('Wash Buffer', 'None'),
    buildComponent('Lysis Buffer', 'Danger'),
  ];
  return parseSheet([cover, ...components].map(toPage));
}

describe.each([
  ['labels', 'Product name: Velox RNA Kit\nPart no.: K1040\nThis product is a kit.'],
  [
    'a table',
    'Kit Components\nProduct code      Description\nK1040             Velox RNA Kit\nComponents:',
  ],
  ['no name label', 'Cover letter for product:\nVelox RNA Kit\nCatalog number: K1040'],
])('a kit whose cover has %s', (_, cover) => {
  it('takes its name and number from the cover', () => {
    expect(readBundle(cover)).toMatchObject({
      productName: 'Velox RNA Kit',
      partNumbers: ['K1040'],
    });
  });

  it("keeps the first component's name", () => {
    expect(readBundle(cover).otherNames).toContain('Wash Buffer');
  });

  it('has the strongest signal word of its components', () => {
    expect(readBundle(cover).signalWord).toBe('Danger');
  });
});

it("ignores a dealer's page before the sheet", () => {
  expect(readBundle('Order 5521\nProduct name: Lab supplies').productName).toBe('Wash Buffer');
});

it('does not take "is a kitchen cleaner" for the wording of a kit', () => {
  const cover = 'Product name: Velox\nNote: this is a kitchen cleaner.';
  expect(readBundle(cover).productName).toBe('Wash Buffer');
});

it("drops the synonyms of a kit's first component", () => {
  const cover = 'Product name: Velox RNA Kit\nNote: this product is a kit.';
  const identification = 'Product name: Acetic acid 1%\n    Synonyms: Ethanoic acid';
  const facts = parseSheet([cover, buildSheetText({ identification })].map(toPage));
  expect(facts).toMatchObject({ productName: 'Velox RNA Kit', synonyms: [] });
});
