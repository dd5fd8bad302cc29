import {
  type MatchableProduct,
  matchSheet,
  type RankableSheet,
  rankSheets,
} from '@reagentry/domain';
import type { MatchedSheet } from '../matches';
import { getSheetIdentity, isRejected } from '../rejections';
import type { SearchState } from './search-state';

export type Candidate = MatchedSheet & RankableSheet;

interface AvailableSheet extends Omit<MatchedSheet, 'matchedBy' | 'matchedValue'> {
  /** True if the sheet is offered, as `unchecked`, even when the reader finds no match. */
  isOfferedUnchecked: boolean;
}

/** Returns the sheets that fit the product, rejected ones included, in the sources' order. */
export function listCandidates(state: SearchState): Candidate[] {
  return listAvailableSheets(state).flatMap((sheet) => evaluateSheet(state.product, sheet) ?? []);
}

/** Returns the highest-ranked sheet that was not rejected. */
export function findBestCandidate(state: SearchState, language: string): Candidate | undefined {
  return rankSheets(listCandidates(state), language).find(
    ({ documentUrl, document }) =>
      !isRejected(getSheetIdentity(documentUrl, document), state.rejections),
  );
}

function listAvailableSheets({ storedMatch, links }: SearchState): AvailableSheet[] {
  const sheets: AvailableSheet[] = [];
  if (storedMatch) {
    const isOfferedUnchecked = ['attached', 'unchecked'].includes(storedMatch.matchedBy);
    sheets.push({ ...storedMatch, isOfferedUnchecked });
  }
  for (const { url, source, revisionDate, document, isTiedToProduct } of links) {
    if (!document) continue;
    const isOfferedUnchecked = isTiedToProduct && document.facts.isSds === null;
    sheets.push({ document, documentUrl: url, source, revisionDate, isOfferedUnchecked });
  }
  return sheets;
}

function evaluateSheet(product: MatchableProduct, sheet: AvailableSheet): Candidate | null {
  const { document, documentUrl, source } = sheet;
  const verdict = matchSheet(product, document.facts);
  if (!verdict && !sheet.isOfferedUnchecked) return null;
  return {
    document,
    documentUrl,
    source,
    revisionDate: document.facts.revisionDate ?? sheet.revisionDate,
    language: document.facts.language,
    matchedBy: verdict?.matchedBy ?? 'unchecked',
    matchedValue: verdict?.value ?? null,
  };
}
