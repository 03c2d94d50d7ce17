import createClient, { type Client } from 'openapi-fetch';
import * as z from 'zod/mini';

import { setServerReachable } from '@/lib/network/connectivity';

import { getAuthorizationHeaders, getConnection } from './connection';
import { ApiError, NetworkError } from './errors';
import type { paths } from './schema';

/** Longer than the server's 45 s model deadline plus a photo upload. */
const REQUEST_TIMEOUT_MS = 60_000;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/**
 * Sends one request and returns the response body. Throws ApiError or NetworkError.
 *
 * @example const me = await callApi((api) => api.GET('/me'));
 */
export async function callApi<Data>(
  sendRequest: (api: Client<paths>) => Promise<ApiResult<Data>>,
): Promise<Data> {
  const { apiUrl, token } = getConnection();
  const api = createClient<paths>({
    baseUrl: apiUrl,
    headers: getAuthorizationHeaders(),
    fetch: fetchWithTimeout,
  });
  const { data, error, response } = await sendRequest(api);

  // A late response must not reach the cache of the next account.
  if (token !== getConnection().token) throw new Error('The session changed during the request');
  if (response.ok) return data as Data;

  const errorBody = errorBodySchema.safeParse(error);
  if (!errorBody.success) throw new Error(`Unexpected response with status ${response.status}`);
  if (response.status === 401 && token) getConnection().onUnauthorized();
  throw new ApiError(response.status, errorBody.data.code, errorBody.data.message);
}

async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', () => controller.abort());
  try {
    const response = await fetch(request, { signal: controller.signal });
    setServerReachable(true);
    return response;
  } catch (error) {
    if (request.signal.aborted) throw error;
    setServerReachable(false);
    throw new NetworkError(`No response to a ${request.method} request`, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}
