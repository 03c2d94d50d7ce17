import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod/v3';

import { setServerReachable } from '@/lib/network/connectivity';

import { getAuthorizationHeaders, getConnection } from './connection';
import { ApiError, NetworkError, SessionChangedError } from './errors';
import type { paths } from './schema';

/** Longer than the server's 45 s model deadline plus a photo upload. */
export const REQUEST_TIMEOUT_MS = 60_000;

/** What a reverse proxy answers, with a body of its own, while the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

type SendRequest<Data> = (api: Client<paths>) => Promise<ApiResult<Data>>;

/**
 * Sends one request and returns the response body. Throws ApiError or NetworkError.
 *
 * @example const me = await callApi((api) => api.GET('/me'));
 */
export async function callApi<Data>(sendRequest: SendRequest<Data>): Promise<Data> {
  const { token } = getConnection();
  const { data, error, response } = await sendWithTimeout(sendRequest).finally(() => {
    // A late outcome must not reach the next account's cache, or be retried with its token.
    if (token !== getConnection().token) throw new SessionChangedError();
  });
  if (response.ok) return data as Data;

  const errorBody = errorBodySchema.safeParse(error);
  if (!errorBody.success) throw new Error(`Unexpected response with status ${response.status}`);
  if (response.status === 401 && token) getConnection().onUnauthorized();
  throw new ApiError(response.status, errorBody.data.code, errorBody.data.message);
}

/** The timeout covers the response body too. Records whether the server is reachable. */
async function sendWithTimeout<Data>(sendRequest: SendRequest<Data>): Promise<ApiResult<Data>> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  let sentRequest: Request | undefined;
  const api = createClient<paths>({
    baseUrl: getConnection().apiUrl,
    headers: getAuthorizationHeaders(),
    fetch(request) {
      sentRequest = request;
      return fetch(request, { signal: AbortSignal.any([request.signal, timeout.signal]) });
    },
  });

  try {
    const result = await sendRequest(api);
    assertServerAnswered(result);
    setServerReachable(true);
    return result;
  } catch (error) {
    if (!sentRequest || sentRequest.signal.aborted) throw error;
    setServerReachable(false);
    throw new NetworkError(`No complete response to a ${sentRequest.method} request`, {
      cause: error,
    });
  } finally {
    clearTimeout(timer);
  }
}

function assertServerAnswered({ data, error, response: { status } }: ApiResult<unknown>): void {
  // On Android, expo/fetch resolves a body that is cut off with the bytes received so far.
  if (status === 200 && data === undefined) throw new Error('The response body is empty');
  if (GATEWAY_STATUSES.includes(status) && !errorBodySchema.safeParse(error).success) {
    throw new Error(`A proxy answered with status ${status}`);
  }
}
