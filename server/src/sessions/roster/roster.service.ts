import { Injectable } from '@nestjs/common';
import type { RosterDelta, Session } from '@reagentry/domain';
import { z } from 'zod';
import { Database } from '../../database/database';
import { prepareStatement } from '../../database/prepared-statement';
import type { Actor } from '../../database/scope';
import { decodeCursor, encodeCursor } from '../../http/paging';
import { requireSession } from '../session-queries';
import { findChangedEntries, findRemovedIds } from './roster-queries';

export const ROSTER_PAGE_SIZE = 2000;

/**
 * The cursor holds a PostgreSQL snapshot. Unlike a timestamp or a sequence value, a snapshot lists
 * the transactions still in progress, so one that commits late is in the next delta.
 */
const cursorSchema = z.object({
  epoch: z.string(),
  /** The client has every change visible in this snapshot. Null until it has the whole roster. */
  since: z.string().nullable(),
  /** Present between the pages of one delta. `snapshot` was taken before its first page. */
  page: z.object({ snapshot: z.string(), afterSerial: z.string() }).optional(),
});
type RosterCursor = z.infer<typeof cursorSchema>;

interface DatabaseState {
  snapshot: string;
  startedAt: Date;
  tableOid: number;
}

const selectDatabaseState = prepareStatement<DatabaseState>(
  `SELECT pg_current_snapshot() AS snapshot, pg_postmaster_start_time() AS "startedAt",
    'session_items'::regclass::oid AS "tableOid"`,
);

@Injectable()
export class RosterService {
  constructor(private readonly database: Database) {}

  getDelta(actor: Actor, sessionId: string, encodedCursor?: string): Promise<RosterDelta> {
    const clientCursor = decodeCursor(encodedCursor, cursorSchema);
    return this.database.runTransaction(actor, async (manager) => {
      // The snapshot precedes the reads, so a concurrent commit may be sent twice but never missed.
      const [databaseState] = (await selectDatabaseState(manager, [])) as [DatabaseState];
      const session = await requireSession(manager, sessionId);
      const epoch = getEpoch(session, databaseState);
      const cursor = clientCursor?.epoch === epoch ? clientCursor : null;
      const since = cursor?.since ?? null;
      const { snapshot, afterSerial } = cursor?.page ?? { ...databaseState, afterSerial: '' };

      const range = { since, afterSerial, limit: ROSTER_PAGE_SIZE };
      const entries = await findChangedEntries(manager, session, range);
      const removedContainerIds = since ? await findRemovedIds(manager, session, since) : [];

      const lastOfFullPage = entries[ROSTER_PAGE_SIZE - 1];
      const nextCursor: RosterCursor = lastOfFullPage
        ? { epoch, since, page: { snapshot, afterSerial: lastOfFullPage.serial } }
        : { epoch, since: snapshot };
      return {
        session,
        isReset: cursor === null,
        entries,
        removedContainerIds,
        cursor: encodeCursor(nextCursor),
        hasMore: lastOfFullPage !== undefined,
      };
    });
  }
}

/**
 * A cursor is valid within one epoch. Completing or reopening replaces the not-seen list. A restore
 * discards changes: from files it restarts PostgreSQL, and from a dump it gives tables new oids.
 */
function getEpoch(session: Session, { startedAt, tableOid }: DatabaseState): string {
  return [
    session.id,
    session.completedAt,
    session.reopenedAt,
    startedAt.getTime(),
    tableOid,
  ].join();
}
