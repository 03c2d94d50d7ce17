import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/constants/theme';

import { formatGrammar, formatHeadword, type WordSense } from '../logic/savedWord';
import { Headword } from './Headword';
import { SpeakButton } from './SpeakButton';

interface WordHeadingProps {
  /** A string is a word whose sense is not known. */
  word: WordSense | string;
}

/** A headword with its grammar, and slow and normal audio. */
export function WordHeading({ word }: WordHeadingProps): ReactElement {
  const headword = typeof word === 'string' ? { article: null, lemma: word } : word;
  const text = formatHeadword(headword);
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <Headword role="heading" word={headword} />
        {typeof word !== 'string' && (
          <AppText variant="caption" color="textMuted">
            {formatGrammar(word)}
          </AppText>
        )}
      </View>
      <View style={styles.buttons}>
        <SpeakButton text={text} isSlow />
        <SpeakButton text={text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons wrap below a long headword, which would otherwise break inside a word.
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, maxWidth: '100%' },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
