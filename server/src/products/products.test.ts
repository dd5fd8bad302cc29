import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';
import { Database } from '../database/database';
import { resolveProducts } from './resolve-products';

const UPC = '899871100106';
const OTHER_UPC = '899871100205';
const ACETONE = { name: 'Acetone', size: '1 L', manufacturer: 'Halvern', partNumber: 'HS-1040' };
const TOLUENE = { name: 'Toluene', size: '1 L', manufacturer: 'Corvane', partNumber: null };

const server = setUpTestServer();
let org;

beforeEach(async () => {
  org = await server.createOrganization();
});

async function findIdsByCode(code) {
  const { matches } = await org.member.get(`/products/lookup?${new URLSearchParams({ code })}`);
  return matches.map((match) => match.productId);
}

async function listNames(query) {
  const page = await org.member.get(`/products?${new URLSearchParams(query)}`);
  return page.items.map((product) => product.name);
}

async function createRejectedProduct(input) {
  const { id } = await org.member.post('/products', input);
  return org.admin.post(`/products/${id}/reject`, { reason: 'Not allowed on site' });
}

function resolveAsMember(requests) {
  const actor = { userId: org.member.user.id, orgId: org.id, role: 'member' };
  return server.app
    .get(Database)
    .runTransaction(actor, (manager) => resolveProducts(manager, actor, requests));
}

describe('POST /products', () => {
  it.each([
    ['member', 'pending'],
    ['admin', 'approved'],
  ])('starts the product of the role %s as %s', async (role, approval) => {
    expect(await org[role].post('/products', ACETONE)).toMatchObject({ ...ACETONE, approval });
  });

  it('stores the barcode without lot or expiry', async () => {
    const barcode = `(01)00${UPC}(17)290415(10)B77`;
    expect((await org.member.post('/products', { ...ACETONE, barcode })).barcode).toBe(UPC);
  });

  it('reuses a product typed again in another spelling', async () => {
    const product = await org.admin.post('/products', ACETONE);
    const respelled = { ...ACETONE, name: ' acetone', size: '1000ml', partNumber: 'hs1040' };
    expect(await org.member.post('/products', respelled)).toEqual(product);
  });

  it('makes a new barcode find the reused product', async () => {
    const { id } = await org.admin.post('/products', ACETONE);
    await org.member.post('/products', { ...ACETONE, barcode: UPC });
    expect(await findIdsByCode(UPC)).toEqual([id]);
  });

  it('saves an edit as a new product and leaves the original', async () => {
    const original = await org.admin.post('/products', { ...ACETONE, barcode: UPC });
    const copy = await org.member.post('/products', { ...ACETONE, barcode: UPC, size: '4 L' });
    expect(copy).toMatchObject({ size: '4 L', approval: 'pending' });
    expect(await org.member.get(`/products/${original.id}`)).toEqual(original);
  });

  it('gives concurrent saves one product', async () => {
    const products = await Promise.all(
      Array.from({ length: 10 }, () => org.member.post('/products', { ...ACETONE, barcode: UPC })),
    );
    expect(new Set(products.map(({ id }) => id)).size).toBe(1);
  });
});

describe('resolveProducts', () => {
  it('answers each request in order', async () => {
    const rejected = await createRejectedProduct(TOLUENE);
    const otherOrg = await server.createOrganization();
    const foreign = await otherOrg.admin.post('/products', ACETONE);
    const requests = [{ productId: foreign.id }, { product: ACETONE }, { productId: rejected.id }];

    expect(await resolveAsMember(requests)).toMatchObject([
      { kind: 'not_found' },
      { kind: 'resolved', product: { name: 'Acetone', orgId: org.id } },
      { kind: 'rejected', product: rejected },
    ]);
  });

  it('gives a batch of identical descriptions one product', async () => {
    const requests = [1, 2].map(() => ({ product: { ...ACETONE, barcode: UPC } }));
    const [first, second] = await resolveAsMember(requests);
    expect(second).toEqual({ kind: 'resolved', product: first.product });
  });

  it('does not deadlock on concurrent batches in opposite order', async () => {
    for (let round = 0; round < 5; round += 1) {
      const requests = Array.from({ length: 200 }, (_, index) => ({
        product: { ...TOLUENE, name: `Mix ${round}-${index}`, barcode: `MIX-${round}-${index}` },
      }));
      const [forward, backward] = await Promise.all([
        resolveAsMember(requests),
        resolveAsMember(requests.toReversed()),
      ]);
      expect(backward.toReversed()).toEqual(forward);
    }
  });
});

