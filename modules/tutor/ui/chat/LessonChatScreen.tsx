import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';

import { ChatAllowance } from './ChatAllowance';
import { Conversation } from './Conversation';

export function LessonChatScreen(): ReactElement {
  const { lessonId } = useLocalSearchParams<{ lessonId?: string }>();
  return (
    <Conversation
      key={lessonId}
      scope={{ lessonId }}
      header={
        <ScreenHeader title="Ask your tutor">
          <ChatAllowance />
        </ScreenHeader>
      }
    />
  );
}
