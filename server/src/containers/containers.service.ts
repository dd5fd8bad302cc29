import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  type Container,
  type ContainerEvent,
  type ContainerInput,
  type ContainerQuery,
  formatDuplicateSerialMessage,
  generateSerial,
  type Page,
  type ScanResult,
  timestampSchema,
} from '@reagentry/domain';
import { z } from 'zod';
import { Database } from '../database/database';
import { ContainerEntity, ContainerEventEntity } from '../database/entities';
import type { Actor } from '../database/scope';
import { ApiError, requireFound } from '../http/api-error';
import { buildPage, decodeCursor, PAGE_FETCH_LIMIT } from '../http/paging';
import { createRejectedProductError } from '../products/resolve-products';
import { ScansService } from '../sessions/scans/scans.service';
import { requireContainer } from './container-queries';
import { toContainerEvent } from './container.mapper';
import { searchContainers } from './search/search-containers';

const eventCursorSchema = z.object({ occurredAt: timestampSchema, id: z.string() });

@Injectable()
export class ContainersService {
  constructor(
    private readonly database: Database,
    private readonly scans: ScansService,
  ) {}

  getContainer(actor: Actor, id: string): Promise<Container> {
    return this.database.runTransaction(actor, (manager) => requireContainer(manager, id));
  }

  searchContainers(actor: Actor, query: ContainerQuery): Promise<Page<Container>> {
    return this.database.runTransaction(actor, (manager) =>
      searchContainers(manager, actor.orgId, query),
    );
  }

  async createContainer(actor: Actor, input: ContainerInput): Promise<Container> {
    const serial = input.serial ?? generateSerial(randomBytes);
    const result = await this.scans.countScan(actor, input.sessionId, { ...input, serial });
    if (result.outcome === 'counted' && result.containerId) {
      return this.getContainer(actor, result.containerId);
    }
    const isGeneratedSerialInUse = result.outcome === 'duplicate_serial' && !input.serial;
    if (isGeneratedSerialInUse) return this.createContainer(actor, input);
    throw toCreationError(result);
  }

  listHistory(actor: Actor, containerId: string, cursor?: string): Promise<Page<ContainerEvent>> {
    const before = decodeCursor(cursor, eventCursorSchema);
    return this.database.runTransaction(actor, async (manager) => {
      requireFound(await manager.findOneBy(ContainerEntity, { id: containerId }), 'Container');
      const builder = manager
        .createQueryBuilder(ContainerEventEntity, 'event')
        .innerJoinAndSelect('event.user', 'user')
        .innerJoinAndSelect('event.previousLocation', 'previousLocation')
        .innerJoinAndSelect('event.location', 'location')
        .where({ containerId })
        .orderBy({ 'event.occurredAt': 'DESC', 'event.id': 'DESC' })
        .limit(PAGE_FETCH_LIMIT);
      if (before) builder.andWhere('(event.occurredAt, event.id) < (:occurredAt, :id)', before);
      return buildPage(await builder.getMany(), toContainerEvent, ({ occurredAt, id }) => ({
        occurredAt,
        id,
      }));
    });
  }
}

function toCreationError(result: ScanResult): ApiError {
  const { outcome, containerId, product = '', location = '', reason = '' } = result;
  switch (outcome) {
    case 'duplicate_serial': {
      const message = formatDuplicateSerialMessage(product, location);
      return new ApiError('duplicate_serial', message, { containerId, product, location });
    }
    case 'product_rejected':
      return createRejectedProductError({ name: product, rejectReason: reason });
    case 'invalid':
      return new ApiError('not_found', reason);
    default:
      return new ApiError('invalid_input', 'id: already used by another scan');
  }
}
