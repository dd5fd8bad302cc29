import { getProductKey } from '@reagentry/domain';
import type { LookupSource } from '@reagentry/server/src/lookup/lookup-source';
import barcodeMap from './barcodeMap.json' with { type: 'json' };

const productsByKey = new Map(
  Object.entries(barcodeMap).map(([barcode, product]) => [getProductKey(barcode), product]),
);

/** A lookup source over the bundled map of invented products. */
export const barcodeMapSource: LookupSource = {
  lookup: async (barcode) => productsByKey.get(getProductKey(barcode)) ?? null,
};
