import { errorBodySchema, type ApiErrorCode, type ErrorBody } from '@reagentry/domain';
import type { z } from 'zod';
import type { TransportResult } from './apiClient';

export type ApiFailure =
  | { kind: 'rejected'; status: number; error: ErrorBody }
  | { kind: 'offline' }
  | { kind: 'invalid_response'; status: number }
  | { kind: 'aborted' };

export type ApiResult<Data> = { kind: 'success'; data: Data } | ApiFailure;

/** An `ApiFailure` as an exception, which is how TanStack Query expects failures. */
export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(`API request failed: ${failure.kind === 'rejected' ? failure.error.code : failure.kind}`);
    this.name = 'ApiError';
    this.failure = failure;
  }
}

const GATEWAY_STATUSES = [502, 503, 504];

/** Classifies a transport result, and validates a 2xx body against `schema`. */
export function toApiResult<Data>(
  result: TransportResult,
  schema: z.ZodType<Data>,
): ApiResult<Data> {
  if (result.kind === 'aborted') return result;
  if (result.kind === 'unreachable') return { kind: 'offline' };

  const { status, body } = result;
  if (status >= 200 && status < 300) {
    const parsed = schema.safeParse(body);
    return parsed.success
      ? { kind: 'success', data: parsed.data }
      : { kind: 'invalid_response', status };
  }

  const error = errorBodySchema.safeParse(body).data;
  // `source_unreachable` is a 503 from a healthy server whose lookup or SDS source failed.
  if (GATEWAY_STATUSES.includes(status) && error?.code !== 'source_unreachable') {
    return { kind: 'offline' };
  }
  return error ? { kind: 'rejected', status, error } : { kind: 'invalid_response', status };
}

/** Returns the data of a successful result, or throws `ApiError`. */
export function unwrapResult<Data>(result: ApiResult<Data>): Data {
  if (result.kind !== 'success') throw new ApiError(result);
  return result.data;
}

/** Returns the server's error body if `error` is an `ApiError` that carries one. */
export function getErrorBody(error: unknown): ErrorBody | null {
  return error instanceof ApiError && error.failure.kind === 'rejected'
    ? error.failure.error
    : null;
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return getErrorBody(error)?.code === code;
}

export function isOfflineError(error: unknown): boolean {
  return error instanceof ApiError && error.failure.kind === 'offline';
}
