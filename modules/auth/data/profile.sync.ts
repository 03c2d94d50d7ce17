import { callApi } from '@/lib/api/callApi';
import type { LearnerProfile } from '@/lib/api/schema';
import { showToast } from '@/lib/feedback/toasts';
import { defineSyncOperation } from '@/lib/sync/syncOperation';
import { enqueueWrite } from '@/lib/sync/syncQueue';

import { setMe } from './me.queries';

export const profileUpdate = defineSyncOperation<Partial<LearnerProfile>>({
  type: 'profile.update',
  async send(changes) {
    // Merging into the server's profile keeps the changes made on another phone.
    const { profile } = await callApi((api) => api.GET('/me'));
    if (!profile) return;
    const body = { ...profile, ...changes };
    await setMe(await callApi((api) => api.PUT('/me/profile', { body })));
  },
  onRejected(_changes, error) {
    showToast({ message: `A setting wasn't saved. ${error.message}`, isPersistent: true });
  },
});

/** Applies `changes` at once, and sends them when the server is reachable. */
export function updateProfile(changes: Partial<LearnerProfile>): Promise<void> {
  return enqueueWrite(profileUpdate, changes);
}
