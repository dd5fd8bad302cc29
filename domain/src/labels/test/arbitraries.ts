import fc from 'fast-check';
import { computeCheckDigit } from '../gtin';

export function createDigitsArbitrary(length: number) {
  return fc.array(fc.nat(9), { minLength: length, maxLength: length }).map((list) => list.join(''));
}

export function createGtinArbitrary(length: number) {
  return createDigitsArbitrary(length - 1).map((payload) => payload + computeCheckDigit(payload));
}

export const lotArbitrary = fc.stringMatching(/^[A-Z0-9]{1,18}$/);

export const isoDateArbitrary = fc
  .date({ min: new Date('2001-01-01'), max: new Date('2060-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

export function toYymmdd(isoDate: string) {
  return isoDate.slice(2).replaceAll('-', '');
}
