import { describe, expect, it } from 'vitest';
import { buildSheetText, toPage } from '../test/sample-text';
import { parseSheet } from './parse-sheet';

const getFingerprint = (header) => parseSheet([toPage(buildSheetText({ header }))]).textFingerprint;

describe('text fingerprint', () => {
  it.each([
    ['Révision: 05.05.2019   Édition: 01.02.2020', 'Révision: 05.05.2019   Édition: 09.10.2023'],
    ['Print Date 1/2/2020', 'Print Date 11/28/2024'],
    [
      'Druckdatum 01.02.2020, überarbeitet 05.05.19',
      'Druckdatum 09.10.2023, überarbeitet 05.05.19',
    ],
    ['Printed:    Monday, May 4, 2020 9:05 AM', 'Printed:    Friday, June 5, 2020 11:30 PM'],
    ['sheet.htm [9/23/2021 11:25:09 AM]', 'sheet.htm [1/2/2022 3:04:05 PM]'],
  ])('is equal for "%s" and "%s"', (first, second) => {
    expect(getFingerprint(first)).toBe(getFingerprint(second));
  });

  it.each([
    [
      'two columns',
      '1. Identification             4. First-aid measures\nProduct name: Velox           5. Fire-fighting measures',
      '2213273311f57e2fd5301b68f0042f85f0a8cf2faefd7df43c6fc21c6bce482e',
    ],
    [
      'a date label that only later versions know',
      'Safety Data Sheet\nStatus: 01.02.2020',
      '90c9cfa4b966fc19e956486e2177e41608b601a03146081c826b5015f954ee48',
    ],
  ])('equals the one that version 1.0.0 stored for a page with %s', (_, text, expected) => {
    expect(parseSheet([toPage(text)]).textFingerprint).toBe(expected);
  });

  it.each([
    ['Revision date 2020-01-02', 'Revision date 2021-01-02'],
    ['Version 1.0', 'Version 1.1'],
  ])('differs for "%s" and "%s"', (first, second) => {
    expect(getFingerprint(first)).not.toBe(getFingerprint(second));
  });
});
