import { type Scan, scanSchema } from '@reagentry/domain';
import { formatValidationError } from '../../http/error.filter';

export interface ParsedScan {
  /** Exactly as it was sent, whereas `scan.id` is in lower case. */
  id: string;
  /** Absent if the scan is invalid for `reason`. */
  scan?: Scan;
  reason?: string;
}

// PostgreSQL rejects these values, and one of them would fail the statement for the whole batch.
const NUL_OR_LONE_SURROGATE = /[\0\p{Surrogate}]/u;
const YEAR_ZERO = '0000';

const storableScanSchema = scanSchema
  .refine(({ expiry }) => !expiry?.startsWith(YEAR_ZERO), 'expiry: not a valid date')
  .refine(
    ({ lot, product }) =>
      !NUL_OR_LONE_SURROGATE.test([lot, ...Object.values(product ?? {})].join()),
    'The text contains a character that cannot be saved.',
  );

/** Validates one scan of a batch. */
export function parseScan(input: { id: string }): ParsedScan {
  const result = storableScanSchema.safeParse(input);
  return result.success
    ? { id: input.id, scan: result.data }
    : { id: input.id, reason: formatValidationError(result.error) };
}
