import type { EntitlementSummary, QuotaSummary } from '@/lib/api/schema';
import { formatLocalDate } from '@/lib/dates/localTime';

// `fetchedAt` is the phone's time when the server sent the value. Only a boundary that the phone's
// clock has crossed since then counts, so a clock that runs ahead cannot overrule a fresh value.

/** A quota that was cached on an earlier day has its full daily allowance again. */
export function getCurrentQuota(quota: QuotaSummary, fetchedAt: Date, today: string): QuotaSummary {
  if (quota.localDate >= today || formatLocalDate(fetchedAt) >= today) return quota;
  return {
    ...quota,
    remainingLessonCount: quota.dailyLessonLimit,
    remainingChatMessageCount: quota.dailyChatMessageLimit,
  };
}

/** A cached entitlement ends at `expiresAt`, also while the app is offline. */
export function getCurrentEntitlement(
  entitlement: EntitlementSummary,
  fetchedAt: Date,
  now: Date,
): EntitlementSummary {
  if (entitlement.expiresAt === null) return entitlement;
  const expiresAt = new Date(entitlement.expiresAt);
  const hasExpired = fetchedAt < expiresAt && expiresAt <= now;
  return hasExpired ? { ...entitlement, tier: 'free' } : entitlement;
}
