import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { ErrorNotice } from '@/components/Notice';
import type { TopicSummary } from '@/lib/api/schema';
import { showToast } from '@/lib/feedback/toasts';
import { goBack } from '@/lib/navigation/goBack';

import { useDeleteTopic } from '../data/topics.mutations';

export function DeleteTopicButton({ topic }: { topic: TopicSummary }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deletion = useDeleteTopic(topic.id, () => {
    setIsSheetOpen(false);
    goBack();
    showToast({ message: 'Topic deleted' });
  });

  function cancelDeletion(): void {
    setIsSheetOpen(false);
    deletion.reset();
  }

  return (
    <>
      <IconButton icon="trash-outline" label="Delete topic" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ConfirmSheet
          title={`Delete “${topic.title}”?`}
          message="Its phrases and stories will be gone. Your saved words and lessons stay."
          confirmLabel="Delete"
          isConfirming={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onCancel={cancelDeletion}
        >
          {deletion.error && <ErrorNotice error={deletion.error} />}
        </ConfirmSheet>
      )}
    </>
  );
}
