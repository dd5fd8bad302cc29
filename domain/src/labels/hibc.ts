import { parseCalendarDate, parseOrdinalDate } from './dates';
import type { LabelFields } from './decodedLabel';

const MOD_43_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-. $/+%';

// Labeler, product number and pack level, then the secondary fields.
const MESSAGE_PATTERN = /^(\+[A-Z][A-Z\d]{3}([A-Z\d]{1,18})\d)(?:\/([A-Z\d\-. $/+%]*))?$/;

// `$$` starts a date and lot, after an optional quantity; `$$+` a date and serial number.
const DATED_FIELD_PATTERN = /^\$\$(\+)?(?:8\d{2}|9\d{5})?(.*)$/;

interface DateFormat {
  /** Captures the date digits and the text after them. Hours are skipped. */
  pattern: RegExp;
  parse: (digits: string) => string | null;
}

const DATE_FORMATS: DateFormat[] = [
  {
    pattern: /^([01]\d{3})(.*)/,
    parse: (mmyy) => parseCalendarDate(`${mmyy.slice(2)}${mmyy.slice(0, 2)}00`),
  },
  {
    pattern: /^2(\d{6})(.*)/,
    parse: (mmddyy) => parseCalendarDate(`${mmddyy.slice(4)}${mmddyy.slice(0, 4)}`),
  },
  { pattern: /^3(\d{6})(.*)/, parse: parseCalendarDate },
  { pattern: /^4(\d{6})\d\d(.*)/, parse: parseCalendarDate },
  { pattern: /^5(\d{5})(.*)/, parse: parseOrdinalDate },
  { pattern: /^6(\d{5})\d\d(.*)/, parse: parseOrdinalDate },
  { pattern: /^7()(.*)/, parse: () => null },
];

function appendCheckCharacter(message: string): string {
  const sum = [...message].reduce(
    (total, character) => total + MOD_43_ALPHABET.indexOf(character),
    0,
  );
  // A check character that is a space is lost wherever input is trimmed.
  return `${message}${MOD_43_ALPHABET.charAt(sum % MOD_43_ALPHABET.length)}`.trimEnd();
}

function parseDatedField(field: string): Partial<LabelFields> {
  const [, serialFlag, data = ''] = DATED_FIELD_PATTERN.exec(field) ?? [];
  const format = DATE_FORMATS.find(({ pattern }) => pattern.test(data));
  const [, digits = '', lot] = format?.pattern.exec(data) ?? [];
  const expiry = format?.parse(digits);
  return { ...(expiry ? { expiry } : {}), ...(lot && !serialFlag ? { lot } : {}) };
}

function parseSecondaryField(field: string): Partial<LabelFields> {
  if (field.startsWith('$$')) return parseDatedField(field);
  if (/^\$[^+]/.test(field)) return { lot: field.slice(1) };
  if (field.startsWith('14D')) return { expiry: parseCalendarDate(field.slice(3)) };
  return {};
}

/** Decodes a Health Industry Bar Code: the primary data and any concatenated secondary data. */
export function decodeHibc(text: string): LabelFields | null {
  // The text printed under the bars is enclosed in asterisks.
  const code = text.replace(/^\*(.+?) ?\*$/, '$1').toUpperCase();
  if (!code.startsWith('+')) return null;
  const message = [code.slice(0, -1), code].find(
    (candidate) => appendCheckCharacter(candidate) === code && MESSAGE_PATTERN.test(candidate),
  );
  const [, primaryData, partNumber, secondaryData = ''] = MESSAGE_PATTERN.exec(message ?? '') ?? [];
  if (!primaryData) return null;

  const fields: LabelFields = { barcode: appendCheckCharacter(primaryData), partNumber };
  for (const field of secondaryData.split('/')) Object.assign(fields, parseSecondaryField(field));
  return fields;
}
