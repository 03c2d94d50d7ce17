import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import type { TopicStory } from '@/lib/api/schema';
import { useProfile } from '@/modules/auth/data/learner';

import { getStoryLevel, STORY_LEVEL_LABELS } from '../logic/storyLevels';

interface StoryListProps {
  topicId: string;
  stories: TopicStory[];
}

export function StoryList({ topicId, stories }: StoryListProps): ReactElement {
  const learnerLevel = getStoryLevel(useProfile().level);
  return (
    <View style={styles.list}>
      {stories.map(({ level, title }) => (
        <Touchable
          key={level}
          onPress={() => router.navigate({ pathname: '/story', params: { topicId, level } })}
        >
          <Card style={styles.card}>
            <IconTile icon="headset" tone={level === learnerLevel ? 'primary' : 'info'} size={56} />
            <View style={styles.text}>
              <AppText variant="row" isSpanish>
                {title.text}
              </AppText>
              <AppText color="textMuted">{title.translation}</AppText>
              <View style={styles.badges}>
                <Badge label={STORY_LEVEL_LABELS[level]} tone="info" />
                {level === learnerLevel && <Badge label="Your level" />}
              </View>
            </View>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
});
