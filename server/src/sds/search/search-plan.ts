import type { Candidate } from './candidates';
import type { SearchState } from './search-state';

export type SearchStep = { kind: 'query'; query: string } | { kind: 'download'; urls: string[] };

/**
 * Decides which outside calls one search still needs. While a candidate remains, fresh cache
 * entries are enough. Once none does, the sources and the dead links are tried again. No query or
 * URL is planned twice, so every search ends.
 */
export class SearchPlan {
  private readonly plannedQueries = new Set<string>();
  private readonly plannedUrls = new Set<string>();

  constructor(private readonly hasSources: boolean) {}

  /** Returns null when `best` is final. */
  takeNextStep(state: SearchState, best: Candidate | undefined): SearchStep | null {
    const { partNumber, name } = state.product;
    const fallbackQuery = best?.matchedBy === 'partNumber' ? null : name;
    const hasCandidate = best !== undefined;
    return (
      this.planQuery(state, partNumber, hasCandidate) ??
      this.planDownloads(state, hasCandidate) ??
      this.planQuery(state, fallbackQuery, hasCandidate)
    );
  }

  private planQuery(
    { searches }: SearchState,
    query: string | null,
    hasCandidate: boolean,
  ): SearchStep | null {
    if (!this.hasSources || query === null || this.plannedQueries.has(query)) return null;
    const isCached = searches.some((search) => search.query === query && search.isFresh);
    if (isCached && hasCandidate) return null;
    this.plannedQueries.add(query);
    return { kind: 'query', query };
  }

  private planDownloads(
    { links, rejections }: SearchState,
    hasCandidate: boolean,
  ): SearchStep | null {
    const rejectedUrls = new Set(rejections.map(({ documentUrl }) => documentUrl));
    const urls: string[] = [];
    for (const { url, document, isFresh } of links) {
      const isCached = isFresh && (hasCandidate || document !== null);
      if (isCached || rejectedUrls.has(url) || this.plannedUrls.has(url)) continue;
      this.plannedUrls.add(url);
      urls.push(url);
    }
    return urls.length > 0 ? { kind: 'download', urls } : null;
  }
}
