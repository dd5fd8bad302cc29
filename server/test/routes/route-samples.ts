import { TEST_PASSWORD } from '@reagentry/dev/testing/accounts';
import { buildUploadForm } from '@reagentry/dev/testing/api-caller';
import { ACETONE } from '@reagentry/dev/testing/sample-documents';
import { BARCODE, CATALOG_CSV, SHEET_PDF } from '../populated-organization';

const NEW_ID = '6f1f0c1e-52d5-4f0b-9d55-0c5a3f6f7a10';
const TIMESTAMP = '2026-03-04T10:00:00.000Z';
const PRODUCT = { ...ACETONE, size: '1 L', barcode: 'NEW-CODE' };
const CONTENTS = { id: NEW_ID, serial: 'ORG-AB23CD45', lot: 'L-17', expiry: '2031-05-31' };
const UNKNOWN_EMAIL = 'nobody@unknown.test';
const FILE_CONTENTS = { catalog: CATALOG_CSV, sheet: SHEET_PDF };
const PAGE = { cursor: '' };
const LABELS = { template: 'avery5160', startPosition: 2 };

/**
 * Well-formed requests for every route. A string such as `:room` stands for that entry of a
 * populated organization's `ids`, and `params` fills the path. `status` is set if it is not 2xx.
 */
