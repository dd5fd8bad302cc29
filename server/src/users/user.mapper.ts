import type { User } from '@reagentry/domain';
import type { UserEntity } from '../database/entities';

export function toUser({ id, orgId, name, email, role, active, createdAt }: UserEntity): User {
  return { id, orgId, name, email: email ?? '', role, active, createdAt: createdAt.toISOString() };
}