describe('a rejected product', () => {
  it.each([
    ['its details', ACETONE],
    ['another form of its barcode', { ...TOLUENE, barcode: `0100${UPC}10B77` }],
    ['its maker and part number', { ...ACETONE, name: 'Propanone', partNumber: 'hs 1040' }],
  ])('cannot come back by %s', async (_name, input) => {
    await createRejectedProduct({ ...ACETONE, barcode: UPC });
    expect(await org.admin.request('POST', '/products', input)).toMatchObject({
      status: 409,
      body: { code: 'product_rejected', message: 'Acetone was rejected: Not allowed on site' },
    });
  });

  it("does not block the maker's other products without a part number", async () => {
    await createRejectedProduct(TOLUENE);
    const product = await org.member.post('/products', { ...TOLUENE, name: 'Xylene' });
    expect(product.approval).toBe('pending');
  });

  it('leaves an approved product with its barcode usable', async () => {
    const approved = await org.admin.post('/products', { ...ACETONE, barcode: UPC });
    await createRejectedProduct({ ...ACETONE, name: 'Aceton', barcode: UPC });
    expect(await org.member.post('/products', { ...ACETONE, barcode: UPC })).toEqual(approved);
  });

  it('can be approved later', async () => {
    const { id } = await createRejectedProduct(ACETONE);
    const product = await org.admin.post(`/products/${id}/approve`);
    expect(product).toMatchObject({ approval: 'approved', rejectReason: null });
  });

  it('needs a reason', async () => {
    const { id } = await org.member.post('/products', ACETONE);
    const reply = await org.admin.request('POST', `/products/${id}/reject`, { reason: ' ' });
    expect(reply.status).toBe(400);
  });
});

describe.each([
  ['POST', '/approve', undefined],
  ['POST', '/reject', { reason: 'No' }],
  ['PATCH', '', TOLUENE],
])('%s /products/:id%s', (method, action, body) => {
  it('answers 403 to a member', async () => {
    const { id } = await org.member.post('/products', ACETONE);
    expect((await org.member.request(method, `/products/${id}${action}`, body)).status).toBe(403);
  });

  it("answers 404 to another organization's admin", async () => {
    const { id } = await org.member.post('/products', ACETONE);
    const { admin } = await server.createOrganization();
    expect((await admin.request(method, `/products/${id}${action}`, body)).status).toBe(404);
  });
});

describe('correcting a product', () => {
  it('moves it from the old barcode to the new one', async () => {
    const { id } = await org.member.post('/products', { ...ACETONE, barcode: UPC });
    await org.admin.patch(`/products/${id}`, { ...ACETONE, barcode: OTHER_UPC });
    expect([await findIdsByCode(UPC), await findIdsByCode(OTHER_UPC)]).toEqual([[], [id]]);
  });

  it('refuses the details of another product', async () => {
    await org.member.post('/products', ACETONE);
    const { id } = await org.member.post('/products', TOLUENE);
    expect(await org.admin.request('PATCH', `/products/${id}`, ACETONE)).toMatchObject({
      status: 409,
      body: { code: 'duplicate_product' },
    });
  });

  it('removes a barcode that was linked by mistake', async () => {
    const { id } = await org.admin.post('/products', ACETONE);
    await org.member.post('/products', { ...ACETONE, barcode: UPC });
    const { items } = await org.admin.get(`/products/${id}/barcodes`);
    await org.admin.delete(`/products/${id}/barcodes/${items[0].id}`);
    expect(await findIdsByCode(UPC)).toEqual([]);
  });
});

describe('GET /products', () => {
  it.each([
    [{ q: 'HALV ether' }, ['Éther 10%']],
    [{ q: '%' }, ['Éther 10%']],
    [{ approval: 'pending' }, ['Toluene']],
    [{}, ['Éther 10%', 'Toluene']],
  ])('filters by %j', async (query, expectedNames) => {
    await org.member.post('/products', TOLUENE);
    await org.admin.post('/products', { ...ACETONE, name: 'Éther 10%' });
    expect(await listNames(query)).toEqual(expectedNames);
  });

  it('continues on the next page', async () => {
    const names = Array.from({ length: 102 }, (_, index) => `Mix ${index + 100}`);
    await resolveAsMember(names.map((name) => ({ product: { ...TOLUENE, name } })));
    const { nextCursor } = await org.member.get('/products');
    expect(await listNames({ cursor: nextCursor })).toEqual(['Mix 200', 'Mix 201']);
  });
});
