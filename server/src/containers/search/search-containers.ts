import type { Container, ContainerQuery, Page } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { decodeCursor, PAGE_FETCH_LIMIT } from '../../http/paging';
import { findSubtreeIds } from '../../locations/location-tree';
import {
  findTermSources,
  type CandidateSource,
  uniteSources,
} from '../../products/search/candidate-sources';
import { FIRST_SORT_KEY, scanProducts } from '../../products/search/scan-products';
import { splitSearchTerms } from '../../products/search/search-terms';
import { buildContainerPage, containerCursorSchema } from './container-page';
import { findDisposedSource, findLocationSource, findSerialSource } from './container-sources';
import { findProductContainers } from './product-containers';

interface TermFilter {
  sources: (CandidateSource | null)[];
  /** The terms that no serial contains, which the product must therefore contain. */
  productTerms: string[];
  /** The terms that no product contains, which the serial must therefore contain. */
  serialTerms: string[];
  productOrSerialTerms: string[];
}

// Most products have no container in a given location, so a page needs many of them.
const LOCATION_BATCH_SIZE = 800;

/** Returns the containers that contain every word of `q`, by product name and then serial. */
export async function searchContainers(
  manager: EntityManager,
  orgId: string,
  { q = '', locationId, status, cursor }: ContainerQuery,
): Promise<Page<Container>> {
  const after = decodeCursor(cursor, containerCursorSchema);
  const locationIds = locationId ? await findSubtreeIds(manager, locationId) : null;
  const { sources, productTerms, ...containerTerms } = await buildTermFilter(manager, orgId, q);
  const locationSource = locationIds && (await findLocationSource(manager, locationIds));
  sources.push(locationSource);
  if (status === 'disposed') sources.push(await findDisposedSource(manager, orgId));

  const startKey = after ? { foldedName: after.name, id: after.productId } : FIRST_SORT_KEY;
  const firstBatchSize = locationIds && !locationSource ? LOCATION_BATCH_SIZE : PAGE_FETCH_LIMIT;
  const filter = { ...containerTerms, after, status, locationIds };
  const rows = await scanProducts(
    manager,
    { orgId, sources, terms: productTerms, startKey, rowLimit: PAGE_FETCH_LIMIT, firstBatchSize },
    (productIds, limit) => findProductContainers(manager, productIds, filter, limit),
  );
  return buildContainerPage(manager, rows);
}

async function buildTermFilter(
  manager: EntityManager,
  orgId: string,
  searchText: string,
): Promise<TermFilter> {
  const terms = splitSearchTerms(searchText);
  const wordSources = await findTermSources(manager, orgId, terms);
  const filter: TermFilter = {
    sources: [],
    productTerms: [],
    serialTerms: [],
    productOrSerialTerms: [],
  };
  for (const [index, term] of terms.entries()) {
    const wordSource = wordSources[index];
    const serialSource = await findSerialSource(manager, orgId, term);
    if (serialSource?.estimatedCount === 0) filter.productTerms.push(term);
    else if (wordSource?.estimatedCount === 0) filter.serialTerms.push(term);
    else filter.productOrSerialTerms.push(term);

    if (wordSource && serialSource) filter.sources.push(uniteSources(wordSource, serialSource));
  }
  return filter;
}
