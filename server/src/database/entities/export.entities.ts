import type { ExportScopeType, JobStatus, LabelTemplate } from '@reagentry/domain';
import { Column, CreateDateColumn, Entity, PrimaryGeneratedColumn } from 'typeorm';

export abstract class MailJobEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  orgId!: string;

  @Column('text')
  createdBy!: string;

  @Column('text')
  status!: JobStatus;

  @Column('text', { nullable: true })
  error!: string | null;

  @CreateDateColumn({ type: 'timestamptz' })
  createdAt!: Date;
}

@Entity('export_jobs')
export class ExportJobEntity extends MailJobEntity {
  @Column('text')
  scopeType!: ExportScopeType;

  @Column('uuid')
  scopeId!: string;

  @Column('text', { array: true })
  scopePath!: string[];

  @Column('text')
  recipient!: string;
}

@Entity('label_jobs')
export class LabelJobEntity extends MailJobEntity {
  @Column('text')
  template!: LabelTemplate;

  @Column('integer')
  startPosition!: number;

  @Column('text', { array: true })
  serials!: string[];
}
