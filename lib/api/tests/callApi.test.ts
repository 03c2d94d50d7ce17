import { onlineManager } from '@tanstack/react-query';

import { setServerReachable } from '@/lib/network/connectivity';

import { callApi } from '../callApi';
import { updateConnection } from '../connection';
import { ApiError, NetworkError } from '../errors';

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

  await expect(getHealth()).rejects.toThrow('The session changed');
});
