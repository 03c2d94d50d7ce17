import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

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
const THUMBNAIL_SIZE = 104;
/** The prompt grows into free space up to this height, at the default text size. */
const MAX_PROMPT_HEIGHT = 360;
/** With less free space than this, the photo is a thumbnail beside the text. */
const MIN_WIDE_PHOTO_HEIGHT = 130;
const AUDIO_BUTTON_SIZE = 72;

interface TypingPromptProps {
  exercise: TypingExercise;
  isAnswered: boolean;
}

export function TypingPrompt({ exercise, isAnswered }: TypingPromptProps): ReactElement {
  const maxHeight = MAX_PROMPT_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  return (
    <Animated.View
      entering={FadeIn.duration(durations.normal)}
      style={[styles.frame, { maxHeight }]}
    >
      {exercise.kind === 'dictation' ? (
        <View style={styles.dictation}>
          <Prompt instruction="Listening" text="Type what you hear" isCentered />
          <AudioPrompt text={formatHeadword(exercise.word)} buttonSize={AUDIO_BUTTON_SIZE} />
        </View>
      ) : (
        <MeaningPrompt exercise={exercise} isAnswered={isAnswered} />
      )}
    </Animated.View>
  );
}

function MeaningPrompt({ exercise: { word }, isAnswered }: TypingPromptProps): ReactElement {
  const [hasWidePhoto, setHasWidePhoto] = useState(false);
  // The focus stays in the field, so a screen reader would not reach the new prompt by itself.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Type in Spanish: ${word.translation}`);
  }, [word.translation]);

  const isOnHero = word.photo === null;
  const example = isAnswered ? word.example : hideWordInExample(word);
  const text = (
    <View style={styles.text}>
      <Prompt
        instruction="Type in Spanish"
        text={word.translation}
        isOnHero={isOnHero}
        isCentered={isOnHero}
      />
      {example ? (
        <SpanishText
          text={example}
          source={{ photo: word.photo, objects: [word] }}
          boldWords={findFormsInExample(word)}
          isTappable={isAnswered}
          isCentered={isOnHero}
          color={isOnHero ? 'onHeroMuted' : 'textMuted'}
        />
      ) : null}
    </View>
  );

  if (isOnHero) {
    return (
      <WordBackdrop photo={null} style={[styles.row, styles.flexible]}>
        {text}
      </WordBackdrop>
    );
  }
  return (
    <>
      <View
        style={styles.flexible}
        onLayout={({ nativeEvent }) =>
          setHasWidePhoto(nativeEvent.layout.height >= MIN_WIDE_PHOTO_HEIGHT)
        }
      >
        {hasWidePhoto && <WordPhoto word={word} style={styles.widePhoto} />}
      </View>
      <View style={styles.row}>
        {!hasWidePhoto && <WordPhoto word={word} style={styles.thumbnail} />}
        {text}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  dictation: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.sm },
  flexible: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  widePhoto: { ...StyleSheet.absoluteFill, bottom: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  text: { flex: 1 },
});
