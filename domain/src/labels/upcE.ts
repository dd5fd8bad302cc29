import { computeCheckDigit, parseGtin } from './gtin';

/** Restores the suppressed zeros of the six-digit `body`, whose last digit says where they go. */
function expandBody(body: string): string {
  const mode = Number(body.slice(5));
  if (mode <= 2) return `${body.slice(0, 2)}${mode}0000${body.slice(2, 5)}`;
  if (mode <= 4) return `${body.slice(0, mode)}00000${body.slice(mode, 5)}`;
  return `${body.slice(0, 5)}0000${mode}`;
}

/**
 * Returns the 14-digit GTIN of a UPC-E, or null if `digits` is not one. Scanners may omit the
 * number system, the check digit or both.
 */
export function expandUpcE(digits: string): string | null {
  if (/^0?\d{6}$/.test(digits)) {
    const payload = `0${expandBody(digits.slice(-6))}`;
    return parseGtin(payload + computeCheckDigit(payload));
  }
  const [, numberSystem = '0', body, checkDigit] = /^([01])?(\d{6})(\d)$/.exec(digits) ?? [];
  return body ? parseGtin(`${numberSystem}${expandBody(body)}${checkDigit}`) : null;
}

/** Returns the eight digits printed under a UPC-E, or null if `gtin` has no UPC-E form. */
export function compressToUpcE(gtin: string): string | null {
  const expandedBody = gtin.slice(3, 13);
  const body = [
    `${expandedBody.slice(0, 2)}${expandedBody.slice(7)}${expandedBody.charAt(2)}`,
    `${expandedBody.slice(0, 3)}${expandedBody.slice(8)}3`,
    `${expandedBody.slice(0, 4)}${expandedBody.slice(9)}4`,
    `${expandedBody.slice(0, 5)}${expandedBody.slice(9)}`,
  ].find((candidate) => expandBody(candidate) === expandedBody);
  return body && /^00[01]/.test(gtin) ? `${gtin.charAt(2)}${body}${gtin.slice(-1)}` : null;
}
