import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorView } from '@/components/ErrorView';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useMe } from '@/modules/auth/data/learner';

import { useChatSubmission } from '../../data/chat.mutations';
import { type ChatScope, useChatHistory } from '../../data/chat.queries';
import { MessageComposer } from '../MessageComposer';
import { ChatIntroduction } from './ChatIntroduction';
import { ChatLimitFooter } from './ChatLimitFooter';
import { MessageList } from './MessageList';

interface ConversationProps {
  scope: ChatScope;
  header: ReactNode;
  isTab?: boolean;
}

/** A whole chat screen. Key it by `scope`. */
export function Conversation({ scope, header, isTab }: ConversationProps): ReactElement {
  const isLimitReached = useMe().quota.remainingChatMessageCount === 0;
  const history = useChatHistory(scope);
  const messages = history.data?.pages.flatMap((page) => page.messages) ?? [];
  const submission = useChatSubmission(scope, messages);
  const hasList = messages.length > 0 || submission.isSending;

  function fetchOlderMessages(): void {
    if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
  }

  function renderContent(): ReactElement {
    if (hasList) {
      return (
        <MessageList
          messages={messages}
          pendingText={submission.isSending ? submission.text : null}
          isLoadingOlder={history.isFetchingNextPage}
          onOldestReached={fetchOlderMessages}
        />
      );
    }
    if (history.data) {
      const isAboutLesson = scope.lessonId !== undefined;
      return (
        <ChatIntroduction
          isAboutLesson={isAboutLesson}
          showsStarters={!isLimitReached && submission.text === ''}
          onChoose={submission.setText}
        />
      );
    }
    if (history.error) return <ErrorView error={history.error} onRetry={history.refetch} />;
    return <Skeleton heights={[96, 56, 96]} />;
  }

  const footer = isLimitReached ? (
    <ChatLimitFooter isTab={isTab} />
  ) : (
    <MessageComposer
      submission={submission}
      placeholder="Write in Spanish"
      starters={messages[0]?.starters}
      isTab={isTab}
    />
  );

  return (
    <Screen
      header={header}
      footer={footer}
      isTab={isTab}
      isScrollable={!hasList}
      hidesOfflineBanner={submission.error !== null}
      contentStyle={hasList && styles.listContent}
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingHorizontal: 0, paddingBottom: 0 },
});
