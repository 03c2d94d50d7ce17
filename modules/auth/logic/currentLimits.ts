import type { EntitlementSummary, QuotaSummary } from '@/lib/api/schema';

/** A cached quota from an earlier day has its full daily allowance again. */
export function getCurrentQuota(quota: QuotaSummary, today: string): QuotaSummary {
  if (quota.localDate >= today) return quota;
  return {
    ...quota,
    remainingLessonCount: quota.dailyLessonLimit,
    remainingChatMessageCount: quota.dailyChatMessageLimit,
  };
}

/** A cached entitlement ends at `expiresAt`, also while the app is offline. */
export function getCurrentEntitlement(
  entitlement: EntitlementSummary,
  now: Date,
): EntitlementSummary {
  const hasExpired = entitlement.expiresAt !== null && new Date(entitlement.expiresAt) <= now;
  return hasExpired ? { ...entitlement, tier: 'free' } : entitlement;
}
