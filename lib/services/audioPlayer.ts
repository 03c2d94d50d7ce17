import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioPlayer } from './Services';

/** Leaves time for the server to synthesize a text that it has not cached. */
const LOAD_TIMEOUT_MS = 8_000;

let stopPlayback: (() => void) | null = null;

export const deviceAudioPlayer: AudioPlayer = {
  play(source, rate) {
    stopPlayback?.();

    return new Promise((resolve, reject) => {
      const player = createAudioPlayer(source);
      const loadTimeout = setTimeout(() => {
        endPlayback(new Error(`Audio did not load within ${LOAD_TIMEOUT_MS} ms.`));
      }, LOAD_TIMEOUT_MS);
      const subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (status.isLoaded) clearTimeout(loadTimeout);
        if (status.error) endPlayback(new Error(`Audio playback failed: ${status.error}`));
        else if (status.didJustFinish) endPlayback();
      });
      let hasEnded = false;

      function endPlayback(error?: Error): void {
        if (hasEnded) return;
        hasEnded = true;
        clearTimeout(loadTimeout);
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
        if (error) reject(error);
        else resolve();
      }

      stopPlayback = endPlayback;
      // Speech recognition resets the audio session, so the mode is set before every playback.
      setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' })
        .then(() => {
          if (hasEnded) return;
          player.setPlaybackRate(rate, 'high');
          player.play();
        })
        .catch(endPlayback);
    });
  },

  stop() {
    stopPlayback?.();
  },
};
