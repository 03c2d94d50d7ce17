import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { ErrorNotice } from '@/components/Notice';
import { spacing } from '@/constants/theme';
import type { CorrectionResult, PhotoReference, TutorUtterance } from '@/lib/api/schema';
import { playOutcomeHaptic } from '@/lib/feedback/haptics';
import { usePrefetchMeanings } from '@/modules/vocabulary/data/usePrefetchMeanings';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';
import { SpeakButton } from '@/modules/vocabulary/ui/SpeakButton';

import { type CorrectionTarget, useDescriptionSubmission } from '../data/correction.mutations';
import { useDictation } from '../data/useDictation';
import { CorrectionCards } from './CorrectionCards';
import { DictationField } from './DictationField';
import { ExerciseScreen } from './ExerciseScreen';
import { SuggestedWords } from './SuggestedWords';

const LANDSCAPE_PHOTO_HEIGHT = 240;
const PORTRAIT_PHOTO_HEIGHT = 300;
const RESULT_PHOTO_HEIGHT = 170;

interface DescribePhotoProps {
  target: CorrectionTarget;
  /** The account storage name of the unsent text. */
  draftName: string;
  header: ReactNode;
  photo: PhotoReference;
  source: WordSource;
  eyebrow: string;
  prompt: TutorUtterance;
  /** Null until the description is corrected. */
  correction: CorrectionResult | null;
  onCorrected: (correction: CorrectionResult) => void;
  onContinue: () => void;
}

/** The whole Describe screen: dictate or type a description, then read its correction. */
export function DescribePhoto(props: DescribePhotoProps): ReactElement {
  const { header, photo, source, eyebrow, correction, onContinue } = props;
  usePrefetchMeanings(correction ? [correction.corrected, correction.improved] : []);
  if (!correction) return <DescriptionForm {...props} />;

  return (
    <ExerciseScreen
      header={header}
      photoProps={{ photo }}
      maxPhotoHeight={RESULT_PHOTO_HEIGHT}
      scrollKey={correction.id}
      footer={
        <Footer>
          <Button label="Continue" onPress={onContinue} />
        </Footer>
      }
    >
      <CorrectionCards correction={correction} eyebrow={eyebrow} source={source} />
    </ExerciseScreen>
  );
}

function DescriptionForm({
  target,
  draftName,
  header,
  photo,
  source,
  eyebrow,
  prompt,
  onCorrected,
}: DescribePhotoProps): ReactElement {
  const { text, setText, submitDraft, isSending, error } = useDescriptionSubmission(
    draftName,
    target,
    showCorrection,
  );
  const dictation = useDictation(text, setText);
  // The learner is asked about the whole photo, so the crop keeps every object in view.
  const focus = source.objects?.flatMap(({ position }) => position ?? []);
  const isPortrait = photo.height > photo.width;

  function showCorrection(correction: CorrectionResult): void {
    playOutcomeHaptic(correction.notes.length === 0 && correction.score > 0 ? 'correct' : 'almost');
    AccessibilityInfo.announceForAccessibility(`Score ${correction.score}. ${correction.feedback}`);
    onCorrected(correction);
  }

  function checkDescription(): void {
    Keyboard.dismiss();
    submitDraft();
  }

  return (
    <ExerciseScreen
      header={header}
      photoProps={{ photo, focus }}
      maxPhotoHeight={isPortrait ? PORTRAIT_PHOTO_HEIGHT : LANDSCAPE_PHOTO_HEIGHT}
      scrollKey={draftName}
      hidesOfflineBanner={error !== null}
      footer={
        <Footer>
          {error && <ErrorNotice error={error} />}
          <DictationField
            label="Your description"
            placeholder={dictation.isAvailable ? 'Type, or hold to speak' : 'Write in Spanish'}
            value={text}
            onChangeText={setText}
            dictation={dictation}
            starters={prompt.starters}
            isLocked={isSending}
            minLineCount={2}
          />
          <Button
            label={isSending ? 'Checking…' : error ? 'Try again' : 'Check'}
            isLoading={isSending}
            isDisabled={text.trim() === '' || dictation.isRecording}
            onPress={checkDescription}
          />
        </Footer>
      }
    >
      <View style={styles.prompt}>
        <View style={styles.eyebrowRow}>
          <AppText role="heading" variant="eyebrow" color="primary" style={styles.eyebrow}>
            {eyebrow}
          </AppText>
          <SpeakButton text={prompt.text} variant="plain" size="small" />
        </View>
        <SpanishText text={prompt.text} source={source} variant="heading" />
        <AppText color="textMuted">{prompt.translation}</AppText>
      </View>
      <SuggestedWords source={source} text={text} />
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.xs },
  eyebrowRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.md,
    marginRight: -spacing.sm,
  },
  eyebrow: { flex: 1 },
});
