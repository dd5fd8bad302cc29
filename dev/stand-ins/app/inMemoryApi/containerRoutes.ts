import { randomBytes, randomUUID } from 'node:crypto';
import {
  containerInputSchema,
  containerMoveSchema,
  containerQuerySchema,
  formatDuplicateSerialMessage,
  generateSerial,
  toComparisonKey,
  type Container,
} from '@reagentry/domain';
import { filterByQuery, HttpError, toPage, type RouteContext, type Routes } from './routing';
import { applyScan } from './scans';
import { getOpenSession } from './sessionRoutes';
import { getRow, getTimestamp, isWithinLocation, toContainer, type ContainerRow } from './tables';

function updateContainer({ tables, ids }: RouteContext, changes: Partial<ContainerRow>): Container {
  return toContainer(tables, Object.assign(getRow(tables.containers, ids[0]), changes));
}

function matchesSearch({ serial, product }: Container, searchText: string): boolean {
  const text = [serial, product.name, product.manufacturer, product.partNumber].join(' ');
  return toComparisonKey(text).includes(toComparisonKey(searchText));
}

export const containerRoutes: Routes = {
  'GET /containers': ({ tables, query }) => {
    const { q = '', locationId } = containerQuerySchema.parse(query);
    const containers = filterByQuery(tables.containers, query, ['status'])
      .filter((row) => !locationId || isWithinLocation(tables, row.locationId, locationId))
      .map((row) => toContainer(tables, row))
      .filter((container) => matchesSearch(container, q));
    return toPage(containers, query);
  },
  'GET /containers/:id': ({ tables, ids }) =>
    toContainer(tables, getRow(tables.containers, ids[0])),
  'POST /containers': (context) => {
    const { tables } = context;
    const input = containerInputSchema.parse(context.body);
    const {
      outcome,
      containerId,
      product = '',
      location = '',
      reason,
    } = applyScan(context, getOpenSession(tables, input.sessionId), {
      ...input,
      id: input.id ?? randomUUID(),
      serial: input.serial ?? generateSerial(randomBytes),
      scannedAt: getTimestamp(),
    });
    if (outcome === 'product_rejected') throw new HttpError(outcome, { reason });
    if (outcome === 'duplicate_serial') {
      const message = formatDuplicateSerialMessage(product, location);
      throw new HttpError(outcome, { message, containerId, product, location });
    }
    return toContainer(tables, getRow(tables.containers, containerId));
  },
  'POST /containers/:id/move': (context) => {
    const { locationId, sessionId } = containerMoveSchema.parse(context.body);
    getOpenSession(context.tables, sessionId);
    return updateContainer(context, {
      locationId: getRow(context.tables.locations, locationId).id,
    });
  },
  'POST /containers/:id/dispose': (context) => updateContainer(context, { status: 'disposed' }),
  'POST /containers/:id/restore': (context) => updateContainer(context, { status: 'active' }),
};
