import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Skeleton } from '@/components/Skeleton';
import type { VoiceId } from '@/lib/api/schema';
import { playSelectionHaptic } from '@/lib/feedback/haptics';
import { useProfile } from '@/modules/auth/data/learner';
import { updateProfile } from '@/modules/auth/data/profile.sync';
import { OptionBadge } from '@/modules/onboarding/ui/pickers/OptionBadge';
import { OptionList } from '@/modules/onboarding/ui/pickers/OptionList';
import { useSpeech } from '@/modules/vocabulary/data/useSpeech';
import { useVoices } from '@/modules/vocabulary/data/useVoices';

import { formatSpeechRate } from '../logic/summaries';
import { SettingsPage } from './SettingsPage';
import { SettingsSection } from './SettingsSection';

/** "Gracias" and "cerca" sound different in Spain and in Latin America. */
const SAMPLE_TEXT = '¡Hola! Gracias por venir. ¿Qué ves cerca de ti?';

const RATE_SEGMENTS = [0.6, 0.7, 0.8, 0.9, 1].map((rate) => ({
  value: rate.toFixed(1),
  label: formatSpeechRate(rate),
}));

export function VoiceScreen(): ReactElement {
  const { voiceId, speechRate } = useProfile();
  const { data: catalog, error, refetch } = useVoices();
  const { speak, stop, isSpeaking } = useSpeech();

  function selectVoice(nextVoiceId: VoiceId): void {
    if (nextVoiceId !== voiceId) void updateProfile({ voiceId: nextVoiceId });
    void speak(SAMPLE_TEXT, { voiceId: nextVoiceId });
  }

  function selectRate(rate: number): void {
    playSelectionHaptic();
    if (rate !== speechRate) void updateProfile({ speechRate: rate });
    void speak(SAMPLE_TEXT, { rate });
  }

  return (
    <SettingsPage
      title="Voice and speed"
      introduction="Tap a teacher to hear them. Your tutor teaches the Spanish of their region."
      actions={
        <Button
          label={isSpeaking ? 'Stop' : 'Play sample'}
          icon={isSpeaking ? 'stop' : 'play'}
          variant="secondary"
          onPress={isSpeaking ? stop : () => void speak(SAMPLE_TEXT)}
        />
      }
    >
      <SettingsSection title="Teacher">
        {catalog && (
          <OptionList
            label="Teacher"
            options={catalog.voices.map(({ id, name, region }) => ({
              value: id,
              label: name,
              description: region,
              leading: <OptionBadge icon="volume-high" isSelected={id === voiceId} />,
              isSelected: id === voiceId,
            }))}
            onPress={selectVoice}
          />
        )}
        {!catalog && error && <ErrorNotice error={error} onRetry={refetch} />}
        {!catalog && !error && <Skeleton heights={[66, 66, 66, 66]} />}
      </SettingsSection>
      <SettingsSection title="Speed">
        <SegmentedControl
          segments={RATE_SEGMENTS}
          value={speechRate.toFixed(1)}
          onChange={(value) => selectRate(Number(value))}
        />
        <AppText variant="caption" color="textMuted">
          1.0× is natural speech. The slow button beside a word always plays at 0.6×.
        </AppText>
      </SettingsSection>
    </SettingsPage>
  );
}
