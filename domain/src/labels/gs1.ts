import type { LabelFields } from './decodedLabel';
import { type Gs1Elements, interpretGs1Elements } from './gs1Elements';
import { parseGtin } from './gtin';

export const GROUP_SEPARATOR = '\u001d';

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

const EMBEDDED_DATE_PATTERN = /.1[1357]\d\d(?:0[1-9]|1[0-2])(?:[0-2]\d|3[01])/;
const EMBEDDED_IDENTIFIER_PATTERN = /.(?:10|21|24[01]|422)./;
const MAX_TYPICAL_VALUE_LENGTH = 10;

/** Whether `value` looks like two elements that lost the separator between them. */
function mayContainElement(value: string): boolean {
  return (
    EMBEDDED_DATE_PATTERN.test(value) ||
    (value.length > MAX_TYPICAL_VALUE_LENGTH && EMBEDDED_IDENTIFIER_PATTERN.test(value))
  );
}

function matchFixedLengthElement(text: string): RegExpExecArray | null {
  return FIXED_LENGTH_PATTERNS.find((pattern) => pattern.test(text))?.exec(text) ?? null;
}

function parseElementString(text: string): Gs1Elements {
  // iOS sometimes drops every separator.
  const hasSeparators = text.includes(GROUP_SEPARATOR);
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
    if (identifier && value && (hasSeparators || !mayContainElement(value))) {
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
    elements.set(identifier, value.trim());
  }
  return elements;
}

/** Decodes a GS1-128, GS1 DataMatrix or GS1 QR element string, raw or bracketed. */
export function decodeGs1(text: string): LabelFields | null {
  const hasLeadingSeparator = text.startsWith(GROUP_SEPARATOR);
  const data = hasLeadingSeparator ? text.slice(1) : text;
  if (data.search(BRACKETED_IDENTIFIER_PATTERN) === 0) {
    return interpretGs1Elements(parseBracketedText(data), data);
  }
  // Many plain numbers start like an AI, so a valid GTIN or a separator is required as evidence.
  const startsWithGtin = parseGtin(/^01(\d{14})/.exec(data)?.[1] ?? '') !== null;
  const isElementString =
    hasLeadingSeparator || startsWithGtin || (/^\d\d/.test(data) && data.includes(GROUP_SEPARATOR));
  return isElementString ? interpretGs1Elements(parseElementString(data), data) : null;
}
