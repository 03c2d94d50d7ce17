import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/constants/theme';

import { formatGrammar, formatHeadword, type WordSense } from '../logic/savedWord';
import { Headword } from './Headword';
import { SpeakButton } from './SpeakButton';

/** A longer headword leaves no room for the audio buttons on its line. */
const MAX_INLINE_LENGTH = 10;

interface WordHeadingProps {
  /** A string is a word whose sense is not known. */
  word: WordSense | string;
  isCentered?: boolean;
}

/** A headword with its grammar, and slow and normal audio. */
export function WordHeading({ word, isCentered }: WordHeadingProps): ReactElement {
  const headword = typeof word === 'string' ? { article: null, lemma: word } : word;
  const text = formatHeadword(headword);
  const hasOwnLine = !isCentered && text.length > MAX_INLINE_LENGTH;
  const title = <Headword role="heading" word={headword} isCentered={isCentered} />;

  return (
    <View>
      {hasOwnLine && title}
      <View style={isCentered ? styles.column : styles.row}>
        <View style={styles.text}>
          {!hasOwnLine && title}
          {typeof word !== 'string' && (
            <AppText variant="caption" color="textMuted" isCentered={isCentered}>
              {formatGrammar(word)}
            </AppText>
          )}
        </View>
        <View style={styles.buttons}>
          <SpeakButton text={text} isSlow />
          <SpeakButton text={text} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  column: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  text: { flexGrow: 1, maxWidth: '100%' },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
