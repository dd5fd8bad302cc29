const MATCH_ORDER = ['partNumber', 'name', 'unchecked'] as const;

export interface RankableSheet {
  matchedBy: (typeof MATCH_ORDER)[number];
  language: string | null;
  revisionDate: string | null;
}

/**
 * Sorts by strength of match, then `userLanguage` first, then newest revision. Ties keep the order
 * of `candidates`, which is the source's own.
 */
export function rankSheets<Candidate extends RankableSheet>(
  candidates: readonly Candidate[],
  userLanguage: string,
): Candidate[] {
  return [...candidates].sort(
    (first, second) =>
      MATCH_ORDER.indexOf(first.matchedBy) - MATCH_ORDER.indexOf(second.matchedBy) ||
      Number(second.language === userLanguage) - Number(first.language === userLanguage) ||
      (second.revisionDate ?? '').localeCompare(first.revisionDate ?? ''),
  );
}
