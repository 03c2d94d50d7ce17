import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { DeviceSpeech } from './Services';

const SPANISH_LANGUAGE = /^es(?:-|$)/;
/** Android voices that need a connection, and iOS's robotic Eloquence voices. */
const LAST_RESORT_VOICE = /network|eloquence/i;

/** Incremented by `stop`, which cancels an utterance that is still waiting for the voice list. */
let stopCount = 0;

/** Returns the Spanish voices that best fit `locale`, in a stable order. */
function selectVoices(voices: Speech.Voice[], locale: string): Speech.Voice[] {
  const preferences: ((voice: Speech.Voice) => boolean)[] = [
    (voice) => (voice.language === 'es-ES') === (locale === 'es-ES'),
    (voice) => !LAST_RESORT_VOICE.test(voice.identifier),
    (voice) => voice.language === locale,
  ];
  let candidates = voices.filter((voice) => SPANISH_LANGUAGE.test(voice.language));
  for (const isPreferred of preferences) {
    if (candidates.some(isPreferred)) candidates = candidates.filter(isPreferred);
  }
  return candidates.sort((first, second) => first.identifier.localeCompare(second.identifier));
}

export const deviceSpeech: DeviceSpeech = {
  async speak(text, { locale, voiceIndex, rate }) {
    deviceSpeech.stop();
    const stopCountAtStart = stopCount;
    const [installedVoices] = await Promise.all([
      Speech.getAvailableVoicesAsync(),
      // Without this mode, the iPhone's silent switch mutes the synthesizer.
      setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }),
    ]);
    if (stopCount !== stopCountAtStart) return 'finished';

    const voices = selectVoices(installedVoices, locale);
    const voice = voices[voiceIndex % voices.length];
    if (!voice) return 'no_spanish_voice';

    return new Promise((resolve, reject) => {
      Speech.speak(text, {
        // Android does not parse a region in `language`, and would use the phone's own language.
        language: Platform.OS === 'android' ? 'es' : voice.language,
        voice: voice.identifier,
        rate,
        onDone: () => resolve('finished'),
        onStopped: () => resolve('finished'),
        onError: reject,
      });
    });
  },

  stop() {
    stopCount += 1;
    void Speech.stop();
  },
};
