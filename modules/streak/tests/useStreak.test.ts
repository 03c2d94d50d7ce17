import { act } from '@testing-library/react-native';

import { setDeviceConnected } from '@/lib/network/connectivity';
import { defineSyncOperation } from '@/lib/sync/syncOperation';
import { enqueueWrite } from '@/lib/sync/syncQueue';
import { buildMe } from '@/tests/factories/me';
import { renderHookWithProviders } from '@/tests/utils/renderWithProviders';

import { useStreak } from '../data/useStreak';

const activity = defineSyncOperation<string>({
  type: 'test.activity',
  send: jest.fn(),
  onRejected: jest.fn(),
  getActivityTime: (time) => time,
});

function renderStreakOffline(lastActiveDate: string) {
  jest.useFakeTimers({ now: new Date('2026-06-02T23:59:00+02:00'), doNotFake: ['nextTick'] });
  setDeviceConnected(false);
  const streak = { current: 4, longest: 4, lastActiveDate, recentActiveDates: [lastActiveDate] };
  return renderHookWithProviders(useStreak, { me: buildMe({ streak }) }).result;
}

afterEach(() => jest.useRealTimers());

it("ticks today for an unsent activity and keeps the server's count", async () => {
  const streak = renderStreakOffline('2026-06-01');

  await act(() => enqueueWrite(activity, '2026-06-02T23:58:00+02:00'));

  expect(streak.current).toMatchObject({ current: 4, isActiveToday: true, isWaitingToSync: true });
});

it('does not wait for an unsent activity on a day that is already active', async () => {
  const streak = renderStreakOffline('2026-06-02');

  await act(() => enqueueWrite(activity, '2026-06-02T23:58:00+02:00'));

  expect(streak.current.isWaitingToSync).toBe(false);
});

it("removes today's tick after midnight", () => {
  const streak = renderStreakOffline('2026-06-02');
  expect(streak.current.isActiveToday).toBe(true);

  act(() => jest.advanceTimersByTime(2 * 60_000));

  expect(streak.current.isActiveToday).toBe(false);
});
