import type { LocationLevel } from '@reagentry/domain';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('locations')
export class LocationEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  orgId!: string;

  @Column('uuid', { nullable: true })
  parentId!: string | null;

  @Column('text')
  level!: LocationLevel;

  @Column('text')
  name!: string;

  /** The form of `name` that is unique among siblings. */
  @Column('text')
  nameKey!: string;

  /** Sorts "Shelf 2" before "Shelf 10". */
  @Column('text')
  sortKey!: string;

  /** Names from the site down to this location. A rename updates every descendant. */
  @Column('text', { array: true })
  path!: string[];

  /** A deleted location keeps its row, so that history keeps its name. */
  @Column('timestamptz', { nullable: true })
  deletedAt!: Date | null;
}
