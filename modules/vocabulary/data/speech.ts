import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { getAuthorizedSource } from '@/lib/api/connection';
import type { VoiceId } from '@/lib/api/schema';
import { showToast } from '@/lib/feedback/toasts';
import { queryClient } from '@/lib/query/queryClient';
import type { Services } from '@/lib/services/Services';

import { voicesQuery } from './useVoices';

/** Used until `GET /voices` has answered once on this phone. */
const FALLBACK_LOCALE = 'es-ES';

type SpeechServices = Pick<Services, 'audioPlayer' | 'deviceSpeech'>;

export type SpeechOutcome = 'finished' | 'stopped' | 'unavailable';

interface Utterance {
  /** Identifies the component that asked for it. */
  ownerId: string;
  text: string;
  voiceId: VoiceId;
  rate: number;
}

/** One utterance plays at a time in the whole app. */
export const useCurrentUtterance = create<{ utterance: Utterance | null }>(() => ({
  utterance: null,
}));

/** Replaces the current utterance. Never rejects: a failure is shown to the learner. */
export async function playUtterance(
  services: SpeechServices,
  utterance: Utterance,
): Promise<SpeechOutcome> {
  stopSpeech(services);
  useCurrentUtterance.setState({ utterance });

  const hasPlayed = await playServerAudio(services, utterance);
  const failureMessage =
    hasPlayed || !isCurrent(utterance) ? null : await speakOnDevice(services, utterance);
  if (!isCurrent(utterance)) return 'stopped';

  useCurrentUtterance.setState({ utterance: null });
  if (failureMessage === null) return 'finished';
  showToast({ message: failureMessage });
  return 'unavailable';
}

export function stopSpeech({ audioPlayer, deviceSpeech }: SpeechServices): void {
  if (!useCurrentUtterance.getState().utterance) return;
  useCurrentUtterance.setState({ utterance: null });
  audioPlayer.stop();
  deviceSpeech.stop();
}

function isCurrent(utterance: Utterance): boolean {
  return useCurrentUtterance.getState().utterance === utterance;
}

/** Resolves to false if the server has no speech service, is unreachable or fails. */
async function playServerAudio(
  { audioPlayer }: SpeechServices,
  { text, voiceId, rate }: Utterance,
): Promise<boolean> {
  const catalog = queryClient.getQueryData(voicesQuery.queryKey);
  if (!catalog?.isServerAudioAvailable || !onlineManager.isOnline()) return false;
  try {
    const path = `/audio?${new URLSearchParams({ text, voiceId })}`;
    await audioPlayer.play(getAuthorizedSource(path), rate);
    return true;
  } catch {
    return false;
  }
}

/** Resolves to null on success, and otherwise to the message for the learner. */
async function speakOnDevice(
  { deviceSpeech }: SpeechServices,
  { text, voiceId, rate }: Utterance,
): Promise<string | null> {
  const voices = queryClient.getQueryData(voicesQuery.queryKey)?.voices ?? [];
  const locale = voices.find(({ id }) => id === voiceId)?.locale ?? FALLBACK_LOCALE;
  const localeVoiceIds = voices.filter((voice) => voice.locale === locale).map(({ id }) => id);
  const voiceIndex = Math.max(localeVoiceIds.indexOf(voiceId), 0);
  try {
    if ((await deviceSpeech.speak(text, { locale, voiceIndex, rate })) === 'finished') return null;
  } catch {
    return "Your phone couldn't play that. Please try again.";
  }
  return onlineManager.isOnline()
    ? 'This phone has no Spanish voice. Add one in its text-to-speech settings.'
    : "You're offline, and this phone has no Spanish voice.";
}
