import type { Approval } from '@reagentry/domain';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('products')
export class ProductEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  orgId!: string;

  @Column('text', { nullable: true })
  barcode!: string | null;

  @Column('text')
  name!: string;

  @Column('text')
  size!: string;

  @Column('text')
  manufacturer!: string;

  @Column('text', { nullable: true })
  partNumber!: string | null;

  @Column('text')
  approval!: Approval;

  @Column('text', { nullable: true })
  rejectReason!: string | null;

  @Column('text')
  createdBy!: string;

  /** Name, manufacturer and part number in lower case, for `LIKE`. */
  @Column('text')
  searchText!: string;
}
