import type { Container, ContainerEvent } from '@reagentry/domain';
import type { ContainerEntity, ContainerEventEntity } from '../database/entities';
import { toLocationSummary } from '../locations/location-tree';
import { toProduct } from '../products/product.mapper';

export function toContainer(container: ContainerEntity): Container {
  return {
    id: container.id,
    orgId: container.orgId,
    serial: container.serial,
    productId: container.productId,
    locationId: container.locationId,
    status: container.status,
    lot: container.lot,
    expiry: container.expiry,
    lastSeenSessionId: container.lastSeenSessionId,
    lastCountedAt: container.lastCountedAt?.toISOString() ?? null,
    createdAt: container.createdAt.toISOString(),
    updatedAt: container.updatedAt.toISOString(),
    product: toProduct(container.product),
    location: toLocationSummary(container.location),
  };
}

export function toContainerEvent(event: ContainerEventEntity): ContainerEvent {
  // A late scan is `counted` at its own location and leaves the container at the previous one.
  const hasMoved = event.type !== 'counted' && event.previousLocationId !== event.locationId;
  return {
    id: event.id,
    type: event.type,
    occurredAt: event.occurredAt.toISOString(),
    userName: event.user.name,
    sessionId: event.sessionId,
    fromLocation: hasMoved ? toLocationSummary(event.previousLocation) : null,
    location: toLocationSummary(event.location),
  };
}
