import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/constants/theme';
import type { ChatMessageDetail } from '@/lib/api/schema';
import { usePrefetchMeanings } from '@/modules/vocabulary/data/usePrefetchMeanings';

import { LearnerMessage } from '../LearnerMessage';
import { PendingExchange } from '../PendingExchange';
import { TutorMessage } from '../TutorMessage';

/** Meanings are prefetched for this many of the newest messages; older words load on a tap. */
const PREFETCHED_MESSAGE_COUNT = 6;

interface MessageListProps {
  /** Newest first. */
  messages: ChatMessageDetail[];
  /** The learner's message that is waiting for its reply. */
  pendingText: string | null;
  isLoadingOlder: boolean;
  onOldestReached: () => void;
}

function renderMessage({ item }: { item: ChatMessageDetail }): ReactElement {
  return item.role === 'tutor' ? (
    <TutorMessage text={item.text} translation={item.translation} />
  ) : (
    <LearnerMessage text={item.text} betterVersion={item.betterVersion} />
  );
}

/** Inverted, so that it stays on the newest message when the keyboard opens or a page loads. */
export function MessageList({
  messages,
  pendingText,
  isLoadingOlder,
  onOldestReached,
}: MessageListProps): ReactElement {
  const listRef = useRef<FlatList<ChatMessageDetail>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [pendingText]);
  usePrefetchMeanings(
    messages
      .slice(0, PREFETCHED_MESSAGE_COUNT)
      .map(({ role, text, betterVersion }) => (role === 'tutor' ? text : (betterVersion ?? ''))),
  );

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      renderItem={renderMessage}
      onEndReached={onOldestReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={pendingText === null ? null : <PendingExchange text={pendingText} />}
      ListFooterComponent={isLoadingOlder ? <Skeleton heights={[56]} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
});
