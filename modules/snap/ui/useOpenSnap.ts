import { router } from 'expo-router';

import { useMe } from '@/modules/auth/data/learner';
import { openPaywall } from '@/modules/billing/ui/openPaywall';

/** Returns a function that opens Snap & Learn, or the Paywall when today's lesson is used. */
export function useOpenSnap(): () => void {
  const isQuotaUsed = useMe().quota.remainingLessonCount === 0;
  return () => (isQuotaUsed ? openPaywall('lesson') : router.navigate('/snap'));
}
