import { LIMITS, type ProductDetails } from '@reagentry/domain';
import type { CatalogField } from './column-titles';
import type { Header } from './header';
import type { Cell, TableRow } from './table';

export interface RowFields extends ProductDetails {
  barcode: string | null;
  sdsUrl: string | null;
}

const BLANK_CELL: Cell = { text: '' };
const PLACEHOLDER_PATTERN = /^(?:[-–—?]*|n\/?a|n\.a\.|nan|none|null|unknown|#n\/a|#[a-z/0]+[!?])$/i;
const MAY_NEED_CLEANING_PATTERN = /[^ -~]|^[ =]| $| {2}/;
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\p{Cs}]/gu;
// Exports write ="00123" to keep a spreadsheet from reading digits as a number.
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;
const EXPONENT_PATTERN = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;
const FORMATTED_BARCODE_PATTERN = /^(\d{7,}|\d{1,3}(?:[,.' ]\d{3}){3,})(?:[.,]00?)?$/;
const NUMBER_PATTERN = /^[\d.,]+$/;
const UNIT_PATTERN = /^(?:[µμumk]?[gl]|grams?|liters?|litres?|(?:fl\.? ?)?oz|lbs?|gal|pt|qt)\.?$/i;

const FIELD_LIMITS = [
  { field: 'name', label: 'name', maxLength: LIMITS.nameLength },
  { field: 'manufacturer', label: 'manufacturer', maxLength: LIMITS.nameLength },
  { field: 'size', label: 'size', maxLength: LIMITS.nameLength },
  { field: 'partNumber', label: 'part number', maxLength: LIMITS.nameLength },
  { field: 'barcode', label: 'barcode', maxLength: LIMITS.codeLength },
  { field: 'sdsUrl', label: 'SDS link', maxLength: LIMITS.urlLength },
] as const;

function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(TEXT_FORMULA_PATTERN, '$1')
    .normalize();
}

function cleanText(text: string): string {
  const cleanedText = MAY_NEED_CLEANING_PATTERN.test(text) ? normalizeText(text) : text;
  return PLACEHOLDER_PATTERN.test(cleanedText) ? '' : cleanedText;
}

/** Returns the cleaned cell of the best column for `field` that is not blank in this row. */
function readCell({ cells }: TableRow, { columns }: Header, field: CatalogField): Cell {
  for (const { index } of columns[field] ?? []) {
    const cell = cells[index] ?? BLANK_CELL;
    const text = cleanText(cell.text);
    const hasValue = text || (field === 'sdsUrl' && cell.linkUrl);
    // A second name column holds something else, such as a remark or a person.
    if (hasValue || field === 'name') return text === cell.text ? cell : { ...cell, text };
  }
  return BLANK_CELL;
}

/** Completes a bare number with the unit from the unit column or from the column's title. */
function readSize(row: TableRow, header: Header): string {
  const field = header.columns.size ? 'size' : 'quantity';
  const { text } = readCell(row, header, field);
  if (!NUMBER_PATTERN.test(text)) return text;
  const unit = [readCell(row, header, 'unit').text, header.columns[field]?.[0]?.remark].find(
    (candidate) => UNIT_PATTERN.test(candidate ?? ''),
  );
  if (unit) return `${text} ${unit}`;
  return field === 'size' ? text : '';
}

/** Returns null for a note in place of a link, such as "on file". */
function parseSdsUrl({ text, linkUrl }: Cell): string | null {
  const url = cleanText(linkUrl ?? '') || text.replace(/^www\./i, 'https://$&');
  return /^https?:\/\//i.test(url) && URL.canParse(url) ? url : null;
}

function findConversionDamage({ text, isDate }: Cell, label: string): string | null {
  if (!isDate && !EXPONENT_PATTERN.test(text)) return null;
  const result = isDate ? 'a date' : 'an exponent';
  return `The spreadsheet turned the ${label} into ${result} (${text}). Format the column as text and enter it again.`;
}

function findInvalidField(fields: RowFields): string | null {
  if (!fields.name) return 'The name is missing.';
  if (!fields.manufacturer) return 'The manufacturer is missing.';
  const exceeded = FIELD_LIMITS.find(
    ({ field, maxLength }) => (fields[field]?.length ?? 0) > maxLength,
  );
  return exceeded ? `The ${exceeded.label} is longer than ${exceeded.maxLength} characters.` : null;
}

/** Removes the apostrophe that marks a cell as text. */
function parseCode({ text }: Cell): string {
  return text.replace(/^'/, '');
}

function parseBarcode(cell: Cell): string {
  const code = parseCode(cell);
  return FORMATTED_BARCODE_PATTERN.exec(code.normalize('NFKC'))?.[1]?.replace(/\D/g, '') ?? code;
}

/** Returns the product that `row` describes, or the reason to skip the row. */
export function parseRowFields(row: TableRow, header: Header): RowFields | { reason: string } {
  const barcodeCell = readCell(row, header, 'barcode');
  const partNumberCell = readCell(row, header, 'partNumber');
  const fields: RowFields = {
    name: readCell(row, header, 'name').text,
    manufacturer: readCell(row, header, 'manufacturer').text,
    size: readSize(row, header),
    partNumber: parseCode(partNumberCell) || null,
    barcode: parseBarcode(barcodeCell) || null,
    sdsUrl: parseSdsUrl(readCell(row, header, 'sdsUrl')),
  };
  const reason =
    findInvalidField(fields) ??
    findConversionDamage(barcodeCell, 'barcode') ??
    findConversionDamage(partNumberCell, 'part number');
  return reason ? { reason } : fields;
}
