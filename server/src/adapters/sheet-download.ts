import { LIMITS } from '@reagentry/domain';
import { fetchGuarded, OutboundError, type OutboundFailure } from './guarded-fetch';

const DOWNLOAD_TIMEOUT_MS = 15_000;
const TRANSIENT_FAILURES: OutboundFailure[] = ['timed_out', 'unreachable'];

/** Returns the file at `url`, or null if the link is dead. Throws if its host is unreachable. */
export async function downloadSheet(
  url: string,
  trustedHosts: readonly string[],
): Promise<Buffer | null> {
  try {
    const { status, body } = await fetchGuarded({
      url,
      headers: { Accept: 'application/pdf, */*;q=0.1' },
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
      maxBytes: LIMITS.sheetBytes,
      trustedHosts,
    });
    if (status === 429 || status >= 500) throw new OutboundError('unreachable', new URL(url).host);
    return status === 200 ? body : null;
  } catch (error) {
    if (error instanceof OutboundError && !TRANSIENT_FAILURES.includes(error.reason)) return null;
    throw error;
  }
}
