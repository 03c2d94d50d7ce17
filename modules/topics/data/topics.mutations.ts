import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/callApi';
import type { TopicRequest, TopicSummary } from '@/lib/api/schema';
import { queryClient } from '@/lib/query/queryClient';

import { getTopicKey, topicsQuery } from './topics.queries';

export function useCreateTopic(): UseMutationResult<TopicSummary, Error, TopicRequest> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/topics', { body })),
    onSuccess(topic) {
      queryClient.setQueryData(
        topicsQuery.queryKey,
        (topics) => topics && [topic, ...excludeTopic(topics, topic.id)],
      );
    },
  });
}

export function useRetryTopic(topicId: string): UseMutationResult<TopicSummary, Error, void> {
  const params = { path: { topic_id: topicId } };
  return useMutation({
    mutationFn: () => callApi((api) => api.POST('/topics/{topic_id}/retry', { params })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getTopicKey(topicId) }),
  });
}

/** Calls `onDeleted` before the topic leaves the cache, which unmounts the views that show it. */
export function useDeleteTopic(
  topicId: string,
  onDeleted: () => void,
): UseMutationResult<unknown, Error, void> {
  const params = { path: { topic_id: topicId } };
  return useMutation({
    mutationFn: () => callApi((api) => api.DELETE('/topics/{topic_id}', { params })),
    onSuccess() {
      onDeleted();
      queryClient.setQueryData(
        topicsQuery.queryKey,
        (topics) => topics && excludeTopic(topics, topicId),
      );
      queryClient.removeQueries({ queryKey: getTopicKey(topicId) });
    },
  });
}

function excludeTopic(topics: TopicSummary[], topicId: string): TopicSummary[] {
  return topics.filter(({ id }) => id !== topicId);
}
