import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/TextButton';
import { spacing } from '@/constants/theme';
import { useToday } from '@/lib/dates/useToday';
import { formatCount } from '@/lib/text/formatCount';

import { filterWords, type WordCriteria } from '../logic/filterWords';
import type { SavedWord } from '../logic/savedWord';
import { countWords } from '../logic/wordStatus';
import { NoMatchesView } from './NoMatchesView';
import { RefusedWordsCard } from './RefusedWordsCard';
import { useWordDeletion } from './useWordDeletion';
import { WordRow } from './WordRow';
import { WordSearch } from './WordSearch';
import { WordsSummary } from './WordsSummary';

const ALL_WORDS: WordCriteria = { filter: 'all', query: '' };
const FIRST_ROW_COUNT = 8;
const RENDERED_SCREEN_COUNT = 5;

interface WordListProps {
  words: SavedWord[];
  onRefresh: () => Promise<unknown>;
}

export function WordList({ words, onRefresh }: WordListProps): ReactElement {
  const localDate = useToday();
  const today = useMemo(() => parseISO(localDate), [localDate]);
  const [criteria, setCriteria] = useState(ALL_WORDS);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { requestDeletion, confirmationSheet } = useWordDeletion();

  // Deferred, so that rendering new rows never delays a keystroke.
  const appliedCriteria = useDeferredValue(criteria);
  const counts = useMemo(() => countWords(words, today), [words, today]);
  const matches = useMemo(
    () => filterWords(words, appliedCriteria, today),
    [words, appliedCriteria, today],
  );
  const isSearching = criteria.query !== '';

  function openPractice(): void {
    router.navigate({ pathname: '/practice', params: matches.length > 0 ? criteria : ALL_WORDS });
  }

  async function refreshWords(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  // The summary gives way during a search, so that the results show above the keyboard.
  const header = (
    <View style={styles.header}>
      {!isSearching && <RefusedWordsCard words={words} />}
      {!isSearching && <WordsSummary counts={counts} onPractice={openPractice} />}
      <View>
        <WordSearch criteria={criteria} onChange={setCriteria} />
        {isSearching && matches.length > 0 && (
          <View style={styles.matchCount}>
            <AppText aria-live="polite" variant="caption" color="textMuted">
              {formatCount(matches.length, 'match', 'matches')}
            </AppText>
            <TextButton label="Practice" icon="play" onPress={openPractice} />
          </View>
        )}
      </View>
    </View>
  );

  // Not FlashList: it throws when a search shrinks its data (Shopify/flash-list#2291, #2440).
  return (
    <>
      <FlatList
        data={matches}
        keyExtractor={(word) => word.id}
        renderItem={({ item: word, index }) => (
          <WordRow
            word={word}
            today={today}
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            onDelete={requestDeletion}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.empty}>
            <NoMatchesView criteria={appliedCriteria} onChange={setCriteria} />
          </View>
        }
        refreshing={isRefreshing}
        onRefresh={refreshWords}
        initialNumToRender={FIRST_ROW_COUNT}
        windowSize={RENDERED_SCREEN_COUNT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {confirmationSheet}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  matchCount: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  empty: { paddingHorizontal: spacing.screen },
});
