import { API_ERRORS, LIMITS, type ApiErrorCode, type Page, type User } from '@reagentry/domain';
import type { Tables } from './tables';

export interface RouteContext {
  tables: Tables;
  user: User;
  /** The values of the route's `:parameters`, in order. */
  ids: string[];
  query: Record<string, unknown>;
  body: unknown;
}

/** Returns the response body, or throws `HttpError`. */
export type RouteHandler = (context: RouteContext) => unknown;

/** Handlers by method and path, such as `POST /sessions/:id/complete`. */
export type Routes = Record<string, RouteHandler>;

export class HttpError extends Error {
  readonly status: number;
  readonly body: object;

  /** `fields` are added to the error body, and may replace its `message`. */
  constructor(code: ApiErrorCode, fields: object = {}) {
    super(code);
    this.status = API_ERRORS[code].status;
    this.body = { code, message: API_ERRORS[code].message, ...fields };
  }
}

export function requireAdmin(handler: RouteHandler): RouteHandler {
  return (context) => {
    if (context.user.role !== 'admin') throw new HttpError('forbidden');
    return handler(context);
  };
}

/** Returns the first of `routes` that matches `requestLine`, such as `GET /users`. */
export function matchRoute(
  routes: Routes,
  requestLine: string,
): { handler: RouteHandler; ids: string[] } | null {
  for (const [route, handler] of Object.entries(routes)) {
    const match = new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`).exec(requestLine);
    if (match) return { handler, ids: match.slice(1) };
  }
  return null;
}

export function toPage<Item>(items: Item[], query: Record<string, unknown>): Page<Item> {
  const start = Number(query.cursor ?? 0);
  const end = start + LIMITS.pageSize;
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}

/** Keeps the rows that equal `query` in each of `fields` that it sets. */
export function filterByQuery<Row>(
  rows: Row[],
  query: Record<string, unknown>,
  fields: (keyof Row & string)[],
): Row[] {
  return rows.filter((row) =>
    fields.every((field) => query[field] === undefined || query[field] === row[field]),
  );
}
