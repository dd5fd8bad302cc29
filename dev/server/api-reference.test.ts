import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { setUpTestServer } from '@reagentry/server/test/test-server';
import { cleanupOpenApiDoc } from 'nestjs-zod';
import { expect, it } from 'vitest';
import { formatApiReference } from './api-reference';

const server = setUpTestServer();

it('docs/api.md matches the routes; `npm run docs:api` updates it', async () => {
  const document = SwaggerModule.createDocument(server.app, new DocumentBuilder().build());
  const reference = formatApiReference(cleanupOpenApiDoc(document));
  await expect(reference).toMatchFileSnapshot('../../docs/api.md');
});
