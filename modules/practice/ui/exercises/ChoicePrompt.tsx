import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useDisplayedWord } from '@/modules/vocabulary/data/photoThumbnails';
import { formatHeadword } from '@/modules/vocabulary/logic/savedWord';
import { SpeakButton } from '@/modules/vocabulary/ui/SpeakButton';

import type { ChoiceExercise, ListeningExercise } from '../../logic/exercise';
import { AudioPrompt } from './AudioPrompt';
import { Prompt, type PromptProps } from './Prompt';
import { SpeakButtons } from './SpeakButtons';
import { WordBackdrop } from './WordBackdrop';
import { WordPhoto } from './WordPhoto';

const AUDIO_BUTTON_HEIGHT_FRACTION = 0.42;

interface ChoicePromptProps {
  exercise: ChoiceExercise | ListeningExercise;
  isAnswered: boolean;
  /** The same for every variant, so that the options do not move between questions. */
  height: number;
}

export function ChoicePrompt({ exercise, isAnswered, height }: ChoicePromptProps): ReactElement {
  const word = useDisplayedWord(exercise.word);
  const headword = formatHeadword(word);
  const frameStyle = [styles.frame, { minHeight: height }];

  if (exercise.kind === 'listening' && isAnswered && word.photo) {
    return (
      <View style={frameStyle}>
        <WordPhoto word={word} label={headword} style={styles.photo} />
        <SpeakButtons text={headword} />
      </View>
    );
  }
  if (exercise.kind === 'listening') {
    return (
      <View style={frameStyle}>
        <Prompt instruction="Listening" text="What do you hear?" />
        <View style={styles.audio}>
          <AudioPrompt text={headword} buttonSize={height * AUDIO_BUTTON_HEIGHT_FRACTION} />
        </View>
      </View>
    );
  }

  const asksForMeaning = exercise.direction === 'toMeaning';
  const promptProps: PromptProps = asksForMeaning
    ? { instruction: 'What does it mean?', text: headword, isSpanish: true }
    : { instruction: 'How do you say', text: word.translation };

  if (word.photo && (isAnswered || !asksForMeaning)) {
    return (
      <View style={frameStyle}>
        <WordPhoto word={word} label={isAnswered ? headword : undefined} style={styles.photo} />
        <Prompt {...promptProps} />
      </View>
    );
  }
  return (
    <WordBackdrop photo={word.photo} style={frameStyle}>
      <Prompt {...promptProps} isCentered isOnHero />
      {asksForMeaning && <SpeakButton text={headword} variant="tinted" />}
    </WordBackdrop>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.md },
  photo: { flexGrow: 1, minHeight: 96 },
  audio: { flexGrow: 1, justifyContent: 'center' },
});
