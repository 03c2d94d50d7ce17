import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { FeedbackPanel } from '@/components/FeedbackPanel';
import type { ColorName } from '@/constants/theme';
import type { Outcome } from '@/lib/feedback/haptics';
import { formatHeadword } from '@/modules/vocabulary/logic/savedWord';
import { SpeakButton } from '@/modules/vocabulary/ui/SpeakButton';

import type { TypingExercise } from '../../logic/exercise';
import { isFinalVerdict, type TypedVerdict } from '../../logic/judgeTypedAnswer';
import { diffLetters, type DiffSegment } from '../../logic/letterDiff';
import { WordMeaning } from './WordMeaning';

interface TypingFeedbackProps {
  exercise: TypingExercise;
  /** Empty after "I don't know". */
  typedAnswer: string;
  verdict: TypedVerdict;
  actions: ReactNode;
}

const HEADINGS: Record<TypedVerdict['kind'], { outcome: Outcome; title: string }> = {
  correct: { outcome: 'correct', title: 'Correct' },
  missingAccent: { outcome: 'correct', title: 'Correct' },
  homophone: { outcome: 'correct', title: 'Correct' },
  almost: { outcome: 'almost', title: 'Almost' },
  synonym: { outcome: 'almost', title: 'That works too' },
  incorrect: { outcome: 'incorrect', title: 'Not quite' },
};

const SPELLING_LABELS: Partial<Record<TypedVerdict['kind'], string>> = {
  missingAccent: 'Mind the accent:',
  homophone: 'Same sound, spelled:',
};

export function TypingFeedback({
  exercise: { word, kind },
  typedAnswer,
  verdict,
  actions,
}: TypingFeedbackProps): ReactElement {
  const heading = HEADINGS[verdict.kind];

  if (!isFinalVerdict(verdict)) {
    const hint =
      verdict.kind === 'synonym'
        ? `“${formatHeadword(verdict.synonym)}” fits, but you saved another word for this. Try that one.`
        : 'One letter or accent is off. Have another go.';
    return (
      <FeedbackPanel {...heading} announcement={`${heading.title}. ${hint}`} actions={actions}>
        <AppText>{hint}</AppText>
      </FeedbackPanel>
    );
  }

  const headword = formatHeadword(word);
  const title = typedAnswer === '' ? 'Here it is' : heading.title;
  const showsDiff = typedAnswer !== '' && verdict.kind !== 'correct';
  const { typedSegments, expectedSegments } = diffLetters(typedAnswer, word);

  return (
    <FeedbackPanel
      outcome={heading.outcome}
      title={title}
      announcement={`${title}. The word is ${headword}.`}
      trailing={<SpeakButton text={headword} variant="plain" />}
      actions={actions}
    >
      {showsDiff && verdict.kind === 'incorrect' && (
        <DiffLine label="You typed:" segments={typedSegments} changeColor="danger" />
      )}
      {showsDiff && (
        <DiffLine
          label={SPELLING_LABELS[verdict.kind] ?? 'Answer:'}
          segments={expectedSegments}
          changeColor="primary"
        />
      )}
      {(!showsDiff || kind === 'dictation') && <WordMeaning word={word} />}
    </FeedbackPanel>
  );
}

interface DiffLineProps {
  label: string;
  segments: DiffSegment[];
  changeColor: Extract<ColorName, 'danger' | 'primary'>;
}

function DiffLine({ label, segments, changeColor }: DiffLineProps): ReactElement {
  const changeStyle = changeColor === 'danger' ? styles.removedLetters : styles.addedLetters;
  return (
    <AppText>
      {`${label} `}
      {segments.map(({ text, isChanged }, index) => (
        <AppText
          key={index}
          variant="row"
          color={isChanged ? changeColor : 'text'}
          isSpanish
          style={isChanged && changeStyle}
        >
          {text}
        </AppText>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  removedLetters: { textDecorationLine: 'line-through' },
  addedLetters: { textDecorationLine: 'underline' },
});
