import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('catalog_entries')
export class CatalogEntryEntity {
  @PrimaryGeneratedColumn('identity', { type: 'bigint' })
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

  @Column('text', { nullable: true })
  sdsUrl!: string | null;
}
