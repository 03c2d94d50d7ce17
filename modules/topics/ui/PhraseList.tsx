import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { spacing } from '@/constants/theme';
import type { TopicContent } from '@/lib/api/schema';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';
import { SpeakButton } from '@/modules/vocabulary/ui/SpeakButton';

export function PhraseList({ content }: { content: TopicContent }): ReactElement {
  return (
    <ListCard>
      {content.phrases.map(({ text, translation }) => (
        <View key={text} style={styles.row}>
          <SpeakButton text={text} variant="tinted" size="small" />
          <View style={styles.phrase}>
            <SpanishText text={text} source={{ objects: content.words }} variant="row" />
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
