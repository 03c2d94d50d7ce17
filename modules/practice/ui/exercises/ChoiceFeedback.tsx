import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { FeedbackPanel } from '@/components/FeedbackPanel';
import { formatHeadword } from '@/modules/vocabulary/logic/savedWord';
import { SpeakButton } from '@/modules/vocabulary/ui/SpeakButton';

import type { ChoiceExercise, ListeningExercise, WordOption } from '../../logic/exercise';
import { WordExample } from './WordExample';
import { WordMeaning } from './WordMeaning';

interface ChoiceFeedbackProps {
  exercise: ChoiceExercise | ListeningExercise;
  chosenOption: WordOption;
  /** The text of the correct option. */
  answerLabel: string;
  onContinue: () => void;
}

/** Explains a wrong option. After a correct one, shows the word in the learner's sentence. */
export function ChoiceFeedback({
  exercise: { kind, word },
  chosenOption,
  answerLabel,
  onContinue,
}: ChoiceFeedbackProps): ReactElement {
  const isCorrect = chosenOption.id === word.id;
  const title = isCorrect ? 'Correct' : `It's “${answerLabel}”`;
  const showsExample = isCorrect && word.example !== '';

  return (
    <FeedbackPanel
      outcome={isCorrect ? 'correct' : 'incorrect'}
      title={title}
      announcement={`${title}. ${formatHeadword(chosenOption)} means ${chosenOption.translation}.`}
      trailing={kind === 'choice' && <SpeakButton text={formatHeadword(word)} variant="plain" />}
      actions={<Button label="Continue" onPress={onContinue} />}
    >
      {(kind === 'listening' || (isCorrect && !showsExample)) && <WordMeaning word={word} />}
      {!isCorrect && <WordMeaning word={chosenOption} />}
      {showsExample && <WordExample word={word} />}
    </FeedbackPanel>
  );
}
