import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/lib/feedback/haptics';

import { WORD_FILTERS, type WordCriteria, type WordFilter } from '../logic/filterWords';

const MAX_QUERY_LENGTH = 80;
const FILTER_LABELS: Record<WordFilter, string> = {
  all: 'All',
  due: 'Due',
  tricky: 'Tricky',
  mastered: 'Mastered',
};

interface WordSearchProps {
  criteria: WordCriteria;
  onChange: (criteria: WordCriteria) => void;
}

/** The search field and the filter chips. */
export function WordSearch({ criteria, onChange }: WordSearchProps): ReactElement {
  const setQuery = (query: string): void => onChange({ ...criteria, query });

  return (
    <View style={styles.search}>
      <TextField
        label="Search your words"
        hidesLabel
        icon="search"
        placeholder="Search a word or meaning"
        value={criteria.query}
        onChangeText={setQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          criteria.query !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear search"
              variant="plain"
              onPress={() => setQuery('')}
            />
          )
        }
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Filter"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.filterScroll}
        contentContainerStyle={styles.filters}
      >
        {WORD_FILTERS.map((filter) => (
          <Chip
            key={filter}
            role="radio"
            label={FILTER_LABELS[filter]}
            isSelected={filter === criteria.filter}
            onPress={() => {
              playSelectionHaptic();
              onChange({ ...criteria, filter });
            }}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm },
  filterScroll: { marginHorizontal: -spacing.screen },
  filters: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
