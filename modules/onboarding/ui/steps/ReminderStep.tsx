import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useIs24HourClock } from '@/modules/reminders/data/useIs24HourClock';
import { useReminderPermission } from '@/modules/reminders/data/useReminderPermission';
import { formatTime } from '@/modules/reminders/logic/reminderTime';
import { PermissionNotice } from '@/modules/reminders/ui/PermissionNotice';
import { ReminderPreview } from '@/modules/reminders/ui/ReminderPreview';
import { ReminderTimePicker } from '@/modules/reminders/ui/ReminderTimePicker';

import { useDraft } from '../../data/draft';
import { useCreateProfile } from '../../data/useCreateProfile';
import { StepFrame } from './StepFrame';

export function ReminderStep(): ReactElement {
  const { draft, updateDraft } = useDraft();
  const createProfile = useCreateProfile();
  const timeText = formatTime(draft.reminderTime, useIs24HourClock());

  function saveProfile(reminderOn: boolean): void {
    if (draft.level) createProfile.mutate({ ...draft, level: draft.level, reminderOn });
  }

  const permission = useReminderPermission(() => saveProfile(true));

  // A deep link can skip the earlier steps.
  if (!draft.level || draft.interests.length === 0) return <Redirect href="/onboarding" />;

  return (
    <StepFrame
      stepNumber={5}
      title="Make it a habit"
      subtitle="One gentle reminder a day, and only if you haven't practised."
      actions={
        <>
          {createProfile.error ? (
            <ErrorNotice error={createProfile.error} />
          ) : (
            permission.isRefused && <PermissionNotice onAllow={permission.openPermissionSettings} />
          )}
          <TextButton
            label="Start without a reminder"
            isDisabled={createProfile.isPending}
            onPress={() => saveProfile(false)}
          />
          <Button
            label={`Remind me at ${timeText}`}
            isLoading={createProfile.isPending}
            onPress={() => void permission.requestPermission()}
          />
        </>
      }
    >
      <ReminderTimePicker
        value={draft.reminderTime}
        onChange={(reminderTime) => updateDraft({ reminderTime })}
      />
      <ReminderPreview timeText={timeText} />
    </StepFrame>
  );
}
