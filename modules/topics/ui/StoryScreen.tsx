import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useTopic } from '../data/topics.queries';
import { StoryPlayer } from './StoryPlayer';

export function StoryScreen(): ReactElement {
  const { topicId, level } = useLocalSearchParams<{ topicId: string; level: string }>();
  // Reads the cache only. The topic's screen loads the content and has the other states.
  const { data: topic } = useTopic(topicId, false);
  const story = topic?.content?.stories.find((candidate) => candidate.level === level);

  if (!topic || !story) {
    return <Redirect href={{ pathname: '/topic/[id]', params: { id: topicId } }} />;
  }
  return <StoryPlayer topic={topic} story={story} />;
}
