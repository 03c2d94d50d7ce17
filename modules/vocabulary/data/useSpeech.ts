import { useCallback, useEffect, useId } from 'react';

import type { VoiceId } from '@/lib/api/schema';
import { useServices } from '@/lib/services/ServicesContext';
import { useProfile } from '@/modules/auth/data/learner';

import { playUtterance, type SpeechOutcome, stopSpeech, useCurrentUtterance } from './speech';

export const SLOW_RATE = 0.6;

/** `voiceId` and `rate` default to the profile's. */
interface SpeakOptions {
  isSlow?: boolean;
  voiceId?: VoiceId;
  rate?: number;
}

interface Speech {
  /** Resolves when the text ends or other audio replaces it. Never rejects. */
  speak: (text: string, options?: SpeakOptions) => Promise<SpeechOutcome>;
  /** Stops any audio, whichever component started it. */
  stop: () => void;
  /** True while this component's own text is playing. */
  isSpeaking: boolean;
}

/** Plays Spanish in the teacher's voice. The component's own text stops when it unmounts. */
export function useSpeech(): Speech {
  const ownerId = useId();
  const services = useServices();
  const { voiceId: profileVoiceId, speechRate } = useProfile();
  const isSpeaking = useCurrentUtterance(({ utterance }) => utterance?.ownerId === ownerId);

  const speak = useCallback<Speech['speak']>(
    (text, { isSlow, voiceId = profileVoiceId, rate = speechRate } = {}) =>
      playUtterance(services, { ownerId, text, voiceId, rate: isSlow ? SLOW_RATE : rate }),
    [services, ownerId, profileVoiceId, speechRate],
  );
  const stop = useCallback(() => stopSpeech(services), [services]);

  useEffect(
    () => () => {
      if (useCurrentUtterance.getState().utterance?.ownerId === ownerId) stop();
    },
    [ownerId, stop],
  );

  return { speak, stop, isSpeaking };
}
