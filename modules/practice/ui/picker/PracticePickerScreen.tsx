import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ErrorView } from '@/components/ErrorView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Skeleton } from '@/components/Skeleton';
import { useToday } from '@/lib/dates/useToday';
import { useIsPremium } from '@/modules/auth/data/learner';
import { openPaywall } from '@/modules/billing/ui/openPaywall';
import { useSavedWords } from '@/modules/vocabulary/data/useSavedWords';
import type { SavedWord } from '@/modules/vocabulary/logic/savedWord';
import { countWords } from '@/modules/vocabulary/logic/wordStatus';

import { useOfflinePrefetch } from '../../data/useOfflinePrefetch';
import { type PracticeMode, requiresPremium } from '../../logic/exercise';
import { forecastReviews } from '../../logic/forecast';
import { parsePracticeParams } from '../../logic/practiceParams';
import { describeNextSession, describeScope } from '../../logic/practiceText';
import { ALL_WORDS_SCOPE, filterScopeWords } from '../../logic/selectWords';
import { NoWordsView } from '../NoWordsView';
import { openPracticeSession } from '../openPractice';
import { FlashcardsHero } from './FlashcardsHero';
import { ForecastCard } from './ForecastCard';
import { PremiumModes } from './PremiumModes';

export function PracticePickerScreen(): ReactElement {
  const { words, error, refetch } = useSavedWords();

  function renderContent(): ReactElement {
    if (words) return words.length > 0 ? <ModePicker words={words} /> : <NoWordsView />;
    if (error) return <ErrorView error={error} onRetry={refetch} />;
    return <Skeleton heights={[96, 78, 128, 128, 140]} />;
  }

  return <Screen header={<ScreenHeader title="Practice" />}>{renderContent()}</Screen>;
}

function ModePicker({ words }: { words: readonly SavedWord[] }): ReactElement {
  const { scope: requestedScope } = parsePracticeParams(useLocalSearchParams());
  const [selectedSegment, setSelectedSegment] = useState<'requested' | 'all'>('requested');
  const isPremium = useIsPremium();
  // Renders again at midnight, when more words become due.
  useToday();
  useOfflinePrefetch(words);

  const now = new Date();
  const requestedWords = filterScopeWords(words, requestedScope, now);
  const requestedLabel = requestedWords.length > 0 ? describeScope(requestedScope) : null;
  const usesRequestedScope = requestedLabel !== null && selectedSegment === 'requested';
  const scopeWords = usesRequestedScope ? requestedWords : words;

  function startMode(mode: PracticeMode): void {
    if (requiresPremium(mode) && !isPremium) openPaywall('mode');
    else openPracticeSession(mode, usesRequestedScope ? requestedScope : ALL_WORDS_SCOPE);
  }

  return (
    <>
      {requestedLabel !== null && (
        <SegmentedControl
          segments={[
            { value: 'requested', label: `${requestedLabel} · ${requestedWords.length}` },
            { value: 'all', label: `All words · ${words.length}` },
          ]}
          value={selectedSegment}
          onChange={setSelectedSegment}
        />
      )}
      <FlashcardsHero
        description={describeNextSession(countWords(scopeWords, now).dueCount, scopeWords.length)}
        onPress={() => startMode('flashcards')}
      />
      <PremiumModes isLocked={!isPremium} onSelect={startMode} />
      <ForecastCard days={forecastReviews(scopeWords, now)} />
    </>
  );
}
