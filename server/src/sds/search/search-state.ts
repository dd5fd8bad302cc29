import {
  getExactLookupKeys,
  getProductLookupKeys,
  LIMITS,
  type MatchableProduct,
} from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { findCatalogSdsLinks } from '../../catalog/catalog-queries';
import { prepareStatement } from '../../database/prepared-statement';
import { requireFound } from '../../http/api-error';
import { buildDocumentUrl, type StoredDocument } from '../document-store';
import {
  CATALOG_SOURCE,
  DOCUMENT_JSON_SQL,
  findStoredMatch,
  LIBRARY_SOURCE,
  type StoredMatch,
} from '../matches';
import { findRejections, type Rejection } from '../rejections';
import type { SdsLink } from '../sds-source';

interface SearchedProduct extends MatchableProduct {
  orgId: string;
  barcode: string | null;
}

interface ProductLink extends SdsLink {
  /** True if a source or a person named this link for this very product. */
  isTiedToProduct: boolean;
}

export interface ResolvedLink extends ProductLink {
  /** Null if the link is dead or was not downloaded yet. */
  document: StoredDocument | null;
  /** False if the link was not downloaded yet, or its last download has expired. */
  isFresh: boolean;
}

interface CachedSearch {
  query: string;
  links: SdsLink[];
  isFresh: boolean;
}

/** All that the database knows about one product's sheets. */
export interface SearchState {
  product: SearchedProduct;
  storedMatch: StoredMatch | null;
  rejections: Rejection[];
  searches: CachedSearch[];
  /** In order of precedence: library, catalog, part-number search, name search. */
  links: ResolvedLink[];
}

const selectProduct = prepareStatement<SearchedProduct>(`
  SELECT org_id AS "orgId", barcode, name, manufacturer, part_number AS "partNumber"
  FROM products WHERE id = $1`);

/** A key that more sheets share, such as a year, is ignored unless it is an exact key ($3). */
export const MAX_SHEETS_PER_KEY = 50;

const selectLibraryDocuments = prepareStatement<StoredDocument>(`
  SELECT id, content_hash AS "contentHash", facts FROM sds_documents
  WHERE id = ANY(ARRAY(
    SELECT document_id FROM sds_library_keys WHERE org_id = $1 AND key = ANY($3)
    UNION ALL
    SELECT unnest(document_ids) FROM unnest($2::text[]) lookup_key, LATERAL (
      SELECT array_agg(document_id) AS document_ids FROM (
        SELECT document_id FROM sds_library_keys WHERE org_id = $1 AND key = lookup_key
        LIMIT ${MAX_SHEETS_PER_KEY + 1}
      ) sharing_sheets
      HAVING count(*) <= ${MAX_SHEETS_PER_KEY}
    ) rare_key
  ))
  ORDER BY (SELECT added_at FROM sds_library_entries WHERE document_id = id), id`);

const selectSearches = prepareStatement<CachedSearch>(`
  SELECT query, links, expires_at > now() AS "isFresh" FROM sds_searches
  WHERE org_id = $1 AND manufacturer = $2 AND query = ANY($3)
  ORDER BY array_position($3, query)`);

const selectDownloads = prepareStatement<Pick<ResolvedLink, 'url' | 'document' | 'isFresh'>>(`
  SELECT url, expires_at > now() AS "isFresh",
    (SELECT ${DOCUMENT_JSON_SQL} FROM sds_documents document WHERE id = document_id) AS document
  FROM sds_downloads WHERE org_id = $1 AND url = ANY($2)`);

export async function loadSearchState(
  manager: EntityManager,
  productId: string,
  publicUrl: string,
): Promise<SearchState> {
  const [productRow] = await selectProduct(manager, [productId]);
  const product = requireFound(productRow, 'Product');
  const { orgId, manufacturer, partNumber, name } = product;
  const searches = await selectSearches(manager, [orgId, manufacturer, [partNumber, name]]);
  const links = [
    ...(await findLibraryLinks(manager, product, publicUrl)),
    ...(await findOutsideLinks(manager, product, searches)),
  ];
  const storedMatch = await findStoredMatch(manager, productId);
  // Read last, so that a rejection committed during the other queries is still applied.
  const rejections = await findRejections(manager, productId);
  return { product, storedMatch, rejections, searches, links };
}

async function findLibraryLinks(
  manager: EntityManager,
  product: SearchedProduct,
  publicUrl: string,
): Promise<ResolvedLink[]> {
  const documents = await selectLibraryDocuments(manager, [
    product.orgId,
    getProductLookupKeys(product),
    getExactLookupKeys(product),
  ]);
  return documents.map((document) => ({
    url: buildDocumentUrl(publicUrl, document.id),
    source: LIBRARY_SOURCE,
    revisionDate: null,
    isTiedToProduct: false,
    document,
    isFresh: true,
  }));
}

async function findOutsideLinks(
  manager: EntityManager,
  product: SearchedProduct,
  searches: CachedSearch[],
): Promise<ResolvedLink[]> {
  const catalogLinks = (await findCatalogSdsLinks(manager, product)).map(({ url, isExact }) => ({
    url,
    source: CATALOG_SOURCE,
    revisionDate: null,
    isTiedToProduct: isExact || product.partNumber === null,
  }));
  const sourceLinks = searches.flatMap(({ query, links }) => {
    // A search by name also returns the sheets of other part numbers.
    const isTiedToProduct = query === (product.partNumber ?? product.name);
    return links.map((link) => ({ ...link, isTiedToProduct }));
  });
  const links: ProductLink[] = [...catalogLinks, ...sourceLinks].filter(
    ({ url }) => Buffer.byteLength(url) <= LIMITS.urlLength,
  );
  if (links.length === 0) return [];

  const downloads = await selectDownloads(manager, [product.orgId, links.map(({ url }) => url)]);
  return links.map((link) => {
    const download = downloads.find(({ url }) => url === link.url);
    return { ...link, document: download?.document ?? null, isFresh: download?.isFresh ?? false };
  });
}
