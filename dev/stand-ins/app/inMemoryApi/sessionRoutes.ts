import { randomUUID } from 'node:crypto';
import {
  canHoldContainers,
  scanSchema,
  sessionInputSchema,
  syncInputSchema,
  type RosterDelta,
  type Session,
  type SessionEvent,
} from '@reagentry/domain';
import { findItem, listNotSeen, listRoster, toSession } from './roster';
import { filterByQuery, HttpError, toPage, type RouteContext, type Routes } from './routing';
import { applyScan } from './scans';
import {
  getLocation,
  getRow,
  getTimestamp,
  getUserName,
  toContainer,
  type SessionRow,
  type Tables,
} from './tables';

const RECENT_COUNT_PER_STATUS = 10;

export function getOpenSession(tables: Tables, sessionId: string | undefined): SessionRow {
  const session = getRow(tables.sessions, sessionId);
  if (session.status === 'completed') throw new HttpError('session_completed');
  return session;
}

/** Returns the sessions that match `query`, the newest first. */
function listSessions(tables: Tables, query: Record<string, unknown>): Session[] {
  return filterByQuery(tables.sessions, query, ['status', 'locationId']).map((row) =>
    toSession(tables, row),
  );
}

function recordEvent(
  { tables, user }: RouteContext,
  row: SessionRow,
  type: SessionEvent['type'],
): Session {
  const session = toSession(tables, row);
  const tally = type === 'completed' ? session.tally : null;
  row.events.unshift({
    id: randomUUID(),
    type,
    occurredAt: getTimestamp(),
    userName: user.name,
    tally,
  });
  return session;
}

export const sessionRoutes: Routes = {
  'GET /sessions': ({ tables, query }) => toPage(listSessions(tables, query), query),
  'GET /sessions/overview': ({ tables }) => ({
    openCount: listSessions(tables, { status: 'open' }).length,
    recent: (['open', 'completed'] as const).flatMap((status) =>
      listSessions(tables, { status }).slice(0, RECENT_COUNT_PER_STATUS),
    ),
  }),
  'GET /sessions/:id': ({ tables, ids }) => toSession(tables, getRow(tables.sessions, ids[0])),
  'GET /sessions/:id/history': ({ tables, ids, query }) =>
    toPage(getRow(tables.sessions, ids[0]).events, query),
  'GET /sessions/:id/roster': ({ tables, ids }): RosterDelta => {
    const row = getRow(tables.sessions, ids[0]);
    return {
      session: toSession(tables, row),
      isReset: true,
      entries: listRoster(tables, row),
      removedContainerIds: [],
      cursor: 'all',
      hasMore: false,
    };
  },
  'POST /sessions': (context) => {
    const { tables, user, body } = context;
    const { locationId } = sessionInputSchema.parse(body);
    if (!canHoldContainers(getRow(tables.locations, locationId).level))
      throw new HttpError('invalid_input');
    const [openSession] = listSessions(tables, { locationId, status: 'open' });
    if (openSession) return openSession;

    const row: SessionRow = {
      id: randomUUID(),
      orgId: user.orgId,
      locationId,
      status: 'open',
      startedBy: user.id,
      startedAt: getTimestamp(),
      completedAt: null,
      reopenedAt: null,
      items: [],
      events: [],
      notSeenSnapshot: [],
    };
    tables.sessions.unshift(row);
    return recordEvent(context, row, 'started');
  },
  'POST /sessions/:id/complete': (context) => {
    const row = getRow(context.tables.sessions, context.ids[0]);
    if (row.status === 'completed') return toSession(context.tables, row);
    row.notSeenSnapshot = listNotSeen(context.tables, row);
    Object.assign(row, { status: 'completed', completedAt: getTimestamp() });
    return recordEvent(context, row, 'completed');
  },
  'POST /sessions/:id/reopen': (context) => {
    const row = getRow(context.tables.sessions, context.ids[0]);
    const [openSession] = listSessions(context.tables, {
      locationId: row.locationId,
      status: 'open',
    });
    if (openSession) return openSession;
    Object.assign(row, { status: 'open', completedAt: null, reopenedAt: getTimestamp() });
    return recordEvent(context, row, 'reopened');
  },
  'GET /sessions/:id/items': ({ tables, ids, query }) => {
    const session = getRow(tables.sessions, ids[0]);
    const items = session.items.map((item) => {
      const container = toContainer(tables, getRow(tables.containers, item.containerId));
      return {
        ...item,
        sessionId: session.id,
        scannedByName: getUserName(tables, item.scannedBy),
        movedFrom:
          item.category === 'moved_in' ? getLocation(tables, item.previousLocationId) : null,
        container,
        product: container.product,
      };
    });
    return toPage(items, query);
  },
  'POST /sessions/:id/items': (context) => {
    const { serial } = scanSchema.pick({ serial: true }).parse(context.body);
    const session = getOpenSession(context.tables, context.ids[0]);
    return applyScan(context, session, { id: randomUUID(), serial, scannedAt: getTimestamp() });
  },
  'DELETE /sessions/:id/items/:containerId': ({ tables, ids, query }) => {
    const session = getOpenSession(tables, ids[0]);
    const container = getRow(tables.containers, ids[1]);
    const item = findItem(session, container.id);
    if (!item || (query.scanId && query.scanId !== item.scanId)) throw new HttpError('not_found');
    session.items = session.items.filter((other) => other !== item);
    if (container.lastSeenSessionId !== session.id) return;
    container.locationId = item.previousLocationId;
    if (item.category === 'new')
      tables.containers = tables.containers.filter((other) => other !== container);
  },
  'POST /sessions/:id/sync': (context) => {
    const session = getRow(context.tables.sessions, context.ids[0]);
    const results = syncInputSchema.parse(context.body).scans.map((input) => {
      const scan = scanSchema.safeParse(input);
      return scan.success
        ? applyScan(context, session, scan.data)
        : { id: input.id, outcome: 'invalid' };
    });
    return { results };
  },
};
