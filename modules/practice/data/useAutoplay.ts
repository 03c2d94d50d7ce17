import { useState } from 'react';
import { z } from 'zod/v3';

import { useStoredState } from '@/lib/storage/useStoredState';
import { useSpeech } from '@/modules/vocabulary/data/useSpeech';
import { formatHeadword, type WordSense } from '@/modules/vocabulary/logic/savedWord';

export interface Autoplay {
  isEnabled: boolean;
  /** Switches autoplay on or off, for later sessions too. */
  toggle: () => void;
  /** Switches autoplay off until the session ends. */
  suspend: () => void;
  /** Does nothing while autoplay is off. */
  playWord: (word: WordSense) => void;
}

/** Pronounces each word as its answer is revealed. */
export function useAutoplay(): Autoplay {
  const { speak, stop } = useSpeech();
  const [isPreferred, setIsPreferred] = useStoredState('practice.autoplay', z.boolean(), true);
  const [isSuspended, setIsSuspended] = useState(false);
  const isEnabled = isPreferred && !isSuspended;

  function toggle(): void {
    stop();
    setIsPreferred(!isEnabled);
    setIsSuspended(false);
  }

  async function playWord(word: WordSense): Promise<void> {
    if (!isEnabled) return;
    // Without a voice, every later answer would show the same toast again.
    if ((await speak(formatHeadword(word))) === 'unavailable') setIsSuspended(true);
  }

  return { isEnabled, toggle, suspend: () => setIsSuspended(true), playWord };
}
