import { useQuery } from '@tanstack/react-query';
import { createContext, use, useMemo } from 'react';

import type { LearnerProfile, Me } from '@/lib/api/schema';
import { useToday } from '@/lib/dates/useToday';
import { usePendingPayloads } from '@/lib/sync/pendingWrites';

import { getCurrentEntitlement, getCurrentQuota } from '../logic/currentLimits';
import { meQuery } from './me.queries';
import { profileUpdate } from './profile.sync';
import { useSession } from './session';

/** `Me` after onboarding. */
export type Learner = Me & { profile: LearnerProfile };

export const LearnerContext = createContext<Learner | null>(null);

/** The value for `LearnerContext`: cached `Me` with unsent profile changes and today's limits. */
export function useLoadedLearner(): Learner | null {
  const isSignedIn = useSession(({ status }) => status === 'signedIn');
  const { data: me, dataUpdatedAt } = useQuery({ ...meQuery, enabled: isSignedIn });
  const pendingChanges = usePendingPayloads(profileUpdate);
  const today = useToday();

  return useMemo(() => {
    if (!isSignedIn || !me?.profile) return null;
    const fetchedAt = new Date(dataUpdatedAt);
    return {
      ...me,
      profile: Object.assign({}, me.profile, ...pendingChanges),
      entitlement: getCurrentEntitlement(me.entitlement, fetchedAt, new Date()),
      quota: getCurrentQuota(me.quota, fetchedAt, today),
    };
  }, [isSignedIn, me, dataUpdatedAt, pendingChanges, today]);
}

/** The signed-in learner. Available on every route under `app/(learner)`. */
export function useMe(): Learner {
  const learner = use(LearnerContext);
  if (!learner) throw new Error('useMe was called outside LearnerContext');
  return learner;
}

export function useProfile(): LearnerProfile {
  return useMe().profile;
}

export function useIsPremium(): boolean {
  return useMe().entitlement.tier === 'premium';
}
