import { format } from 'date-fns';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseExpiry } from './expiry';

const TODAY = new Date(2027, 0, 8);

describe('parseExpiry', () => {
  it.each([
    '2029-04-15',
    '2029/4/15',
    '20290415',
    '15.04.2029',
    '15.4.29',
    '15/04/2029',
    '4/15/29',
    '15 April 2029',
    '15-apr-29',
    '15APR2029',
    'April 15th, 2029',
    ' EXP: 2029 Apr 15 ',
  ])('reads %j', (text) => {
    expect(parseExpiry(text, TODAY)).toEqual({ kind: 'date', isoDate: '2029-04-15' });
  });

  it.each(['2029-09', '09/2029', '9/29', 'Sept 2029', 'SEP29'])(
    'reads %j as the last day of the month',
    (text) => {
      expect(parseExpiry(text, TODAY)).toEqual({ kind: 'date', isoDate: '2029-09-30' });
    },
  );

  it('gives both readings when day and month can be swapped', () => {
    expect(parseExpiry('05/06/2029', TODAY)).toEqual({
      kind: 'ambiguous',
      isoDates: ['2029-05-06', '2029-06-05'],
    });
  });

  it.each(['', 'soon', '2029', '2029-02-30', '13/13/2029', '4/5', '4/15/202'])(
    'rejects %j',
    (text) => {
      expect(parseExpiry(text, TODAY)).toEqual({ kind: 'invalid' });
    },
  );

  it('never reads a written date as only another date', () => {
    const dates = fc.date({ min: new Date(2000, 0), max: new Date(2060, 0), noInvalidDate: true });
    const patterns = fc.constantFrom('yyyy-MM-dd', 'M/d/yy', 'dd/MM/yyyy', 'd.M.yy', 'yy-MM-dd');
    fc.assert(
      fc.property(dates, patterns, (date, pattern) => {
        const result = parseExpiry(format(date, pattern), TODAY);
        expect(Object.values(result).flat()).toContain(format(date, 'yyyy-MM-dd'));
      }),
      { seed: 1 },
    );
  });
});
