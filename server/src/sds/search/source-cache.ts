import { Inject, Injectable, Logger } from '@nestjs/common';
import pLimit from 'p-limit';
import { DownloadError, downloadSheet } from '../../adapters/sheet-download';
import { SERVER_OPTIONS, type ServerOptions } from '../../config/server-options';
import { Database } from '../../database/database';
import { prepareStatement } from '../../database/prepared-statement';
import type { Actor } from '../../database/scope';
import { DocumentStore, type ParsedDocument } from '../document-store';
import { SheetReadError } from '../reader';
import type { SdsLink, SdsSource } from '../sds-source';

const MAX_LINKS_PER_SOURCE = 20;
const DOWNLOAD_CONCURRENCY = 10;
const SEARCH_TTL = '1 day';
const DOWNLOAD_TTL = '7 days';
/** Keeps a host that hangs from delaying every retry while other candidates remain. */
const FAILURE_TTL = '1 minute';

export type RefreshOutcome = 'reached' | 'unreachable';

// A search that failed ($6) and found nothing keeps the earlier links.
const upsertSearch = prepareStatement(`
  INSERT INTO sds_searches AS cached (org_id, manufacturer, query, links, expires_at)
  VALUES ($1, $2, $3, $4, now() + $5::interval)
  ON CONFLICT (org_id, manufacturer, query) DO UPDATE SET expires_at = excluded.expires_at,
    links = CASE WHEN $6 AND excluded.links = '[]' THEN cached.links ELSE excluded.links END`);

// A link that has died keeps the document that it last served.
const upsertDownload = prepareStatement(`
  INSERT INTO sds_downloads AS cached (org_id, url, document_id, expires_at)
  VALUES ($1, $2, $3, now() + $4::interval)
  ON CONFLICT (org_id, url) DO UPDATE SET expires_at = excluded.expires_at,
    document_id = coalesce(excluded.document_id, cached.document_id)`);

/** Makes the outside calls of a search, and stores their results for `loadSearchState`. */
@Injectable()
export class SourceCache {
  private readonly logger = new Logger(SourceCache.name);

  constructor(
    @Inject(SERVER_OPTIONS) private readonly options: ServerOptions,
    private readonly database: Database,
    private readonly documents: DocumentStore,
  ) {}

  async refreshSearch(actor: Actor, manufacturer: string, query: string): Promise<RefreshOutcome> {
    const replies = await Promise.all(
      this.options.sdsSources.map((source) => this.querySource(source, manufacturer, query)),
    );
    const hasFailed = replies.includes(null);
    const links = JSON.stringify(replies.flatMap((reply) => reply ?? []));
    const ttl = hasFailed ? FAILURE_TTL : SEARCH_TTL;
    await this.database.runTransaction(actor, (manager) =>
      upsertSearch(manager, [actor.orgId, manufacturer, query, links, ttl, hasFailed]),
    );
    return hasFailed ? 'unreachable' : 'reached';
  }

  async refreshDownloads(actor: Actor, urls: string[]): Promise<RefreshOutcome> {
    const outcomes = await pLimit(DOWNLOAD_CONCURRENCY).map(urls, (url) =>
      this.refreshDownload(actor, url),
    );
    return outcomes.includes('unreachable') ? 'unreachable' : 'reached';
  }

  /** Returns null if the source failed. */
  private async querySource(
    source: SdsSource,
    manufacturer: string,
    query: string,
  ): Promise<SdsLink[] | null> {
    try {
      return (await source.search(manufacturer, query)).slice(0, MAX_LINKS_PER_SOURCE);
    } catch (error) {
      this.logger.warn(`SDS search failed: ${String(error)}`);
      return null;
    }
  }

  private async refreshDownload(actor: Actor, url: string): Promise<RefreshOutcome> {
    try {
      const content = await downloadSheet(url, this.options.trustedSourceHosts);
      const document = await this.documents.parseDocument(actor, content);
      await this.saveDownload(actor, url, document);
      return 'reached';
    } catch (error) {
      if (!(error instanceof DownloadError || error instanceof SheetReadError)) throw error;
      this.logger.warn(`SDS download failed: ${String(error)}`);
      await this.saveDownload(actor, url, null);
      return error instanceof DownloadError && error.isTransient ? 'unreachable' : 'reached';
    }
  }

  private async saveDownload(
    actor: Actor,
    url: string,
    document: ParsedDocument | null,
  ): Promise<void> {
    await this.database.runTransaction(actor, async (manager) => {
      const stored =
        document && (await this.documents.saveDocument(manager, actor.orgId, document));
      const ttl = stored ? DOWNLOAD_TTL : FAILURE_TTL;
      await upsertDownload(manager, [actor.orgId, url, stored?.id, ttl]);
    });
  }
}
