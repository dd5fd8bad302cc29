import type { LabelFields } from './decodedLabel';
import { AI, type Gs1Elements, interpretGs1Elements } from './gs1Elements';
import { parseGtin } from './gtin';
import { GROUP_SEPARATOR, type ScannerOutput } from './scannerOutput';

/** Elements whose length is known, so that the next one can follow without a separator. */
const FIXED_LENGTH_PATTERNS = [
  /^(00)(\d{18})/,
  /^(0[1-3])(\d{14})/,
  /^(1[1-9])(\d{6})/,
  /^(20)(\d{2})/,
  /^(3[1-6]\d\d)(\d{6})/,
  /^(41\d)(\d{13})/,
  /^(422)(\d{3})/,
];
const VARIABLE_LENGTH_PATTERN = /^(10|240)(.+)$/;

const BRACKETED_IDENTIFIER_PATTERN = /\((\d{2,4})\)/;

/** How each element that can accompany a GTIN would look at the end of another element's value. */
const TRAILING_ELEMENT_PATTERNS = [
  /.1[1-35-7]\d\d(?:0[1-9]|1[0-2])(?:[0-2]\d|3[01])$/, // Dates
  /.20\d\d$/, // Variant
  /.(?:21|22|235|24[0-3]|25[01])./, // Serial and additional product numbers
  /.30\d{1,8}$/, // Count
  /.3[1-6]\d[0-5]\d{6}$/, // Measures
  /.42[2-6](?:\d{3})+$/, // Countries
  /.(?:427|70[0-4]\d|71[0-7]|72[34]\d|80[0-3]\d|8200)./, // Sector-specific data and URL
  /.9\d./, // Company-internal data
];
const TRAILING_LOT_PATTERN = /.10./;

/** Whether `value` can also be read as a shorter value and elements that lost their separator. */
function mayContainElement(identifier: string, value: string): boolean {
  return (
    TRAILING_ELEMENT_PATTERNS.some((pattern) => pattern.test(value)) ||
    (identifier !== AI.lot && TRAILING_LOT_PATTERN.test(value))
  );
}

function matchFixedLengthElement(text: string): RegExpExecArray | null {
  return FIXED_LENGTH_PATTERNS.find((pattern) => pattern.test(text))?.exec(text) ?? null;
}

function parseElementString(text: string, hasAllSeparators: boolean): Gs1Elements {
  const elements: Gs1Elements = new Map();
  for (let remainder of text.split(GROUP_SEPARATOR)) {
    let fixedMatch = matchFixedLengthElement(remainder);
    while (fixedMatch) {
      const [element, identifier = '', value = ''] = fixedMatch;
      elements.set(identifier, value);
      remainder = remainder.slice(element.length);
      fixedMatch = matchFixedLengthElement(remainder);
    }
    const [, identifier, value] = VARIABLE_LENGTH_PATTERN.exec(remainder) ?? [];
    if (identifier && value && (hasAllSeparators || !mayContainElement(identifier, value))) {
      elements.set(identifier, value.trim());
    }
  }
  return elements;
}

function parseBracketedText(text: string): Gs1Elements {
  const tokens = text.replaceAll(GROUP_SEPARATOR, '').split(BRACKETED_IDENTIFIER_PATTERN);
  const elements: Gs1Elements = new Map();
  for (let index = 1; index < tokens.length; index += 2) {
    const [identifier = '', value = ''] = tokens.slice(index, index + 2);
    // Labels print the GTIN in groups of digits.
    elements.set(identifier, identifier === AI.gtin ? value.replace(/[\s-]/g, '') : value.trim());
  }
  return elements;
}

/** Decodes a GS1-128, GS1 DataMatrix or GS1 QR element string, raw or bracketed. */
export function decodeGs1(
  { text, hasGs1Prefix }: ScannerOutput,
  keepsSeparators: boolean,
): LabelFields | null {
  const hasLeadingSeparator = text.startsWith(GROUP_SEPARATOR);
  const data = hasLeadingSeparator ? text.slice(1) : text;
  if (data.search(BRACKETED_IDENTIFIER_PATTERN) === 0) {
    return interpretGs1Elements(parseBracketedText(data), data);
  }
  // Many plain numbers start like an AI, so a prefix, separator or valid GTIN is required.
  const startsWithGtin = parseGtin(/^01(\d{14})/.exec(data)?.[1] ?? '') !== null;
  const hasInnerSeparator = /^\d\d/.test(data) && data.includes(GROUP_SEPARATOR);
  if (!(hasGs1Prefix || hasLeadingSeparator || startsWithGtin || hasInnerSeparator)) return null;

  // Without a GTIN the part number is the product key, which must not depend on the scanner.
  const hasAllSeparators = text.includes(GROUP_SEPARATOR) || (keepsSeparators && startsWithGtin);
  return interpretGs1Elements(parseElementString(data, hasAllSeparators), data);
}
