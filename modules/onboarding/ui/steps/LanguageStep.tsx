import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';

import { useDraft } from '../../data/draft';
import { LanguagePicker } from '../pickers/LanguagePicker';
import { StepFrame } from './StepFrame';

export function LanguageStep(): ReactElement {
  const { draft, updateDraft } = useDraft();
  return (
    <StepFrame
      stepNumber={1}
      title="What's your native language?"
      subtitle="Meanings and tips will be in this language."
      actions={<Button label="Continue" onPress={() => router.navigate('/onboarding/level')} />}
    >
      <LanguagePicker
        value={draft.nativeLanguage}
        onChange={(nativeLanguage) => updateDraft({ nativeLanguage })}
      />
    </StepFrame>
  );
}
