import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Notice } from '@/components/Notice';
import { openPaywall } from '@/modules/billing/ui/openPaywall';

/** Replaces the composer once a free learner has no message left today. */
export function ChatLimitFooter({ isTab }: { isTab?: boolean }): ReactElement {
  return (
    <Footer isTab={isTab}>
      <Notice
        tone="premium"
        icon="moon"
        message="That's all for today. More messages arrive at midnight."
      />
      <Button
        label="Chat without limits"
        variant="premium"
        icon="sparkles"
        onPress={() => openPaywall('chat')}
      />
    </Footer>
  );
}
