import {
  getProductArticleKey,
  getProductIdentity,
  getProductKey,
  parseGtin,
  type ProductDetails,
} from '@reagentry/domain';
import { hashBarcodeKey, hashKey, hashName } from '../catalog-keys';
import type { RowFields } from './row-fields';

export interface CatalogEntry extends ProductDetails {
  barcodeKey: string | null;
  sdsUrl: string | null;
  /** Identifies the entry by maker, part number (or else name) and size. */
  itemHash: string;
  barcodeHash: string | null;
  articleHash: string | null;
  nameHash: string;
}

const MIN_UNAMBIGUOUS_GTIN_LENGTH = 12;

/** Equals `getProductKey`, but spares the usual plain GTIN the label decoder. */
function getBarcodeKey(barcode: string): string {
  const gtin = barcode.length >= MIN_UNAMBIGUOUS_GTIN_LENGTH ? parseGtin(barcode) : null;
  return gtin ?? getProductKey(barcode);
}

export function toCatalogEntry(fields: RowFields): CatalogEntry {
  const { name, size, manufacturer, partNumber, barcode, sdsUrl } = fields;
  const barcodeKey = barcode && getBarcodeKey(barcode);
  const articleKey = getProductArticleKey(manufacturer, partNumber);
  const itemKey = getProductIdentity({ manufacturer, partNumber, size, name: articleKey ?? name });
  return {
    name,
    size,
    manufacturer,
    partNumber,
    barcodeKey,
    sdsUrl,
    itemHash: hashKey(itemKey),
    barcodeHash: barcodeKey ? hashBarcodeKey(barcodeKey) : null,
    articleHash: articleKey && hashKey(articleKey),
    nameHash: hashName(manufacturer, name),
  };
}
