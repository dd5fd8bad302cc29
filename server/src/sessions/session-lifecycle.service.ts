import { Injectable } from '@nestjs/common';
import type { Session, SessionEvent } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { lockExistingLocations, lockRoomOrShelf } from '../containers/container-locks';
import { Database } from '../database/database';
import { SessionEntity, SessionEventEntity } from '../database/entities';
import { acquireTransactionLock } from '../database/locks';
import type { Actor } from '../database/scope';
import { ApiError, requireFound } from '../http/api-error';
import { requireSession } from './session-queries';
import { buildTallySql, NOT_SEEN_CONTAINERS } from './session-sql';

// One statement, so that the tally and the not-seen list come from one snapshot.
const COMPLETE_SESSION = `
  WITH stored AS (
    INSERT INTO session_not_seen (org_id, session_id, container_id, serial, product_id, location_id)
    SELECT session.org_id, session.id, not_seen.id, not_seen.serial, not_seen.product_id,
      not_seen.location_id
    FROM sessions session, LATERAL ${NOT_SEEN_CONTAINERS} not_seen WHERE session.id = $1
    RETURNING container_id)
  UPDATE sessions session
  SET status = 'completed', completed_at = clock_timestamp(),
    completed_tally = ${buildTallySql('stored')}
  WHERE id = $1`;

/** Starts, completes and reopens sessions. Repeating any of these calls changes nothing. */
@Injectable()
export class SessionLifecycleService {
  constructor(private readonly database: Database) {}

  startSession(actor: Actor, locationId: string): Promise<Session> {
    return this.database.runTransaction(actor, async (manager) => {
      const openSessionId = await lockOpenSessionId(manager, locationId);
      if (openSessionId) return requireSession(manager, openSessionId);

      await lockRoomOrShelf(manager, locationId);
      const session = manager.create(SessionEntity, {
        orgId: actor.orgId,
        locationId,
        status: 'open',
        startedBy: actor.userId,
      });
      await manager.insert(SessionEntity, session);
      return recordEvent(manager, actor, session.id, 'started');
    });
  }

  completeSession(actor: Actor, id: string): Promise<Session> {
    return this.database.runTransaction(actor, async (manager) => {
      // Waits for scans in progress, which the next statement then sees.
      const session = await manager.findOne(SessionEntity, {
        where: { id },
        lock: { mode: 'for_no_key_update' },
      });
      if (session?.status !== 'open') return requireSession(manager, id);

      await manager.query(COMPLETE_SESSION, [id]);
      return recordEvent(manager, actor, id, 'completed');
    });
  }

  /** Returns the session that is now open at the location, which may be another one. */
  reopenSession(actor: Actor, id: string): Promise<Session> {
    return this.database.runTransaction(actor, async (manager) => {
      const session = requireFound(await manager.findOneBy(SessionEntity, { id }), 'Session');
      const openSessionId = await lockOpenSessionId(manager, session.locationId);
      if (openSessionId) return requireSession(manager, openSessionId);

      const [locationId] = await lockExistingLocations(manager, [session.locationId]);
      if (!locationId) {
        const message = 'This session cannot be reopened because its location was deleted.';
        throw new ApiError('location_deleted', message);
      }
      await manager.update(
        SessionEntity,
        { id },
        {
          status: 'open',
          reopenedAt: () => 'clock_timestamp()',
          completedAt: null,
          completedTally: null,
        },
      );
      await manager.query('DELETE FROM session_not_seen WHERE session_id = $1', [id]);
      return recordEvent(manager, actor, id, 'reopened');
    });
  }
}

/** Returns the id of the location's open session. Nobody else can open one until the commit. */
async function lockOpenSessionId(
  manager: EntityManager,
  locationId: string,
): Promise<string | undefined> {
  await acquireTransactionLock(manager, `open-session:${locationId}`);
  const session = await manager.findOneBy(SessionEntity, { locationId, status: 'open' });
  return session?.id;
}

/** Adds the change just made to the session's history, and returns the changed session. */
async function recordEvent(
  manager: EntityManager,
  { orgId, userId }: Actor,
  sessionId: string,
  type: SessionEvent['type'],
): Promise<Session> {
  const session = await requireSession(manager, sessionId);
  const tally = type === 'completed' ? session.tally : null;
  await manager.insert(SessionEventEntity, { orgId, sessionId, type, userId, tally });
  return session;
}
