import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/constants/theme';

import { formatGrammar, formatHeadword } from '../logic/savedWord';
import type { SourceWord, WordSource } from '../logic/wordSource';
import { openWordSheet } from './openWordSheet';
import { SaveWordButton } from './SaveWordButton';
import { SpeakButton } from './SpeakButton';

interface WordSenseListProps<Sense> {
  senses: readonly Sense[];
  source?: WordSource;
  /** Called when a tap opens the Word sheet for `sense`. */
  onSelect?: (sense: Sense) => void;
}

/** A card of words, each with audio and Save. A tap on a word opens the Word sheet. */
export function WordSenseList<Sense extends SourceWord>({
  senses,
  source,
  onSelect,
}: WordSenseListProps<Sense>): ReactElement {
  function selectSense(sense: Sense): void {
    openWordSheet({ sense, source });
    onSelect?.(sense);
  }

  return (
    <ListCard>
      {senses.map((sense) => (
        <View key={`${sense.lemma} ${formatGrammar(sense)}`} style={styles.row}>
          <SpeakButton text={formatHeadword(sense)} size="small" variant="tinted" />
          <Touchable onPress={() => selectSense(sense)} style={styles.word}>
            <AppText variant="row" isSpanish style={styles.text}>
              {formatHeadword(sense)}
            </AppText>
            <AppText color="textMuted" style={styles.text}>
              {sense.translation}
            </AppText>
          </Touchable>
          <SaveWordButton sense={sense} source={source} />
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: -spacing.xs,
    marginRight: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  word: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
