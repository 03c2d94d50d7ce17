import { Image } from 'expo-image';
import * as z from 'zod/mini';
import { create } from 'zustand';

import { callApi } from '@/lib/api/callApi';
import { updateConnection } from '@/lib/api/connection';
import { clearToasts, showToast } from '@/lib/feedback/toasts';
import { queryClient } from '@/lib/query/queryClient';
import { removeStoredQueries, startQueryPersistence } from '@/lib/query/queryPersistence';
import type { SessionStorage } from '@/lib/services/Services';
import {
  closeAccountStorage,
  listStoredNames,
  openAccountStorage,
  removeStoredValues,
} from '@/lib/storage/accountStorage';
import { startSyncQueue } from '@/lib/sync/syncQueue';

import { meQuery } from './me.queries';

const sessionSchema = z.object({ token: z.string(), userId: z.string() });

type Session = z.infer<typeof sessionSchema>;

export const useSession = create<{ status: 'restoring' | 'signedOut' | 'signedIn' }>(() => ({
  status: 'restoring',
}));

let credentialStorage: SessionStorage | undefined;
let stopFunctions: (() => void)[] = [];

/** Opens the stored session, if there is one. It makes no request, so it works offline. */
export async function restoreSession(storage: SessionStorage): Promise<void> {
  credentialStorage = storage;
  const serializedSession = await storage.read();
  if (serializedSession) await openAccount(sessionSchema.parse(JSON.parse(serializedSession)));
  useSession.setState({ status: serializedSession ? 'signedIn' : 'signedOut' });
}

/** Signs in with the response of a sign-in, sign-up or password reset. The route guards navigate. */
export async function startSession({ token, userId }: Session): Promise<void> {
  await credentialStorage?.write(JSON.stringify({ token, userId }));
  await openAccount({ token, userId });
  await queryClient.prefetchQuery(meQuery);
  clearToasts();
  useSession.setState({ status: 'signedIn' });
}

/** Erases the session at once, and revokes its token if the server is reachable. */
export async function signOut(): Promise<void> {
  const revocation = callApi((api) => api.DELETE('/auth/session'));
  await Promise.all([eraseSession(), revocation.catch(() => undefined)]);
}

/** Signs out and erases everything that the phone holds for the account, unsynced work included. */
export async function eraseSession(): Promise<void> {
  const removal = removeStoredValues(listStoredNames(''));
  await Promise.all([removal, closeAccount(), Image.clearDiskCache(), Image.clearMemoryCache()]);
}

/** Signs out after a 401. Unsynced writes and drafts stay stored for the same account. */
function expireSession(): void {
  void removeStoredQueries();
  void closeAccount();
  showToast({ message: 'Please sign in again. Your progress is safe.' });
}

async function openAccount({ token, userId }: Session): Promise<void> {
  await openAccountStorage(userId);
  updateConnection({ token, onUnauthorized: expireSession });
  stopFunctions = [startQueryPersistence(), startSyncQueue()];
}

async function closeAccount(): Promise<void> {
  useSession.setState({ status: 'signedOut' });
  stopFunctions.forEach((stop) => stop());
  stopFunctions = [];
  updateConnection({ token: null });
  closeAccountStorage();
  queryClient.clear();
  clearToasts();
  await credentialStorage?.clear();
}
