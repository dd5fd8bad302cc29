import { describe, expect, it } from 'vitest';
import { parseIdentification, parseParts } from '../test/sample-facts';
import { IDENTIFICATION } from '../test/sample-text';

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
