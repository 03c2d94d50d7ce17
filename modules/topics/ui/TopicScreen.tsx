import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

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
  UnavailableTopic,
} from './TopicStates';

export function TopicScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isPremium = useIsPremium();
  // The list's entry fills the header and cover while the detail loads.
  const summary = useTopics().data?.find((topic) => topic.id === id);
  const isLockedByTier = summary !== undefined && isTopicLocked(summary, isPremium);
  const { data: detail, error, refetch } = useTopic(id, !isLockedByTier);
  const topic = detail ?? summary;
  const isLocked = isLockedByTier || hasStatus(error, 402);
  const isMissing = hasStatus(error, 404, 422);
  const content = !isLocked && !isMissing && detail?.content;

  function renderBody(): ReactElement {
    if (detail && content) return <TopicBody topic={detail} content={content} />;
    if (isLocked) return <LockedTopic />;
    if (isMissing || (error && !detail))
      return <UnavailableTopic error={error} onRetry={refetch} />;
    if (topic?.status === 'generating') return <GeneratingTopic topic={topic} />;
    if (topic?.status === 'failed') return <FailedTopic topic={topic} />;
    return <LoadingTopic />;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={topic?.title}
          trailing={topic?.isCustom && <DeleteTopicButton topic={topic} />}
        />
      }
      footer={detail && content && <StartLessonFooter topic={detail} />}
    >
      {renderBody()}
    </Screen>
  );
}
