import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { TextButton } from '@/components/TextButton';

import { useDraft } from '../../data/draft';
import { LevelPicker } from '../pickers/LevelPicker';
import { StepFrame } from './StepFrame';

export function LevelStep(): ReactElement {
  const { draft, updateDraft } = useDraft();
  return (
    <StepFrame
      stepNumber={2}
      title="How much Spanish do you know?"
      subtitle="You can change this at any time."
      actions={
        <>
          <TextButton
            label="Not sure? Answer 5 questions"
            onPress={() => router.navigate('/onboarding/placement')}
          />
          <Button
            label="Continue"
            isDisabled={!draft.level}
            onPress={() => router.navigate('/onboarding/goals')}
          />
        </>
      }
    >
      <LevelPicker value={draft.level} onChange={(level) => updateDraft({ level })} />
    </StepFrame>
  );
}
