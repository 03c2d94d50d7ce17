import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '@/components/AppText';

import { formatHeadword, type WordSense } from '../logic/savedWord';

/** The longest headword that fits a small phone's line in the display size. */
const MAX_DISPLAY_LENGTH = 13;

interface HeadwordProps extends Omit<AppTextProps, 'children'> {
  word: Pick<WordSense, 'article' | 'lemma'>;
}

/** A lemma after its muted article. Without a `variant` it is as large as its length allows. */
export function Headword({ word, ...textProps }: HeadwordProps): ReactElement {
  const variant =
    textProps.variant ?? (formatHeadword(word).length > MAX_DISPLAY_LENGTH ? 'title' : 'display');
  const maxFontSizeMultiplier = textProps.variant ? 2 : 1.4;
  return (
    <AppText
      isSpanish
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      variant={variant}
    >
      {word.article && (
        <AppText variant={variant} color="textMuted" maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {`${word.article} `}
        </AppText>
      )}
      {word.lemma}
    </AppText>
  );
}
