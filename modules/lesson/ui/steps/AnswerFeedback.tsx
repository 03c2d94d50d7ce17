import type { PropsWithChildren, ReactElement } from 'react';

import { Button } from '@/components/Button';
import { FeedbackPanel } from '@/components/FeedbackPanel';
import { SpeakButton } from '@/modules/vocabulary/ui/SpeakButton';

const PRAISE_TITLES = ['¡Muy bien!', '¡Eso es!', '¡Perfecto!', '¡Genial!'] as const;

interface AnswerFeedbackProps {
  isCorrect: boolean;
  /** Varies the praise. */
  itemIndex: number;
  /** The Spanish text to play, and to announce after an incorrect answer. */
  solution: string;
  onContinue: () => void;
}

export function AnswerFeedback({
  isCorrect,
  itemIndex,
  solution,
  onContinue,
  children,
}: PropsWithChildren<AnswerFeedbackProps>): ReactElement {
  const praise = PRAISE_TITLES[itemIndex % PRAISE_TITLES.length] ?? PRAISE_TITLES[0];
  return (
    <FeedbackPanel
      outcome={isCorrect ? 'correct' : 'incorrect'}
      title={isCorrect ? praise : 'Not quite'}
      announcement={isCorrect ? 'Correct' : `Not quite. The answer is: ${solution}`}
      trailing={<SpeakButton text={solution} variant="plain" />}
      actions={<Button label="Continue" onPress={onContinue} />}
    >
      {children}
    </FeedbackPanel>
  );
}
