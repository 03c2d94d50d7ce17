import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ErrorView } from '@/components/ErrorView';
import { Footer } from '@/components/Footer';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { hasStatus } from '@/lib/api/errors';
import { useMe } from '@/modules/auth/data/learner';
import { openPaywall } from '@/modules/billing/ui/openPaywall';

import { useSendChatMessage } from '../../data/chat.mutations';
import { type ChatScope, useChatHistory } from '../../data/chat.queries';
import { useDraft } from '../../data/useDraft';
import { MessageComposer } from '../MessageComposer';
import { ChatIntroduction } from './ChatIntroduction';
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
  const { draft, setText, clearDraft } = useDraft(`chatDraft:${scope.lessonId ?? 'tab'}`);
  const sending = useSendChatMessage(scope, clearDraft);

  const messages = history.data?.pages.flatMap((page) => page.messages);
  const pendingText = sending.isPending && draft.text !== '' ? draft.text : null;
  const isEmpty = messages?.length === 0 && pendingText === null;
  const hasList = messages !== undefined && !isEmpty;

  const footer = isLimitReached ? (
    <Footer isTab={isTab}>
      <Notice
        tone="premium"
        icon="moon"
        message="That’s all for today. More messages arrive at midnight."
      />
      <Button
        label="Chat without limits"
        variant="premium"
        icon="sparkles"
        onPress={() => openPaywall('chat')}
      />
    </Footer>
  ) : (
    <MessageComposer
      value={draft.text}
      onChangeText={setText}
      onSend={() => sending.mutate(draft)}
      isSending={sending.isPending}
      starters={messages?.[0]?.starters}
      placeholder="Write in Spanish"
      isTab={isTab}
    >
      {sending.error && !hasStatus(sending.error, 402) && draft.text.trim() !== '' && (
        <ErrorNotice error={sending.error} onRetry={() => sending.mutate(draft)} />
      )}
    </MessageComposer>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      isTab={isTab}
      isScrollable={!hasList}
      hidesOfflineBanner={sending.isError}
      contentStyle={hasList && { paddingHorizontal: 0, paddingBottom: 0 }}
    >
      {hasList && (
        <MessageList
          messages={messages}
          pendingText={pendingText}
          isLoadingOlder={history.isFetchingNextPage}
          onOldestReached={() => {
            if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
          }}
        />
      )}
      {isEmpty && (
        <ChatIntroduction isAboutLesson={scope.lessonId !== undefined} onChoose={setText} />
      )}
      {!messages &&
        (history.error ? (
          <ErrorView error={history.error} onRetry={history.refetch} />
        ) : (
          <Skeleton heights={[96, 56, 96]} />
        ))}
    </Screen>
  );
}
