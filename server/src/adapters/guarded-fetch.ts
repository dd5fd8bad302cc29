import axios, { type AxiosResponse } from 'axios';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';

const MAX_REDIRECTS = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const DEFAULT_PORTS: Record<string, string> = { 'http:': '80', 'https:': '443' };

// The agent checks the resolved address at connection time, so DNS rebinding cannot pass it.
const publicHostAgent = new RequestFilteringHttpsAgent({ keepAlive: true });

export interface GuardedRequest {
  url: string;
  /** Sent only to the origin of `url`, because they may hold an API key. */
  headers?: Record<string, string>;
  /** Covers the whole exchange: every redirect and the body. */
  timeoutMs: number;
  /** Limit on the decompressed body. */
  maxBytes: number;
  /** The `host:port` pairs that may be private addresses or plain http. */
  trustedHosts: readonly string[];
}

export interface GuardedResponse {
  status: number;
  body: Buffer;
}

export type OutboundFailure =
  'refused' | 'unknown_host' | 'too_large' | 'too_many_redirects' | 'timed_out' | 'unreachable';

/** Names only the host, because a URL or an axios error may hold an API key. */
export class OutboundError extends Error {
  override readonly name = 'OutboundError';

  constructor(
    readonly reason: OutboundFailure,
    host: string,
  ) {
    super(`Request failed with reason=${reason}, host=${host}`);
  }
}

/** Sends a GET to an outside host. Resolves for any final status, or throws `OutboundError`. */
export async function fetchGuarded(request: GuardedRequest): Promise<GuardedResponse> {
  const signal = AbortSignal.timeout(request.timeoutMs);
  const firstUrl = parseUrl(request.url);
  let url = firstUrl;

  // Redirects are followed here and not by axios, so that each hop passes the same checks.
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount++) {
    const headers = url.origin === firstUrl.origin ? request.headers : undefined;
    const response = await sendRequest(url, { ...request, headers }, signal);
    const location: unknown = response.headers.location;
    if (!REDIRECT_STATUSES.includes(response.status) || typeof location !== 'string') {
      return { status: response.status, body: response.data };
    }
    url = parseUrl(location, url.href);
  }
  throw new OutboundError('too_many_redirects', firstUrl.host);
}

function parseUrl(url: string, baseUrl?: string): URL {
  if (!URL.canParse(url, baseUrl)) throw new OutboundError('refused', '(invalid URL)');
  return new URL(url, baseUrl);
}

function isTrustedUrl(url: URL, trustedHosts: readonly string[]): boolean {
  const defaultPort = DEFAULT_PORTS[url.protocol];
  if (!defaultPort) return false;
  return trustedHosts.includes(`${url.hostname}:${url.port || defaultPort}`);
}

async function sendRequest(
  url: URL,
  request: GuardedRequest,
  signal: AbortSignal,
): Promise<AxiosResponse<Buffer>> {
  const isTrusted = isTrustedUrl(url, request.trustedHosts);
  if (!isTrusted && url.protocol !== 'https:') throw new OutboundError('refused', url.host);
  try {
    return await axios.get<Buffer>(url.href, {
      adapter: 'http',
      headers: { 'User-Agent': 'Reagentry', ...request.headers },
      httpsAgent: isTrusted ? undefined : publicHostAgent,
      // A proxy from the environment would connect on our behalf and bypass the agent.
      proxy: false,
      maxRedirects: 0,
      maxContentLength: request.maxBytes,
      responseType: 'arraybuffer',
      validateStatus: null,
      signal,
    });
  } catch (error) {
    throw new OutboundError(signal.aborted ? 'timed_out' : classifyFailure(error), url.host);
  }
}

// Neither the agent's refusal nor axios's size limit has an error code of its own.
function classifyFailure(error: unknown): OutboundFailure {
  const { code, message } = error as NodeJS.ErrnoException;
  if (message.includes('is not allowed')) return 'refused';
  if (message.startsWith('maxContentLength')) return 'too_large';
  return code === 'ENOTFOUND' ? 'unknown_host' : 'unreachable';
}
