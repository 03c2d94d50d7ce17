import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { OptionButton } from '@/components/OptionButton';
import { spacing } from '@/constants/theme';

import { formatHeadword } from '../logic/savedWord';
import type { SourceWord, WordSource } from '../logic/wordSource';
import { ExampleSentence } from './ExampleSentence';
import { SaveWordButton } from './SaveWordButton';
import { WordHeading } from './WordHeading';

interface WordSensesProps {
  senses: readonly SourceWord[];
  source?: WordSource;
}

/** A word's meaning, or its meanings to choose from, with audio, example and Save. */
export function WordSenses({ senses, source }: WordSensesProps): ReactElement | null {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedSense = senses[selectedIndex];
  if (!selectedSense) return null;

  return (
    <>
      <WordHeading word={selectedSense} />
      {senses.length === 1 ? (
        <AppText variant="reading">{selectedSense.translation}</AppText>
      ) : (
        <View role="radiogroup" aria-label="Meanings" style={styles.options}>
          {senses.map((sense, index) => (
            <OptionButton
              key={index}
              role="radio"
              label={sense.translation}
              description={`${formatHeadword(sense)} · ${sense.partOfSpeech}`}
              state={index === selectedIndex ? 'selected' : 'idle'}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </View>
      )}
      <ExampleSentence word={selectedSense} source={source} />
      <SaveWordButton sense={selectedSense} source={source} variant="button" />
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
