import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildSheetText, toPage } from '../test/sample-text';
import { parseSheet } from './parse-sheet';

const readRevisionDate = (parts) => parseSheet([toPage(buildSheetText(parts))]).revisionDate;

describe('revision date', () => {
  it('is a later revision in any section, and not the issue date of the header', () => {
    const parts = { header: 'Issue date: 2012-05-10', hazards: 'Modified: 2017-04-24' };
    expect(readRevisionDate(parts)).toBe('2017-04-24');
  });

  it.each([
    'Print date 2022-01-01    Revision date 2020-03-04',
    'Date of issue: 2011-01-01    Revised: 2020-03-04    Supersedes revision: 2015-01-01',
    'Date of previous issue: 2015-01-01    Date of issue/Date of revision  : 2020-03-04',
    'Date of first issue: 2011-01-01    Issue date: 2020-03-04',
    'Next revision: 2023-01-01    Effective date: 2020-03-04',
    'Issue date: 2017-03-04    Revision date: 2020-03-04',
    'Revision #5 Date: 2020-03-04',
    'Replaces version 2.0 of 2015-01-01, revised 2020-03-04',
    'Revision date / version: 2020-03-04 / 0012',
    'Print date        Revision date\n    2022-01-01        2020-03-04',
    'Revision: 3     Date: 2020-03-04',
    'Stand: 04.03.2020',
    'Safety Data Sheet dated 4/3/2020, version 2',
    'Fiche du 4/3/2020, révision 3',
    'Preparation date: Mar04/20',
    'Revised: 04/03-2020',
    'Revised: 20200304',
    'Revised: Mar ch 4, 2020',
    'Issue date: 2017-03-04    Rev. 2020-03-04',
    'Revised: 04.0 3.2020',
    'Revision date:   March\n                     4, 2020',
    'Revision date:   March   4,   2020',
    'Date       2020-03-04     Printed 2022-01-01\n    Prepared',
    'Revision     3     2020-03-04     Printed 2022-01-01',
    'Date entered: 2020-03-04     Printed 2022-01-01',
    'March 4, 2020',
    'Issued 2020-03-04\n    The following sections were revised: 1.2.16',
    'Reviewed QA 2024-01-01, exp date 2027-01-01    Revision date: 2020-03-04',
    'Erstellt am: 01.01.2011    Überarbeitet am: 04.03.20',
    "Date d'impression 01/01/2022    Mise à jour : 04/03/2020",
  ])('is chosen from "%s"', (header) => {
    expect(readRevisionDate({ header })).toBe('2020-03-04');
  });

  it.each([
    ['another date', 'Revised 03/04/2020    Printed 12/25/2021', '2020-03-04'],
    [
      'another date, against the region',
      'Revised 03/04/2020   Printed 25/12/21   USA',
      '2020-04-03',
    ],
    ['the order of events', 'Revised 03/04/2020    Printed 05/01/2020', '2020-03-04'],
    ['dots', 'Revised 03.04.2020    USA', '2020-04-03'],
    ['a US address', 'Revised 03/04/2020    Dayton, OH 45400', '2020-03-04'],
    ['a European regulation', 'Revised 03/04/2020    (EC) 1907/2006    USA', '2020-04-03'],
  ])('settles day and month by %s', (_, header, expected) => {
    expect(readRevisionDate({ header })).toBe(expected);
  });

  it.each([
    'Print date: 2022-01-01',
    'Revision date: 31/02/2020',
    'Revision date: March 2020',
    'Revision 2     March 2020',
    'Revision: 2 03/2020',
    'Velox Fertilizer 10-10-10',
    'Reference: 20200304',
    '1/25/22, 9:05 AM     Safety Data Sheet',
    'according to Federal Register / Vol. 77, No. 58 / Monday, March 26, 2012',
  ])('is null for "%s"', (header) => {
    expect(readRevisionDate({ header })).toBeNull();
  });

  it('is read from section 16', () => {
    expect(readRevisionDate({ closing: 'Last updated: July 1st, 2019' })).toBe('2019-07-01');
  });

  it('is the only date of a sheet that labels none', () => {
    expect(readRevisionDate({ closing: 'Page 1     25/03/2020' })).toBe('2020-03-25');
  });

  it('is not the date beside the address that a browser prints', () => {
    expect(readRevisionDate({ closing: 'https://example.com/sds?id=1     25/03/2020' })).toBeNull();
  });

  it('is not the date that an authoring tool prints beside the locale', () => {
    expect(readRevisionDate({ closing: '25/03/2020     EN (English US)     1/8' })).toBeNull();
  });

  it.each(['Formula date', 'Ship date', 'Date received', 'Date de péremption'])(
    'is not the date labelled "%s"',
    (label) => {
      expect(readRevisionDate({ header: `${label}: 2020-03-04` })).toBeNull();
    },
  );

  it('is the issue date if section 16 has only an earlier revision', () => {
    const parts = { header: 'Issue date: 2020-03-04', closing: 'Form revision 3, 2015-01-01' };
    expect(readRevisionDate(parts)).toBe('2020-03-04');
  });

  it('is the latest entry of a revision history', () => {
    const closing = 'Revision 1: 2015-01-01\nRevision 2: 2020-03-04';
    expect(readRevisionDate({ closing })).toBe('2020-03-04');
  });

  it('is read back from any date in any unambiguous format and language', () => {
    const dates = fc.date({ min: new Date(1990, 0), max: new Date(2040, 0), noInvalidDate: true });
    const patterns = fc.constantFrom('PP', 'PPP', 'dd-MMM-yyyy', 'dd.MM.yy', 'yyyy/MM/dd');
    fc.assert(
      fc.property(dates, patterns, fc.constantFrom(enUS, fr, de, es), (date, pattern, locale) => {
        const header = `Revision date: ${format(date, pattern, { locale })}`;
        expect(readRevisionDate({ header }), header).toBe(format(date, 'yyyy-MM-dd'));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
