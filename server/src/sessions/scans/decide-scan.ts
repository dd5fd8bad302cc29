import type { Scan, ScanResult } from '@reagentry/domain';
import { max } from 'date-fns/max';
import type {
  ContainerChange,
  ContainerState,
  EventDraft,
} from '../../containers/container-changes';
import type { ProductResolution } from '../../products/resolve-products';
import type { LockedSession } from '../session-lock';

/** A scan whose time is on the server's clock. */
export interface TimedScan extends Omit<Scan, 'scannedAt'> {
  scannedAt: Date;
}

export type PastMove = Pick<EventDraft, 'occurredAt' | 'previousLocationId'>;

export interface ScanContext {
  session: LockedSession;
  /** The container that has the scan's serial. */
  container: ContainerState | undefined;
  /** Whether the session has already counted `container`. */
  isCounted: boolean;
  /** The moves of `container`, oldest first. Needed only if it was sighted after the scan. */
  moves: PastMove[];
  /** The product of a scan that creates its container. */
  resolution: ProductResolution | undefined;
}

export type ScanVerdict = Pick<ScanResult, 'outcome' | 'containerId' | 'product' | 'reason'>;

export interface ScanDecision {
  verdict: ScanVerdict;
  change?: ContainerChange;
}

export function isCreatingScan(scan: TimedScan): boolean {
  return Boolean(scan.productId ?? scan.product);
}

/** Decides what one scan does. Pure: the caller loads `context` and writes the change. */
export function decideScan(scan: TimedScan, context: ScanContext): ScanDecision {
  const { session, container } = context;
  if (session.status === 'completed') return { verdict: { outcome: 'session_completed' } };
  if (!container) return decideUnassignedSerial(scan, context);

  const containerId = container.id;
  if (isCreatingScan(scan)) return { verdict: { outcome: 'duplicate_serial', containerId } };
  if (container.status === 'disposed' && !scan.restore) {
    return { verdict: { outcome: 'disposed', containerId } };
  }
  if (container.status === 'active' && context.isCounted) {
    return { verdict: { outcome: 'already_counted', containerId } };
  }
  return {
    verdict: { outcome: 'counted', containerId },
    change: countContainer(scan, container, context),
  };
}

function decideUnassignedSerial(scan: TimedScan, context: ScanContext): ScanDecision {
  const { resolution } = context;
  if (!resolution) return { verdict: { outcome: 'unknown_serial' } };
  if (resolution.kind === 'not_found') {
    return { verdict: { outcome: 'invalid', reason: 'Product not found.' } };
  }
  const { id, name, rejectReason } = resolution.product;
  if (resolution.kind === 'rejected') {
    return { verdict: { outcome: 'product_rejected', product: name, reason: rejectReason ?? '' } };
  }
  const change = createContainer(scan, id, context);
  return { verdict: { outcome: 'counted', containerId: change.container.id }, change };
}

/** The container takes the scan's id, so a phone knows it before the server answers. */
function createContainer(
  { id, serial, lot, expiry, scannedAt }: TimedScan,
  productId: string,
  { session }: ScanContext,
): ContainerChange {
  const { id: sessionId, locationId } = session;
  return {
    container: {
      id,
      serial,
      productId,
      locationId,
      status: 'active',
      lot: lot ?? null,
      expiry: expiry ?? null,
      lastSeenSessionId: sessionId,
      lastCountedAt: scannedAt,
      sightedAt: scannedAt,
    },
    events: [
      {
        type: 'created',
        occurredAt: scannedAt,
        sessionId,
        previousLocationId: locationId,
        locationId,
      },
    ],
    item: {
      sessionId,
      category: 'new',
      scannedAt,
      scanId: id,
      previousLocationId: null,
      previousSightedAt: null,
    },
  };
}

function countContainer(
  { id, scannedAt }: TimedScan,
  container: ContainerState,
  { session, moves, isCounted }: ScanContext,
): ContainerChange {
  const nextMove = moves.find((move) => move.occurredAt > scannedAt);
  const locationIdAtScan = nextMove?.previousLocationId ?? container.locationId;
  const wasHere = session.locationIds.includes(locationIdAtScan);
  // A room session leaves a container on its shelf.
  const locationId = wasHere ? locationIdAtScan : session.locationId;

  // The latest sighting wins. So does a restore, as the old location may have been deleted.
  const isRestoring = container.status === 'disposed';
  const setsLocation = isRestoring || scannedAt >= container.sightedAt;
  const updated: ContainerState = {
    ...container,
    status: 'active',
    lastCountedAt: max([scannedAt, container.lastCountedAt ?? scannedAt]),
    ...(setsLocation && { locationId, sightedAt: scannedAt, lastSeenSessionId: session.id }),
  };

  const countEvent: EventDraft = {
    type: updated.locationId === container.locationId ? 'counted' : 'moved',
    occurredAt: scannedAt,
    sessionId: session.id,
    previousLocationId: container.locationId,
    locationId,
  };
  // Dated on receipt, because a queued scan can be older than the disposal that it reverses.
  const restoreEvent: EventDraft = {
    ...countEvent,
    type: 'restored',
    occurredAt: session.receivedAt,
    previousLocationId: locationId,
  };
  return {
    container: updated,
    events: isRestoring ? [countEvent, restoreEvent] : [countEvent],
    item: isCounted
      ? undefined
      : {
          sessionId: session.id,
          category: wasHere ? 'found' : 'moved_in',
          scannedAt,
          scanId: id,
          previousLocationId: locationIdAtScan,
          previousSightedAt: container.sightedAt,
        },
  };
}
