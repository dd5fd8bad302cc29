import { randomUUID } from 'node:crypto';
import type { CountCategory, Scan, ScanConflict, ScanResult } from '@reagentry/domain';
import { resolveProduct } from './productRoutes';
import { findItem, toRosterEntry } from './roster';
import type { RouteContext } from './routing';
import {
  getRow,
  isWithinLocation,
  toContainer,
  type ContainerRow,
  type SessionRow,
  type Tables,
} from './tables';

export function applyScan(context: RouteContext, session: SessionRow, scan: Scan): ScanResult {
  const { tables } = context;
  const previousResult = tables.appliedScans.find((result) => result.id === scan.id);
  if (previousResult) return previousResult;
  if (session.status === 'completed') return { id: scan.id, outcome: 'session_completed' };

  const container = tables.containers.find(({ serial }) => serial === scan.serial);
  if (!container) return createContainer(context, session, scan);
  if (scan.productId || scan.product)
    return toConflict(tables, scan, container, 'duplicate_serial');
  if (scan.restore) container.status = 'active';
  if (container.status === 'disposed') return toConflict(tables, scan, container, 'disposed');

  const isHere = isWithinLocation(tables, container.locationId, session.locationId);
  return countContainer(context, session, scan, container, isHere ? 'found' : 'moved_in');
}

function toConflict(
  tables: Tables,
  scan: Scan,
  row: ContainerRow,
  outcome: ScanConflict,
): ScanResult {
  const { product, location } = toContainer(tables, row);
  return {
    id: scan.id,
    outcome,
    containerId: row.id,
    product: product.name,
    location: location.name,
  };
}

function createContainer(context: RouteContext, session: SessionRow, scan: Scan): ScanResult {
  const { tables, user } = context;
  const product = scan.productId
    ? getRow(tables.products, scan.productId)
    : scan.product && resolveProduct(tables, user, scan.product);
  if (!product) return { id: scan.id, outcome: 'unknown_serial' };
  if (product.rejectReason !== null) {
    return {
      id: scan.id,
      outcome: 'product_rejected',
      product: product.name,
      reason: product.rejectReason,
    };
  }

  const container: ContainerRow = {
    id: randomUUID(),
    orgId: user.orgId,
    serial: scan.serial,
    productId: product.id,
    locationId: session.locationId,
    status: 'active',
    lot: scan.lot ?? null,
    expiry: scan.expiry ?? null,
    lastSeenSessionId: null,
    lastCountedAt: null,
    createdAt: scan.scannedAt,
    updatedAt: scan.scannedAt,
  };
  tables.containers.push(container);
  return countContainer(context, session, scan, container, 'new');
}

function countContainer(
  { tables, user }: RouteContext,
  session: SessionRow,
  { id, scannedAt }: Scan,
  container: ContainerRow,
  category: CountCategory,
): ScanResult {
  const containerId = container.id;
  const outcome = findItem(session, containerId) ? 'already_counted' : 'counted';
  if (outcome === 'counted') {
    const previousLocationId = container.locationId;
    session.items.push({
      scanId: id,
      containerId,
      category,
      scannedAt,
      scannedBy: user.id,
      previousLocationId,
    });
    container.lastSeenSessionId = session.id;
    container.lastCountedAt = scannedAt;
    if (category === 'moved_in') container.locationId = session.locationId;
  }
  const result: ScanResult = {
    id,
    outcome,
    containerId,
    entry: toRosterEntry(tables, session, container),
  };
  tables.appliedScans.push(result);
  return result;
}
