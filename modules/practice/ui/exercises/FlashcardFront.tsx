import type { ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { TextButton } from '@/components/TextButton';
import { createThemedStyles } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useStoredState } from '@/lib/storage/useStoredState';
import { formatHeadword, type SavedWord } from '@/modules/vocabulary/logic/savedWord';

import { hideWordInExample } from '../../logic/exampleSentence';
import { Prompt, type PromptProps } from './Prompt';
import { SpeakButtons } from './SpeakButtons';
import { WordBackdrop } from './WordBackdrop';
import { WordPhoto } from './WordPhoto';

interface FlashcardFrontProps {
  word: SavedWord;
  onFlip: () => void;
}

export function FlashcardFront({ word, onFlip }: FlashcardFrontProps): ReactElement {
  const styles = useStyles();
  const [isSpanishFirst, setIsSpanishFirst] = useStoredState(
    'flashcards.isSpanishFirst',
    z.boolean(),
    false,
  );
  const headword = formatHeadword(word);
  const example = isSpanishFirst ? word.example : hideWordInExample(word);
  const promptProps: PromptProps = isSpanishFirst
    ? { instruction: 'What does it mean?', text: headword, isSpanish: true }
    : { instruction: 'How do you say', text: word.translation };

  return (
    <>
      <Touchable accessibilityHint="Shows the answer" onPress={onFlip} style={styles.face}>
        {word.photo && !isSpanishFirst ? (
          <>
            <WordPhoto word={word} style={styles.picture} />
            <Prompt {...promptProps} isCentered />
          </>
        ) : (
          <WordBackdrop photo={word.photo} style={styles.picture}>
            <Prompt {...promptProps} isCentered isOnHero />
            <Badge label={word.partOfSpeech} tone="hero" />
          </WordBackdrop>
        )}
        {example ? (
          <View style={styles.example}>
            <AppText isSpanish isCentered>
              {example}
            </AppText>
          </View>
        ) : null}
      </Touchable>
      {isSpanishFirst && <SpeakButtons text={headword} />}
      <TextButton
        label={isSpanishFirst ? 'Show meaning first' : 'Show Spanish first'}
        icon="swap-horizontal"
        color="textMuted"
        onPress={() => setIsSpanishFirst(!isSpanishFirst)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  face: { flexGrow: 1, gap: spacing.lg },
  picture: { flexGrow: 1, minHeight: 120 },
  example: {
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
}));
