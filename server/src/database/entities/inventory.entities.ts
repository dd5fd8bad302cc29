import type {
  ContainerEventType,
  ContainerStatus,
  CountCategory,
  SessionEvent,
  SessionStatus,
  Tally,
} from '@reagentry/domain';
import {
  Column,
  CreateDateColumn,
  Entity,
  JoinColumn,
  ManyToOne,
  PrimaryColumn,
  PrimaryGeneratedColumn,
} from 'typeorm';
import { UserEntity } from './account.entities';
import { LocationEntity } from './location.entities';
import { ProductEntity } from './product.entities';

@Entity('sessions')
export class SessionEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  orgId!: string;

  @Column('uuid')
  locationId!: string;

  @Column('text')
  status!: SessionStatus;

  @Column('text')
  startedBy!: string;

  @CreateDateColumn({ type: 'timestamptz' })
  startedAt!: Date;

  @Column('timestamptz', { nullable: true })
  completedAt!: Date | null;

  @Column('timestamptz', { nullable: true })
  reopenedAt!: Date | null;

  /** Null while the session is open. */
  @Column('jsonb', { nullable: true })
  completedTally!: Tally | null;
}

@Entity('session_events')
export class SessionEventEntity {
  @PrimaryGeneratedColumn('identity', { type: 'bigint' })
  id!: string;

  @Column('uuid')
  orgId!: string;

  @Column('uuid')
  sessionId!: string;

  @Column('text')
  type!: SessionEvent['type'];

  @CreateDateColumn({ type: 'timestamptz' })
  occurredAt!: Date;

  @Column('text')
  userId!: string;

  @Column('jsonb', { nullable: true })
  tally!: Tally | null;

  @ManyToOne(() => UserEntity)
  @JoinColumn({ name: 'user_id' })
  user!: UserEntity;
}

@Entity('containers')
export class ContainerEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  orgId!: string;

  @Column('text')
  serial!: string;

  @Column('uuid')
  productId!: string;

  @Column('uuid')
  locationId!: string;

  @Column('text')
  status!: ContainerStatus;

  @Column('text', { nullable: true })
  lot!: string | null;

  @Column('date', { nullable: true })
  expiry!: string | null;

  @Column('uuid', { nullable: true })
  lastSeenSessionId!: string | null;

  @Column('timestamptz', { nullable: true })
  lastCountedAt!: Date | null;

  /** When a scan or move last established `locationId`. An older scan cannot change it. */
  @Column('timestamptz')
  sightedAt!: Date;

  @CreateDateColumn({ type: 'timestamptz' })
  createdAt!: Date;

  @Column('timestamptz')
  updatedAt!: Date;

  @ManyToOne(() => ProductEntity)
  @JoinColumn({ name: 'product_id' })
  product!: ProductEntity;

  @ManyToOne(() => LocationEntity)
  @JoinColumn({ name: 'location_id' })
  location!: LocationEntity;
}

@Entity('container_events')
export class ContainerEventEntity {
  @PrimaryGeneratedColumn('identity', { type: 'bigint' })
  id!: string;

  @Column('uuid')
  containerId!: string;

  @Column('text')
  type!: ContainerEventType;

  @Column('timestamptz')
  occurredAt!: Date;

  @Column('uuid', { nullable: true })
  sessionId!: string | null;

  /** The container's location just before the event was written, whether or not it moved. */
  @Column('uuid')
  previousLocationId!: string;

  @Column('uuid')
  locationId!: string;

  @ManyToOne(() => UserEntity)
  @JoinColumn({ name: 'user_id' })
  user!: UserEntity;

  @ManyToOne(() => LocationEntity)
  @JoinColumn({ name: 'previous_location_id' })
  previousLocation!: LocationEntity;

  @ManyToOne(() => LocationEntity)
  @JoinColumn({ name: 'location_id' })
  location!: LocationEntity;
}

@Entity('session_items')
export class SessionItemEntity {
  @PrimaryColumn('uuid')
  sessionId!: string;

  @PrimaryColumn('uuid')
  containerId!: string;

  @Column('uuid')
  orgId!: string;

  @Column('text')
  category!: CountCategory;

  @Column('timestamptz')
  scannedAt!: Date;

  @Column('text')
  scannedBy!: string;

  /** Null if Move counted the container, which does not set `lastCountedAt`. */
  @Column('uuid', { nullable: true })
  scanId!: string | null;

  /** With `previousSightedAt`, the state that an undo returns to. Null for a new container. */
  @Column('uuid', { nullable: true })
  previousLocationId!: string | null;

  @Column('timestamptz', { nullable: true })
  previousSightedAt!: Date | null;

  @ManyToOne(() => ContainerEntity)
  @JoinColumn({ name: 'container_id' })
  container!: ContainerEntity;

  @ManyToOne(() => UserEntity)
  @JoinColumn({ name: 'scanned_by' })
  user!: UserEntity;

  @ManyToOne(() => LocationEntity)
  @JoinColumn({ name: 'previous_location_id' })
  previousLocation!: LocationEntity | null;
}

/** A scan of a container that its session had already counted. */
@Entity('repeat_scans')
export class RepeatScanEntity {
  @PrimaryColumn('uuid')
  containerId!: string;

  @PrimaryColumn('uuid')
  sessionId!: string;

  @PrimaryColumn('uuid')
  id!: string;

  @Column('timestamptz')
  scannedAt!: Date;

  @Column('text')
  scannedBy!: string;
}
