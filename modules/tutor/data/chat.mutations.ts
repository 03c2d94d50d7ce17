import { type InfiniteData, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo } from 'react-native';

import { callApi } from '@/lib/api/callApi';
import { hasStatus } from '@/lib/api/errors';
import type { ChatExchange, ChatPage } from '@/lib/api/schema';
import { queryClient } from '@/lib/query/queryClient';
import { refreshMe } from '@/modules/auth/data/me.queries';
import { openPaywall } from '@/modules/billing/ui/openPaywall';

import { addExchange, EMPTY_CHAT_PAGE } from '../logic/chatHistory';
import { CHAT_THREADS_KEY, type ChatScope, getChatKey } from './chat.queries';
import type { Draft } from './useDraft';

function updateChatPages(scope: ChatScope, update: (pages: ChatPage[]) => ChatPage[]): void {
  queryClient.setQueryData<InfiniteData<ChatPage>>(getChatKey(scope), (history) => ({
    pages: update(history?.pages ?? [EMPTY_CHAT_PAGE]),
    pageParams: history?.pageParams ?? [null],
  }));
}

/** Returns the id of a new, empty conversation, which opens without a request. */
export function createChatThread(): string {
  const threadId = randomUUID();
  updateChatPages({ threadId }, (pages) => pages);
  return threadId;
}

export function useSendChatMessage(
  scope: ChatScope,
  onSent: () => void,
): UseMutationResult<ChatExchange, Error, Draft> {
  return useMutation({
    mutationFn: (draft: Draft) =>
      callApi((api) => api.POST('/chat', { body: { ...draft, ...scope } })),
    async onSuccess(exchange) {
      await queryClient.cancelQueries({ queryKey: getChatKey(scope) });
      updateChatPages(scope, (pages) => addExchange(pages, exchange));
      onSent();
      AccessibilityInfo.announceForAccessibility(exchange.reply.text);
      void queryClient.invalidateQueries({ queryKey: CHAT_THREADS_KEY });
      void refreshMe();
    },
    onError(error) {
      if (!hasStatus(error, 402)) return;
      void refreshMe();
      openPaywall('chat');
    },
  });
}
