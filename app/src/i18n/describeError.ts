import { getErrorBody, hasErrorCode, isOfflineError } from '../services/apiResult';
import { i18n } from './index';

/** True if the API, or a lookup or SDS source behind it, could not be reached. */
export function isConnectionError(error: unknown): boolean {
  return isOfflineError(error) || hasErrorCode(error, 'source_unreachable');
}

/** Returns the user-facing message for the error of a query or mutation. */
export function describeError(error: unknown): string {
  if (isConnectionError(error)) return i18n.t('states.offlineTitle');
  return getErrorBody(error)?.message ?? i18n.t('states.unexpectedError');
}
