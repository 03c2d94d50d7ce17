import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { RecognitionListener, SpeechRecognition } from './Services';

const SILENCE_ERROR_CODES = ['no-speech', 'speech-timeout'];

function startRecognition(locale: string, listener: RecognitionListener): void {
  let finalTranscript = '';
  let transcript = '';
  let hasFailed = false;

  const subscriptions = [
    // In continuous mode each final result closes a segment, and later results exclude its text.
    ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) => {
      const segment = results[0]?.transcript.trim();
      if (!segment) return;
      transcript = `${finalTranscript} ${segment}`.trim();
      if (isFinal) finalTranscript = transcript;
      listener.onTranscript(transcript);
    }),
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
      hasFailed = !SILENCE_ERROR_CODES.includes(error);
    }),
    // `end` is the last event of every session, including one that emitted `error`.
    ExpoSpeechRecognitionModule.addListener('end', () => {
      subscriptions.forEach((subscription) => subscription.remove());
      if (hasFailed) listener.onEnd('failed');
      else listener.onEnd(transcript ? 'finished' : 'no_speech');
    }),
  ];

  ExpoSpeechRecognitionModule.start({
    lang: locale,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    iosTaskHint: 'dictation',
  });
}

export const deviceSpeechRecognition: SpeechRecognition = {
  async getStatus() {
    if (!ExpoSpeechRecognitionModule.isRecognitionAvailable()) return 'unavailable';
    const { granted, status } = await ExpoSpeechRecognitionModule.getPermissionsAsync();
    if (granted) return 'granted';
    return status === 'undetermined' ? 'undetermined' : 'unavailable';
  },
  async requestPermission() {
    const { granted } = await ExpoSpeechRecognitionModule.requestPermissionsAsync();
    return granted;
  },
  start: startRecognition,
  stop: () => ExpoSpeechRecognitionModule.stop(),
};
