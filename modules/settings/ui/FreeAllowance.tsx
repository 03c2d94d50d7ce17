import type { ReactElement } from 'react';

import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { useMe } from '@/modules/auth/data/learner';
import { useSavedWords } from '@/modules/vocabulary/data/useSavedWords';

import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

/** What the free tier allows and how much of it is left, with what a downgrade has changed. */
export function FreeAllowance(): ReactElement {
  const { quota, entitlement } = useMe();
  const wordCount = useSavedWords().words?.length;
  const { savedWordLimit } = quota;
  const isAtWordLimit = savedWordLimit !== null && (wordCount ?? 0) >= savedWordLimit;
  const hasLapsed = entitlement.expiresAt !== null;

  return (
    <>
      {hasLapsed && (
        <Notice
          message={
            isAtWordLimit
              ? `All your words and lessons are still here. You can save new words once you have fewer than ${savedWordLimit}.`
              : 'All your words and lessons are still here.'
          }
        />
      )}
      <SettingsSection title="Included">
        <ListCard>
          <SettingsRow
            icon="camera"
            label="Photo lessons"
            detail={describeRemaining(quota.remainingLessonCount, quota.dailyLessonLimit)}
          />
          <SettingsRow
            icon="chatbubbles"
            label="Tutor messages"
            detail={describeRemaining(quota.remainingChatMessageCount, quota.dailyChatMessageLimit)}
          />
          <SettingsRow
            icon="albums"
            tone={isAtWordLimit ? 'warning' : 'primary'}
            label="Saved words"
            detail={describeSavedWords(wordCount, savedWordLimit)}
          />
          <SettingsRow icon="sunny" label="Photo of the Day" detail="Always free" />
          <SettingsRow icon="copy" label="Flashcards" detail="Always free" />
        </ListCard>
      </SettingsSection>
    </>
  );
}

// The limits are null when premium has expired while offline: the cached quota is still premium's.

function describeRemaining(count: number | null, limit: number | null): string | undefined {
  return limit === null ? undefined : `${count} of ${limit} left today`;
}

function describeSavedWords(count: number | undefined, limit: number | null): string | undefined {
  if (limit === null) return undefined;
  return count === undefined ? `Up to ${limit}` : `${count} of ${limit} used`;
}
