import type { ProductDetails } from '../api/lookup';
import { foldText, getArticleKey, getManufacturerKey, getPartNumberKey } from '../matching';
import { toComparisonKey } from '../text';
import { getSizeKey } from './size';

/** Returns a key that is equal for two descriptions of one product, however they are spelled. */
export function getProductIdentity(details: ProductDetails): string {
  const partNumberKey = getPartNumberKey(details.partNumber ?? '');
  // Sister brands sell different products under one name, so only a part number unites them.
  const manufacturerKey = partNumberKey
    ? getManufacturerKey(details.manufacturer)
    : foldText(details.manufacturer).replace(/[\s.,-]/g, '');
  return JSON.stringify([
    manufacturerKey,
    toComparisonKey(details.name),
    getSizeKey(details.size),
    partNumberKey,
  ]);
}

/** Returns a key that is equal for all packs of one maker's article, or null without a number. */
export function getProductArticleKey(
  manufacturer: string | null,
  partNumber: string | null,
): string | null {
  // Without a digit, the text is a placeholder such as "n/a", which many products share.
  if (!manufacturer || !partNumber || !/\d/.test(partNumber)) return null;
  return `${getManufacturerKey(manufacturer)}:${getArticleKey(manufacturer, partNumber)}`;
}
