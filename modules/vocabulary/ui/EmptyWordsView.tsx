import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PhotoWithMarkers } from '@/components/photo/PhotoWithMarkers';
import { ESPRESSO_PHOTO } from '@/constants/bundledPhotos';
import { radii, spacing } from '@/constants/theme';

import { usePrefetchMeanings } from '../data/usePrefetchMeanings';
import { openWordSheet } from './openWordSheet';
import { SpanishText } from './SpanishText';

const SENTENCE = 'La taza está en la mesa.';
const MARKERS = [
  { form: 'taza', position: { x: 0.37, y: 0.5 } },
  { form: 'mesa', position: { x: 0.87, y: 0.4 } },
].map(({ form, position }) => ({
  position,
  label: `la ${form}`,
  onPress: () => openWordSheet({ form, sentence: SENTENCE }),
}));

/** Teaches how words are saved, with a sentence to try it on. */
export function EmptyWordsView(): ReactElement {
  usePrefetchMeanings([SENTENCE]);
  return (
    <View style={styles.view}>
      <Card style={styles.card}>
        <PhotoWithMarkers photo={ESPRESSO_PHOTO} markers={MARKERS} style={styles.photo} />
        <View style={styles.sample}>
          <AppText variant="eyebrow" color="primary" isCentered>
            Try it: tap a word
          </AppText>
          <SpanishText text={SENTENCE} variant="exercise" isCentered />
        </View>
      </Card>
      <View style={styles.explanation}>
        <AppText role="heading" variant="heading" isCentered>
          Save your first word
        </AppText>
        <AppText color="textMuted" isCentered>
          Tap any Spanish word in Ojeada to hear it and save it. It comes back for review just
          before you would forget it.
        </AppText>
      </View>
      <Button label="Look up a word" icon="search" onPress={() => router.navigate('/add-word')} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, justifyContent: 'center', gap: spacing.screen },
  card: { padding: spacing.sm },
  photo: { aspectRatio: 3 / 2, borderRadius: radii.tile },
  sample: { padding: spacing.sm, paddingTop: spacing.lg },
  explanation: { gap: spacing.xs },
});
