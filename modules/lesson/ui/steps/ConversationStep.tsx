import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { spacing } from '@/constants/theme';
import { ExerciseScreen } from '@/modules/tutor/ui/ExerciseScreen';
import { MessageComposer } from '@/modules/tutor/ui/MessageComposer';
import { PendingExchange } from '@/modules/tutor/ui/PendingExchange';
import { useIsKeyboardOpen } from '@/modules/tutor/ui/useIsKeyboardOpen';

import { useTurnSubmission } from '../../data/lesson.mutations';
import { CONVERSATION_STEP } from '../../logic/steps';
import { ConversationMessages } from '../ConversationMessages';
import { StepHeading } from './StepHeading';
import type { StepProps } from './StepProps';

export function ConversationStep(props: StepProps & { onFinish: () => void }): ReactElement {
  const { lesson, content, source, header, onFinish } = props;
  const { turns } = lesson;
  const submission = useTurnSubmission(lesson);
  const isKeyboardOpen = useIsKeyboardOpen();
  const isComplete = turns.length >= content.turnCount;
  const title = isComplete
    ? 'All answered'
    : `Question ${turns.length + 1} of ${content.turnCount}`;
  const lastUtterance = turns.at(-1)?.reply ?? content.opener;

  useEffect(
    () => AccessibilityInfo.announceForAccessibility(lastUtterance.text),
    [lastUtterance.text],
  );

  const footer = isComplete ? (
    <Footer>
      <Button label="Finish lesson" onPress={onFinish} />
    </Footer>
  ) : (
    <MessageComposer
      submission={submission}
      placeholder="Answer in Spanish"
      starters={lastUtterance.starters}
    />
  );

  return (
    <ExerciseScreen
      header={
        <>
          {header}
          {!isKeyboardOpen && (
            <View style={styles.heading}>
              <StepHeading step={CONVERSATION_STEP} title={title} photo={lesson.photo} />
            </View>
          )}
        </>
      }
      footer={footer}
      scrollKey={`${turns.length} ${submission.isSending}`}
      scrollAnchor="end"
      hidesOfflineBanner={submission.error !== null}
    >
      <View style={styles.messages}>
        <ConversationMessages opener={content.opener} turns={turns} source={source} />
        {submission.isSending && <PendingExchange text={submission.text} source={source} />}
      </View>
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs, paddingBottom: spacing.md },
  messages: { gap: spacing.md },
});
