import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { spacing } from '@/constants/theme';
import type { Reading } from '@/lib/api/schema';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';
import { SpeakButton } from '@/modules/vocabulary/ui/SpeakButton';

interface ReadingCardProps {
  reading: Reading;
  source: WordSource;
}

export function ReadingCard({ reading: { title, text }, source }: ReadingCardProps): ReactElement {
  const photoLemmas = source.objects
    ?.map(({ lemma }) => lemma)
    .filter((lemma) => !lemma.includes(' '));
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <SpanishText text={title} source={source} variant="heading" style={styles.title} />
        <SpeakButton text={text} size="small" isSlow label="Play the text slowly" />
        <SpeakButton text={text} size="small" label="Play the text" />
      </View>
      <SpanishText text={text} source={source} variant="reading" boldWords={photoLemmas} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
