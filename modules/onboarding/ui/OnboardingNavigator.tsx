import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { DraftContext, useStoredDraft } from '../data/draft';

export function OnboardingNavigator(): ReactElement {
  return (
    <DraftContext value={useStoredDraft()}>
      <Stack screenOptions={{ headerShown: false }} />
    </DraftContext>
  );
}
