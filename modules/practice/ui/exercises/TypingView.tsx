import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AnswerField } from '@/components/AnswerField';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { TextButton } from '@/components/TextButton';
import { spacing } from '@/constants/theme';
import type { SavedWord } from '@/modules/vocabulary/logic/savedWord';

import type { TypingExercise } from '../../logic/exercise';
import { isFinalVerdict, judgeTypedAnswer, type TypedVerdict } from '../../logic/judgeTypedAnswer';
import { ExerciseScreen, type ExerciseViewProps } from './ExerciseScreen';
import { TypingFeedback } from './TypingFeedback';
import { TypingPrompt } from './TypingPrompt';

interface TypingViewProps extends ExerciseViewProps<TypingExercise> {
  savedWords: readonly SavedWord[];
}

type Attempt = { typedAnswer: string; verdict: TypedVerdict };

/** Asks for the word in writing, prompted by its meaning or by its sound. */
export function TypingView({ exercise, controller, savedWords }: TypingViewProps): ReactElement {
  const fieldRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState('');
  const [attempts, setAttempts] = useState<Attempt[]>([]);
  const lastAttempt = attempts.at(-1);
  const isAnswered = lastAttempt !== undefined && isFinalVerdict(lastAttempt.verdict);
  const isRetrying = lastAttempt !== undefined && !isAnswered;
  // Submitting an unchanged answer would use up the retry.
  const canCheck = draft.trim() !== '' && draft !== lastAttempt?.typedAnswer;

  function submitAnswer(typedAnswer: string): void {
    const hasUsedRetry = attempts.some((attempt) => attempt.verdict.kind === 'almost');
    const verdict = judgeTypedAnswer({ exercise, typedAnswer, hasUsedRetry, savedWords });
    setAttempts([...attempts, { typedAnswer, verdict }]);
    if (isFinalVerdict(verdict)) {
      controller.answerWord(exercise.word.id, verdict.kind !== 'incorrect');
      if (exercise.kind === 'typing') controller.autoplay.playWord(exercise.word);
    }
    if (verdict.kind === 'synonym') setDraft('');
    fieldRef.current?.focus();
  }

  function leaveExercise(transition: () => void): void {
    setDraft('');
    setAttempts([]);
    fieldRef.current?.focus();
    transition();
  }

  function handleReturnKey(): void {
    if (isAnswered) leaveExercise(controller.advanceExercise);
    else if (canCheck) submitAnswer(draft);
  }

  function overruleAndContinue(): void {
    controller.overruleLastAnswer();
    leaveExercise(controller.advanceExercise);
  }

  const canOverrule = lastAttempt?.verdict.kind === 'incorrect' && lastAttempt.typedAnswer !== '';
  const actions = isAnswered ? (
    <View style={styles.actions}>
      {canOverrule && <TextButton label="I was right" color="text" onPress={overruleAndContinue} />}
      <Button label="Continue" onPress={handleReturnKey} style={styles.mainAction} />
    </View>
  ) : (
    <View style={styles.actions}>
      <TextButton label="I don't know" color="text" onPress={() => submitAnswer('')} />
      <Button
        label="Check"
        isDisabled={!canCheck}
        onPress={handleReturnKey}
        style={styles.mainAction}
      />
    </View>
  );
  const footer = lastAttempt ? (
    <TypingFeedback key={attempts.length} exercise={exercise} {...lastAttempt} actions={actions} />
  ) : (
    <Footer>{actions}</Footer>
  );

  return (
    <ExerciseScreen controller={controller} footer={footer} scrollsToEnd={isRetrying}>
      <TypingPrompt
        key={controller.session.exerciseIndex}
        exercise={exercise}
        isAnswered={isAnswered}
      />
      <AnswerField
        ref={fieldRef}
        value={draft}
        onChangeText={setDraft}
        onSubmit={handleReturnKey}
        isLocked={isAnswered}
      />
      {exercise.kind === 'dictation' && !isAnswered && (
        <TextButton
          label="Can't listen now"
          color="textMuted"
          onPress={() => leaveExercise(controller.skipAudio)}
        />
      )}
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.screen },
  mainAction: { flexGrow: 1 },
});
