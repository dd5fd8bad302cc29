import { t } from 'i18next';
import { ApiError, type ApiFailure } from './apiResult';

/** Returns the user-facing text for a failed `requestApi` result. */
export function getFailureMessage(failure: ApiFailure): string {
  switch (failure.kind) {
    case 'rejected':
      return failure.error.message;
    case 'offline':
      return t('account:errors.offline');
    case 'invalid_response':
    case 'aborted':
      return t('account:errors.unexpected');
  }
}

/** Returns the user-facing text for the error of a query, a mutation or a `catch` clause. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? getFailureMessage(error.failure)
    : t('account:errors.unexpected');
}
