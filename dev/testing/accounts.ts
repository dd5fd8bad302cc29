import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import type { UserInput } from '@reagentry/domain';
import { runMaintenanceQuery } from '../server/local-database';

export const TEST_PASSWORD = 'reagentry-demo';

/** Inserts an organization whose users can sign in with TEST_PASSWORD, with no invitation mail. */
export async function insertOrganization(
  databaseUrl: string,
  name: string,
  users: UserInput[],
): Promise<void> {
  await runMaintenanceQuery(
    databaseUrl,
    `WITH new_organization AS (INSERT INTO organizations (id, name) VALUES ($1, $2)),
     new_users AS (
       INSERT INTO users (id, org_id, name, email, role)
       SELECT gen_random_uuid(), $1, name, email, role
       FROM json_to_recordset($3) AS input (name text, email text, role text)
       RETURNING id)
     INSERT INTO credentials (user_id, org_id, password_hash) SELECT id, $1, $4 FROM new_users`,
    [randomUUID(), name, JSON.stringify(users), await hash(TEST_PASSWORD)],
  );
}
