import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { playSelectionHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toasts';
import { useServices } from '@/lib/services/ServicesContext';
import { useProfile } from '@/modules/auth/data/learner';
import { useSpeech } from '@/modules/vocabulary/data/useSpeech';
import { useVoices } from '@/modules/vocabulary/data/useVoices';

import { appendText } from '../logic/learnerText';

export const MAX_RECORDING_SECONDS = 60;
const DEFAULT_LOCALE = 'es-ES';

const OUTCOME_MESSAGES = {
  no_speech: "We didn't hear anything. Hold the microphone and speak.",
  failed: "Voice input didn't work. Try again, or type instead.",
};

export interface Dictation {
  /** False if the microphone is denied or the device has no recognizer. */
  isAvailable: boolean;
  isRecording: boolean;
  startRecording: () => void;
  stopRecording: () => void;
}

/** Appends dictated Spanish to `text`. A recording stops after `MAX_RECORDING_SECONDS`. */
export function useDictation(text: string, onChangeText: (text: string) => void): Dictation {
  const { speechRecognition } = useServices();
  const { stop: stopPlayback } = useSpeech();
  const { voiceId } = useProfile();
  const locale =
    useVoices().data?.voices.find(({ id }) => id === voiceId)?.locale ?? DEFAULT_LOCALE;
  const [isRecording, setIsRecording] = useState(false);

  // Always stale, so that a permission changed in the system settings applies on return.
  const { data: status, refetch: refetchStatus } = useQuery({
    queryKey: ['speechRecognitionStatus'],
    queryFn: () => speechRecognition.getStatus(),
    staleTime: 0,
    meta: { persistLimit: 0 },
  });

  useEffect(() => {
    if (!isRecording) return;
    const timer = setTimeout(() => speechRecognition.stop(), MAX_RECORDING_SECONDS * 1000);
    return () => clearTimeout(timer);
  }, [isRecording, speechRecognition]);

  // A tab, or a screen under another one, stays mounted and would keep the microphone open.
  const isFocused = useIsFocused();
  const stopOnLeave = useEffectEvent(stopRecording);
  useEffect(() => () => stopOnLeave(), [isFocused]);

  // The system dialog interrupts the hold gesture, so recording needs a second press.
  async function requestPermission(): Promise<void> {
    const isGranted = await speechRecognition.requestPermission();
    await refetchStatus();
    showToast({
      message: isGranted
        ? 'All set. Hold the microphone and speak.'
        : 'Voice input is off. You can type instead.',
    });
  }

  function startRecording(): void {
    if (isRecording) return;
    if (status !== 'granted') return void requestPermission();
    stopPlayback();
    playSelectionHaptic();
    setIsRecording(true);
    speechRecognition.start(locale, {
      onTranscript: (transcript) => onChangeText(appendText(text, transcript)),
      onEnd(outcome) {
        setIsRecording(false);
        if (outcome !== 'finished') showToast({ message: OUTCOME_MESSAGES[outcome] });
      },
    });
  }

  function stopRecording(): void {
    if (isRecording) speechRecognition.stop();
  }

  return {
    isAvailable: status === 'granted' || status === 'undetermined',
    isRecording,
    startRecording,
    stopRecording,
  };
}
