import { z } from 'zod';
import { getAppDependencies } from '../config/appDependencies';
import type { ApiRequest } from './apiClient';
import { toApiResult, unwrapResult, type ApiResult } from './apiResult';
import { expireAccessToken, getCredentials } from './authState';
import { setOnline } from './connectivity';
import { CURRENT_USER_QUERY_KEY, queryClient } from './queryClient';

/** The schema for a response whose body the caller does not read. */
export const ignoredBodySchema = z.unknown();

function buildAuthHeaders(accessToken: string | undefined): Record<string, string> {
  return accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
}

/** Returns the bearer header of the signed-in user, or no headers when signed out. */
export function getAuthHeaders(): Record<string, string> {
  return buildAuthHeaders(getCredentials()?.accessToken);
}

/** Returns the absolute URL of `path`, for views that download from the API themselves. */
export function getApiUrl(path: string): string {
  return getAppDependencies().apiClient.baseUrl + path;
}

/**
 * Sends `request` with `accessToken`, by default that of the user who is signed in at the time of
 * the call, and never rejects. The result also updates the online state, and a 401 expires the
 * token that was sent.
 */
export async function requestApi<Data>(
  request: ApiRequest,
  schema: z.ZodType<Data>,
  accessToken: string | undefined = getCredentials()?.accessToken,
): Promise<ApiResult<Data>> {
  const transportResult = await getAppDependencies().apiClient.sendRequest({
    ...request,
    headers: { ...request.headers, ...buildAuthHeaders(accessToken) },
  });
  const result = toApiResult(transportResult, schema);

  if (result.kind !== 'aborted') setOnline(result.kind !== 'offline');
  if (accessToken && result.kind === 'rejected' && result.status === 401) {
    await expireAccessToken(accessToken);
  }
  if (result.kind === 'rejected' && result.error.code === 'forbidden') {
    // The user is no longer an admin. Refetching them removes the Admin screens.
    void queryClient.invalidateQueries({ queryKey: CURRENT_USER_QUERY_KEY });
  }
  return result;
}

/** `requestApi` for a `queryFn` or `mutationFn`: returns the data, or throws `ApiError`. */
export async function fetchApi<Data>(request: ApiRequest, schema: z.ZodType<Data>): Promise<Data> {
  return unwrapResult(await requestApi(request, schema));
}
