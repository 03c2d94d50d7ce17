import { type ReactElement, useCallback, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { IconButton } from '@/components/IconButton';
import { durations } from '@/constants/theme';
import { playOutcomeHaptic, playSelectionHaptic } from '@/lib/feedback/haptics';
import { useDisplayedWord } from '@/modules/vocabulary/data/photoThumbnails';
import { formatHeadword } from '@/modules/vocabulary/logic/savedWord';

import type { FlashcardExercise } from '../../logic/exercise';
import { ExerciseScreen, type ExerciseViewProps } from './ExerciseScreen';
import { FlashcardBack } from './FlashcardBack';
import { FlashcardFront } from './FlashcardFront';
import { SwipeCard } from './SwipeCard';

/** The card rotates as it leaves, so it travels further than one screen width. */
const EXIT_SCREEN_WIDTHS = 1.3;

/** The grade buttons wait for `revealed`, so that a double tap on "Show answer" grades nothing. */
type CardPhase = 'hidden' | 'flipping' | 'revealed' | 'graded';

export function FlashcardView({
  exercise,
  controller,
}: ExerciseViewProps<FlashcardExercise>): ReactElement {
  const { session, autoplay, answerWord, advanceExercise, undoLastAnswer } = controller;
  const word = useDisplayedWord(exercise.word);
  const [phase, setPhase] = useState<CardPhase>('hidden');
  const offsetX = useSharedValue(0);
  const exitDistance = useWindowDimensions().width * EXIT_SCREEN_WIDTHS;
  const markRevealed = useCallback(() => setPhase('revealed'), []);

  function revealAnswer(): void {
    if (phase !== 'hidden') return;
    setPhase('flipping');
    autoplay.playWord(word);
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(`${formatHeadword(word)}: ${word.translation}`);
  }

  function gradeCard(isCorrect: boolean): void {
    if (phase === 'graded') return;
    setPhase('graded');
    answerWord(word.id, isCorrect);
    playOutcomeHaptic(isCorrect ? 'correct' : 'almost');
    offsetX.set(
      withTiming(isCorrect ? exitDistance : -exitDistance, { duration: durations.normal }, () =>
        scheduleOnRN(advanceExercise),
      ),
    );
  }

  const footer = (
    <Footer style={styles.footer}>
      <IconButton
        icon="arrow-undo"
        label="Undo last answer"
        isDisabled={session.exerciseIndex === 0 || phase === 'graded'}
        onPress={undoLastAnswer}
      />
      {phase === 'revealed' || phase === 'graded' ? (
        <>
          <Button
            label="Not yet"
            variant="secondary"
            onPress={() => gradeCard(false)}
            style={styles.button}
          />
          <Button label="I knew it" onPress={() => gradeCard(true)} style={styles.button} />
        </>
      ) : (
        <Button label="Show answer" onPress={revealAnswer} style={styles.button} />
      )}
    </Footer>
  );

  return (
    <ExerciseScreen controller={controller} footer={footer}>
      <SwipeCard
        front={<FlashcardFront word={word} onFlip={revealAnswer} />}
        back={<FlashcardBack word={word} />}
        isFlipped={phase !== 'hidden'}
        isSwipeEnabled={phase === 'revealed'}
        offsetX={offsetX}
        onFlipEnd={markRevealed}
        onSwipe={gradeCard}
      />
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1 },
});
