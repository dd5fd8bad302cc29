import type { ProductDetails } from '../api/lookup';
import { type DecodedLabel, decodeLabel } from '../labels';
import { getProductArticleKey } from './identity';
import { getSizeKey } from './size';

function areKnownAndDifferent(first: string | null, second: string | null): boolean {
  return first !== null && second !== null && first !== second;
}

/** Whether `product` has the maker, part number and size that `label` states. */
export function matchesLabel(
  product: ProductDetails & { barcode: string | null },
  label: DecodedLabel,
): boolean {
  const articleKey = getProductArticleKey(label.probableManufacturer, label.partNumber);
  if (!articleKey) return false;
  if (articleKey !== getProductArticleKey(product.manufacturer, product.partNumber)) return false;

  const partNumberFields = decodeLabel(product.partNumber ?? '');
  if (label.size) {
    return getSizeKey(product.size || (partNumberFields.size ?? '')) === getSizeKey(label.size);
  }

  // The label gives no size, so any product fits that is not known to be another pack.
  const barcodeFields = decodeLabel(product.barcode ?? '');
  return (
    !areKnownAndDifferent(barcodeFields.gtin, label.gtin) &&
    !areKnownAndDifferent(barcodeFields.packCode ?? partNumberFields.packCode, label.packCode)
  );
}
