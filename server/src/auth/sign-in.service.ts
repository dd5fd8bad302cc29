import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import type { LoginInput, LoginResponse, User } from '@reagentry/domain';
import { Database } from '../database/database';
import {
  AuthAttemptEntity,
  AuthTokenEntity,
  CredentialEntity,
  OrganizationEntity,
  UserEntity,
} from '../database/entities';
import type { Actor } from '../database/scope';
import { ApiError } from '../http/api-error';
import { toUser } from '../users/user.mapper';
import { buildAttemptKey, recordAttempt } from './attempts';
import { hashToken, issueToken, lockAccount } from './tokens';

@Injectable()
export class SignInService {
  constructor(private readonly database: Database) {}

  async signIn({ email, password }: LoginInput, ipAddress: string): Promise<LoginResponse> {
    const attemptKey = buildAttemptKey('login', email, ipAddress);
    const user = await this.database.runTransaction({ loginEmail: email }, async (manager) => {
      if (!(await recordAttempt(manager, attemptKey))) throw new ApiError('too_many_attempts');
      return manager.findOneBy(UserEntity, { email });
    });
    const credential = user && (await this.findCredential(user));
    if (!credential) {
      // Takes as long as a real check, so that timing does not reveal which addresses exist.
      await hash(password);
      throw new ApiError('invalid_credentials');
    }
    const { orgId, userId, passwordHash } = credential;
    if (!(await verify(passwordHash, password))) throw new ApiError('invalid_credentials');

    return this.database.runTransaction({ orgId, userId, loginEmail: email }, async (manager) => {
      // A password reset since the check above must not be outlived by this token.
      await lockAccount(manager, userId);
      const isPasswordCurrent = await manager.existsBy(CredentialEntity, { userId, passwordHash });
      if (!isPasswordCurrent) throw new ApiError('invalid_credentials');
      await manager.delete(AuthAttemptEntity, attemptKey);
      const organization = await manager.findOneByOrFail(OrganizationEntity, { id: orgId });
      return {
        accessToken: await issueToken(manager, credential, 'access'),
        user: toUser(user),
        organizationName: organization.name,
      };
    });
  }

  async signOut(actor: Actor, accessToken: string): Promise<void> {
    await this.database.runTransaction(actor, (manager) =>
      manager.delete(AuthTokenEntity, { tokenHash: hashToken(accessToken) }),
    );
  }

  getCurrentUser(actor: Actor): Promise<User> {
    return this.database.runTransaction(actor, async (manager) =>
      toUser(await manager.findOneByOrFail(UserEntity, { id: actor.userId })),
    );
  }

  private findCredential({ id: userId, orgId }: UserEntity): Promise<CredentialEntity | null> {
    return this.database.runTransaction({ orgId, userId }, (manager) =>
      manager.findOneBy(CredentialEntity, { userId }),
    );
  }
}
