import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import type { ApiClient, ApiRequest } from '../services/apiClient';

const DEFAULT_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 300_000;

function toAxiosConfig(request: ApiRequest): AxiosRequestConfig {
  const { method, path, query, headers, body, upload, timeoutMs, signal } = request;
  const config = { method, url: path, params: query, headers, signal };
  if (!upload) {
    // Without a body, axios would label a POST as form data.
    const data = method === 'POST' ? (body ?? {}) : body;
    return { ...config, data, timeout: timeoutMs ?? DEFAULT_TIMEOUT_MS };
  }

  const formData = new FormData();
  for (const [name, value] of Object.entries(upload.fields ?? {})) formData.append(name, value);
  // React Native's FormData also accepts a file descriptor, which the DOM type omits.
  formData.append('file', upload.file as Blob);
  return {
    ...config,
    headers: { ...headers, 'Content-Type': 'multipart/form-data' },
    data: formData,
    timeout: timeoutMs ?? UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => upload.onProgress?.(event.progress ?? 0),
  };
}

export function createAxiosApiClient(serverUrl: string): ApiClient {
  const baseUrl = serverUrl.replace(/\/+$/, '');
  const httpClient = create({ baseURL: baseUrl, allowAbsoluteUrls: false, validateStatus: null });

  return {
    baseUrl,
    async sendRequest(request) {
      try {
        const response = await httpClient.request<unknown>(toAxiosConfig(request));
        return { kind: 'response', status: response.status, body: response.data };
      } catch (error) {
        if (isCancel(error)) return { kind: 'aborted' };
        if (isAxiosError(error)) return { kind: 'unreachable' };
        throw error;
      }
    },
  };
}
