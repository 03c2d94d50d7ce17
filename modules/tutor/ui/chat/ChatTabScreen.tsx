import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';

import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/constants/theme';
import { useStoredState } from '@/lib/storage/useStoredState';

import { createChatThread, getChatDraftName } from '../../data/chat.mutations';
import { renewDraftId } from '../../data/drafts';
import { useDraftRequest } from '../../data/useDraftSubmission';
import { ChatAllowance } from './ChatAllowance';
import { Conversation } from './Conversation';
import { ThreadSheet } from './ThreadSheet';

const threadIdSchema = z.nullable(z.string());

export function ChatTabScreen(): ReactElement {
  // Null continues the latest conversation.
  const [threadId, setThreadId] = useStoredState('chatThreadId', threadIdSchema, null);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const scope = { threadId: threadId ?? undefined };
  const draftName = getChatDraftName(scope);
  // The draft is shared, so its conversation stays open until the request has settled.
  const isSending = useDraftRequest(draftName)?.status === 'pending';

  function openThread(nextThreadId: string): void {
    renewDraftId(draftName);
    setThreadId(nextThreadId);
    setIsHistoryOpen(false);
  }

  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon="time-outline"
        label="Past conversations"
        isDisabled={isSending}
        onPress={() => setIsHistoryOpen(true)}
      />
      <IconButton
        icon="create-outline"
        label="New conversation"
        isDisabled={isSending}
        onPress={() => openThread(createChatThread())}
      />
    </View>
  );

  return (
    <>
      <Conversation
        key={threadId}
        scope={scope}
        isTab
        header={
          <ScreenHeader leading="none" title="Tutor" trailing={actions}>
            <ChatAllowance />
          </ScreenHeader>
        }
      />
      {isHistoryOpen && (
        <ThreadSheet onClose={() => setIsHistoryOpen(false)} onChoose={openThread} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
});
