import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { spacing } from '@/constants/theme';

import { usePrefetchMeanings } from '../data/usePrefetchMeanings';
import { SpanishText } from './SpanishText';

const SAMPLE_SENTENCE = 'Hay una taza de café en la mesa.';

/** Teaches how words are saved, with a sentence to try it on. */
export function EmptyWordsView(): ReactElement {
  usePrefetchMeanings([SAMPLE_SENTENCE]);
  return (
    <View style={styles.view}>
      <View style={styles.group}>
        <AppText role="heading" variant="heading" isCentered>
          Save your first word
        </AppText>
        <AppText color="textMuted" isCentered>
          Tap any Spanish word in Ojeada to hear it and save it. It keeps its photo and sentence,
          and comes back just before you would forget it.
        </AppText>
      </View>
      <Card style={styles.sample}>
        <View style={styles.hint}>
          <Icon name="hand-left" size={16} color="primary" />
          <AppText variant="eyebrow" color="primary">
            Try it: tap a word
          </AppText>
        </View>
        <SpanishText text={SAMPLE_SENTENCE} variant="exercise" isCentered />
      </Card>
      <Button label="Look up a word" icon="search" onPress={() => router.push('/add-word')} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  group: { gap: spacing.sm },
  sample: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
