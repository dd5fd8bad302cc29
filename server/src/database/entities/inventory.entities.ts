import type { ContainerStatus, CountCategory, SessionStatus } from '@reagentry/domain';
import { Column, CreateDateColumn, Entity, PrimaryColumn, PrimaryGeneratedColumn } from 'typeorm';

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

  @CreateDateColumn({ type: 'timestamptz' })
  createdAt!: Date;

  @Column('timestamptz')
  updatedAt!: Date;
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
}
