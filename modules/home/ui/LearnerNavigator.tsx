import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { LearnerContext, useLoadedLearner } from '@/modules/auth/data/learner';
import { useCalendarSync } from '@/modules/auth/data/useCalendarSync';
import { useEntitlementSync } from '@/modules/billing/data/useEntitlementSync';
import { useReminderSchedule } from '@/modules/reminders/data/useReminderSchedule';
import { usePhotoRecovery } from '@/modules/snap/data/recoveredPhoto';
import { WordSheetHost } from '@/modules/vocabulary/ui/WordSheetHost';

export function LearnerNavigator(): ReactElement | null {
  const learner = useLoadedLearner();
  if (!learner) return null;
  return (
    <LearnerContext value={learner}>
      <LearnerStack />
    </LearnerContext>
  );
}

function LearnerStack(): ReactElement {
  useCalendarSync();
  useEntitlementSync();
  useReminderSchedule();
  usePhotoRecovery();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <WordSheetHost />
    </>
  );
}
