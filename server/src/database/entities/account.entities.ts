import type { Role } from '@reagentry/domain';
import { Column, CreateDateColumn, Entity, PrimaryColumn, PrimaryGeneratedColumn } from 'typeorm';

export type TokenPurpose = 'access' | 'invitation' | 'password_reset';
export type AuthAction = 'login' | 'forgot';

@Entity('organizations')
export class OrganizationEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  name!: string;

  @CreateDateColumn({ type: 'timestamptz' })
  createdAt!: Date;
}

/** A deleted user keeps its row, inactive, with no email and the name "Removed user". */
@Entity('users')
export class UserEntity {
  @PrimaryColumn('text')
  id!: string;

  @Column('uuid')
  orgId!: string;

  @Column('text')
  name!: string;

  @Column('text', { nullable: true })
  email!: string | null;

  @Column('text')
  role!: Role;

  @Column('boolean')
  active!: boolean;

  @CreateDateColumn({ type: 'timestamptz' })
  createdAt!: Date;
}

/** Separate from `users`, whose rows every member of the organization can read. */
@Entity('credentials')
export class CredentialEntity {
  @PrimaryColumn('text')
  userId!: string;

  @Column('uuid')
  orgId!: string;

  @Column('text')
  passwordHash!: string;
}

@Entity('auth_tokens')
export class AuthTokenEntity {
  @PrimaryColumn('text')
  tokenHash!: string;

  @Column('uuid')
  orgId!: string;

  @Column('text')
  userId!: string;

  @Column('text')
  purpose!: TokenPurpose;

  @Column('timestamptz')
  expiresAt!: Date;
}

@Entity('auth_attempts')
export class AuthAttemptEntity {
  @PrimaryColumn('text')
  email!: string;

  @PrimaryColumn('text')
  ipAddress!: string;

  @PrimaryColumn('text')
  action!: AuthAction;

  @Column('integer')
  attemptCount!: number;

  @Column('timestamptz')
  expiresAt!: Date;
}
