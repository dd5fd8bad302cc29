import {
  getProductArticleKey,
  getProductIdentity,
  getProductKey,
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

export function toCatalogEntry(fields: RowFields): CatalogEntry {
  const { name, size, manufacturer, partNumber, barcode, sdsUrl } = fields;
  const barcodeKey = barcode && getProductKey(barcode);
  const articleKey = getProductArticleKey(manufacturer, partNumber);
  const identity = getProductIdentity({ ...fields, name: articleKey ?? name });
  return {
    name,
    size,
    manufacturer,
    partNumber,
    barcodeKey,
    sdsUrl,
    itemHash: hashKey(identity),
    barcodeHash: barcodeKey ? hashBarcodeKey(barcodeKey) : null,
    articleHash: articleKey && hashKey(articleKey),
    nameHash: hashName(manufacturer, name),
  };
}
