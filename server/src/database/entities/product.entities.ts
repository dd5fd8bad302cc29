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

  /** Name, manufacturer, part number and size after `foldText`, for `LIKE`. */
  @Column('text')
  searchText!: string;

  /** The name after `foldText`, for sorting and prefix search. */
  @Column('text')
  foldedName!: string;

  @Column('text')
  foldedManufacturer!: string;

  /** The hash of `getProductIdentity`, unique within the organization. */
  @Column('text')
  identityHash!: string;

  /** The hash of `getProductArticleKey`. */
  @Column('text', { nullable: true })
  articleHash!: string | null;
}

/** A code that finds a product. A product can have several codes, and a code several products. */
@Entity('product_barcodes')
export class ProductBarcodeEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  orgId!: string;

  @Column('uuid')
  productId!: string;

  @Column('text')
  barcode!: string;

  /** The hash of `getProductKey(barcode)`. */
  @Column('text')
  keyHash!: string;
}
