import type { LabelFields } from './decodedLabel';

const MANUFACTURER = 'Merck';

/** Company prefixes of Merck KGaA, under which it numbers Merck and Sigma-Aldrich articles. */
const GROUP_GTIN_PATTERN = /^\d(?:4022536|4054839|4065268|406183)/;

export function isMerckGroupGtin(gtin: string): boolean {
  return GROUP_GTIN_PATTERN.test(gtin);
}

/** Decodes an article and pack as printed: `1.02066.1000`. The pack digits do not give a size. */
export function decodeMerckText(text: string): LabelFields | null {
  if (!/^\d\.\d{5}\.\d{4}$/.test(text)) return null;
  return {
    barcode: text,
    packCode: text,
    manufacturer: MANUFACTURER,
    probableManufacturer: MANUFACTURER,
    partNumber: text.slice(0, 7).replace('.', ''),
  };
}

/** Parses an article and pack as a GS1 label carries them, without dots: `1020661000`. */
export function parseMerckPackCode(text: string): LabelFields | null {
  return decodeMerckText(text.replace(/^(\d)(\d{5})(\d{4})$/, '$1.$2.$3'));
}
