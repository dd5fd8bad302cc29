import type { LabelFields } from './decodedLabel';

const MANUFACTURER = 'Sigma-Aldrich';

const UNIT_SYMBOLS = new Map([
  ['UG', 'µg'],
  ['MG', 'mg'],
  ['G', 'g'],
  ['KG', 'kg'],
  ['UL', 'µL'],
  ['ML', 'mL'],
  ['L', 'L'],
]);

/** Packs that count items or activity units, and so give no size. */
const COUNT_UNITS = new Set([
  'AMP',
  'EA',
  'KT',
  'KU',
  'MU',
  'PAK',
  'RXN',
  'SET',
  'TAB',
  'UN',
  'VL',
]);

// Article, optional multiplier, quantity, unit and optional suffix: `W228605-6X1KG-K`.
const PACK_CODE_PATTERN =
  /^([A-Z]{0,5}\d[A-Z\d]{1,9})-(?:(\d{1,4})X)?(\d{1,5}|\d{0,4}\.\d{1,3})([A-Z]{1,3})(?:-[A-Z]{1,3})?$/;

// The pack code, then optionally the lot and further fields.
const TEXT_LABEL_PATTERN = /^([^,;\s]+)(?:\s*[,;]\s*([A-Za-z\d-]{1,20})(?:[,;].*)?)?$/;

/** Parses an article and pack such as `452882-500G`. */
export function parseSigmaPackCode(text: string): LabelFields | null {
  const packCode = text.toUpperCase();
  const [, partNumber, multiplier, quantity, unit = ''] = PACK_CODE_PATTERN.exec(packCode) ?? [];
  const unitSymbol = UNIT_SYMBOLS.get(unit);
  if (!partNumber || !(unitSymbol || COUNT_UNITS.has(unit))) return null;

  const sizePrefix = multiplier ? `${multiplier} x ` : '';
  return {
    barcode: packCode,
    packCode,
    probableManufacturer: MANUFACTURER,
    partNumber,
    size: unitSymbol ? `${sizePrefix}${Number(quantity)} ${unitSymbol}` : null,
  };
}

/** Decodes a Sigma-Aldrich text label such as `A7506-100G,SLCB4772`, or its pack code alone. */
export function decodeSigmaText(text: string): LabelFields | null {
  const [, packCode = '', lot] = TEXT_LABEL_PATTERN.exec(text) ?? [];
  const fields = parseSigmaPackCode(packCode);
  // Other makers write pack codes the same way, so only the full label names the maker.
  return fields && lot ? { ...fields, manufacturer: MANUFACTURER, lot } : fields;
}
