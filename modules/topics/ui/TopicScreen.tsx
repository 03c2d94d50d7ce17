import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { ErrorView } from '@/components/ErrorView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { hasStatus } from '@/lib/api/errors';
import { useIsPremium } from '@/modules/auth/data/learner';

import { useTopic, useTopics } from '../data/topics.queries';
import { isTopicLocked } from '../logic/topicAccess';
import { DeleteTopicButton } from './DeleteTopicButton';
import { StartLessonFooter } from './StartLessonFooter';
import { TopicBody } from './TopicBody';
import {
  FailedTopic,
  GeneratingTopic,
  LoadingTopic,
  LockedTopic,
  MissingTopic,
  RetryFooter,
} from './TopicStates';

export function TopicScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isPremium = useIsPremium();
  // The list's entry fills the header and cover while the detail loads.
  const summary = useTopics().data?.find((topic) => topic.id === id);
  const isLockedByTier = summary !== undefined && isTopicLocked(summary, isPremium);
  const { data: detail, error, refetch } = useTopic(id, !isLockedByTier);
  const topic = detail ?? summary;
  const scrollView = useRef<ScrollView>(null);

  function getLayout(): { body: ReactElement; footer?: ReactElement } {
    if (isLockedByTier || hasStatus(error, 402)) return { body: <LockedTopic /> };
    if (hasStatus(error, 404, 422)) return { body: <MissingTopic /> };
    if (detail?.content) {
      return {
        body: <TopicBody topic={detail} content={detail.content} scrollView={scrollView} />,
        footer: <StartLessonFooter topic={detail} />,
      };
    }
    if (error && !detail) return { body: <ErrorView error={error} onRetry={refetch} /> };
    if (topic?.status === 'generating') return { body: <GeneratingTopic topic={topic} /> };
    if (topic?.status === 'failed') {
      return { body: <FailedTopic topic={topic} />, footer: <RetryFooter topicId={id} /> };
    }
    return { body: <LoadingTopic /> };
  }

  const { body, footer } = getLayout();
  const deleteButton = topic?.isCustom && <DeleteTopicButton topic={topic} />;
  return (
    <Screen
      scrollRef={scrollView}
      header={<ScreenHeader title={topic?.title} trailing={deleteButton} />}
      footer={footer}
    >
      {body}
    </Screen>
  );
}
