import { callApi } from '@/lib/api/callApi';
import { playOutcomeHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toasts';
import { setMe } from '@/modules/auth/data/me.queries';

/** Has the server verify `receipt`, and unlocks premium with its answer. */
export async function redeemReceipt(receipt: string): Promise<void> {
  await setMe(await callApi((api) => api.POST('/me/entitlement', { body: { receipt } })));
  playOutcomeHaptic('correct');
  showToast({ message: 'Premium is on. Everything is unlocked.' });
}
