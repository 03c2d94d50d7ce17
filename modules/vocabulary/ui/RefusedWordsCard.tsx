import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { TextButton } from '@/components/TextButton';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/lib/text/formatCount';
import { useMe } from '@/modules/auth/data/learner';
import { openPaywall } from '@/modules/billing/ui/openPaywall';

import { discardRefusedWords, retryRefusedWords, useRefusedWords } from '../data/useRefusedWords';
import { formatHeadword, isAtWordLimit, type SavedWord } from '../logic/savedWord';
import { SpanishText } from './SpanishText';

/** Lists the words that were saved on this phone but did not fit on the server. */
export function RefusedWordsCard({ words }: { words: readonly SavedWord[] }): ReactElement | null {
  const { savedWordLimit } = useMe().quota;
  const refusedWords = useRefusedWords(words);
  if (refusedWords.length === 0) return null;
  const isAtLimit = isAtWordLimit(words.length, savedWordLimit);

  return (
    <Card tone="warning" style={styles.card}>
      <View style={styles.title}>
        <Icon name="alert-circle" size={20} color="warning" />
        <AppText role="heading" variant="row" color="warning" style={styles.titleText}>
          {formatCount(refusedWords.length, "word wasn't", "words weren't")} saved
        </AppText>
      </View>
      <SpanishText
        variant="label"
        text={refusedWords.map(formatHeadword).join(', ')}
        sentence=""
        source={{ objects: refusedWords }}
      />
      <AppText variant="caption" color="warning">
        {isAtLimit
          ? 'Your list is full. Delete a word you know, or get Premium, to make room.'
          : 'Your list was full. There is room again now.'}
      </AppText>
      <View style={styles.actions}>
        {isAtLimit ? (
          <TextButton label="Get Premium" color="warning" onPress={() => openPaywall('words')} />
        ) : (
          <TextButton
            label="Save now"
            color="warning"
            onPress={() => retryRefusedWords(refusedWords)}
          />
        )}
        <TextButton label="Discard" color="textMuted" onPress={discardRefusedWords} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleText: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
