import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { callApi } from '@/lib/api/callApi';
import { updateConnection } from '@/lib/api/connection';
import { queryClient } from '@/lib/query/queryClient';
import { flushSyncQueue, useSyncQueue } from '@/lib/sync/syncQueue';
import { buildMe } from '@/tests/factories/me';

import { meQuery } from '../data/me.queries';
import { updateProfile } from '../data/profile.sync';
import { eraseSession, restoreSession, signOut, startSession, useSession } from '../data/session';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const SESSION = { token: 'token', userId: buildMe().userId };
const fetchSpy = jest.spyOn(globalThis, 'fetch');
const storage = { read: jest.fn(), write: jest.fn(), clear: jest.fn() };

async function queueProfileChangeOffline() {
  fetchSpy.mockRejectedValue(new TypeError('Network request failed'));
  await updateProfile({ level: 'C1' });
  await flushSyncQueue();
}

async function receiveUnauthorizedResponse() {
  fetchSpy.mockResolvedValueOnce(Response.json({ code: 'expired', message: '' }, { status: 401 }));
  await expect(callApi((api) => api.GET('/me'))).rejects.toMatchObject({ status: 401 });
}

beforeEach(async () => {
  jest.clearAllMocks();
  updateConnection({ apiUrl: 'http://localhost' });
  fetchSpy.mockImplementation(async () => Response.json(buildMe()));
  await restoreSession(storage);
  await startSession(SESSION);
});

afterEach(eraseSession);

it('keeps the token in the credential storage only', async () => {
  const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(storage.write).toHaveBeenCalledWith(JSON.stringify(SESSION));
  expect(JSON.stringify(storedValues)).not.toContain('\\"token\\"');
});

it('signs out after a 401', async () => {
  await receiveUnauthorizedResponse();

  expect(useSession.getState().status).toBe('signedOut');
  expect(queryClient.getQueryData(meQuery.queryKey)).toBeUndefined();
});

it('keeps unsynced writes for the same account after a 401', async () => {
  await queueProfileChangeOffline();
  await receiveUnauthorizedResponse();

  await startSession({ ...SESSION, token: 'new-token' });

  expect(useSyncQueue.getState().entries).toMatchObject([{ payload: { level: 'C1' } }]);
});

it('erases stored data and cached images on sign-out, also offline', async () => {
  await queueProfileChangeOffline();

  await signOut();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it('revokes the token on sign-out', async () => {
  await signOut();

  const request = fetchSpy.mock.lastCall[0];
  expect([request.method, request.headers.get('Authorization')]).toEqual([
    'DELETE',
    'Bearer token',
  ]);
});
