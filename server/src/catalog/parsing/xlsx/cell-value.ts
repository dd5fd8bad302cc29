import ssf from 'ssf';
import type { Cell } from '../table';
import type { Workbook } from './workbook';
import type { Attributes } from './xml-archive';

const SIGNIFICANT_DIGITS = 15;
const PLAIN_FORMAT_PATTERN = /^(?:general|@|.*0e\+0+)?$/i;
const ESCAPED_CHARACTER_PATTERN = /_x([\da-f]{4})_/gi;

/** Applies a format that adds to the value, such as leading zeros or a unit, but none that rounds. */
function toNumberCell(value: number, format: string): Cell {
  const plainText = String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));
  if (PLAIN_FORMAT_PATTERN.test(format)) return { text: plainText };
  const isDate = ssf.is_date(format);
  try {
    const text = ssf.format(format, value);
    const showsEveryDigit = text.replace(/\D/g, '').includes(plainText.replace(/\D/g, ''));
    return { text: isDate || showsEveryDigit ? text : plainText, isDate };
  } catch {
    // ssf throws for format codes that it does not implement.
    return { text: plainText, isDate };
  }
}

/** Returns the cell for a `<c>` element with these attributes and the raw `value`. */
export function toCell(attributes: Attributes, value: string, workbook: Workbook): Cell {
  const { t: type = 'n', s: styleIndex = 0 } = attributes;
  if (value === '') return { text: '' };
  if (type === 'n') {
    return toNumberCell(Number(value), workbook.numberFormats[Number(styleIndex)] ?? '');
  }
  const escapedText = type === 's' ? (workbook.sharedStrings[Number(value)] ?? '') : value;
  const text = escapedText.replace(ESCAPED_CHARACTER_PATTERN, (_match, hexCode: string) =>
    String.fromCharCode(parseInt(hexCode, 16)),
  );
  return { text, isDate: type === 'd' };
}
