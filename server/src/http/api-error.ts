import { API_ERRORS, type ApiErrorCode, type ErrorBody } from '@reagentry/domain';

/** A refusal that reaches the client as `{code, message, ...details}`. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string = API_ERRORS[code].message,
    private readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }

  get status(): number {
    return API_ERRORS[this.code].status;
  }

  toBody(): ErrorBody {
    return { ...this.details, code: this.code, message: this.message };
  }
}

/** Returns `record`, or throws 404 with a message such as "Location not found." */
export function requireFound<Found>(record: Found | null | undefined, label: string): Found {
  if (record === null || record === undefined) {
    throw new ApiError('not_found', `${label} not found.`);
  }
  return record;
}
