import { exportJobSchema } from '@reagentry/domain';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../../../server/test/test-server';
import { listImplementations } from '../test/contractFixture';

const server = setUpTestServer();

describe.each(listImplementations(server))('%s', (_name, createFixture) => {
  it('marks an export as sent', async () => {
    const { member, room } = await createFixture();

    const reply = await member.sendRequest('POST /exports', {
      scopeType: 'room',
      scopeId: room.id,
      recipient: member.user.email,
    });
    const job = exportJobSchema.parse(reply.body);

    await expect
      .poll(() => member.sendRequest(`GET /exports/${job.id}`))
      .toMatchObject({ body: { status: 'sent' } });
  });
});
