import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';

import { AnswerField } from '@/components/AnswerField';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { IconButton } from '@/components/IconButton';
import { TextButton } from '@/components/TextButton';
import { sizes, spacing } from '@/constants/theme';
import type { GapItem } from '@/lib/api/schema';
import { playSelectionHaptic } from '@/lib/feedback/haptics';
import { isPassingGrade } from '@/lib/spanish/gradeTypedAnswer';
import { useStoredState } from '@/lib/storage/useStoredState';
import { ExerciseScreen } from '@/modules/tutor/ui/ExerciseScreen';
import { useIsKeyboardOpen } from '@/modules/tutor/ui/useIsKeyboardOpen';
import { formatHeadword } from '@/modules/vocabulary/logic/savedWord';
import { openWordSheet } from '@/modules/vocabulary/ui/openWordSheet';

import { getLessonStorageName } from '../../data/lessonStorage';
import { fillGap, type GapResult, getDefaultGapMode, gradeGapAnswer } from '../../logic/grading';
import { findMentionedObjects, findPhotoFocus } from '../../logic/lessonWords';
import { AnswerFeedback } from './AnswerFeedback';
import { GapSentence } from './GapSentence';
import { StepLabel } from './StepHeading';
import type { StepProps } from './StepProps';
import { WordBank } from './WordBank';

const BANK_PHOTO_HEIGHT = 260;
const modeSchema = z.enum(['bank', 'typing']);
const MODE_SWITCHES = {
  bank: { label: 'Type it instead', icon: 'create-outline' },
  typing: { label: 'Use the word bank', icon: 'grid-outline' },
} as const;

export function GapFillStep(props: StepProps & { item: GapItem }): ReactElement {
  const { lesson, content, source, header, item } = props;
  const { progress, updateDraft, submitAnswer, advanceItem } = props;
  const { step, itemIndex, answers, gapDraft: draft } = progress;
  const [mode, setMode] = useStoredState(
    getLessonStorageName(lesson.id, 'gapMode'),
    modeSchema,
    getDefaultGapMode(lesson.level),
  );
  // An open keyboard leaves too little height for the switch's own row, so it joins the footer.
  const isKeyboardOpen = useIsKeyboardOpen();
  const isChecked = answers.length > itemIndex;
  const result = gradeGapAnswer(item, draft, mode);
  const isCorrect = isPassingGrade(result.grade);
  const solution = isChecked ? result.acceptedAnswer : null;
  const sentence = fillGap(item, result.acceptedAnswer);
  const canCheck = draft.trim() !== '';

  // The dot on the missing object is a clue; its label appears with the feedback.
  const markers = findMentionedObjects(lesson.objects, result.acceptedAnswer).map((object) => ({
    position: object.position,
    label: isChecked ? formatHeadword(object) : undefined,
  }));
  const focus = findPhotoFocus(
    lesson.objects,
    markers.length > 0 ? result.acceptedAnswer : sentence,
  );

  function checkAnswer(): void {
    if (canCheck) submitAnswer(isCorrect ? result.acceptedAnswer : draft);
  }

  function selectOption(option: string): void {
    playSelectionHaptic();
    if (isChecked) openWordSheet({ form: option, source });
    else updateDraft({ gapDraft: option === draft ? '' : option });
  }

  function switchMode(): void {
    setMode(mode === 'bank' ? 'typing' : 'bank');
    updateDraft({ gapDraft: '' });
  }

  const footer = isChecked ? (
    <AnswerFeedback
      isCorrect={isCorrect}
      itemIndex={itemIndex}
      solution={sentence}
      onContinue={advanceItem}
    >
      {result.grade !== 'correct' && <AppText variant="row">{explainGapResult(result)}</AppText>}
      <AppText>{item.translation}</AppText>
    </AnswerFeedback>
  ) : (
    <Footer style={styles.footer}>
      {isKeyboardOpen && (
        <IconButton
          {...MODE_SWITCHES[mode]}
          variant="tinted"
          size={sizes.button}
          onPress={switchMode}
        />
      )}
      <Button label="Check" isDisabled={!canCheck} onPress={checkAnswer} style={styles.check} />
    </Footer>
  );

  return (
    <ExerciseScreen
      header={header}
      footer={footer}
      photoProps={{ photo: lesson.photo, markers, focus }}
      maxPhotoHeight={mode === 'bank' ? BANK_PHOTO_HEIGHT : undefined}
      scrollKey={itemIndex}
      scrollAnchor={isChecked ? 'end' : 'start'}
    >
      <View style={styles.prompt}>
        <StepLabel step={step} counter={`${itemIndex + 1} of ${content.gapFill.length}`} />
        <GapSentence
          item={item}
          draft={mode === 'bank' ? draft : ''}
          solution={solution}
          source={source}
        />
        {mode === 'typing' && !isChecked && <AppText color="textMuted">Hint: {item.hint}</AppText>}
      </View>
      {mode === 'bank' ? (
        <WordBank
          options={item.options}
          selectedOption={draft}
          correctOption={solution}
          onPress={selectOption}
        />
      ) : (
        <AnswerField
          value={draft}
          placeholder="Type the missing word"
          isLocked={isChecked}
          onChangeText={(gapDraft) => updateDraft({ gapDraft })}
          onSubmit={isChecked ? advanceItem : checkAnswer}
        />
      )}
      {!isChecked && !isKeyboardOpen && (
        <View style={styles.modeSwitch}>
          <TextButton {...MODE_SWITCHES[mode]} onPress={switchMode} />
        </View>
      )}
    </ExerciseScreen>
  );
}

function explainGapResult({ grade, acceptedAnswer }: GapResult): string {
  if (grade === 'missing_accent') return `Mind the accent: ${acceptedAnswer}`;
  return grade === 'typo' ? `One letter off: ${acceptedAnswer}` : `Answer: ${acceptedAnswer}`;
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.sm },
  footer: { flexDirection: 'row' },
  check: { flex: 1 },
  modeSwitch: { alignItems: 'center', marginTop: -spacing.sm },
});
