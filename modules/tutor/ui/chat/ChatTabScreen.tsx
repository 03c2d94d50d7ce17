import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';

import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/constants/theme';
import { useStoredState } from '@/lib/storage/useStoredState';

import { createChatThread } from '../../data/chat.mutations';
import { ChatAllowance } from './ChatAllowance';
import { Conversation } from './Conversation';
import { ThreadSheet } from './ThreadSheet';

const threadIdSchema = z.nullable(z.string());

export function ChatTabScreen(): ReactElement {
  // Null continues the latest conversation.
  const [threadId, setThreadId] = useStoredState('chatThreadId', threadIdSchema, null);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);

  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon="time-outline"
        label="Past conversations"
        onPress={() => setIsHistoryOpen(true)}
      />
      <IconButton
        icon="create-outline"
        label="New conversation"
        onPress={() => setThreadId(createChatThread())}
      />
    </View>
  );

  return (
    <>
      <Conversation
        key={threadId}
        scope={{ threadId: threadId ?? undefined }}
        isTab
        header={
          <ScreenHeader leading="none" title="Tutor" trailing={actions}>
            <ChatAllowance />
          </ScreenHeader>
        }
      />
      {isHistoryOpen && (
        <ThreadSheet
          onClose={() => setIsHistoryOpen(false)}
          onChoose={(chosenId) => {
            setThreadId(chosenId);
            setIsHistoryOpen(false);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
});
