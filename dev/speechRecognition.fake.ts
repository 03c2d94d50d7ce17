import type { SpeechRecognition } from '@/lib/services/Services';

import { recordFakeCall } from './callLog';
import { useDevSwitches } from './devSwitches';

const SAMPLE_WORDS = 'En la foto hay una mesa pequeña'.split(' ');
const WORD_INTERVAL_MS = 250;

let finishSession: (() => void) | null = null;

function isMicrophoneGranted(): boolean {
  return useDevSwitches.getState().microphone === 'granted';
}

/** Dictates a sample sentence, one word at a time, and completes it on `stop`. */
export const fakeSpeechRecognition: SpeechRecognition = {
  getStatus: async () => (isMicrophoneGranted() ? 'granted' : 'unavailable'),
  requestPermission: async () => isMicrophoneGranted(),
  start(locale, listener) {
    recordFakeCall('speechRecognition.start', { locale });
    let wordCount = 0;
    const interval = setInterval(() => {
      wordCount += 1;
      listener.onTranscript(SAMPLE_WORDS.slice(0, wordCount).join(' '));
    }, WORD_INTERVAL_MS);

    finishSession = () => {
      clearInterval(interval);
      if (wordCount > 0) listener.onTranscript(SAMPLE_WORDS.join(' '));
      listener.onEnd(wordCount > 0 ? 'finished' : 'no_speech');
    };
  },
  stop() {
    recordFakeCall('speechRecognition.stop');
    finishSession?.();
    finishSession = null;
  },
};
