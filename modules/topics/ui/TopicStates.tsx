import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { ErrorNotice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { radii, spacing } from '@/constants/theme';
import type { TopicSummary } from '@/lib/api/schema';
import { openPaywall } from '@/modules/billing/ui/openPaywall';

import { useRetryTopic } from '../data/topics.mutations';
import { TopicCover } from './TopicCover';
import { HERO_ASPECT_RATIO } from './TopicHero';

const BODY_SKELETON_HEIGHTS = [44, 56, 56, 56];

export function LoadingTopic(): ReactElement {
  return <Skeleton heights={[230, 72, ...BODY_SKELETON_HEIGHTS]} />;
}

export function GeneratingTopic({ topic }: { topic: TopicSummary }): ReactElement {
  return (
    <>
      <TopicCover topic={topic} style={styles.cover} />
      <View role="status" style={styles.message}>
        <AppText role="heading" variant="heading">
          Writing your topic…
        </AppText>
        <AppText color="textMuted">
          This takes under a minute. You can leave, and find it in Topics when it&apos;s ready.
        </AppText>
      </View>
      <Skeleton heights={BODY_SKELETON_HEIGHTS} />
    </>
  );
}

export function FailedTopic({ topic }: { topic: TopicSummary }): ReactElement {
  return (
    <>
      <TopicCover topic={topic} style={styles.cover} />
      <View role="alert" style={styles.message}>
        <AppText role="heading" variant="heading">
          We couldn&apos;t write this topic
        </AppText>
        <AppText color="textMuted">{topic.failureMessage}</AppText>
      </View>
    </>
  );
}

export function RetryFooter({ topicId }: { topicId: string }): ReactElement {
  const retry = useRetryTopic(topicId);
  return (
    <Footer>
      {retry.error && <ErrorNotice error={retry.error} />}
      <Button
        label="Try again"
        icon="refresh"
        isLoading={retry.isPending}
        onPress={() => retry.mutate()}
      />
    </Footer>
  );
}

export function LockedTopic(): ReactElement {
  return (
    <StateView
      icon="lock-closed"
      tone="premium"
      title="A Premium topic"
      message="Premium opens every topic, including the ones you create."
    >
      <Button label="See Premium" variant="premium" onPress={() => openPaywall('topic')} />
    </StateView>
  );
}

export function MissingTopic(): ReactElement {
  return (
    <StateView icon="grid" title="This topic is gone" message="It may have been deleted.">
      <Button
        label="See all topics"
        variant="secondary"
        onPress={() => router.dismissTo('/topics')}
      />
    </StateView>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: HERO_ASPECT_RATIO, borderRadius: radii.card },
  message: { gap: spacing.xs },
});
