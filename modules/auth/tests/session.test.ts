import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { callApi } from '@/lib/api/callApi';
import { updateConnection } from '@/lib/api/connection';
import { useToasts } from '@/lib/feedback/toasts';
import { queryClient } from '@/lib/query/queryClient';
import { flushSyncQueue, useSyncQueue } from '@/lib/sync/syncQueue';
import { buildMe } from '@/tests/factories/me';

import { meQuery } from '../data/me.queries';
import { updateProfile } from '../data/profile.sync';
import {
  deleteAccount,
  eraseSession,
  restoreSession,
  signOut,
  startSession,
  useSession,
} from '../data/session';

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

function restartApp() {
  useSession.getState().stopFunctions.forEach((stop) => stop());
  useSession.setState(useSession.getInitialState(), true);
  return restoreSession(storage);
}

beforeEach(async () => {
  jest.clearAllMocks();
  updateConnection({ apiUrl: 'http://localhost' });
  fetchSpy.mockImplementation(async () => Response.json(buildMe()));
  await restartApp();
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

it('restores a stored session without a request', async () => {
  storage.read.mockResolvedValueOnce(JSON.stringify(SESSION));
  fetchSpy.mockClear();

  await restartApp();

  expect(useSession.getState().status).toBe('signedIn');
  expect(fetchSpy).not.toHaveBeenCalled();
});

it('starts signed out when the credential storage cannot be read', async () => {
  storage.read.mockRejectedValueOnce(new Error('Could not decrypt the value'));

  await restartApp();

  expect(useSession.getState().status).toBe('signedOut');
});

it('starts signed out when the stored session is malformed', async () => {
  storage.read.mockResolvedValueOnce('{"token":');

  await restartApp();

  expect(useSession.getState().status).toBe('signedOut');
});

it('keeps the open session when the root component mounts again', async () => {
  await restoreSession(storage);

  expect(useSession.getState().status).toBe('signedIn');
});

it('signs in with a warning when the credential storage cannot be written', async () => {
  await eraseSession();
  storage.write.mockRejectedValueOnce(new Error('Could not encrypt the value'));

  await startSession(SESSION);

  expect(useSession.getState().status).toBe('signedIn');
  expect(useToasts.getState().toasts[0].message).toContain("couldn't remember your sign-in");
});

it('stays signed out when the new token is refused', async () => {
  await eraseSession();
  fetchSpy.mockResolvedValueOnce(Response.json({ code: 'expired', message: '' }, { status: 401 }));

  await startSession(SESSION);

  expect(useSession.getState().status).toBe('signedOut');
});

it('erases stored data when a 401 follows a deletion whose response was lost', async () => {
  await queueProfileChangeOffline();
  await expect(deleteAccount()).rejects.toThrow('No complete response');

  await receiveUnauthorizedResponse();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
