import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/themedStyles';
import { radii, spacing } from '@/constants/theme';

import { findExampleForms, type SourceWord, type WordSource } from '../logic/wordSource';
import { SpanishText } from './SpanishText';
import { SpeakButton } from './SpeakButton';

interface ExampleSentenceProps {
  word: SourceWord;
  source?: WordSource;
}

/** The word's sentence with the word in bold. Renders nothing if it has none. */
export function ExampleSentence({ word, source }: ExampleSentenceProps): ReactElement | null {
  const styles = useStyles();
  if (!word.example) return null;
  return (
    <View style={styles.box}>
      <SpanishText
        text={word.example}
        source={source}
        boldWords={findExampleForms(word)}
        style={styles.sentence}
      />
      <SpeakButton text={word.example} size="small" variant="plain" label="Play the sentence" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  sentence: { flex: 1, paddingVertical: spacing.md },
}));
