import type { Container } from '@reagentry/domain';
import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { ContainerEntity } from '../database/entities';
import { requireFound } from '../http/api-error';
import { toContainer } from './container.mapper';

export function buildContainerQuery(manager: EntityManager): SelectQueryBuilder<ContainerEntity> {
  return manager
    .createQueryBuilder(ContainerEntity, 'container')
    .innerJoinAndSelect('container.product', 'product')
    .innerJoinAndSelect('container.location', 'location');
}

export async function requireContainer(manager: EntityManager, id: string): Promise<Container> {
  const container = await buildContainerQuery(manager).where({ id }).getOne();
  return toContainer(requireFound(container, 'Container'));
}
