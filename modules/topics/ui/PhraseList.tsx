import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { spacing } from '@/constants/theme';
import type { TopicSentence } from '@/lib/api/schema';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';
import { SpeakButton } from '@/modules/vocabulary/ui/SpeakButton';

interface PhraseListProps {
  phrases: TopicSentence[];
  source: WordSource;
}

export function PhraseList({ phrases, source }: PhraseListProps): ReactElement {
  return (
    <ListCard>
      {phrases.map(({ text, translation }) => (
        <View key={text} style={styles.row}>
          <SpeakButton text={text} variant="tinted" size="small" />
          <View style={styles.phrase}>
            <SpanishText text={text} source={source} variant="row" />
            <AppText color="textMuted">{translation}</AppText>
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  phrase: { flex: 1, gap: spacing.xs / 2 },
});
