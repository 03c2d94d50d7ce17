import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/constants/theme';

import { MAX_TITLE_FONT_SCALE, useTitleVariant } from './useTitleVariant';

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
  isOnHero = false,
}: PromptProps): ReactElement {
  const titleVariant = useTitleVariant(text, isOnHero);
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
        variant={titleVariant}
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
