export const GROUP_SEPARATOR = '\u001d';

// An AIM symbology identifier (ISO/IEC 15424) for Code 39, Code 128, EAN/UPC, Codabar, Code 93,
// ITF, PDF417, QR, Data Matrix, GS1 DataBar or Aztec.
const AIM_PREFIX_PATTERN = /^\][ACEFGILQdez]\d(?=\S)/;
const GS1_AIM_PREFIXES = new Set([']C1', ']d2', ']Q3', ']e0']);

export interface ScannerOutput {
  text: string;
  /** Undefined for a typed code. */
  symbology: string | undefined;
  /** Whether an AIM prefix marked `text` as GS1 data. */
  hasGs1Prefix: boolean;
}

function getAimSymbology(aimPrefix: string, text: string): string {
  if (aimPrefix === ']E4') return 'ean8';
  if (aimPrefix.startsWith(']E')) return text.length <= 8 ? 'upc_e' : 'ean13';
  return 'other';
}

/** Removes what scanners add around the data: whitespace, NUL padding and an AIM prefix. */
export function normalizeScannerOutput(code: string, symbology?: string | null): ScannerOutput {
  const trimmedCode = code.replaceAll('\0', '').trim();
  const aimPrefix = AIM_PREFIX_PATTERN.exec(trimmedCode)?.[0];
  if (!aimPrefix) {
    return { text: trimmedCode, symbology: symbology || undefined, hasGs1Prefix: false };
  }

  const text = trimmedCode.slice(aimPrefix.length);
  return {
    text,
    symbology: symbology || getAimSymbology(aimPrefix, text),
    hasGs1Prefix: GS1_AIM_PREFIXES.has(aimPrefix),
  };
}
