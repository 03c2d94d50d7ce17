import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { ErrorNotice } from '@/components/Notice';
import { spacing } from '@/constants/theme';
import { type Draft, useDraft } from '@/modules/tutor/data/useDraft';
import { ExerciseScreen } from '@/modules/tutor/ui/ExerciseScreen';
import { LearnerMessage } from '@/modules/tutor/ui/LearnerMessage';
import { MessageComposer } from '@/modules/tutor/ui/MessageComposer';
import { TypingIndicator } from '@/modules/tutor/ui/TypingIndicator';
import { useIsKeyboardOpen } from '@/modules/tutor/ui/useIsKeyboardOpen';

import { useSubmitTurn } from '../../data/lesson.mutations';
import { getLessonStorageName } from '../../data/lessonStorage';
import { CONVERSATION_STEP } from '../../logic/steps';
import { ConversationMessages } from '../ConversationMessages';
import { StepHeading } from './StepHeading';
import type { StepProps } from './StepProps';

export function ConversationStep(props: StepProps & { onFinish: () => void }): ReactElement {
  const { lesson, content, source, header, onFinish } = props;
  const { turns } = lesson;
  const { mutate, variables: sentDraft, isPending, error } = useSubmitTurn(lesson.id);
  const isKeyboardOpen = useIsKeyboardOpen();
  const isOver = turns.length >= content.turnCount;
  const lastUtterance = turns.at(-1)?.reply ?? content.opener;
  // A request whose response was lost can still have been answered.
  const isUnanswered = !turns.some(({ id }) => id === sentDraft?.id);
  const isAwaitingReply = isPending && isUnanswered;

  useEffect(
    () => AccessibilityInfo.announceForAccessibility(lastUtterance.text),
    [lastUtterance.text],
  );

  const footer = isOver ? (
    <Footer>
      <Button label="Finish lesson" onPress={onFinish} />
    </Footer>
  ) : (
    <TurnComposer
      key={turns.length}
      draftName={getLessonStorageName(lesson.id, `turn:${turns.length}`)}
      starters={lastUtterance.starters}
      isSending={isAwaitingReply}
      error={isUnanswered ? error : null}
      onSend={mutate}
    />
  );

  return (
    <ExerciseScreen
      header={
        <>
          {header}
          {!isKeyboardOpen && (
            <View style={styles.heading}>
              <StepHeading
                step={CONVERSATION_STEP}
                title={
                  isOver ? 'All answered' : `Question ${turns.length + 1} of ${content.turnCount}`
                }
                photo={lesson.photo}
              />
            </View>
          )}
        </>
      }
      footer={footer}
      scrollKey={`${turns.length} ${isAwaitingReply}`}
      scrollAnchor="end"
    >
      <View style={styles.messages}>
        <ConversationMessages opener={content.opener} turns={turns} source={source} />
        {isAwaitingReply && (
          <>
            <LearnerMessage text={sentDraft.text} source={source} />
            <TypingIndicator />
          </>
        )}
      </View>
    </ExerciseScreen>
  );
}

interface TurnComposerProps {
  draftName: string;
  starters: readonly string[];
  isSending: boolean;
  error: Error | null;
  onSend: (draft: Draft) => void;
}

function TurnComposer({
  draftName,
  starters,
  isSending,
  error,
  onSend,
}: TurnComposerProps): ReactElement {
  const { draft, setText } = useDraft(draftName);
  const sendDraft = (): void => onSend(draft);
  return (
    <MessageComposer
      value={draft.text}
      onChangeText={setText}
      onSend={sendDraft}
      isSending={isSending}
      starters={starters}
    >
      {error && <ErrorNotice error={error} onRetry={draft.text.trim() ? sendDraft : undefined} />}
    </MessageComposer>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs, paddingBottom: spacing.md },
  messages: { gap: spacing.md },
});
