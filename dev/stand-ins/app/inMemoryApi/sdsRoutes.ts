import { sdsDecisionSchema, type SdsResult } from '@reagentry/domain';
import { HttpError, type RouteContext, type Routes } from './routing';
import { getRow } from './tables';

function listRejectedUrls({ tables, ids }: RouteContext): string[] {
  return tables.sdsRejections
    .filter(({ productId }) => productId === ids[0])
    .map(({ documentUrl }) => documentUrl);
}

function findSds(context: RouteContext): SdsResult {
  const { tables, ids } = context;
  const product = getRow(tables.products, ids[0]);
  const rejectedUrls = listRejectedUrls(context);
  const document = tables.sdsDocuments.find(
    ({ documentUrl }) => !rejectedUrls.includes(documentUrl),
  );
  const rejectedCount = new Set(rejectedUrls).size;
  if (!document) return { match: null, rejectedCount };

  const isAccepted = tables.acceptedSdsUrls.get(product.id) === document.documentUrl;
  return {
    match: {
      ...document,
      source: 'Sample source',
      revisionDate: '2026-03-14',
      state: isAccepted ? 'accepted' : 'candidate',
      matchedBy: 'name',
      matchedValue: product.name,
      manufacturer: product.manufacturer,
      language: 'en',
      signalWord: null,
      pageCount: 1,
      acceptedByName: null,
      acceptedAt: null,
    },
    rejectedCount,
  };
}

export const sdsRoutes: Routes = {
  'GET /products/:id/sds': findSds,
  'POST /products/:id/sds/reject': (context) => {
    const { tables, ids, body } = context;
    const { documentUrl } = sdsDecisionSchema.parse(body);
    tables.sdsRejections.push({ productId: getRow(tables.products, ids[0]).id, documentUrl });
  },
  'POST /products/:id/sds/accept': (context) => {
    const { tables, ids, body } = context;
    const { documentUrl } = sdsDecisionSchema.parse(body);
    if (listRejectedUrls(context).includes(documentUrl)) throw new HttpError('sds_rejected');
    tables.acceptedSdsUrls.set(getRow(tables.products, ids[0]).id, documentUrl);
  },
};
