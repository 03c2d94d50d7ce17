import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { OptionButton, type OptionState } from '@/components/OptionButton';
import { spacing } from '@/constants/theme';
import type { ReadingQuestion } from '@/lib/api/schema';
import { useStoredState } from '@/lib/storage/useStoredState';
import { ExerciseScreen } from '@/modules/tutor/ui/ExerciseScreen';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';

import { getLessonStorageName } from '../../data/lessonStorage';
import { ReadingCard } from '../ReadingCard';
import { AnswerFeedback } from './AnswerFeedback';
import { StepHeading, StepLabel } from './StepHeading';
import type { StepProps } from './StepProps';

const PHOTO_HEIGHT = 150;

/** Shows the text alone first, then each question with the text below it. */
export function ReadingStep(props: StepProps & { item: ReadingQuestion }): ReactElement {
  const { lesson, content, source, header, item, progress, submitAnswer, advanceItem } = props;
  const { step, itemIndex } = progress;
  const { reading } = content;
  const answer = progress.answers[itemIndex];
  const [hasRead, setHasRead] = useStoredState(
    getLessonStorageName(lesson.id, 'hasRead'),
    z.boolean(),
    false,
  );

  if (!hasRead) {
    return (
      <ExerciseScreen
        header={header}
        photoProps={{ photo: lesson.photo }}
        maxPhotoHeight={PHOTO_HEIGHT}
        scrollKey="text"
        footer={
          <Footer>
            <Button
              label={`Answer ${reading.questions.length} questions`}
              onPress={() => setHasRead(true)}
            />
          </Footer>
        }
      >
        <View style={styles.group}>
          <StepLabel step={step} />
          <ReadingCard reading={reading} source={source} />
          <AppText variant="caption" color="textMuted" isCentered>
            Tap any word to hear it and see its meaning.
          </AppText>
        </View>
      </ExerciseScreen>
    );
  }

  function getOptionState(option: string): OptionState {
    if (answer === undefined) return 'idle';
    if (option === item.answer) return 'correct';
    return option === answer ? 'incorrect' : 'idle';
  }

  return (
    <ExerciseScreen
      header={header}
      scrollKey={itemIndex}
      footer={
        answer !== undefined && (
          <AnswerFeedback
            isCorrect={answer === item.answer}
            itemIndex={itemIndex}
            solution={item.answer}
            onContinue={advanceItem}
          >
            <SpanishText text={item.answer} source={source} sentence="" variant="row" />
          </AnswerFeedback>
        )
      }
    >
      <StepHeading
        step={step}
        title={`Question ${itemIndex + 1} of ${reading.questions.length}`}
        photo={lesson.photo}
      />
      <SpanishText text={item.question} source={source} variant="exercise" />
      <View testID="reading-options" style={styles.group}>
        {item.options.map((option) => (
          <OptionButton
            key={option}
            label={option}
            isSpanish
            state={getOptionState(option)}
            onPress={() => submitAnswer(option)}
          >
            {answer === undefined ? undefined : (
              <SpanishText isInline text={option} source={source} sentence="" />
            )}
          </OptionButton>
        ))}
      </View>
      <ReadingCard reading={reading} source={source} />
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
