import type { ExportScopeType, JobStatus } from '@reagentry/domain';
import { Column, CreateDateColumn, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('export_jobs')
export class ExportJobEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  orgId!: string;

  @Column('text')
  scopeType!: ExportScopeType;

  @Column('uuid')
  scopeId!: string;

  @Column('text')
  recipient!: string;

  @Column('text')
  status!: JobStatus;

  @Column('text', { nullable: true })
  error!: string | null;

  @CreateDateColumn({ type: 'timestamptz' })
  createdAt!: Date;
}
