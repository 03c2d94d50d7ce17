import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { useMe } from '@/modules/auth/data/learner';

import { describeChatAllowance } from '../../logic/chatHistory';

/** The line under a chat screen's title. */
export function ChatAllowance(): ReactElement {
  const { remainingChatMessageCount } = useMe().quota;
  return (
    <AppText variant="caption" color="textMuted">
      {describeChatAllowance(remainingChatMessageCount)}
    </AppText>
  );
}
