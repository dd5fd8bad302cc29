import type { Container } from '@reagentry/domain';
import type { EntityManager } from 'typeorm';
import { ContainerEntity } from '../database/entities';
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
