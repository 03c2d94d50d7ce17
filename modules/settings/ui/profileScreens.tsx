import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TextButton } from '@/components/TextButton';
import type { Interest } from '@/lib/api/schema';
import { showToast } from '@/lib/feedback/toasts';
import { goBack } from '@/lib/navigation/goBack';
import { useProfile } from '@/modules/auth/data/learner';
import { updateProfile } from '@/modules/auth/data/profile.sync';
import { GoalPicker } from '@/modules/onboarding/ui/pickers/GoalPicker';
import { InterestPicker } from '@/modules/onboarding/ui/pickers/InterestPicker';
import { LanguagePicker } from '@/modules/onboarding/ui/pickers/LanguagePicker';
import { LevelPicker } from '@/modules/onboarding/ui/pickers/LevelPicker';
import { PlacementQuiz } from '@/modules/onboarding/ui/PlacementQuiz';

import { SettingsPage } from './SettingsPage';

export function LevelScreen(): ReactElement {
  return (
    <SettingsPage
      title="Level"
      introduction="Your next lesson and your tutor will use this level."
      actions={
        <TextButton
          label="Not sure? Answer 5 questions"
          onPress={() => router.navigate('/settings/placement')}
        />
      }
    >
      <LevelPicker value={useProfile().level} onChange={(level) => void updateProfile({ level })} />
    </SettingsPage>
  );
}

export function PlacementScreen(): ReactElement {
  return (
    <PlacementQuiz
      onAccept={(level) => {
        void updateProfile({ level });
        goBack();
      }}
    />
  );
}

export function GoalsScreen(): ReactElement {
  return (
    <SettingsPage title="Goals" introduction="Lessons practise the situations that you choose.">
      <GoalPicker value={useProfile().goals} onChange={(goals) => void updateProfile({ goals })} />
    </SettingsPage>
  );
}

export function InterestsScreen(): ReactElement {
  function saveInterests(interests: Interest[]): void {
    if (interests.length > 0) void updateProfile({ interests });
    else showToast({ message: 'Keep at least one interest.' });
  }

  return (
    <SettingsPage title="Interests" introduction="Your tutor brings these into the conversation.">
      <InterestPicker value={useProfile().interests} onChange={saveInterests} />
    </SettingsPage>
  );
}

export function LanguageScreen(): ReactElement {
  return (
    <SettingsPage
      title="Native language"
      introduction="New meanings and tips will be in this language. Saved words keep the meanings they have."
    >
      <LanguagePicker
        value={useProfile().nativeLanguage}
        onChange={(nativeLanguage) => void updateProfile({ nativeLanguage })}
      />
    </SettingsPage>
  );
}
