import { parseCalendarDate } from './dates';
import type { LabelFields } from './decodedLabel';
import { parseGtin } from './gtin';
import { isMerckGroupGtin, parseMerckPackCode } from './merck';
import { formatGtin } from './retail';
import { parseSigmaPackCode } from './sigma';

/** Values by GS1 Application Identifier (AI). */
export type Gs1Elements = Map<string, string>;

export const AI = { gtin: '01', lot: '10', bestBefore: '15', expiry: '17', partNumber: '240' };

const LOT_PATTERN = /^[ -~]{1,20}$/;
const PART_NUMBER_PATTERN = /^[ -~]{1,30}$/;

function getValidValue(elements: Gs1Elements, identifier: string, pattern: RegExp): string | null {
  const value = elements.get(identifier) ?? '';
  return pattern.test(value) ? value : null;
}

function interpretPartNumber(value: string, gtin: string | null): Partial<LabelFields> {
  if (!gtin || !isMerckGroupGtin(gtin)) {
    const { partNumber = value, size = null } = parseSigmaPackCode(value) ?? {};
    return { partNumber, size };
  }
  const fields = parseMerckPackCode(value) ?? parseSigmaPackCode(value);
  return fields ? { ...fields, manufacturer: fields.probableManufacturer } : { partNumber: value };
}

/** Interprets the `elements` parsed from `text`, which stays the barcode if they name no product. */
export function interpretGs1Elements(elements: Gs1Elements, text: string): LabelFields {
  const gtin = parseGtin(elements.get(AI.gtin) ?? '');
  const partNumber = getValidValue(elements, AI.partNumber, PART_NUMBER_PATTERN);
  const barcodeWithoutGtin = partNumber ? `(${AI.partNumber})${partNumber}` : text;
  return {
    ...(partNumber ? interpretPartNumber(partNumber, gtin) : {}),
    barcode: gtin ? formatGtin(gtin) : barcodeWithoutGtin,
    gtin,
    lot: getValidValue(elements, AI.lot, LOT_PATTERN),
    expiry: parseCalendarDate(elements.get(AI.expiry) ?? elements.get(AI.bestBefore) ?? ''),
  };
}
