import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from '@/lib/api/callApi';
import { hasStatus } from '@/lib/api/errors';
import type { ChatPage, ChatStarter, ChatThreadSummary } from '@/lib/api/schema';

import { EMPTY_CHAT_PAGE } from '../logic/chatHistory';

const CACHED_THREAD_COUNT = 10;

export const CHAT_THREADS_KEY = ['chatThreads'];

/** Selects a conversation: `threadId`, else the latest of `lessonId`, else the latest of no lesson. */
export interface ChatScope {
  threadId?: string;
  lessonId?: string;
}

export function getChatKey({ threadId, lessonId }: ChatScope): QueryKey {
  return ['chat', threadId ?? lessonId ?? 'latest'];
}

async function fetchChatPage(scope: ChatScope, cursor: number | null): Promise<ChatPage> {
  try {
    return await callApi((api) => api.GET('/chat', { params: { query: { ...scope, cursor } } }));
  } catch (error) {
    // A new conversation exists on the server only after its first message.
    if (scope.threadId && hasStatus(error, 404)) return EMPTY_CHAT_PAGE;
    throw error;
  }
}

/** Pages and their messages are newest first. */
export function useChatHistory(scope: ChatScope): UseInfiniteQueryResult<InfiniteData<ChatPage>> {
  return useInfiniteQuery({
    queryKey: getChatKey(scope),
    queryFn: ({ pageParam }) => fetchChatPage(scope, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { persistLimit: CACHED_THREAD_COUNT },
  });
}

export function useChatThreads(): UseQueryResult<ChatThreadSummary[]> {
  return useQuery({
    queryKey: CHAT_THREADS_KEY,
    queryFn: () => callApi((api) => api.GET('/chat/threads')),
  });
}

export function useChatStarters(): UseQueryResult<ChatStarter[]> {
  return useQuery({
    queryKey: ['chatStarters'],
    queryFn: () => callApi((api) => api.GET('/chat/starters')),
  });
}
