import type { InfiniteData } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo } from 'react-native';

import { callApi } from '@/lib/api/callApi';
import { hasStatus } from '@/lib/api/errors';
import type { ChatExchange, ChatMessageDetail, ChatPage } from '@/lib/api/schema';
import { queryClient } from '@/lib/query/queryClient';
import { refreshMe } from '@/modules/auth/data/me.queries';
import { openPaywall } from '@/modules/billing/ui/openPaywall';

import { addExchange, EMPTY_CHAT_PAGE } from '../logic/chatHistory';
import { CHAT_THREADS_KEY, type ChatScope, getChatKey } from './chat.queries';
import type { Draft } from './drafts';
import { type DraftSubmission, useDraftSubmission } from './useDraftSubmission';

type ChatHistory = InfiniteData<ChatPage>;

/** The conversations of the Tutor tab share one draft, so that switching never hides typed text. */
export function getChatDraftName({ lessonId }: ChatScope): string {
  return `chatDraft:${lessonId ?? 'tab'}`;
}

/** Returns the id of a new, empty conversation, which opens without a request. */
export function createChatThread(): string {
  const threadId = randomUUID();
  const history = { pages: [EMPTY_CHAT_PAGE], pageParams: [null] };
  queryClient.setQueryData<ChatHistory>(getChatKey({ threadId }), history);
  return threadId;
}

function refreshChat(scope: ChatScope): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getChatKey(scope) });
}

async function cacheExchange(scope: ChatScope, exchange: ChatExchange): Promise<void> {
  const queryKey = getChatKey(scope);
  await queryClient.cancelQueries({ queryKey });
  const history = queryClient.setQueryData<ChatHistory>(
    queryKey,
    (cached) => cached && { ...cached, pages: addExchange(cached.pages, exchange) },
  );
  if (!history) await refreshChat(scope);
  // Past conversations caches the same thread under its id.
  if (!scope.threadId) void refreshChat({ threadId: exchange.threadId });
}

async function sendChatMessage(scope: ChatScope, draft: Draft): Promise<void> {
  // Names the displayed thread, since another phone may have started a later one.
  const displayedPage = queryClient.getQueryData<ChatHistory>(getChatKey(scope))?.pages[0];
  const body = { ...draft, ...scope, threadId: displayedPage?.threadId ?? scope.threadId };
  const exchange = await callApi((api) => api.POST('/chat', { body }));
  await cacheExchange(scope, exchange);
  AccessibilityInfo.announceForAccessibility(exchange.reply.text);
  void queryClient.invalidateQueries({ queryKey: CHAT_THREADS_KEY });
  void refreshMe();
}

/** `messages` are the loaded messages of `scope`. */
export function useChatSubmission(
  scope: ChatScope,
  messages: readonly ChatMessageDetail[],
): DraftSubmission {
  return useDraftSubmission({
    draftName: getChatDraftName(scope),
    sendDraft: (draft) => sendChatMessage(scope, draft),
    receivedIds: messages.map(({ id }) => id),
    onError(error) {
      // The server may have answered and counted a message whose response was lost.
      void refreshChat(scope);
      void refreshMe();
      if (hasStatus(error, 402)) openPaywall('chat');
    },
  });
}
