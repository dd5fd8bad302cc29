import { LIMITS } from '@reagentry/domain';
import { fetchGuarded, OutboundError, type OutboundFailure } from './guarded-fetch';

const DOWNLOAD_TIMEOUT_MS = 15_000;
const TRANSIENT_FAILURES: OutboundFailure[] = ['timed_out', 'unreachable'];

export class DownloadError extends Error {
  override readonly name = 'DownloadError';

  /** `isTransient` is true for an unreachable host, and false for a dead link. */
  constructor(
    message: string,
    readonly isTransient: boolean,
  ) {
    super(message);
  }
}

/** Returns the file at `url`, or throws `DownloadError`. */
export async function downloadSheet(url: string, trustedHosts: readonly string[]): Promise<Buffer> {
  const { status, body } = await fetchGuarded({
    url,
    headers: { Accept: 'application/pdf, */*;q=0.1' },
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
    maxBytes: LIMITS.sheetBytes,
    trustedHosts,
  }).catch((error: unknown) => {
    if (!(error instanceof OutboundError)) throw error;
    throw new DownloadError(error.message, TRANSIENT_FAILURES.includes(error.reason));
  });
  if (status === 200) return body;
  const message = `Link answered with status=${status}, host=${new URL(url).host}`;
  throw new DownloadError(message, status === 429 || status >= 500);
}
