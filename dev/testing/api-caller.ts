import type { LoginInput, LoginResponse, User } from '@reagentry/domain';

export interface ApiReply<Body> {
  status: number;
  /** Parsed JSON, or a Buffer for any other content type. */
  body: Body;
  headers: Headers;
}

/**
 * Calls the HTTP API from seeds, tests and benchmarks. `request` returns any status; the other
 * methods return the body and throw unless the call succeeded.
 */
export class ApiCaller {
  constructor(
    readonly baseUrl: string,
    readonly accessToken?: string,
  ) {}

  /** `body` is sent as JSON unless it is a FormData. */
  async request<Body = unknown>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<ApiReply<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body instanceof FormData ? body : JSON.stringify(body),
    });
    const responseBody = response.headers.get('content-type')?.includes('json')
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return { status: response.status, body: responseBody as Body, headers: response.headers };
  }

  get<Body = unknown>(path: string): Promise<Body> {
    return this.requestBody('GET', path);
  }

  post<Body = unknown>(path: string, body?: unknown): Promise<Body> {
    return this.requestBody('POST', path, body);
  }

  patch<Body = unknown>(path: string, body: unknown): Promise<Body> {
    return this.requestBody('PATCH', path, body);
  }

  delete<Body = unknown>(path: string): Promise<Body> {
    return this.requestBody('DELETE', path);
  }

  private async requestBody<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const reply = await this.request<Body>(method, path, body);
    if (reply.status >= 300) {
      throw new Error(`${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
    }
    return reply.body;
  }
}

export class SignedInCaller extends ApiCaller {
  readonly user: User;

  constructor(baseUrl: string, login: LoginResponse) {
    super(baseUrl, login.accessToken);
    this.user = login.user;
  }
}

export async function signIn(baseUrl: string, input: LoginInput): Promise<SignedInCaller> {
  return new SignedInCaller(baseUrl, await new ApiCaller(baseUrl).post('/auth/login', input));
}

/** Builds the multipart body of an upload. */
export function buildUploadForm(
  filename: string,
  content: Uint8Array | string,
  fields: Record<string, string> = {},
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', new Blob([content]), filename);
  return form;
}
