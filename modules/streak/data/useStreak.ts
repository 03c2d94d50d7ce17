import { useToday } from '@/lib/dates/useToday';
import { usePendingActivityTimes } from '@/lib/sync/pendingWrites';
import { useMe } from '@/modules/auth/data/learner';

export interface Streak {
  /** The server's count. It leaves out the days that are waiting to sync. */
  current: number;
  longest: number;
  /** Recent local dates with an activity, synced or not. */
  activeDates: Set<string>;
  isActiveToday: boolean;
  isWaitingToSync: boolean;
}

export function useStreak(): Streak {
  const { current, longest, recentActiveDates } = useMe().streak;
  const today = useToday();
  const pendingDates = usePendingActivityTimes().map((time) => time.slice(0, today.length));
  const activeDates = new Set([...recentActiveDates, ...pendingDates]);
  return {
    current,
    longest,
    activeDates,
    isActiveToday: activeDates.has(today),
    isWaitingToSync: activeDates.size > recentActiveDates.length,
  };
}
