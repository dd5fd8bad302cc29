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
    ['Revision date 2020-01-02', 'Revision date 2021-01-02'],
    ['Version 1.0', 'Version 1.1'],
  ])('differs for "%s" and "%s"', (first, second) => {
    expect(getFingerprint(first)).not.toBe(getFingerprint(second));
  });
});
