import { randomUUID } from 'node:crypto';
import type { ApiClient, ApiRequest, TransportResult } from '@reagentry/app/src/services/apiClient';
import {
  forgotPasswordInputSchema,
  loginInputSchema,
  type LoginResponse,
  type User,
  type UserInput,
} from '@reagentry/domain';
import { ZodError } from 'zod';
import { insertUser, locationRoutes, userRoutes } from './adminRoutes';
import { containerRoutes } from './containerRoutes';
import { exportRoutes } from './exportRoutes';
import { productRoutes } from './productRoutes';
import { HttpError, matchRoute, type RouteHandler, type Routes } from './routing';
import { sdsRoutes } from './sdsRoutes';
import { sessionRoutes } from './sessionRoutes';
import { Tables } from './tables';

export { HttpError };

/** The password of every user. */
export const IN_MEMORY_PASSWORD = 'in-memory-password';

const ROUTES: Routes = {
  'GET /auth/me': ({ user }) => user,
  ...userRoutes,
  ...locationRoutes,
  ...productRoutes,
  ...sdsRoutes,
  ...containerRoutes,
  ...sessionRoutes,
  ...exportRoutes,
};

/** A fake of the server for one organization, with the same paths and status codes. */
export class InMemoryApi implements ApiClient {
  readonly baseUrl = 'https://api.reagentry.test';
  readonly tables = new Tables();
  /** Every request that reached the API, in order. */
  readonly requests: ApiRequest[] = [];
  isReachable = true;

  private readonly orgId = randomUUID();
  private readonly userIdsByToken = new Map<string, string>();
  private readonly stubbedRoutes: Routes = {};

  addUser(input: UserInput): User {
    return insertUser(this.tables, this.orgId, input);
  }

  issueCredentials(user: User): LoginResponse {
    const accessToken = randomUUID();
    this.userIdsByToken.set(accessToken, user.id);
    return { accessToken, user, organizationName: 'Test Laboratories' };
  }

  isTokenValid(accessToken: string): boolean {
    return this.userIdsByToken.has(accessToken);
  }

  revokeAllTokens(): void {
    this.userIdsByToken.clear();
  }

  /** Adds or replaces `route`, such as `GET /products/:id/sds`. `handler` may be async. */
  stubRoute(route: string, handler: RouteHandler): void {
    this.stubbedRoutes[route] = handler;
  }

  /** Runs `requestLine`, such as `POST /sessions`, as `user`. Throws `HttpError` on a refusal. */
  callAs(user: User, requestLine: string, body?: unknown, query = {}): unknown {
    const route = matchRoute(this.stubbedRoutes, requestLine) ?? matchRoute(ROUTES, requestLine);
    if (!route) throw new HttpError('not_found');
    return route.handler({ tables: this.tables, user, ids: route.ids, query, body });
  }

  async sendRequest(request: ApiRequest): Promise<TransportResult> {
    if (!this.isReachable) return { kind: 'unreachable' };
    this.requests.push(request);
    try {
      const json = JSON.stringify((await this.handleRequest(request)) ?? {});
      return { kind: 'response', status: 200, body: JSON.parse(json) };
    } catch (error) {
      const httpError = error instanceof ZodError ? new HttpError('invalid_input') : error;
      if (!(httpError instanceof HttpError)) throw error;
      return { kind: 'response', status: httpError.status, body: httpError.body };
    }
  }

  private handleRequest({ method = 'GET', path, query, headers, body }: ApiRequest): unknown {
    const requestLine = `${method} ${path}`;
    const accessToken = headers?.Authorization?.replace('Bearer ', '') ?? '';
    switch (requestLine) {
      case 'GET /health':
        return {};
      case 'POST /auth/login':
        return this.signIn(body);
      case 'POST /auth/forgot':
        forgotPasswordInputSchema.parse(body);
        return {};
      case 'POST /auth/logout':
        this.authenticate(accessToken);
        this.userIdsByToken.delete(accessToken);
        return {};
      default:
        return this.callAs(this.authenticate(accessToken), requestLine, body, query);
    }
  }

  private signIn(body: unknown): LoginResponse {
    const { email, password } = loginInputSchema.parse(body);
    const user = this.tables.users.find((candidate) => candidate.email === email);
    if (!user || password !== IN_MEMORY_PASSWORD) throw new HttpError('invalid_credentials');
    return this.issueCredentials(user);
  }

  private authenticate(accessToken: string): User {
    const user = this.tables.users.find(({ id }) => id === this.userIdsByToken.get(accessToken));
    if (!user) throw new HttpError('unauthorized');
    return user;
  }
}
