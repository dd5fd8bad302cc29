import { lookupResponseSchema, sdsResultSchema } from '@reagentry/domain';
import { afterAll, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../../../server/test/test-server';
import { startSampleSdsSource } from '../../../server/sds/sample-sds-source';
import { PRODUCT } from '../test/contractCaller';
import { listImplementations } from '../test/contractFixture';

const sampleSheets = await startSampleSdsSource();
const server = setUpTestServer(() => ({
  sdsSources: [sampleSheets.source],
  trustedSourceHosts: [sampleSheets.host],
}));

afterAll(() => sampleSheets.stop());

describe.each(listImplementations(server))('%s', (_name, createFixture) => {
  it('refuses invalid input', async () => {
    const { member } = await createFixture();

    expect(await member.sendRequest('POST /products', { name: '' })).toMatchObject({ status: 400 });
  });

  it("finds a member's pending product by its barcode", async () => {
    const { member, sessionId } = await createFixture();
    const { productId } = (await member.createContainer(sessionId)).body;

    const reply = await member.sendRequest('GET /products/lookup', undefined, {
      code: `0${PRODUCT.barcode}`,
      symbology: 'ean13',
    });

    expect(lookupResponseSchema.parse(reply.body).matches).toMatchObject([
      { productId, approval: 'pending' },
    ]);
  });

  it('offers another SDS after a rejection', async () => {
    const { member, sessionId } = await createFixture();
    const path = `/products/${(await member.createContainer(sessionId)).body.productId}/sds`;
    const { documentUrl } = (await member.sendRequest(`GET ${path}`)).body.match;

    await member.sendRequest(`POST ${path}/reject`, { documentUrl });

    const { match } = sdsResultSchema.parse((await member.sendRequest(`GET ${path}`)).body);
    expect(match.documentUrl).not.toBe(documentUrl);
  });
});
