import type { ReactElement } from 'react';

import type { AppTextProps } from '@/components/AppText';
import type { SavedWord } from '@/modules/vocabulary/logic/savedWord';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';

import { findFormsInExample, hideWordInExample } from '../../logic/exampleSentence';

interface WordExampleProps extends Pick<AppTextProps, 'color' | 'isCentered'> {
  word: SavedWord;
  /** Replaces the word with a blank, and makes the other words untappable. */
  isWordHidden?: boolean;
}

/** The sentence that the word was saved from, with the word in bold. */
export function WordExample({
  word,
  isWordHidden = false,
  ...textProps
}: WordExampleProps): ReactElement | null {
  const text = isWordHidden ? hideWordInExample(word) : word.example;
  if (!text) return null;
  return (
    <SpanishText
      text={text}
      source={{ photo: word.photo, objects: [word] }}
      boldWords={findFormsInExample(word)}
      isTappable={!isWordHidden}
      {...textProps}
    />
  );
}
