import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { ApiCaller } from '@reagentry/dev/testing/api-caller';
import { beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { ACCESS_LEVEL_KEY } from '../../src/http/decorators';
import { createPopulatedOrganization } from '../populated-organization';
import { setUpTestServer } from '../test-server';
import { buildRequest, listIdKeys, ROUTE_SAMPLES } from './route-samples';

const PROTECTED_SAMPLES = ROUTE_SAMPLES.filter(({ access }) => access !== 'public');
const ADMIN_SAMPLES = ROUTE_SAMPLES.filter(({ access }) => access === 'admin');

const server = setUpTestServer();
let operationsByRoute;
let org;
let otherOrg;

beforeAll(async () => {
  const { paths } = SwaggerModule.createDocument(server.app, new DocumentBuilder().build());
  operationsByRoute = new Map(
    Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
  );
  org = await createPopulatedOrganization(server);
  otherOrg = await createPopulatedOrganization(server);
});

it('has a sample for every route, under its access level', () => {
  const routes = [...operationsByRoute].map(
    ([route, operation]) => `${route} ${operation[ACCESS_LEVEL_KEY] ?? 'member'}`,
  );
  const sampledRoutes = ROUTE_SAMPLES.map(({ route, access }) => `${route} ${access}`);

  expect(new Set(sampledRoutes)).toEqual(new Set(routes));
});

describe('without a valid token', () => {
  it.each(PROTECTED_SAMPLES)('$route answers 401', async (sample) => {
    for (const caller of [server.anonymous, new ApiCaller(server.url, 'unknown')]) {
      const reply = await caller.request(...buildRequest(sample, org.ids));
      expect(reply).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    }
  });
});

describe('as a member', () => {
  it.each(ADMIN_SAMPLES)('$route answers 403', async (sample) => {
    const reply = await org.member.request(...buildRequest(sample, org.ids));
    expect(reply).toMatchObject({ status: 403, body: { code: 'forbidden' } });
  });
});

describe("as another organization's admin", () => {
  /** False for what may be unknown: a serial, a scan's product, a sheet, an edit's original. */
  function isRequiredRecord({ route, idKey }) {
    if (route.includes('/sessions/{id}') && route.startsWith('POST')) return idKey === 'session';
    if (route.includes('/sds/')) return idKey === 'product';
    return route !== 'POST /products';
  }

  const cases = PROTECTED_SAMPLES.flatMap((sample) =>
    listIdKeys(sample).map((idKey) => ({ ...sample, idKey })),
  );

  /** Sends the caller's own ids, except for `idKey`, which is the first organization's. */
  function sendWithForeignId({ idKey, ...sample }) {
    const ids = { ...otherOrg.ids, [idKey]: org.ids[idKey] };
    return otherOrg.admin.request(...buildRequest(sample, ids));
  }

  function findLeakedIds({ body }) {
    return [org.id, ...Object.values(org.ids)].filter((id) => JSON.stringify(body).includes(id));
  }

  it.each(cases.filter(isRequiredRecord))(
    '$route answers 404 for a foreign $idKey',
    async (sample) => {
      const reply = await sendWithForeignId(sample);
      expect(reply).toMatchObject({ status: 404, body: { code: 'not_found' } });
    },
  );

  it.each(cases)('$route reveals nothing of a foreign $idKey', async (sample) => {
    const reply = await sendWithForeignId(sample);
    expect(reply.status).toBeLessThan(500);
    expect(findLeakedIds(reply)).toEqual([]);
  });

  it.each(PROTECTED_SAMPLES.filter(({ route, params }) => route.startsWith('GET') && !params))(
    '$route lists no foreign record',
    async (sample) => {
      for (const query of [sample.query, undefined]) {
        const request = buildRequest({ ...sample, query }, otherOrg.ids);
        expect(findLeakedIds(await otherOrg.admin.request(...request))).toEqual([]);
      }
    },
  );
});

describe('with the required role', () => {
  it.each(ROUTE_SAMPLES.filter(({ status }) => !status))(
    '$route answers with its documented schema',
    async (sample) => {
      const isReadOnly = sample.route.startsWith('GET');
      const target = isReadOnly ? org : await createPopulatedOrganization(server);
      const caller = target[sample.access] ?? server.anonymous;
      const { content } = operationsByRoute.get(sample.route).responses['2XX'];
      const schema = z.fromJSONSchema(content?.['application/json'].schema ?? {}, {
        defaultTarget: 'openapi-3.0',
      });

      const reply = await caller.request(...buildRequest(sample, target.ids));

      expect(reply.status, reply.body.message).toBeLessThan(300);
      expect(schema.safeParse(reply.body).error).toBeUndefined();
    },
  );
});
