import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useDraft } from '../../data/draft';
import { PlacementQuiz } from '../PlacementQuiz';

export function PlacementStep(): ReactElement {
  const { updateDraft } = useDraft();
  return (
    <PlacementQuiz
      onAccept={(level) => {
        updateDraft({ level });
        router.replace('/onboarding/goals');
      }}
    />
  );
}
