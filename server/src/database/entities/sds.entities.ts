import { Column, CreateDateColumn, Entity, PrimaryColumn } from 'typeorm';

@Entity('sds_matches')
export class SdsMatchEntity {
  @PrimaryColumn('uuid')
  productId!: string;

  @Column('uuid')
  orgId!: string;

  @Column('text')
  documentUrl!: string;

  @Column('text')
  source!: string;

  @Column('date', { nullable: true })
  revisionDate!: string | null;

  @Column('text')
  state!: 'candidate' | 'accepted';
}

@Entity('sds_rejections')
export class SdsRejectionEntity {
  @PrimaryColumn('uuid')
  productId!: string;

  @PrimaryColumn('text')
  documentUrl!: string;

  @Column('uuid')
  orgId!: string;

  @Column('text')
  rejectedBy!: string;

  @CreateDateColumn({ type: 'timestamptz' })
  rejectedAt!: Date;
}
