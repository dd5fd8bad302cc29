import { beforeEach, expect, it } from 'vitest';
import { createCountingFixture } from '../../test/counting-fixture';
import { setUpTestServer } from '../../test/test-server';

const FOREIGN_KEY_VIOLATION = { code: '23503' };

const server = setUpTestServer();
let own, foreign;

beforeEach(async () => {
  own = await createCountingFixture(server);
  foreign = await createCountingFixture(server);
});

function insertItem(session, user) {
  return server.query(
    `INSERT INTO session_items (org_id, container_id, session_id, scanned_by, category, scanned_at)
     VALUES ($1, $2, $3, $4, 'found', now())`,
    [own.org.id, own.container.id, session.id, user.id],
  );
}

it("rejects an item in another organization's session", async () => {
  await expect(insertItem(foreign.session, own.org.member.user)).rejects.toMatchObject(
    FOREIGN_KEY_VIOLATION,
  );
});

it("rejects an item scanned by another organization's user", async () => {
  await expect(insertItem(own.session, foreign.org.member.user)).rejects.toMatchObject(
    FOREIGN_KEY_VIOLATION,
  );
});
