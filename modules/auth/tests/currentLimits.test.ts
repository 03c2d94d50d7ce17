import { buildMe } from '@/tests/factories/me';

import { getCurrentEntitlement, getCurrentQuota } from '../logic/currentLimits';

const USED_QUOTA = { ...buildMe().quota, localDate: '2026-06-01', remainingLessonCount: 0 };
const PREMIUM = { tier: 'premium', expiresAt: '2026-06-01T12:00:00Z' } as const;

it('keeps a used quota for the rest of its day', () => {
  expect(getCurrentQuota(USED_QUOTA, '2026-06-01').remainingLessonCount).toBe(0);
});

it('restores the allowance on the next day', () => {
  expect(getCurrentQuota(USED_QUOTA, '2026-06-02').remainingLessonCount).toBe(1);
});

it('keeps premium before its expiry', () => {
  expect(getCurrentEntitlement(PREMIUM, new Date('2026-06-01T11:59:59Z')).tier).toBe('premium');
});

it('ends premium at its expiry', () => {
  expect(getCurrentEntitlement(PREMIUM, new Date('2026-06-01T12:00:00Z')).tier).toBe('free');
});
