import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import DataLoader from 'dataloader';
import type { FastifyRequest } from 'fastify';
import { Database } from '../database/database';
import type { Actor } from '../database/scope';
import { ApiError } from '../http/api-error';
import { ACCESS_LEVEL_KEY, type AccessLevel } from '../http/decorators';
import { hashToken, readBearerToken } from './tokens';

/** Guards every route. Nothing is cached, so a revocation or role change applies at once. */
@Injectable()
export class AuthGuard implements CanActivate {
  /** The requests of one event loop iteration share a query. */
  private readonly actorLoader = new DataLoader<string, Actor | null>(
    (tokenHashes) => this.database.findActors(tokenHashes),
    { cache: false, batchScheduleFn: setImmediate },
  );

  constructor(
    private readonly reflector: Reflector,
    private readonly database: Database,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const accessLevel = this.reflector.getAllAndOverride<AccessLevel | undefined>(
      ACCESS_LEVEL_KEY,
      [context.getHandler(), context.getClass()],
    );
    if (accessLevel === 'public') return true;

    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const token = readBearerToken(request.headers.authorization);
    const actor = token === null ? null : await this.actorLoader.load(hashToken(token));
    if (actor === null) throw new ApiError('unauthorized');
    request.actor = actor;
    if (accessLevel === 'admin' && actor.role !== 'admin') throw new ApiError('forbidden');
    return true;
  }
}
