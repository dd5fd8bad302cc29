import {
  type MatchableProduct,
  matchSheet,
  type RankableSheet,
  rankSheets,
  removeDoubtfulMatches,
  type SheetVerdict,
} from '@reagentry/domain';
import type { MatchedSheet } from '../matches';
import { getSheetIdentity, isRejected } from '../rejections';
import type { SearchState } from './search-state';

export type Candidate = MatchedSheet & RankableSheet & { verdict: SheetVerdict | null };

interface AvailableSheet extends Omit<MatchedSheet, 'matchedBy' | 'matchedValue'> {
  /** True if a source or a person named the sheet for this very product. */
  isTiedToProduct: boolean;
}

/** Returns the sheets that fit the product, rejected ones included, in the sources' order. */
export function listCandidates(state: SearchState): Candidate[] {
  return removeDoubtfulMatches(
    listAvailableSheets(state).flatMap((sheet) => evaluateSheet(state.product, sheet) ?? []),
  );
}

/** Returns the highest-ranked sheet that was not rejected. */
export function findBestCandidate(state: SearchState, language: string): Candidate | undefined {
  return rankSheets(listCandidates(state), language).find(
    ({ documentUrl, document }) =>
      !isRejected(getSheetIdentity(documentUrl, document), state.rejections),
  );
}

function listAvailableSheets({ storedMatch, links }: SearchState): AvailableSheet[] {
  const linkedSheets = links.flatMap(({ url, document, ...link }) =>
    document ? { ...link, document, documentUrl: url } : [],
  );
  return storedMatch ? [{ ...storedMatch, isTiedToProduct: true }, ...linkedSheets] : linkedSheets;
}

function evaluateSheet(product: MatchableProduct, sheet: AvailableSheet): Candidate | null {
  const { document, documentUrl, source } = sheet;
  const verdict = matchSheet(product, document.facts);
  const isOfferedUnchecked = sheet.isTiedToProduct && document.facts.isSds === null;
  if (!verdict && !isOfferedUnchecked) return null;
  return {
    document,
    documentUrl,
    source,
    revisionDate: document.facts.revisionDate ?? sheet.revisionDate,
    language: document.facts.language,
    matchedBy: verdict?.matchedBy ?? 'unchecked',
    matchedValue: verdict?.value ?? null,
    verdict,
  };
}
