import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { LearnerContext, useLoadedLearner } from '@/modules/auth/data/learner';
import { useCalendarSync } from '@/modules/auth/data/useCalendarSync';
import { useEntitlementSync } from '@/modules/billing/data/useEntitlementSync';
import { useReminderSchedule } from '@/modules/reminders/data/useReminderSchedule';
import { usePhotoRecovery } from '@/modules/snap/data/recoveredPhoto';
import { WordSheetHost } from '@/modules/vocabulary/ui/WordSheetHost';

/** The screens that have a close button instead of a back button. */
const TASK_ROUTES = [
  'snap',
  'lesson/[id]',
  'daily-photo',
  'practice/session',
  'paywall',
  'create-topic',
  'settings/placement',
];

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
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {/* Not `presentation: 'modal'`, which on iOS would cover toasts and block the word sheet. */}
        {TASK_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={{ animation: 'slide_from_bottom' }} />
        ))}
      </Stack>
      <WordSheetHost />
    </>
  );
}
