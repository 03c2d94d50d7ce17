import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorView } from '@/components/ErrorView';
import { ErrorNotice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { radii, spacing } from '@/constants/theme';
import { hasStatus } from '@/lib/api/errors';
import type { TopicSummary } from '@/lib/api/schema';
import { openPaywall } from '@/modules/billing/ui/openPaywall';

import { useRetryTopic } from '../data/topics.mutations';
import { TopicCover } from './TopicCover';
import { HERO_HEIGHT } from './TopicHero';

const BODY_SKELETON_HEIGHTS = [44, 56, 56, 56];

export function LoadingTopic(): ReactElement {
  return <Skeleton heights={[HERO_HEIGHT, 72, ...BODY_SKELETON_HEIGHTS]} />;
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
          This takes under a minute. You can leave, and find it in Topics when it’s ready.
        </AppText>
      </View>
      <Skeleton heights={BODY_SKELETON_HEIGHTS} />
    </>
  );
}

export function FailedTopic({ topic }: { topic: TopicSummary }): ReactElement {
  const retry = useRetryTopic(topic.id);
  return (
    <>
      <TopicCover topic={topic} style={styles.cover} />
      <View role="alert" style={styles.message}>
        <AppText role="heading" variant="heading">
          This topic wasn’t written
        </AppText>
        <AppText color="textMuted">{topic.failureMessage}</AppText>
      </View>
      {retry.error && <ErrorNotice error={retry.error} />}
      <Button
        label="Try again"
        icon="refresh"
        isLoading={retry.isPending}
        onPress={() => retry.mutate()}
      />
    </>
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

interface UnavailableTopicProps {
  error: unknown;
  onRetry: () => void;
}

export function UnavailableTopic({ error, onRetry }: UnavailableTopicProps): ReactElement {
  if (!hasStatus(error, 404, 422)) return <ErrorView error={error} onRetry={onRetry} />;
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
  cover: { height: HERO_HEIGHT, borderRadius: radii.card },
  message: { gap: spacing.xs },
});
