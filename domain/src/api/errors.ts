import { z } from 'zod';
import { ACCOUNT_ERRORS } from './accounts';
import { CONTAINER_ERRORS } from './containers';
import { EXPORT_ERRORS } from './exports';
import { LOCATION_ERRORS } from './locations';
import { PRODUCT_ERRORS } from './products';
import { SDS_ERRORS } from './sds';

/** Every error code of the API, with its HTTP status and default message. */
export const API_ERRORS = {
  invalid_input: { status: 400, message: 'The request is not valid.' },
  unauthorized: { status: 401, message: 'Your sign-in has expired. Sign in again.' },
  forbidden: { status: 403, message: 'Only an admin can do this.' },
  not_found: { status: 404, message: 'Not found.' },
  too_large: { status: 413, message: 'The request is too large.' },
  internal: { status: 500, message: 'Something went wrong on the server.' },
  unavailable: { status: 503, message: 'The server is unavailable. Try again shortly.' },
  source_unreachable: { status: 503, message: 'Needs connection' },
  ...ACCOUNT_ERRORS,
  ...LOCATION_ERRORS,
  ...PRODUCT_ERRORS,
  ...SDS_ERRORS,
  ...CONTAINER_ERRORS,
  ...EXPORT_ERRORS,
} as const;

export type ApiErrorCode = keyof typeof API_ERRORS;

/** Some errors carry further fields, such as `containerId` on `duplicate_serial`. */
export const errorBodySchema = z.looseObject({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;
