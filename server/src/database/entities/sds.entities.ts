import type { MatchedBy, SdsMatch, SheetFacts } from '@reagentry/domain';
import { Column, CreateDateColumn, Entity, PrimaryColumn, PrimaryGeneratedColumn } from 'typeorm';

/** An uploaded or downloaded PDF, stored once per organization. */
@Entity('sds_documents')
export class SdsDocumentEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  orgId!: string;

  /** SHA-256 (hex) of `content`. */
  @Column('text')
  contentHash!: string;

  @Column('jsonb')
  facts!: SheetFacts;

  @Column('bytea', { select: false })
  content!: Buffer;
}

/** Marks a document as uploaded to the organization's library. */
@Entity('sds_library_entries')
export class SdsLibraryEntryEntity {
  @PrimaryColumn('uuid')
  documentId!: string;

  @Column('uuid')
  orgId!: string;

  @Column('text')
  filename!: string;

  /** Filename, product name, manufacturer and part numbers, folded for substring search. */
  @Column('text')
  searchText!: string;

  @CreateDateColumn({ type: 'timestamptz' })
  addedAt!: Date;
}

/** A product's accepted sheet. It is a `candidate` again once the product's identity changes. */
@Entity('sds_matches')
export class SdsMatchEntity {
  @PrimaryColumn('uuid')
  productId!: string;

  @Column('uuid')
  orgId!: string;

  @Column('uuid')
  documentId!: string;

  @Column('text')
  documentUrl!: string;

  @Column('text')
  source!: string;

  @Column('date', { nullable: true })
  revisionDate!: string | null;

  @Column('text')
  matchedBy!: MatchedBy;

  @Column('text', { nullable: true })
  matchedValue!: string | null;

  @Column('text')
  state!: SdsMatch['state'];

  @Column('text', { nullable: true })
  acceptedBy!: string | null;

  @Column('timestamptz', { nullable: true })
  acceptedAt!: Date | null;
}

/** Holds the document's hashes and no reference to it, so that it outlives the document. */
@Entity('sds_rejections')
export class SdsRejectionEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  productId!: string;

  @Column('text')
  documentUrl!: string;

  @Column('uuid')
  orgId!: string;

  @Column('text', { nullable: true })
  contentHash!: string | null;

  @Column('text', { nullable: true })
  textFingerprint!: string | null;

  /** Further fingerprints that later reader versions computed for the same text. */
  @Column('text', { array: true })
  laterFingerprints!: string[];

  @Column('text')
  rejectedBy!: string;

  @CreateDateColumn({ type: 'timestamptz' })
  rejectedAt!: Date;
}
