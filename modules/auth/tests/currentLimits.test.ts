import { buildMe } from '@/tests/factories/me';

import { getCurrentEntitlement, getCurrentQuota } from '../logic/currentLimits';

const USED_QUOTA = { ...buildMe().quota, localDate: '2026-06-01', remainingLessonCount: 0 };
const PREMIUM = { tier: 'premium', expiresAt: '2026-06-01T12:00:00Z' } as const;
const FETCHED_AT = new Date('2026-06-01T10:00:00Z');
const FAST_CLOCK_TIME = new Date('2026-06-02T10:00:00Z');

it('keeps a used quota for the rest of its day', () => {
  expect(getCurrentQuota(USED_QUOTA, FETCHED_AT, '2026-06-01').remainingLessonCount).toBe(0);
});

it('restores the allowance on the next day', () => {
  expect(getCurrentQuota(USED_QUOTA, FETCHED_AT, '2026-06-02').remainingLessonCount).toBe(1);
});

it("keeps a fresh used quota when the phone's date is ahead of the server's", () => {
  expect(getCurrentQuota(USED_QUOTA, FAST_CLOCK_TIME, '2026-06-02').remainingLessonCount).toBe(0);
});

it('keeps premium before its expiry', () => {
  const now = new Date('2026-06-01T11:59:59Z');

  expect(getCurrentEntitlement(PREMIUM, FETCHED_AT, now).tier).toBe('premium');
});

it('ends premium at its expiry', () => {
  const now = new Date('2026-06-01T12:00:00Z');

  expect(getCurrentEntitlement(PREMIUM, FETCHED_AT, now).tier).toBe('free');
});

it("keeps fresh premium when the phone's clock is past its expiry", () => {
  expect(getCurrentEntitlement(PREMIUM, FAST_CLOCK_TIME, FAST_CLOCK_TIME).tier).toBe('premium');
});
