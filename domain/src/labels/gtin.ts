const GTIN_PATTERN = /^(?:\d{8}|\d{12,14})$/;
const PADDED_LENGTH = 14;
const SHORT_LENGTHS = [8, 12, 13];

// After the indicator digit: the GS1 prefixes 02, 04 and 2, or a GTIN-8 that starts with 0 or 2.
const IN_STORE_PATTERN = /^\d(?:0[24]|2|00000[02])/;

/** Computes the GS1 modulo-10 check digit of `payload`, which excludes that digit. */
export function computeCheckDigit(payload: string): string {
  const weightedSum = [...payload]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return String((10 - (weightedSum % 10)) % 10);
}

export function hasGtinLength(digits: string): boolean {
  return GTIN_PATTERN.test(digits);
}

/** Pads 8, 12, 13 or 14 `digits` to 14. Returns null for other lengths or a wrong check digit. */
export function parseGtin(digits: string): string | null {
  const isValid = hasGtinLength(digits) && digits.endsWith(computeCheckDigit(digits.slice(0, -1)));
  return isValid ? digits.padStart(PADDED_LENGTH, '0') : null;
}

/** Returns the 14-digit `gtin` in the shortest standard length that holds it: 8, 12, 13 or 14. */
export function toShortestGtin(gtin: string): string {
  const significantLength = gtin.replace(/^0+/, '').length;
  return gtin.slice(
    -(SHORT_LENGTHS.find((length) => length >= significantLength) ?? PADDED_LENGTH),
  );
}

/** Whether the 14-digit `gtin` is a restricted circulation number, unique only within one store. */
export function isInStoreGtin(gtin: string): boolean {
  return IN_STORE_PATTERN.test(gtin);
}
