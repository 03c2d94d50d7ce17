import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { usePrefetchThumbnails } from '@/modules/vocabulary/data/photoThumbnails';
import { usePrefetchMeanings } from '@/modules/vocabulary/data/usePrefetchMeanings';
import type { SavedWord } from '@/modules/vocabulary/logic/savedWord';
import { countWords } from '@/modules/vocabulary/logic/wordStatus';

import { usePracticeSession } from '../data/usePracticeSession';
import type { PracticeMode } from '../logic/exercise';
import { filterScopeWords, type PracticeScope } from '../logic/selectWords';
import { getCurrentExercise } from '../logic/session';
import { ChoiceView } from './exercises/ChoiceView';
import { FlashcardView } from './exercises/FlashcardView';
import { MatchingView } from './exercises/MatchingView';
import { TypingView } from './exercises/TypingView';
import { NoWordsView } from './NoWordsView';
import { ResultsView } from './results/ResultsView';
import { SkippedView } from './results/SkippedView';

interface SessionPlayerProps {
  mode: PracticeMode;
  scope: PracticeScope;
  savedWords: readonly SavedWord[];
  onKeepGoing: () => void;
}

/** Plays one session, from its first exercise to its results. */
export function SessionPlayer({
  mode,
  scope,
  savedWords,
  onKeepGoing,
}: SessionPlayerProps): ReactElement {
  const controller = usePracticeSession(mode, scope, savedWords);
  const { words, answers, exerciseIndex } = controller.session;
  const exercise = getCurrentExercise(controller.session);
  usePrefetchMeanings(words.map((word) => word.example));
  usePrefetchThumbnails(words);

  if (words.length === 0) {
    return (
      <Screen header={<ScreenHeader leading="close" />}>
        <NoWordsView />
      </Screen>
    );
  }
  if (!exercise) {
    if (answers.length === 0) return <SkippedView />;
    const now = new Date();
    const { dueCount } = countWords(filterScopeWords(savedWords, scope, now), now);
    return <ResultsView controller={controller} dueCount={dueCount} onKeepGoing={onKeepGoing} />;
  }
  switch (exercise.kind) {
    case 'flashcard':
      return <FlashcardView key={exerciseIndex} exercise={exercise} controller={controller} />;
    case 'choice':
    case 'listening':
      return <ChoiceView key={exerciseIndex} exercise={exercise} controller={controller} />;
    case 'matching':
      return <MatchingView key={exerciseIndex} exercise={exercise} controller={controller} />;
    case 'typing':
    case 'dictation':
      // No key: the field stays mounted, so the keyboard stays up between exercises.
      return <TypingView exercise={exercise} controller={controller} savedWords={savedWords} />;
  }
}
