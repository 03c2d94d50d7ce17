import { type ReactElement, type RefObject, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/SegmentedControl';
import { spacing } from '@/constants/theme';
import type { TopicContent, TopicDetail } from '@/lib/api/schema';
import { SaveAndPracticeButton } from '@/modules/practice/ui/SaveAndPracticeButton';
import { usePrefetchMeanings } from '@/modules/vocabulary/data/usePrefetchMeanings';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';
import { WordSenseList } from '@/modules/vocabulary/ui/WordSenseList';

import { getTopicSource } from '../logic/topicSource';
import { PhraseList } from './PhraseList';
import { StoryList } from './StoryList';
import { TopicHero } from './TopicHero';

const SECTIONS = [
  { value: 'words', label: 'Words' },
  { value: 'phrases', label: 'Phrases' },
  { value: 'stories', label: 'Stories' },
] as const;

type Section = (typeof SECTIONS)[number]['value'];

interface TopicBodyProps {
  topic: TopicDetail;
  content: TopicContent;
  scrollView: RefObject<ScrollView | null>;
}

export function TopicBody({ topic, content, scrollView }: TopicBodyProps): ReactElement {
  const [section, setSection] = useState<Section>('words');
  const tabsOffset = useRef(0);
  const isMotionReduced = useReducedMotion();
  const spanishTitle = topic.spanishTitle ?? '';
  const source = getTopicSource(topic);
  usePrefetchMeanings([spanishTitle, ...listSpanishTexts(content)]);

  function showSection(nextSection: Section): void {
    setSection(nextSection);
    // On a small phone the section starts below the visible area.
    scrollView.current?.scrollTo({ y: tabsOffset.current, animated: !isMotionReduced });
  }

  return (
    <>
      <TopicHero topic={topic} />
      <View style={styles.introduction}>
        <SpanishText text={spanishTitle} variant="title" />
        {topic.description && <AppText color="textMuted">{topic.description}</AppText>}
      </View>
      <View
        onLayout={({ nativeEvent }) => {
          tabsOffset.current = nativeEvent.layout.y;
        }}
      >
        <SegmentedControl segments={SECTIONS} value={section} onChange={showSection} />
      </View>
      {section === 'words' && (
        <>
          <SaveAndPracticeButton words={content.words} source={source} />
          <WordSenseList senses={content.words} source={source} />
        </>
      )}
      {section === 'phrases' && <PhraseList phrases={content.phrases} source={source} />}
      {section === 'stories' && <StoryList topicId={topic.id} stories={content.stories} />}
    </>
  );
}

function listSpanishTexts({ words, phrases, stories }: TopicContent): string[] {
  const sentences = [...phrases, ...stories.flatMap((story) => [story.title, ...story.sentences])];
  return [...sentences.map(({ text }) => text), ...words.map(({ example }) => example)];
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs / 2 },
});
