import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { callApi } from '@/lib/api/callApi';
import { hasStatus } from '@/lib/api/errors';
import type { TopicDetail, TopicSummary } from '@/lib/api/schema';
import { useProfile } from '@/modules/auth/data/learner';

const POLL_INTERVAL_MS = 1000;
const STORED_TOPIC_COUNT = 40;

function getPollInterval(topics: readonly (TopicSummary | undefined)[] = []): number | false {
  return topics.some((topic) => topic?.status === 'generating') && POLL_INTERVAL_MS;
}

export const topicsQuery = queryOptions({
  queryKey: ['topics'],
  queryFn: () => callApi((api) => api.GET('/topics')),
  // The order depends on the profile, which may have changed on another screen.
  staleTime: 0,
  refetchInterval: (query) => getPollInterval(query.state.data),
});

/** Matches the topic's queries in every language. */
export function getTopicKey(topicId: string): readonly string[] {
  return ['topic', topicId];
}

/** Reloads whenever the calling screen gains focus, and polls only while it has focus. */
export function useTopics(): UseQueryResult<TopicSummary[]> {
  return useQuery({ ...topicsQuery, subscribed: useIsFocused() });
}

export function useTopic(topicId: string, isEnabled = true): UseQueryResult<TopicDetail> {
  const { nativeLanguage } = useProfile();
  return useQuery({
    queryKey: [...getTopicKey(topicId), nativeLanguage],
    queryFn: () =>
      callApi((api) => api.GET('/topics/{topic_id}', { params: { path: { topic_id: topicId } } })),
    enabled: isEnabled,
    refetchInterval: ({ state }) =>
      !hasStatus(state.error, 402, 404) && getPollInterval([state.data]),
    meta: { persistLimit: STORED_TOPIC_COUNT },
  });
}
