import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { OptionButton, type OptionState } from '@/components/OptionButton';
import { TextButton } from '@/components/TextButton';
import { durations, spacing } from '@/constants/theme';
import { formatHeadword } from '@/modules/vocabulary/logic/savedWord';
import { openWordSheet } from '@/modules/vocabulary/ui/openWordSheet';

import type { ChoiceExercise, ListeningExercise, WordOption } from '../../logic/exercise';
import { ChoiceFeedback } from './ChoiceFeedback';
import { ChoicePrompt } from './ChoicePrompt';
import { ExerciseScreen, type ExerciseViewProps } from './ExerciseScreen';

/** Leaves room for the four options and the feedback panel. */
const PROMPT_HEIGHT_FRACTION = 0.32;

/** A question with four options, asked in writing or by ear. */
export function ChoiceView({
  exercise,
  controller,
}: ExerciseViewProps<ChoiceExercise | ListeningExercise>): ReactElement {
  const { word, options } = exercise;
  const [chosenOption, setChosenOption] = useState<WordOption | null>(null);
  const promptHeight = useWindowDimensions().height * PROMPT_HEIGHT_FRACTION;
  const isAnswered = chosenOption !== null;
  const hasSpanishOptions = exercise.kind === 'listening' || exercise.direction === 'toSpanish';
  const formatOption = (option: WordOption): string =>
    hasSpanishOptions ? formatHeadword(option) : option.translation;

  function chooseOption(option: WordOption): void {
    setChosenOption(option);
    controller.answerWord(word.id, option.id === word.id);
    if (exercise.kind === 'choice') controller.autoplay.playWord(word);
  }

  function getOptionState(option: WordOption): OptionState {
    if (isAnswered && option.id === word.id) return 'correct';
    return option === chosenOption ? 'incorrect' : 'idle';
  }

  const footer = chosenOption && (
    <ChoiceFeedback
      exercise={exercise}
      chosenOption={chosenOption}
      answerLabel={formatOption(word)}
      onContinue={controller.advanceExercise}
    />
  );

  return (
    <ExerciseScreen controller={controller} footer={footer} scrollsToEnd={isAnswered}>
      <Animated.View entering={FadeIn.duration(durations.normal)} style={styles.question}>
        <ChoicePrompt exercise={exercise} isAnswered={isAnswered} height={promptHeight} />
        <View role="group" aria-label="Options" style={styles.options}>
          {options.map((option) => (
            <OptionButton
              key={option.id}
              label={formatOption(option)}
              state={getOptionState(option)}
              isSpanish={hasSpanishOptions}
              onPress={() =>
                isAnswered
                  ? openWordSheet({ sense: option, source: { photo: option.photo } })
                  : chooseOption(option)
              }
            />
          ))}
        </View>
      </Animated.View>
      {exercise.kind === 'listening' && !isAnswered && (
        <TextButton label="Can't listen now" color="textMuted" onPress={controller.skipAudio} />
      )}
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, gap: spacing.lg },
  options: { gap: spacing.sm + 2 },
});
