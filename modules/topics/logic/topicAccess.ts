import type { TopicSummary } from '@/lib/api/schema';

export function isTopicLocked({ isFree }: TopicSummary, isPremium: boolean): boolean {
  return !isFree && !isPremium;
}
