import { randomUUID } from 'node:crypto';
import { issueToken } from '../auth/tokens';
import type { Database } from '../database/database';
import { OrganizationEntity, UserEntity } from '../database/entities';
import type { Actor } from '../database/scope';

export interface OrganizationInput {
  name: string;
  adminName: string;
  adminEmail: string;
}

/** Creates an organization with its first admin, who sets a password with `invitationToken`. */
export function createOrganization(
  database: Database,
  input: OrganizationInput,
): Promise<{ admin: Actor; invitationToken: string }> {
  const admin: Actor = { orgId: randomUUID(), userId: randomUUID(), role: 'admin' };
  return database.runTransaction(admin, async (manager) => {
    await manager.insert(OrganizationEntity, { id: admin.orgId, name: input.name });
    await manager.insert(UserEntity, {
      id: admin.userId,
      orgId: admin.orgId,
      name: input.adminName,
      email: input.adminEmail,
      role: admin.role,
      active: true,
    });
    return { admin, invitationToken: await issueToken(manager, admin, 'invitation') };
  });
}
