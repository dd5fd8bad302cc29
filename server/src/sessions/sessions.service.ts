import { Injectable } from '@nestjs/common';
import {
  idSchema,
  type Page,
  type Session,
  type SessionEvent,
  type SessionItem,
  type SessionOverview,
  type SessionQuery,
  timestampSchema,
} from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';
import { toContainer } from '../containers/container.mapper';
import { Database } from '../database/database';
import { SessionEntity, SessionEventEntity, SessionItemEntity } from '../database/entities';
import type { Actor } from '../database/scope';
import { requireFound } from '../http/api-error';
import { buildPage, decodeCursor, PAGE_FETCH_LIMIT } from '../http/paging';
import { findSubtreeIds, toLocationSummary } from '../locations/location-tree';
import { findSessionRows, requireSession, toSession } from './session-queries';

const RECENT_COUNT_PER_STATUS = 5;

const sessionCursorSchema = z.object({ statusChangedAt: timestampSchema, id: idSchema });
const itemCursorSchema = z.object({ scannedAt: timestampSchema, containerId: idSchema });
const eventCursorSchema = z.object({ id: z.string() });

@Injectable()
export class SessionsService {
  constructor(private readonly database: Database) {}

  getSession(actor: Actor, id: string): Promise<Session> {
    return this.database.runTransaction(actor, (manager) => requireSession(manager, id));
  }

  listSessions(actor: Actor, { cursor, status, locationId }: SessionQuery): Promise<Page<Session>> {
    const before = decodeCursor(cursor, sessionCursorSchema);
    return this.database.runTransaction(actor, async (manager) => {
      const rows = await findSessionRows(manager, {
        orgId: actor.orgId,
        status,
        locationIds: locationId ? await findSubtreeIds(manager, locationId) : undefined,
        before,
        limit: PAGE_FETCH_LIMIT,
      });
      return buildPage(rows, toSession, ({ statusChangedAt, id }) => ({ statusChangedAt, id }));
    });
  }

  getOverview(actor: Actor): Promise<SessionOverview> {
    const { orgId } = actor;
    return this.database.runTransaction(actor, async (manager) => {
      const openCount = await manager.countBy(SessionEntity, { orgId, status: 'open' });
      const filter = { orgId, limit: RECENT_COUNT_PER_STATUS };
      const openRows = await findSessionRows(manager, { ...filter, status: 'open' });
      const completedRows = await findSessionRows(manager, { ...filter, status: 'completed' });
      return { openCount, recent: [...openRows, ...completedRows].map(toSession) };
    });
  }

  listItems(actor: Actor, sessionId: string, cursor?: string): Promise<Page<SessionItem>> {
    const before = decodeCursor(cursor, itemCursorSchema);
    return this.database.runTransaction(actor, async (manager) => {
      await assertSessionExists(manager, sessionId);
      const builder = manager
        .createQueryBuilder(SessionItemEntity, 'item')
        .innerJoinAndSelect('item.container', 'container')
        .innerJoinAndSelect('container.product', 'product')
        .innerJoinAndSelect('container.location', 'location')
        .innerJoinAndSelect('item.user', 'user')
        .leftJoinAndSelect('item.previousLocation', 'previousLocation')
        .where({ sessionId })
        .orderBy({ 'item.scannedAt': 'DESC', 'item.containerId': 'DESC' })
        .limit(PAGE_FETCH_LIMIT);
      if (before) {
        builder.andWhere('(item.scannedAt, item.containerId) < (:scannedAt, :containerId)', before);
      }
      return buildPage(await builder.getMany(), toSessionItem, ({ scannedAt, containerId }) => ({
        scannedAt,
        containerId,
      }));
    });
  }

  listHistory(actor: Actor, sessionId: string, cursor?: string): Promise<Page<SessionEvent>> {
    const before = decodeCursor(cursor, eventCursorSchema);
    return this.database.runTransaction(actor, async (manager) => {
      await assertSessionExists(manager, sessionId);
      const builder = manager
        .createQueryBuilder(SessionEventEntity, 'event')
        .innerJoinAndSelect('event.user', 'user')
        .where({ sessionId })
        .orderBy('event.id', 'DESC')
        .limit(PAGE_FETCH_LIMIT);
      if (before) builder.andWhere('event.id < :id', before);
      return buildPage(await builder.getMany(), toSessionEvent, ({ id }) => ({ id }));
    });
  }
}

async function assertSessionExists(manager: EntityManager, id: string): Promise<void> {
  requireFound(await manager.findOneBy(SessionEntity, { id }), 'Session');
}

function toSessionItem(item: SessionItemEntity): SessionItem {
  const { sessionId, containerId, category, scannedBy, previousLocation } = item;
  const container = toContainer(item.container);
  return {
    sessionId,
    containerId,
    category,
    scannedAt: item.scannedAt.toISOString(),
    scannedBy,
    scannedByName: item.user.name,
    movedFrom:
      category === 'moved_in' && previousLocation ? toLocationSummary(previousLocation) : null,
    container,
    product: container.product,
  };
}

function toSessionEvent({ id, type, occurredAt, user, tally }: SessionEventEntity): SessionEvent {
  return { id, type, occurredAt: occurredAt.toISOString(), userName: user.name, tally };
}