const SAMPLES_BY_ACCESS = {
  public: [
    ['GET /health'],
    ['POST /auth/login', { body: { email: UNKNOWN_EMAIL, password: 'wrong' }, status: 401 }],
    ['POST /auth/forgot', { body: { email: UNKNOWN_EMAIL } }],
    ['POST /auth/reset', { body: { token: 'unknown', password: TEST_PASSWORD }, status: 400 }],
    ['GET /set-password', { query: { token: 'unknown' }, status: 400 }],
    ['POST /set-password', { body: { password: 'a', confirmation: 'b' }, status: 400 }],
  ],
  member: [
    ['GET /auth/me'],
    ['POST /auth/logout'],
    ['GET /locations', { query: { ...PAGE, parentId: ':room', level: 'shelf' } }],
    ['GET /products', { query: { ...PAGE, q: 'acetone', approval: 'approved' } }],
    ['POST /products', { body: { ...PRODUCT, originalProductId: ':product' } }],
    ['GET /products/lookup', { query: { code: BARCODE, symbology: 'upc_a' } }],
    ['GET /products/suggestions', { query: { q: 'ace' } }],
    ['GET /products/manufacturers', { query: { q: 'hal' } }],
    ['GET /products/{id}', { params: [':product'] }],
    ['GET /products/{id}/barcodes', { params: [':product'], query: PAGE }],
    ['GET /products/{id}/sds', { params: [':product'] }],
    ...['accept', 'reject'].map((decision) => [
      `POST /products/{id}/sds/${decision}`,
      { params: [':product'], body: { documentUrl: ':documentUrl', documentId: ':document' } },
    ]),
    ['GET /sds-documents/{id}/file', { params: [':document'] }],
    ['GET /containers', { query: { ...PAGE, q: 'ace', locationId: ':room', status: 'active' } }],
    ['POST /containers', { body: { ...CONTENTS, sessionId: ':session', productId: ':product' } }],
    ['POST /containers', { body: { sessionId: ':session', product: PRODUCT } }],
    ['GET /containers/{id}', { params: [':container'] }],
    ['GET /containers/{id}/history', { params: [':container'], query: PAGE }],
    [
      'POST /containers/{id}/move',
      { params: [':container'], body: { locationId: ':shelf', sessionId: ':session' } },
    ],
    ['POST /containers/{id}/dispose', { params: [':container'] }],
    ['POST /containers/{id}/restore', { params: [':container'] }],
    ['GET /sessions', { query: { ...PAGE, status: 'open', locationId: ':room' } }],
    ['POST /sessions', { body: { locationId: ':shelf' } }],
    ['GET /sessions/overview'],
    ['GET /sessions/{id}', { params: [':session'] }],
    ['POST /sessions/{id}/complete', { params: [':session'] }],
    ['POST /sessions/{id}/reopen', { params: [':session'] }],
    ['GET /sessions/{id}/history', { params: [':session'], query: PAGE }],
    ['GET /sessions/{id}/roster', { params: [':session'], query: PAGE }],
    ['GET /sessions/{id}/items', { params: [':session'], query: PAGE }],
    ['POST /sessions/{id}/items', { params: [':session'], body: { serial: ':serial' } }],
    ['DELETE /sessions/{id}/items/{containerId}', { params: [':session', ':container'] }],
    ...[{ serial: ':serial' }, { productId: ':product' }, { product: PRODUCT }].map((fields) => [
      'POST /sessions/{id}/sync',
      {
        params: [':session'],
        body: { sentAt: TIMESTAMP, scans: [{ ...CONTENTS, scannedAt: TIMESTAMP, ...fields }] },
      },
    ]),
    ['POST /exports', { body: { scopeType: 'room', scopeId: ':room', recipient: UNKNOWN_EMAIL } }],
    [
      'POST /exports',
      { body: { scopeType: 'session', scopeId: ':session', recipient: UNKNOWN_EMAIL } },
    ],
    ['GET /exports', { query: PAGE }],
    ['GET /exports/{id}', { params: [':exportJob'] }],
    ...[
      { kind: 'blank', sheetCount: 1 },
      { kind: 'session', sessionId: ':session' },
      { kind: 'container', containerId: ':container' },
    ].map((source) => ['POST /labels', { body: { ...LABELS, source } }]),
    ['GET /labels/{id}', { params: [':labelJob'] }],
  ],
  admin: [
    ['GET /users', { query: PAGE }],
    ['POST /users', { body: { name: 'Second Counter', email: 'second@new.test', role: 'member' } }],
    ['GET /users/{id}', { params: [':user'] }],
    ['PATCH /users/{id}', { params: [':user'], body: { name: 'Second Admin', role: 'admin' } }],
    ['DELETE /users/{id}', { params: [':user'] }],
    ['POST /users/{id}/invitation', { params: [':user'] }],
    ['POST /locations', { body: { parentId: ':room', level: 'shelf', name: 'Shelf B' } }],
    ['PATCH /locations/{id}', { params: [':shelf'], body: { name: 'Shelf Z' } }],
    ['DELETE /locations/{id}', { params: [':shelf'] }],
    ['PATCH /products/{id}', { params: [':product'], body: PRODUCT }],
    ['POST /products/{id}/approve', { params: [':product'] }],
    ['POST /products/{id}/reject', { params: [':product'], body: { reason: 'Not permitted' } }],
    ['DELETE /products/{id}/barcodes/{barcodeId}', { params: [':product', ':barcode'] }],
    ['GET /products/without-sds', { query: PAGE }],
    ['GET /catalog'],
    ['POST /catalog', { file: 'catalog' }],
    ['GET /sds-documents', { query: { ...PAGE, q: 'acetone' } }],
    [
      'POST /sds-documents',
      { file: 'sheet', filename: 'sheet.pdf', body: { productId: ':product' } },
    ],
    ['DELETE /sds-documents/{id}', { params: [':document'] }],
  ],
};

export const ROUTE_SAMPLES = Object.entries(SAMPLES_BY_ACCESS).flatMap(([access, samples]) =>
  samples.map(([route, request]) => ({ route, access, ...request })),
);

const PLACEHOLDER_PATTERN = /":(\w+)"/g;

/** Returns the keys of `ids` that `sample` refers to. */
export function listIdKeys(sample) {
  return [...JSON.stringify(sample).matchAll(PLACEHOLDER_PATTERN)].map(([, key]) => key);
}

/** Returns the arguments of `ApiCaller.request` for `sample`. */
export function buildRequest(sample, ids) {
  const json = JSON.stringify(sample).replace(PLACEHOLDER_PATTERN, (_, key) => `"${ids[key]}"`);
  const { route, params = [], query, body, file, filename = file } = JSON.parse(json);
  const [method, template] = route.split(' ');
  const pathname = template.replace(/\{\w+\}/g, () =>
    encodeURIComponent(String(params.shift()).toWellFormed()),
  );
  const path = `${pathname}?${new URLSearchParams(query)}`;
  return [method, path, file ? buildUploadForm(filename, FILE_CONTENTS[file], body) : body];
}
