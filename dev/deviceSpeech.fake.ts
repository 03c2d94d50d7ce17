import { deviceSpeech } from '@/lib/services/deviceSpeech';
import type { DeviceSpeech } from '@/lib/services/Services';

import { recordFakeCall } from './callLog';
import { useDevSwitches } from './devSwitches';

const CHARACTER_DURATION_MS = 50;

let endSilentUtterance: (() => void) | null = null;

/** Uses the browser's voices. Headless Chromium has none, so there it waits in silence instead. */
export const browserDeviceSpeech: DeviceSpeech = {
  async speak(text, options) {
    browserDeviceSpeech.stop();
    if (useDevSwitches.getState().spanishVoice === 'missing') return 'no_spanish_voice';

    recordFakeCall('speech.play', { text, ...options });
    if (speechSynthesis.getVoices().length > 0) return deviceSpeech.speak(text, options);

    await new Promise<void>((resolve) => {
      endSilentUtterance = resolve;
      setTimeout(resolve, (text.length * CHARACTER_DURATION_MS) / options.rate);
    });
    return 'finished';
  },

  stop() {
    endSilentUtterance?.();
    deviceSpeech.stop();
  },
};
