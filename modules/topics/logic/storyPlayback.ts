export interface Playback {
  status: 'idle' | 'playing' | 'paused' | 'finished';
  /** Index of the current sentence. */
  index: number;
  sentenceCount: number;
  isSlow: boolean;
}

export type PlaybackAction =
  | { type: 'play' | 'pause' | 'finishSentence' | 'toggleSlow' }
  | { type: 'playSentence'; index: number };

export function createPlayback(sentenceCount: number): Playback {
  return { status: 'idle', index: 0, sentenceCount, isSlow: false };
}

export function reducePlayback(playback: Playback, action: PlaybackAction): Playback {
  const { status, index, sentenceCount, isSlow } = playback;
  const lastIndex = sentenceCount - 1;
  switch (action.type) {
    case 'play':
      return { ...playback, status: 'playing', index: status === 'finished' ? 0 : index };
    case 'pause':
      return { ...playback, status: 'paused' };
    case 'finishSentence':
      return index < lastIndex
        ? { ...playback, index: index + 1 }
        : { ...playback, status: 'finished' };
    case 'playSentence':
      return {
        ...playback,
        status: 'playing',
        index: Math.max(0, Math.min(action.index, lastIndex)),
      };
    case 'toggleSlow':
      return { ...playback, isSlow: !isSlow };
  }
}

/** Returns the index of the sentence to highlight, or null before the start and after the end. */
export function getActiveIndex({ status, index }: Playback): number | null {
  return status === 'playing' || status === 'paused' ? index : null;
}

/** Returns the fraction of sentences that have started, from 0 to 1. */
export function getProgress({ status, index, sentenceCount }: Playback): number {
  return status === 'idle' ? 0 : (index + 1) / sentenceCount;
}
