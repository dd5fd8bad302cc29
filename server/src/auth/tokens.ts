import { hash, randomBytes } from 'node:crypto';
import { add, type Duration } from 'date-fns';
import { type EntityManager, LessThan } from 'typeorm';
import { AuthTokenEntity, type TokenPurpose } from '../database/entities';
import { acquireTransactionLock } from '../database/locks';
import type { Actor } from '../database/scope';

export type TokenOwner = Pick<Actor, 'orgId' | 'userId'>;

export const TOKEN_LIFETIMES: Record<TokenPurpose, Duration> = {
  access: { days: 14 },
  invitation: { days: 7 },
  password_reset: { hours: 1 },
};

export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Serializes a user's sign-ins, password changes and deletion, which would otherwise deadlock. */
export function lockAccount(manager: EntityManager, userId: string): Promise<void> {
  return acquireTransactionLock(manager, `account:${userId}`);
}

/** Returns a new random token, of which only the hash is stored. */
export async function issueToken(
  manager: EntityManager,
  { orgId, userId }: TokenOwner,
  purpose: TokenPurpose,
): Promise<string> {
  const token = randomBytes(32).toString('hex');
  const now = new Date();
  await manager.delete(AuthTokenEntity, { userId, expiresAt: LessThan(now) });
  await manager.insert(AuthTokenEntity, {
    tokenHash: hashToken(token),
    orgId,
    userId,
    purpose,
    expiresAt: add(now, TOKEN_LIFETIMES[purpose]),
  });
  return token;
}

export function buildSetPasswordUrl(publicUrl: string, token: string): string {
  return `${publicUrl}/set-password?token=${token}`;
}

export function readBearerToken(authorization: string | undefined): string | null {
  return /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1] ?? null;
}
