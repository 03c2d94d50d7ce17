import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/constants/theme';

/** Longer text is set smaller, so that a long word or meaning fits a 320-point screen. */
const MAX_TITLE_LENGTH = 22;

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
        variant={text.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        color={isOnHero ? 'onHero' : 'text'}
        isCentered={isCentered}
        isSpanish={isSpanish}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { maxWidth: '100%', gap: spacing.xs / 2 },
});
