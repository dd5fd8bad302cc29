import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/** The hash columns hold the keys that `catalog/catalog-keys.ts` defines. */
@Entity('catalog_entries')
export class CatalogEntryEntity {
  @PrimaryGeneratedColumn('identity', { type: 'bigint' })
  id!: string;

  @Column('uuid')
  orgId!: string;

  @Column('uuid')
  itemHash!: string;

  @Column('uuid', { nullable: true })
  barcodeHash!: string | null;

  @Column('uuid', { nullable: true })
  articleHash!: string | null;

  @Column('uuid')
  nameHash!: string;

  @Column('text', { nullable: true })
  barcodeKey!: string | null;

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
