import {
  getProductIdentity,
  type ProductInput,
  type ProductDetails,
  type ProductMatch,
} from '@reagentry/domain';

export interface MatchSelection {
  /** The match that filled in the form. */
  originalMatch: ProductMatch | undefined;
  /** The match that the form describes now. Undefined once the details differ from every match. */
  currentMatch: ProductMatch | undefined;
}

export function isRejectedMatch(match: ProductMatch | undefined): boolean {
  return match?.from === 'organization' && match.approval === 'rejected';
}

/** Returns the match to fill in without asking, or undefined if there is a choice to make. */
export function findDefaultMatch(matches: ProductMatch[]): ProductMatch | undefined {
  const usableMatches = matches.filter((match) => !isRejectedMatch(match));
  const candidates = usableMatches.length > 0 ? usableMatches : matches;
  return candidates.length === 1 ? candidates[0] : undefined;
}

export function findMatchByDetails(
  matches: ProductMatch[],
  details: ProductDetails,
): ProductMatch | undefined {
  const identity = getProductIdentity(details);
  return matches.find((match) => getProductIdentity(match) === identity);
}

/** Returns how a new container refers to its product: by id where possible, else by description. */
export function buildProductReference(
  input: ProductInput,
  { originalMatch, currentMatch }: MatchSelection,
): { productId: string } | { product: ProductInput } {
  // A description reuses the same product, and also links the barcode to it.
  const hasNewBarcode = input.barcode !== null && currentMatch?.matchedBy !== 'barcode';
  if (currentMatch?.productId && !hasNewBarcode) return { productId: currentMatch.productId };
  return { product: { ...input, originalProductId: originalMatch?.productId ?? undefined } };
}
