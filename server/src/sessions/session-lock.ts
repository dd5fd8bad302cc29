import type { SessionStatus } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { prepareJsonQuery } from '../database/prepared-statement';
import { ApiError, requireFound } from '../http/api-error';
import { SESSION_LOCATION_IDS } from './session-sql';

export interface LockedSession {
  id: string;
  status: SessionStatus;
  startedAt: Date;
  locationId: string;
  /** `locationId` and, for a room, its shelves. */
  locationIds: string[];
  /** The start of the transaction by the database's clock, which all server processes share. */
  receivedAt: Date;
}

const lockShared = prepareJsonQuery<LockedSession>(`
  SELECT id, status, started_at AS "startedAt", location_id AS "locationId",
    ${SESSION_LOCATION_IDS} AS "locationIds", now()::timestamptz(3) AS "receivedAt"
  FROM sessions session WHERE id = $1 FOR SHARE`);

/** Takes a shared lock: counters do not block each other, and Complete waits for all of them. */
export async function lockSession(manager: EntityManager, id: string): Promise<LockedSession> {
  const [row] = await lockShared(manager, [id]);
  const session = requireFound(row, 'Session');
  return {
    ...session,
    startedAt: new Date(session.startedAt),
    receivedAt: new Date(session.receivedAt),
  };
}

export async function lockOpenSession(manager: EntityManager, id: string): Promise<LockedSession> {
  const session = await lockSession(manager, id);
  if (session.status !== 'open') throw new ApiError('session_completed');
  return session;
}
