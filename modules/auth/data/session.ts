import { Image } from 'expo-image';
import { create } from 'zustand';

import { callApi } from '@/lib/api/callApi';
import { getConnection, updateConnection } from '@/lib/api/connection';
import { NetworkError } from '@/lib/api/errors';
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
import { readStoredSession, type Session, storeSession } from './storedSession';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Set by `restoreSession`. */
  credentialStorage?: SessionStorage;
  /** Stop the open account's query persistence and sync queue. */
  stopFunctions: (() => void)[];
}

export const useSession = create<SessionState>(() => ({ status: 'restoring', stopFunctions: [] }));

/** Opens the stored session, if there is one. It makes no request, so it works offline. */
export async function restoreSession(credentialStorage: SessionStorage): Promise<void> {
  // Android mounts the root component again, in the same process, when it recreates the activity.
  if (useSession.getState().credentialStorage) return;
  useSession.setState({ credentialStorage });
  try {
    const session = await readStoredSession(credentialStorage);
    if (session) await openAccount(session);
    useSession.setState({ status: session ? 'signedIn' : 'signedOut' });
  } catch {
    // The stored session stays, because the keychain can be unavailable for one launch only.
    closeAccount();
    showToast({ message: "Ojeada couldn't restore your sign-in. Please sign in again." });
  }
}

/** Signs in with the response of a sign-in, sign-up or password reset. The route guards navigate. */
export async function startSession(session: Session): Promise<void> {
  clearToasts();
  await storeSession(getCredentialStorage(), session);
  await openAccount(session);
  await queryClient.prefetchQuery(meQuery);
  // A 401 from `GET /me` has closed the account again.
  if (getConnection().token === session.token) useSession.setState({ status: 'signedIn' });
}

/** Erases the session at once, and revokes its token if the server is reachable. */
export async function signOut(): Promise<void> {
  const revocation = callApi((api) => api.DELETE('/auth/session'));
  await Promise.all([eraseSession(), revocation.catch(() => undefined)]);
}

/** Deletes the account on the server, then erases the session. */
export async function deleteAccount(): Promise<void> {
  try {
    await callApi((api) => api.DELETE('/me'));
  } catch (error) {
    // If only the response was lost, the next 401 is the confirmation.
    if (error instanceof NetworkError) updateConnection({ onUnauthorized: eraseSession });
    throw error;
  }
  await eraseSession();
}

/** Signs out and erases everything that the phone holds for the account, unsynced work included. */
export async function eraseSession(): Promise<void> {
  const removal = removeStoredValues(listStoredNames(''));
  closeAccount();
  await Promise.all([
    removal,
    getCredentialStorage().clear(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}

/** Signs out after a 401. Unsynced writes and drafts stay stored for the same account. */
function expireSession(): void {
  void removeStoredQueries();
  closeAccount();
  void getCredentialStorage().clear();
  showToast({ message: 'Please sign in again. Your progress is safe.' });
}

async function openAccount({ token, userId }: Session): Promise<void> {
  stopBackgroundWork();
  await openAccountStorage(userId);
  updateConnection({ token, onUnauthorized: expireSession });
  useSession.setState({ stopFunctions: [startQueryPersistence(), startSyncQueue()] });
}

function closeAccount(): void {
  useSession.setState({ status: 'signedOut' });
  stopBackgroundWork();
  updateConnection({ token: null });
  closeAccountStorage();
  queryClient.clear();
  clearToasts();
}

function stopBackgroundWork(): void {
  useSession.getState().stopFunctions.forEach((stop) => stop());
  useSession.setState({ stopFunctions: [] });
}

function getCredentialStorage(): SessionStorage {
  const { credentialStorage } = useSession.getState();
  if (!credentialStorage) throw new Error('restoreSession has not been called');
  return credentialStorage;
}
