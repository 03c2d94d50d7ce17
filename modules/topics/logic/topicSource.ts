import type { TopicDetail } from '@/lib/api/schema';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';

/** A custom topic keeps the language that it was generated in, which can differ from the profile's. */
export function getTopicSource({ content, language }: TopicDetail): WordSource {
  return { objects: content?.words, language };
}
