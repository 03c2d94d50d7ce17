import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing, type TextVariant } from '@/constants/theme';

import { getLongestWordLength } from '../../logic/textLength';

const MAX_TITLE_FONT_SCALE = 1.4;

/** Returns the largest variant in which `text` fits a card on a 320-point screen. */
export function chooseTitleVariant(text: string, hasWholePanel = false): TextVariant {
  if (hasWholePanel && text.length <= 12) return 'display';
  return text.length <= 22 && getLongestWordLength(text) <= 14 ? 'title' : 'heading';
}

export interface PromptProps {
  instruction: string;
  text: string;
  isSpanish?: boolean;
  isCentered?: boolean;
  /** Uses the colours for text on a gradient or a darkened photo. */
  isOnHero?: boolean;
}

export function Prompt({
  instruction,
  text,
  isSpanish,
  isCentered,
  isOnHero,
}: PromptProps): ReactElement {
  return (
    <View style={styles.prompt}>
      <AppText
        variant="eyebrow"
        color={isOnHero ? 'onHeroMuted' : 'primary'}
        isCentered={isCentered}
      >
        {instruction}
      </AppText>
      <AppText
        role="heading"
        variant={chooseTitleVariant(text, isCentered && isOnHero)}
        color={isOnHero ? 'onHero' : 'text'}
        isCentered={isCentered}
        isSpanish={isSpanish}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { maxWidth: '100%', gap: spacing.xs / 2 },
});
