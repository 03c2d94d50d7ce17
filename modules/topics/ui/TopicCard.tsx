import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { createThemedStyles } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/constants/theme';
import type { TopicSummary } from '@/lib/api/schema';
import { useIsPremium } from '@/modules/auth/data/learner';
import { openPaywall } from '@/modules/billing/ui/openPaywall';

import { isTopicLocked } from '../logic/topicAccess';
import { TopicCover } from './TopicCover';

const LOCK_SIZE = 30;
const STATUS_CAPTIONS = { generating: 'Being written…', failed: 'Needs another try', ready: null };

interface TopicCardProps {
  topic: TopicSummary;
  style: StyleProp<ViewStyle>;
}

export function TopicCard({ topic, style }: TopicCardProps): ReactElement {
  const styles = useStyles();
  const isLocked = isTopicLocked(topic, useIsPremium());
  const statusCaption = STATUS_CAPTIONS[topic.status];

  function openTopic(): void {
    // A locked custom topic still opens, so that its owner can delete it.
    if (isLocked && !topic.isCustom) openPaywall('topic');
    else router.navigate({ pathname: '/topic/[id]', params: { id: topic.id } });
  }

  return (
    <Touchable
      aria-label={[topic.title, isLocked ? 'Premium' : statusCaption].filter(Boolean).join(', ')}
      onPress={openTopic}
      style={[styles.card, style]}
    >
      <TopicCover topic={topic} style={styles.cover} />
      {isLocked && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={15} color="onPhotoLabel" />
        </View>
      )}
      <View style={styles.caption}>
        <AppText variant="label" numberOfLines={2}>
          {topic.title}
        </AppText>
        <AppText
          variant="caption"
          color={topic.status === 'failed' ? 'danger' : 'textMuted'}
          numberOfLines={1}
        >
          {statusCaption ?? topic.spanishTitle}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  cover: { width: '100%', aspectRatio: 4 / 3 },
  lock: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: LOCK_SIZE,
    height: LOCK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.photoLabel,
  },
  caption: { paddingHorizontal: spacing.md, paddingTop: spacing.sm + 2, paddingBottom: spacing.md },
}));
