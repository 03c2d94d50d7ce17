import { onlineManager } from '@tanstack/react-query';

import { setServerReachable } from '@/lib/network/connectivity';

import { callApi, REQUEST_TIMEOUT_MS } from '../callApi';
import { updateConnection } from '../connection';
import { ApiError, NetworkError, SessionChangedError } from '../errors';

const fetchSpy = jest.spyOn(globalThis, 'fetch');
const onUnauthorized = jest.fn();

function getHealth() {
  return callApi((api) => api.GET('/health'));
}

beforeEach(() => {
  fetchSpy.mockReset();
  onUnauthorized.mockReset();
  setServerReachable(true);
  updateConnection({ apiUrl: 'http://localhost', token: 'first-token', onUnauthorized });
});

afterEach(() => jest.useRealTimers());

it('sends the bearer token', async () => {
  fetchSpy.mockResolvedValue(Response.json({ status: 'ok' }));

  await getHealth();

  expect(fetchSpy.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer first-token');
});

it("throws the API's status, code and message", async () => {
  fetchSpy.mockResolvedValue(Response.json({ code: 'limit', message: 'Wait.' }, { status: 429 }));

  await expect(getHealth()).rejects.toMatchObject({ status: 429, code: 'limit', message: 'Wait.' });
});

it("does not treat a proxy's error page as the API's answer", async () => {
  fetchSpy.mockResolvedValue(new Response('<h1>Not found</h1>', { status: 404 }));

  await expect(getHealth()).rejects.not.toBeInstanceOf(ApiError);
});

it('reports a 401 to the session', async () => {
  fetchSpy.mockResolvedValue(
    Response.json({ code: 'expired', message: 'Sign in.' }, { status: 401 }),
  );

  await expect(getHealth()).rejects.toBeInstanceOf(ApiError);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('goes offline when the server does not answer', async () => {
  fetchSpy.mockRejectedValue(new TypeError('Network request failed'));

  await expect(getHealth()).rejects.toBeInstanceOf(NetworkError);

  expect(onlineManager.isOnline()).toBe(false);
});

it('discards a response that arrives after the account changed', async () => {
  fetchSpy.mockImplementation(async () => {
    updateConnection({ token: 'second-token' });
    return Response.json({ status: 'ok' });
  });

  await expect(getHealth()).rejects.toBeInstanceOf(SessionChangedError);
});

it('reports a failure after the account changed as a session change', async () => {
  fetchSpy.mockImplementation(async () => {
    updateConnection({ token: 'second-token' });
    throw new TypeError('Network request failed');
  });

  await expect(getHealth()).rejects.toBeInstanceOf(SessionChangedError);
});

it.each(['{"status":', ''])('treats the truncated body "%s" as a network error', async (body) => {
  fetchSpy.mockResolvedValue(new Response(body));

  await expect(getHealth()).rejects.toBeInstanceOf(NetworkError);
});

it('times out when the body stalls after the headers', async () => {
  jest.useFakeTimers();
  fetchSpy.mockImplementation(async (_request, { signal }) => {
    const response = new Response();
    response.text = () =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    return response;
  });

  const assertion = expect(getHealth()).rejects.toBeInstanceOf(NetworkError);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  await assertion;
});

it('goes offline when a proxy answers for a server that is down', async () => {
  fetchSpy.mockResolvedValue(new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(getHealth()).rejects.toBeInstanceOf(NetworkError);

  expect(onlineManager.isOnline()).toBe(false);
});

it('stays online when the caller aborts the request', async () => {
  const controller = new AbortController();
  fetchSpy.mockImplementation(async () => {
    controller.abort();
    throw new Error('Aborted');
  });

  const request = callApi((api) => api.GET('/health', { signal: controller.signal }));

  await expect(request).rejects.toThrow('Aborted');
  expect(onlineManager.isOnline()).toBe(true);
});
