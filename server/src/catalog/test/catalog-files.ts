import { stringify, type Options } from 'csv-stringify/sync';
import { strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile, { type SheetData } from 'write-excel-file/node';
import type { CatalogEntry } from '../parsing/catalog-entry';
import { parseCatalog } from '../parsing/parse-catalog';

export const HEADER = ['Barcode', 'Name', 'Size', 'Manufacturer', 'PartNumber'];
export const METHANOL = ['036000291452', 'Méthanol, "sec"', '250 µL', 'Süd Chemikalien', '00456'];
export const TOLUENE = ['4006381333931', 'Toluène à sécher', '2.5 L', 'Harbor Solvents', 'HS-77'];

export function buildCsv(rows: string[][], options: Options = {}) {
  return stringify(rows, options);
}

export function buildXlsx(rows: SheetData) {
  return writeXlsxFile(rows).toBuffer();
}

/** Returns `workbook` with `parts`, given as XML by path, added or replaced. */
export function replaceParts(workbook: Buffer, parts: Record<string, string>) {
  const encodedParts = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync({ ...unzipSync(workbook), ...Object.fromEntries(encodedParts) }));
}

export async function parseFile(content: Buffer | string) {
  const entries: CatalogEntry[] = [];
  const skipped = await parseCatalog(Buffer.from(content), (entry) => entries.push(entry));
  return { entries, skipped };
}
