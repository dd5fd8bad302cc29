import type { Session, SessionStatus } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { prepareStatement } from '../database/prepared-statement';
import { requireFound } from '../http/api-error';
import { buildTallySql, NOT_SEEN_CONTAINERS } from './session-sql';

export interface SessionRow extends Omit<Session, 'startedAt' | 'completedAt' | 'reopenedAt'> {
  startedAt: Date;
  completedAt: Date | null;
  reopenedAt: Date | null;
  statusChangedAt: Date;
}

export interface SessionFilter {
  orgId: string;
  limit: number;
  status?: SessionStatus;
  locationIds?: string[];
  before?: { statusChangedAt: string; id: string } | null;
}

/** Builds the query that reads each row of `relation` as a SessionRow. */
function buildSelectSql(relation: string): string {
  return `
    SELECT session.id, session.org_id AS "orgId", session.location_id AS "locationId",
      session.status, session.started_by AS "startedBy", session.started_at AS "startedAt",
      session.completed_at AS "completedAt", session.reopened_at AS "reopenedAt",
      session.status_changed_at AS "statusChangedAt",
      (SELECT name FROM users WHERE id = session.started_by) AS "startedByName",
      (SELECT json_build_object('id', id, 'level', level, 'name', name, 'path', path)
        FROM locations WHERE id = session.location_id) AS location,
      coalesce(session.completed_tally, ${buildTallySql(NOT_SEEN_CONTAINERS)}) AS tally
    FROM ${relation} AS session`;
}

const selectSession = prepareStatement<SessionRow>(
  `${buildSelectSql('sessions')} WHERE session.id = $1`,
);

const SELECT_SESSIONS = `${buildSelectSql(`(
  SELECT * FROM sessions
  WHERE org_id = $1
    AND ($2::text IS NULL OR status = $2)
    AND ($3::uuid[] IS NULL OR location_id = ANY($3))
    AND ($4::timestamptz IS NULL OR (status_changed_at, id) < ($4, $5::uuid))
  ORDER BY status_changed_at DESC, id DESC LIMIT $6)`)}
  ORDER BY session.status_changed_at DESC, session.id DESC`;

export async function requireSession(manager: EntityManager, id: string): Promise<Session> {
  const [row] = await selectSession(manager, [id]);
  return toSession(requireFound(row, 'Session'));
}

/** Returns sessions, the most recently started, completed or reopened first. */
export function findSessionRows(
  manager: EntityManager,
  { orgId, status, locationIds, before, limit }: SessionFilter,
): Promise<SessionRow[]> {
  const values = [orgId, status, locationIds, before?.statusChangedAt, before?.id, limit];
  return manager.query(SELECT_SESSIONS, values);
}

export function toSession(row: SessionRow): Session {
  return {
    id: row.id,
    orgId: row.orgId,
    locationId: row.locationId,
    location: row.location,
    status: row.status,
    tally: row.tally,
    startedBy: row.startedBy,
    startedByName: row.startedByName,
    startedAt: row.startedAt.toISOString(),
    completedAt: row.completedAt?.toISOString() ?? null,
    reopenedAt: row.reopenedAt?.toISOString() ?? null,
  };
}
