import type { EntityManager } from 'typeorm';
import type { AuthAction } from '../database/entities';
import { toClientNetwork } from './client-network';

export const MAX_ATTEMPTS: Record<AuthAction, number> = { login: 10, forgot: 3 };
const ATTEMPT_WINDOW = '15 minutes';

interface AttemptKey {
  email: string;
  ipAddress: string;
  action: AuthAction;
}

export function buildAttemptKey(action: AuthAction, email: string, ipAddress: string): AttemptKey {
  return { email, ipAddress: toClientNetwork(ipAddress), action };
}

/**
 * Counts an attempt and returns whether it is within the limit. The key holds both account and
 * address, so one person cannot lock out a campus, or an account from elsewhere.
 */
export async function recordAttempt(manager: EntityManager, key: AttemptKey): Promise<boolean> {
  await manager.query(`
    DELETE FROM auth_attempts WHERE (email, ip_address, action) IN (
      SELECT email, ip_address, action FROM auth_attempts
      WHERE expires_at < now() FOR UPDATE SKIP LOCKED)`);
  const [{ attemptCount }] = await manager.query<[{ attemptCount: number }]>(
    `INSERT INTO auth_attempts (email, ip_address, action, attempt_count, expires_at)
     VALUES ($1, $2, $3, 1, now() + $4::interval)
     ON CONFLICT (email, ip_address, action)
       DO UPDATE SET attempt_count = auth_attempts.attempt_count + 1
     RETURNING attempt_count AS "attemptCount"`,
    [key.email, key.ipAddress, key.action, ATTEMPT_WINDOW],
  );
  return attemptCount <= MAX_ATTEMPTS[key.action];
}
