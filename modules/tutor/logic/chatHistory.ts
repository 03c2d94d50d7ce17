import type { ChatExchange, ChatPage } from '@/lib/api/schema';
import { formatCount } from '@/lib/text/formatCount';

export const EMPTY_CHAT_PAGE: ChatPage = { threadId: null, messages: [], nextCursor: null };

/** Adds `exchange` to the newest page, unless a refetch has already brought it. */
export function addExchange(
  pages: ChatPage[],
  { threadId, message, reply }: ChatExchange,
): ChatPage[] {
  const [newestPage = EMPTY_CHAT_PAGE, ...olderPages] = pages;
  if (newestPage.messages.some(({ id }) => id === reply.id)) return pages;
  return [
    { ...newestPage, threadId, messages: [reply, message, ...newestPage.messages] },
    ...olderPages,
  ];
}

/** `remainingCount` is null for a learner with no limit. */
export function describeChatAllowance(remainingCount: number | null): string {
  if (remainingCount === null) return 'Chat as much as you like';
  if (remainingCount === 0) return 'No messages left today';
  return `${formatCount(remainingCount, 'message')} left today`;
}
