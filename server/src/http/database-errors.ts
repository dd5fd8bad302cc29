import type { ApiErrorCode } from '@reagentry/domain';
import pg from 'pg';
import {
  QueryFailedError,
  QueryRunnerAlreadyReleasedError,
  QueryRunnerProviderAlreadyReleasedError,
} from 'typeorm';
import { ApiError } from './api-error';

const ERROR_CODE_BY_CONSTRAINT: Record<string, ApiErrorCode> = {
  users_email_key: 'email_in_use',
  locations_sibling_name_key: 'location_name_in_use',
  containers_serial_key: 'duplicate_serial',
  products_identity_key: 'duplicate_product',
};

/** Keys are SQLSTATE codes or their two-character classes. */
const ERROR_CODE_BY_SQL_STATE: Record<string, ApiErrorCode> = {
  '08': 'unavailable', // connection_exception
  '22': 'invalid_input', // data_exception, such as a date out of range
  '40': 'unavailable', // transaction_rollback
  '53': 'unavailable', // insufficient_resources
  '57': 'unavailable', // operator_intervention
  '23503': 'not_found', // foreign_key_violation
  '42501': 'forbidden', // insufficient_privilege, raised by row-level security
  '54000': 'too_large', // program_limit_exceeded
};

const INVALID_CHARACTER_SQL_STATE = '22021';

// pg reports a lost or timed-out connection as a plain Error with no code.
const CONNECTION_FAILURE_MESSAGE = /^Connection terminated|not queryable$|trying to connect$/;

/** Returns the API error for a database failure, or null if `thrown` is not a known one. */
export function translateDatabaseError(thrown: unknown): ApiError | null {
  const error: unknown = thrown instanceof QueryFailedError ? thrown.driverError : thrown;
  if (!(error instanceof pg.DatabaseError)) {
    return isConnectionFailure(error) ? new ApiError('unavailable') : null;
  }
  const sqlState = error.code ?? '';
  if (sqlState === INVALID_CHARACTER_SQL_STATE) {
    return new ApiError('invalid_input', 'The text contains a character that cannot be saved.');
  }
  const code =
    ERROR_CODE_BY_SQL_STATE[sqlState] ??
    ERROR_CODE_BY_SQL_STATE[sqlState.slice(0, 2)] ??
    ERROR_CODE_BY_CONSTRAINT[error.constraint ?? ''];
  return code ? new ApiError(code) : null;
}

function isConnectionFailure(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code, syscall } = error as NodeJS.ErrnoException;
  return (
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError ||
    syscall === 'connect' ||
    ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'].includes(code ?? '') ||
    CONNECTION_FAILURE_MESSAGE.test(error.message)
  );
}
