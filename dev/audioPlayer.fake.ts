import type { AudioPlayer } from '@/lib/services/Services';

import { recordFakeCall } from './callLog';

let playback: AbortController | null = null;

/** Downloads the audio first, because an `<audio>` element cannot send the bearer header. */
export const browserAudioPlayer: AudioPlayer = {
  async play({ uri, headers }, rate) {
    playback?.abort();
    playback = new AbortController();
    const { signal } = playback;
    recordFakeCall('speech.play', { text: new URL(uri).searchParams.get('text'), rate });

    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`GET /audio returned status ${response.status}.`);
    const audioFile = await response.blob();
    if (signal.aborted) return;

    const audio = new Audio(URL.createObjectURL(audioFile));
    audio.playbackRate = rate;
    await new Promise((resolve, reject) => {
      audio.onended = signal.onabort = resolve;
      audio.play().catch(reject);
    }).finally(() => {
      audio.pause();
      URL.revokeObjectURL(audio.src);
    });
  },

  stop() {
    playback?.abort();
  },
};
