import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { radii, spacing } from '@/constants/theme';
import type { TopicDetail, TopicStory } from '@/lib/api/schema';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';

import { useStoryPlayer } from '../data/useStoryPlayer';
import { STORY_LEVEL_LABELS } from '../logic/storyLevels';
import { getActiveIndex, getProgress } from '../logic/storyPlayback';
import { getTopicSource } from '../logic/topicSource';
import { StoryControls } from './StoryControls';
import { StorySentence } from './StorySentence';
import { TopicCover } from './TopicCover';

const COVER_SIZE = 84;
/** Keeps the end of the previous sentence visible above the active one. */
const SCROLL_MARGIN = 120;

interface StoryPlayerProps {
  topic: TopicDetail;
  story: TopicStory;
}

export function StoryPlayer({ topic, story }: StoryPlayerProps): ReactElement {
  const [playback, dispatch] = useStoryPlayer(story.sentences);
  const [showsTranslation, setShowsTranslation] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  const sentenceOffsets = useRef<number[]>([]);
  const isMotionReduced = useReducedMotion();
  const activeIndex = getActiveIndex(playback);
  const source = getTopicSource(topic);

  useEffect(() => {
    if (activeIndex === null) return;
    const y = activeIndex === 0 ? 0 : (sentenceOffsets.current[activeIndex] ?? 0) - SCROLL_MARGIN;
    scrollView.current?.scrollTo({ y: Math.max(0, y), animated: !isMotionReduced });
  }, [activeIndex, isMotionReduced]);

  return (
    <Screen
      scrollRef={scrollView}
      contentStyle={styles.content}
      header={
        <ScreenHeader>
          <ProgressBar
            label="Story progress"
            progress={getProgress(playback)}
            segmentCount={story.sentences.length}
          />
        </ScreenHeader>
      }
      footer={
        <StoryControls
          playback={playback}
          dispatch={dispatch}
          showsTranslation={showsTranslation}
          onToggleTranslation={() => setShowsTranslation(!showsTranslation)}
        />
      }
    >
      <View style={styles.heading}>
        <TopicCover topic={topic} style={styles.cover} />
        <View style={styles.titles}>
          <AppText variant="eyebrow" color="primary">
            Story · {STORY_LEVEL_LABELS[story.level]}
          </AppText>
          <SpanishText role="heading" text={story.title.text} source={source} variant="heading" />
          <AppText color="textMuted">{story.title.translation}</AppText>
        </View>
      </View>
      {story.sentences.map((sentence, index) => (
        <StorySentence
          key={index}
          sentence={sentence}
          number={index + 1}
          source={source}
          isActive={index === activeIndex}
          showsTranslation={showsTranslation}
          onPlay={() => dispatch({ type: 'playSentence', index })}
          onLayout={({ nativeEvent }) => {
            sentenceOffsets.current[index] = nativeEvent.layout.y;
          }}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.md,
  },
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: radii.card },
  titles: { flex: 1 },
});
