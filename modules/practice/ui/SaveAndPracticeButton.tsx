import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/lib/text/formatCount';
import { useMe } from '@/modules/auth/data/learner';
import { openPaywall } from '@/modules/billing/ui/openPaywall';
import { useSavedWords } from '@/modules/vocabulary/data/useSavedWords';
import { useSaveWord } from '@/modules/vocabulary/data/useSaveWord';
import type { SourceWord, WordSource } from '@/modules/vocabulary/logic/wordSource';

import { planPractice, type PracticePlan } from '../logic/practicePlan';
import { openPractice } from './openPractice';

interface SaveAndPracticeButtonProps {
  words: readonly SourceWord[];
  source: WordSource;
}

/** Saves as many of `words` as the learner's limit allows, then opens practice on them. */
export function SaveAndPracticeButton({ words, source }: SaveAndPracticeButtonProps): ReactElement {
  const me = useMe();
  const { words: savedWords, error, refetch } = useSavedWords();
  const saveWord = useSaveWord();
  const plan = planPractice(words, new Set(savedWords?.map(({ id }) => id)), me);

  async function startPractice(): Promise<void> {
    if (plan.wordIds.length === 0) return openPaywall('words');
    await Promise.all(plan.wordsToSave.map((word) => saveWord(word, source)));
    openPractice({ wordIds: plan.wordIds });
  }

  if (!savedWords && error) return <ErrorNotice error={error} onRetry={refetch} />;
  return (
    <View style={styles.practice}>
      <Button
        label="Practise these words"
        icon="albums"
        variant="secondary"
        isLoading={!savedWords}
        onPress={() => void startPractice()}
      />
      <AppText variant="caption" color="textMuted" isCentered>
        {describePlan(plan)}
      </AppText>
    </View>
  );
}

function describePlan({ wordsToSave, wordIds, skippedCount }: PracticePlan): string {
  const savedCount = formatCount(wordsToSave.length, 'word');
  if (skippedCount === 0) {
    return wordsToSave.length > 0 ? `Saves ${savedCount} to your list` : 'All saved to your list';
  }
  if (wordsToSave.length > 0) return `Saves ${savedCount}, which fills your free list`;
  if (wordIds.length > 0) return `Your free list is full, with ${wordIds.length} of these in it`;
  return 'Your free list is full';
}

const styles = StyleSheet.create({
  practice: { gap: spacing.xs },
});
