import { describe, expect, it } from 'vitest';
import { getMatchKind } from './test/sampleMatch';

describe('matching the manufacturer', () => {
  it.each([
    ['a Brand field', { brand: 'Brightline' }, 'name'],
    ['a web domain', { otherManufacturers: ['brightline.com'] }, 'name'],
    ['the start of the product name', { productName: 'Brightline Boric acid' }, 'name'],
    ['other text of section 1', { mentions: ['Brightline Division'] }, 'name'],
    ['a claim of compatibility', { mentions: ['For Brightline analyzers', 'Brightline'] }, null],
    ['nothing', {}, null],
  ])('judges a brand that is printed in %s', (_, sheet, expected) => {
    expect(getMatchKind({ manufacturer: 'Brightline', name: 'Boric acid' }, sheet)).toBe(expected);
  });

  it('finds a brand after the item code that starts the product name', () => {
    const product = { manufacturer: 'Brightline', name: 'Pine Floor Soap', partNumber: '204' };
    const sheet = { productName: '204, BRIGHTLINE PINE FLOOR SOAP' };
    expect(getMatchKind(product, sheet)).toBe('partNumber');
  });

  it('does not take the first word of a product name for a longer company name', () => {
    const product = { manufacturer: 'Epoxy Technology', name: 'Epoxy hardener' };
    expect(getMatchKind(product, { productName: 'Epoxy hardener' })).toBeNull();
  });

  it.each([
    ['Northfield LLC', 'Northfield Inc.', 'name'],
    ['Northfield Labs', 'Northfield Laboratories Inc.', 'name'],
    ['Northfield Adhesives', 'Northfield Scientific', null],
    ['Alfa Chemicals', 'Alfa Aesar', null],
    ['Alfa', 'Alfa Aesar', 'name'],
    ['Sigma Chemical Co.', 'Sigma-Aldrich', 'name'],
    ['Northfield Lab', 'Northfield Laboratory, Inc.', 'name'],
    ['NDH', 'NorthDrugHouse USA', 'name'],
    ['Allied', 'Allied Pressworks', 'name'],
    ['NorthTech', 'NorthTechnology Laboratories', 'name'],
    ['Northfield', 'northfieldusa.com', 'name'],
    ['Talwerk', 'Talwerkstatt GmbH', null],
    ['Baker', 'Baker Hughes', null],
    ['Henkel Corporation', 'Henkel Ltd', 'name'],
    ['Northfield Inc.', 'Northfield (Pty) Ltd', null],
  ])('judges a name match of %s with %s as %s', (manufacturer, sheetMaker, expected) => {
    const product = { manufacturer, name: 'Boric acid' };
    expect(getMatchKind(product, { manufacturer: sheetMaker })).toBe(expected);
  });
});

it.each(['N/A', 'Unknown'])('does not take the empty field %s for a brand', (placeholder) => {
  const product = { manufacturer: placeholder, name: 'Boric acid' };
  expect(getMatchKind(product, { mentions: [placeholder] })).toBeNull();
});
