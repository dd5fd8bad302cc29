export type HttpMethod = 'GET' | 'POST' | 'PATCH' | 'DELETE';

/** A multipart file part: a Blob, or the descriptor that React Native streams from disk. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export interface ApiUpload {
  /** Sent as the part named `file`, after `fields`. */
  file: UploadFile;
  fields?: Record<string, string>;
  /** Receives the fraction of the body sent so far, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type QueryParameters = Record<string, string | number | boolean | undefined>;

export interface ApiRequest {
  /** Defaults to GET. */
  method?: HttpMethod;
  path: string;
  query?: QueryParameters;
  headers?: Record<string, string>;
  body?: unknown;
  upload?: ApiUpload;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export type TransportResult =
  | { kind: 'response'; status: number; body: unknown }
  | { kind: 'unreachable' }
  | { kind: 'aborted' };

/** The HTTP transport. It resolves for every status code and for network failures. */
export interface ApiClient {
  /** The server's address, without a trailing slash. */
  baseUrl: string;
  sendRequest(request: ApiRequest): Promise<TransportResult>;
}
