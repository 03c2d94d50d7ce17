import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useLayoutSize } from '@/components/useLayoutSize';
import { durations, spacing } from '@/constants/theme';
import { useDisplayedWord } from '@/modules/vocabulary/data/photoThumbnails';
import { formatHeadword } from '@/modules/vocabulary/logic/savedWord';

import type { TypingExercise } from '../../logic/exercise';
import { AudioPrompt } from './AudioPrompt';
import { Prompt } from './Prompt';
import { WordBackdrop } from './WordBackdrop';
import { WordExample } from './WordExample';
import { WordPhoto } from './WordPhoto';

/** The prompt grows into free space up to this height, at the default text size. */
const MAX_PROMPT_HEIGHT = 360;
/** In a lower prompt, as above the keyboard, the photo is beside the text instead of over it. */
const MIN_STACKED_HEIGHT = 250;
const MIN_PHOTO_HEIGHT = 96;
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

function MeaningPrompt({ exercise, isAnswered }: TypingPromptProps): ReactElement {
  const word = useDisplayedWord(exercise.word);
  const [size, measurePrompt] = useLayoutSize();
  const isStacked = size !== null && size.height >= MIN_STACKED_HEIGHT;
  // The focus stays in the field, so a screen reader would not reach the new prompt by itself.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Type in Spanish: ${word.translation}`);
  }, [word.translation]);

  const isOnHero = word.photo === null;
  const text = (
    <View style={(isOnHero || !isStacked) && styles.sideText}>
      <Prompt
        instruction="Type in Spanish"
        text={word.translation}
        isOnHero={isOnHero}
        isCentered={isOnHero}
      />
      <WordExample
        word={word}
        isWordHidden={!isAnswered}
        isCentered={isOnHero}
        color={isOnHero ? 'onHeroMuted' : 'textMuted'}
      />
    </View>
  );

  if (isOnHero) {
    return (
      <WordBackdrop photo={null} style={styles.row}>
        {text}
      </WordBackdrop>
    );
  }
  return (
    <View onLayout={measurePrompt} style={isStacked ? styles.stack : styles.row}>
      <WordPhoto word={word} style={isStacked ? styles.stackedPhoto : styles.sidePhoto} />
      {text}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  dictation: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stack: { flexGrow: 1, gap: spacing.md },
  stackedPhoto: { flexGrow: 1, minHeight: MIN_PHOTO_HEIGHT },
  sidePhoto: { width: '38%', minHeight: MIN_PHOTO_HEIGHT, alignSelf: 'stretch' },
  sideText: { flex: 1 },
});
