import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';

import { useDraft } from '../../data/draft';
import { InterestPicker } from '../pickers/InterestPicker';
import { StepFrame } from './StepFrame';

export function InterestsStep(): ReactElement {
  const { draft, updateDraft } = useDraft();
  return (
    <StepFrame
      stepNumber={4}
      title="What are you into?"
      subtitle="Choose at least one to talk about."
      actions={
        <Button
          label="Continue"
          isDisabled={draft.interests.length === 0}
          onPress={() => router.navigate('/onboarding/reminder')}
        />
      }
    >
      <InterestPicker
        value={draft.interests}
        onChange={(interests) => updateDraft({ interests })}
      />
    </StepFrame>
  );
}
