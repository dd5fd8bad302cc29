import { Injectable } from '@nestjs/common';
import { hash } from '@node-rs/argon2';
import type { ResetPasswordInput } from '@reagentry/domain';
import { MoreThan, Not } from 'typeorm';
import { Database } from '../database/database';
import {
  AuthAttemptEntity,
  AuthTokenEntity,
  CredentialEntity,
  UserEntity,
} from '../database/entities';
import { ApiError } from '../http/api-error';
import { AccountMailService } from './account-mail.service';
import { buildAttemptKey, recordAttempt } from './attempts';
import { hashToken, lockAccount } from './tokens';

@Injectable()
export class PasswordService {
  constructor(
    private readonly database: Database,
    private readonly accountMail: AccountMailService,
  ) {}

  /** Resolves alike whether the address is known, unknown or over its limit. */
  async requestReset(email: string, ipAddress: string): Promise<void> {
    await this.database.runTransaction({ loginEmail: email }, async (manager) => {
      if (!(await recordAttempt(manager, buildAttemptKey('forgot', email, ipAddress)))) return;
      const user = await manager.findOneBy(UserEntity, { email });
      if (user) await this.accountMail.enqueueMail(manager, user, 'password_reset');
    });
  }

  /** Returns the unexpired invitation or reset token, or null. */
  findLinkToken(token: string): Promise<AuthTokenEntity | null> {
    const tokenHash = hashToken(token);
    return this.database.runTransaction({ tokenHash }, (manager) =>
      manager.findOneBy(AuthTokenEntity, {
        tokenHash,
        purpose: Not('access'),
        expiresAt: MoreThan(new Date()),
      }),
    );
  }

  /** Sets the password, revokes the user's other links and sign-ins, and lifts any lockout. */
  async setPassword({ token, password }: ResetPasswordInput): Promise<void> {
    const linkToken = await this.findLinkToken(token);
    if (!linkToken) throw new ApiError('invalid_link');
    const { orgId, userId, tokenHash } = linkToken;
    const passwordHash = await hash(password);

    const { email } = await this.database.runTransaction({ orgId, userId }, async (manager) => {
      await lockAccount(manager, userId);
      const { affected } = await manager.delete(AuthTokenEntity, { tokenHash });
      if (affected === 0) throw new ApiError('invalid_link');
      await manager.upsert(CredentialEntity, { orgId, userId, passwordHash }, ['userId']);
      await manager.delete(AuthTokenEntity, { userId });
      return manager.findOneByOrFail(UserEntity, { id: userId });
    });
    if (email === null) return;
    await this.database.runTransaction({ loginEmail: email }, (manager) =>
      manager.delete(AuthAttemptEntity, { email }),
    );
  }
}
