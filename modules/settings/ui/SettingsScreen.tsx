import Constants from 'expo-constants';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useMe } from '@/modules/auth/data/learner';
import {
  GOAL_OPTIONS,
  INTEREST_OPTIONS,
  LANGUAGE_OPTIONS,
  LEVEL_OPTIONS,
} from '@/modules/onboarding/logic/profileOptions';
import { useVoices } from '@/modules/vocabulary/data/useVoices';

import { formatSpeechRate, summarizeLabels } from '../logic/summaries';
import { PlanCard } from './PlanCard';
import { ReminderSection } from './ReminderSection';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';
import { SignOutSheet } from './SignOutSheet';

export function SettingsScreen(): ReactElement {
  const { email, profile } = useMe();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const voice = useVoices().data?.voices.find(({ id }) => id === profile.voiceId);
  const speedText = `${formatSpeechRate(profile.speechRate)} speed`;

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <PlanCard onPress={() => router.navigate('/settings/subscription')} />

      <SettingsSection title="Your lessons">
        <ListCard>
          <SettingsRow
            icon="stats-chart"
            label="Level"
            detail={`${profile.level} · ${LEVEL_OPTIONS[profile.level].label}`}
            onPress={() => router.navigate('/settings/level')}
          />
          <SettingsRow
            icon="flag"
            label="Goals"
            detail={summarizeLabels(profile.goals.map((goal) => GOAL_OPTIONS[goal].label))}
            onPress={() => router.navigate('/settings/goals')}
          />
          <SettingsRow
            icon="heart"
            label="Interests"
            detail={summarizeLabels(profile.interests.map((name) => INTEREST_OPTIONS[name].label))}
            onPress={() => router.navigate('/settings/interests')}
          />
          <SettingsRow
            icon="language"
            label="Native language"
            detail={LANGUAGE_OPTIONS[profile.nativeLanguage].label}
            onPress={() => router.navigate('/settings/language')}
          />
          <SettingsRow
            icon="volume-high"
            label="Voice and speed"
            detail={voice ? `${voice.name} · ${speedText}` : speedText}
            onPress={() => router.navigate('/settings/voice')}
          />
        </ListCard>
      </SettingsSection>

      <ReminderSection />

      <SettingsSection title="Account">
        <ListCard>
          <SettingsRow
            icon="log-out"
            tone="info"
            label="Sign out"
            detail={email}
            onPress={() => setIsSignOutOpen(true)}
          />
          <SettingsRow
            icon="trash"
            tone="danger"
            label="Delete account"
            onPress={() => router.navigate('/settings/delete-account')}
          />
        </ListCard>
      </SettingsSection>

      <SettingsSection title="About">
        <ListCard>
          <SettingsRow
            icon="images"
            tone="info"
            label="Photo credits"
            onPress={() => router.navigate('/settings/credits')}
          />
        </ListCard>
      </SettingsSection>

      <AppText variant="caption" color="textMuted" isCentered>
        Ojeada {Constants.expoConfig?.version}
      </AppText>

      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}
