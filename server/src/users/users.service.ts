import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  type ManagedUser,
  type Page,
  type PageQuery,
  REMOVED_USER_NAME,
  type UserInput,
  type UserUpdate,
} from '@reagentry/domain';
import { type EntityManager, In, Not } from 'typeorm';
import { z } from 'zod';
import { AccountMailService } from '../auth/account-mail.service';
import { lockAccount } from '../auth/tokens';
import { Database } from '../database/database';
import { AuthTokenEntity, CredentialEntity, UserEntity } from '../database/entities';
import { acquireTransactionLock } from '../database/locks';
import type { Actor } from '../database/scope';
import { ApiError, requireFound } from '../http/api-error';
import { buildPage, decodeCursor, PAGE_FETCH_LIMIT } from '../http/paging';
import { toUser } from './user.mapper';

const cursorSchema = z.object({ name: z.string(), id: z.string() });

@Injectable()
export class UsersService {
  constructor(
    private readonly database: Database,
    private readonly accountMail: AccountMailService,
  ) {}

  listUsers(actor: Actor, query: PageQuery): Promise<Page<ManagedUser>> {
    const after = decodeCursor(query.cursor, cursorSchema);
    return this.database.runTransaction(actor, async (manager) => {
      const builder = manager
        .createQueryBuilder(UserEntity, 'account')
        .where({ orgId: actor.orgId, active: true })
        .orderBy('lower(account.name)')
        .addOrderBy('account.id')
        .limit(PAGE_FETCH_LIMIT);
      if (after) builder.andWhere('(lower(account.name), account.id) > (lower(:name), :id)', after);
      const users = await builder.getMany();
      const credentials = await manager.find(CredentialEntity, {
        select: { userId: true },
        where: { userId: In(users.map((user) => user.id)) },
      });
      const idsWithPassword = new Set(credentials.map((credential) => credential.userId));
      return buildPage(
        users,
        (user) => ({ ...toUser(user), hasPassword: idsWithPassword.has(user.id) }),
        ({ name, id }) => ({ name, id }),
      );
    });
  }

  getUser(actor: Actor, id: string): Promise<ManagedUser> {
    return this.database.runTransaction(actor, async (manager) =>
      toManagedUser(manager, requireFound(await manager.findOneBy(UserEntity, { id }), 'User')),
    );
  }

  createUser(actor: Actor, input: UserInput): Promise<ManagedUser> {
    return this.database.runTransaction(actor, async (manager) => {
      const user = manager.create(UserEntity, {
        ...input,
        id: randomUUID(),
        orgId: actor.orgId,
        active: true,
      });
      await manager.insert(UserEntity, user);
      await this.accountMail.enqueueMail(manager, user, 'invitation');
      return toManagedUser(manager, user);
    });
  }

  updateUser(actor: Actor, id: string, update: UserUpdate): Promise<ManagedUser> {
    return this.database.runTransaction(actor, async (manager) => {
      await lockAdminRoles(manager, actor);
      const user = await requireActiveUser(manager, id);
      if (update.role === 'member') await requireOtherAdmin(manager, user);
      const isEmailChanged = update.email !== undefined && update.email !== user.email;
      await manager.save(manager.merge(UserEntity, user, update));

      const managedUser = await toManagedUser(manager, user);
      if (isEmailChanged) {
        // Links sent to the previous address, which may be a stranger's, must stop working.
        await manager.delete(AuthTokenEntity, { userId: id, purpose: Not('access') });
        if (!managedUser.hasPassword)
          await this.accountMail.enqueueMail(manager, user, 'invitation');
      }
      return managedUser;
    });
  }

  async deleteUser(actor: Actor, id: string): Promise<void> {
    await this.database.runTransaction(actor, async (manager) => {
      await lockAdminRoles(manager, actor);
      await requireOtherAdmin(manager, await requireActiveUser(manager, id));
      if (id === actor.userId) throw new ApiError('cannot_delete_self');
      await lockAccount(manager, id);
      await manager.update(
        UserEntity,
        { id },
        { name: REMOVED_USER_NAME, email: null, active: false },
      );
      await manager.delete(CredentialEntity, { userId: id });
      await manager.delete(AuthTokenEntity, { userId: id });
    });
  }

  async resendInvitation(actor: Actor, id: string): Promise<void> {
    await this.database.runTransaction(actor, async (manager) =>
      this.accountMail.enqueueMail(manager, await requireActiveUser(manager, id), 'invitation'),
    );
  }
}

async function requireActiveUser(manager: EntityManager, id: string): Promise<UserEntity> {
  return requireFound(await manager.findOneBy(UserEntity, { id, active: true }), 'User');
}

async function toManagedUser(manager: EntityManager, user: UserEntity): Promise<ManagedUser> {
  const hasPassword = await manager.existsBy(CredentialEntity, { userId: user.id });
  return { ...toUser(user), hasPassword };
}

/** Serializes demotions and deletions, so that two admins cannot remove each other. */
async function lockAdminRoles(manager: EntityManager, { orgId }: Actor): Promise<void> {
  await acquireTransactionLock(manager, `admins:${orgId}`);
}

async function requireOtherAdmin(manager: EntityManager, { id, orgId }: UserEntity): Promise<void> {
  const where = { orgId, id: Not(id), role: 'admin', active: true } as const;
  if (!(await manager.existsBy(UserEntity, where))) throw new ApiError('last_admin');
}
