import { type Dispatch, useEffect, useReducer } from 'react';

import type { TopicSentence } from '@/lib/api/schema';
import { useSpeech } from '@/modules/vocabulary/data/useSpeech';

import {
  createPlayback,
  type Playback,
  type PlaybackAction,
  reducePlayback,
} from '../logic/storyPlayback';

/** Speaks `sentences` one after another. Any other audio, such as a tapped word, pauses it. */
export function useStoryPlayer(
  sentences: readonly TopicSentence[],
): [Playback, Dispatch<PlaybackAction>] {
  const { speak, stop } = useSpeech();
  const [playback, dispatch] = useReducer(reducePlayback, sentences.length, createPlayback);
  const { status, index, isSlow } = playback;
  const text = sentences[index]?.text;

  useEffect(() => {
    if (status !== 'playing' || text === undefined) return;
    let isSpeaking = true;
    void speak(text, { isSlow }).then((result) => {
      if (!isSpeaking) return;
      isSpeaking = false;
      dispatch({ type: result === 'finished' ? 'finishSentence' : 'pause' });
    });
    return () => {
      // `stop` ends any audio, so it must not run after a tapped word has interrupted the story.
      if (isSpeaking) stop();
      isSpeaking = false;
    };
  }, [status, index, text, isSlow, speak, stop]);

  return [playback, dispatch];
}
