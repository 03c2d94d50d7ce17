import type { Level, TopicStory } from '@/lib/api/schema';

export type StoryLevel = TopicStory['level'];

export const STORY_LEVEL_LABELS: Record<StoryLevel, string> = {
  beginner: 'A1–A2',
  intermediate: 'B1 and up',
};

export function getStoryLevel(level: Level): StoryLevel {
  return level === 'A1' || level === 'A2' ? 'beginner' : 'intermediate';
}
