import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';

import { useDraft } from '../../data/draft';
import { GoalPicker } from '../pickers/GoalPicker';
import { StepFrame } from './StepFrame';

export function GoalsStep(): ReactElement {
  const { draft, updateDraft } = useDraft();
  return (
    <StepFrame
      stepNumber={3}
      title="Why are you learning Spanish?"
      subtitle="Choose all that fit. Your lessons will follow."
      actions={<Button label="Continue" onPress={() => router.navigate('/onboarding/interests')} />}
    >
      <GoalPicker value={draft.goals} onChange={(goals) => updateDraft({ goals })} />
    </StepFrame>
  );
}
