import { dateSchema, LIMITS } from '@reagentry/domain';
import type { HttpSourceSettings } from '../config/settings';
import type { SdsLink, SdsSource } from '../sds/sds-source';
import { JsonSource } from './json-source';

const SEARCH_TIMEOUT_MS = 8000;
const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;

/** Searches the JSON service at `SDS_SEARCH_URL`. */
export function createHttpSdsSource(
  settings: HttpSourceSettings,
  trustedHosts: readonly string[],
): SdsSource {
  const jsonSource = new JsonSource(settings, trustedHosts, SEARCH_TIMEOUT_MS);
  // Without the template's credentials and query, which a relative link would otherwise inherit.
  const { origin, pathname } = new URL(settings.urlTemplate);
  const baseUrl = origin + pathname;

  function parseLink(result: unknown): SdsLink | null {
    const link = jsonSource.readText(result, 'url');
    if (!link || !URL.canParse(link, baseUrl)) return null;
    const url = new URL(link, baseUrl);
    const source = jsonSource.readText(result, 'source') ?? url.hostname;
    const revisionDate = jsonSource.readText(result, 'revisionDate')?.slice(0, ISO_DATE_LENGTH);
    return {
      url: url.href,
      // jsonb refuses NUL characters and unpaired surrogates.
      source: source.slice(0, LIMITS.nameLength).replace(/\p{C}/gu, ''),
      revisionDate: dateSchema.safeParse(revisionDate).data ?? null,
    };
  }

  return {
    async search(manufacturer, query) {
      const reply = await jsonSource.fetchReply({ manufacturer, query });
      if (reply === null) return [];
      const results = Array.isArray(reply) ? reply : jsonSource.readField(reply, 'results');
      if (!Array.isArray(results)) {
        throw new Error('Reply has no array; set "results" in SDS_SEARCH_FIELDS');
      }
      const links = results.map(parseLink).filter((link) => link !== null);
      if (results.length > 0 && links.length === 0) {
        throw new Error('No result has a link; set "url" in SDS_SEARCH_FIELDS');
      }
      return links;
    },
  };
}
