import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { LearnerContext, useLoadedLearner } from '@/modules/auth/data/learner';
import { useCalendarSync } from '@/modules/auth/data/useCalendarSync';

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
  return <Stack screenOptions={{ headerShown: false }} />;
}
