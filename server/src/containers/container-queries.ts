import type { Container } from '@reagentry/domain';
import type { EntityManager, EntityTarget } from 'typeorm';
import { ContainerEntity, LocationEntity, ProductEntity } from '../database/entities';
import { requireFound } from '../http/api-error';
import { toContainer } from './container.mapper';

export async function requireContainer(manager: EntityManager, id: string): Promise<Container> {
  const container = await manager
    .createQueryBuilder(ContainerEntity, 'container')
    .innerJoinAndSelect('container.product', 'product')
    .innerJoinAndSelect('container.location', 'location')
    .where({ id })
    .getOne();
  return toContainer(requireFound(container, 'Container'));
}

/**
 * Returns containers with their products and locations, in the order of `ids`. The tables are read
 * separately because, to join a page of containers, PostgreSQL chooses to scan all locations.
 */
export async function findContainers(
  manager: EntityManager,
  ids: string[],
): Promise<ContainerEntity[]> {
  const containerById = await findByIds(manager, ContainerEntity, ids);
  const containers = ids.flatMap((id) => containerById.get(id) ?? []);
  const productIds = containers.map((container) => container.productId);
  const locationIds = containers.map((container) => container.locationId);
  const productById = await findByIds(manager, ProductEntity, productIds);
  const locationById = await findByIds(manager, LocationEntity, locationIds);
  for (const container of containers) {
    container.product = requireFound(productById.get(container.productId), 'Product');
    container.location = requireFound(locationById.get(container.locationId), 'Location');
  }
  return containers;
}

async function findByIds<Entity extends { id: string }>(
  manager: EntityManager,
  target: EntityTarget<Entity>,
  ids: string[],
): Promise<Map<string, Entity>> {
  const rows = await manager
    .createQueryBuilder(target, 'entity')
    .where('entity.id = ANY(ARRAY(SELECT unnest(CAST(:ids AS uuid[]))))', { ids })
    .getMany();
  return new Map(rows.map((row) => [row.id, row]));
}
