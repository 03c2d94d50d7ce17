import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/Button';
import { StateView } from '@/components/StateView';

import type { WordCriteria, WordFilter } from '../logic/filterWords';

const EMPTY_FILTERS: Record<Exclude<WordFilter, 'all'>, ComponentProps<typeof StateView>> = {
  due: {
    icon: 'checkmark-done',
    title: 'All caught up',
    message: 'Nothing is due today. You can still practise ahead.',
  },
  tricky: {
    icon: 'thumbs-up',
    title: 'No tricky words',
    message: 'Words you miss three times wait here for extra practice.',
  },
  mastered: {
    icon: 'trophy',
    title: 'None mastered yet',
    message: 'Each right answer moves a word up one box. In box 5 it is mastered.',
  },
};

interface NoMatchesViewProps {
  criteria: WordCriteria;
  onChange: (criteria: WordCriteria) => void;
}

/** Shown when the learner has words, but none passes the search and filter. */
export function NoMatchesView({ criteria, onChange }: NoMatchesViewProps): ReactElement {
  const query = criteria.query.trim();
  if (query === '' && criteria.filter !== 'all') {
    return <StateView {...EMPTY_FILTERS[criteria.filter]} />;
  }

  return criteria.filter === 'all' ? (
    <StateView icon="search" title="Not in your words" message={`Nothing matches “${query}”.`}>
      <Button
        label="Look it up"
        variant="secondary"
        onPress={() => router.navigate({ pathname: '/add-word', params: { query } })}
      />
    </StateView>
  ) : (
    <StateView
      icon="search"
      title="Not in this filter"
      message={`Nothing here matches “${query}”.`}
    >
      <Button
        label="Search all words"
        variant="secondary"
        onPress={() => onChange({ ...criteria, filter: 'all' })}
      />
    </StateView>
  );
}
