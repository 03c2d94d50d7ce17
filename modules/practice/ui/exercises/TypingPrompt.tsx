import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { durations, spacing } from '@/constants/theme';
import { formatHeadword } from '@/modules/vocabulary/logic/savedWord';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';

import { findFormsInExample, hideWordInExample } from '../../logic/exampleSentence';
import type { TypingExercise } from '../../logic/exercise';
import { AudioPrompt } from './AudioPrompt';
import { Prompt } from './Prompt';
import { WordBackdrop } from './WordBackdrop';
import { WordPhoto } from './WordPhoto';

/** Small enough for the field and its feedback to fit above the keyboard. */
const PROMPT_HEIGHT = 104;
const AUDIO_BUTTON_SIZE = 60;

interface TypingPromptProps {
  exercise: TypingExercise;
  isAnswered: boolean;
}

export function TypingPrompt({ exercise, isAnswered }: TypingPromptProps): ReactElement {
  return (
    <Animated.View entering={FadeIn.duration(durations.normal)} style={styles.frame}>
      {exercise.kind === 'dictation' ? (
        <>
          <AppText role="heading" variant="eyebrow" color="primary" isCentered>
            Type what you hear
          </AppText>
          <AudioPrompt text={formatHeadword(exercise.word)} buttonSize={AUDIO_BUTTON_SIZE} />
        </>
      ) : (
        <MeaningPrompt exercise={exercise} isAnswered={isAnswered} />
      )}
    </Animated.View>
  );
}

function MeaningPrompt({ exercise: { word }, isAnswered }: TypingPromptProps): ReactElement {
  // The focus stays in the field, so a screen reader would not reach the new prompt by itself.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Type in Spanish: ${word.translation}`);
  }, [word.translation]);

  const isOnHero = word.photo === null;
  const example = isAnswered ? word.example : hideWordInExample(word);
  const text = (
    <View style={styles.text}>
      <Prompt instruction="Type in Spanish" text={word.translation} isOnHero={isOnHero} />
      {example ? (
        <SpanishText
          text={example}
          source={{ photo: word.photo, objects: [word] }}
          boldWords={findFormsInExample(word)}
          isTappable={isAnswered}
          color={isOnHero ? 'onHeroMuted' : 'textMuted'}
        />
      ) : null}
    </View>
  );

  return isOnHero ? (
    <WordBackdrop photo={null} style={styles.row}>
      {text}
    </WordBackdrop>
  ) : (
    <View style={styles.row}>
      <WordPhoto word={word} style={styles.photo} />
      {text}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: PROMPT_HEIGHT, gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  photo: { width: PROMPT_HEIGHT, height: PROMPT_HEIGHT },
  text: { flex: 1 },
});
