import { describe, expect, it } from 'vitest';
import { parseIdentification } from '../test/sample-facts';
import { IDENTIFICATION } from '../test/sample-text';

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
