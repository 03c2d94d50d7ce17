import { type ReactElement, useState } from 'react';
import { Switch } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { Sheet } from '@/components/Sheet';
import { useColors } from '@/components/themedStyles';
import { useProfile } from '@/modules/auth/data/learner';
import { updateProfile } from '@/modules/auth/data/profile.sync';
import { useIs24HourClock } from '@/modules/reminders/data/useIs24HourClock';
import { useReminderPermission } from '@/modules/reminders/data/useReminderPermission';
import { formatTime } from '@/modules/reminders/logic/reminderTime';
import { PermissionNotice } from '@/modules/reminders/ui/PermissionNotice';
import { ReminderTimePicker } from '@/modules/reminders/ui/ReminderTimePicker';

import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

export function ReminderSection(): ReactElement {
  const colors = useColors();
  const { reminderOn, reminderTime } = useProfile();
  const permission = useReminderPermission(() => void updateProfile({ reminderOn: true }));
  const timeText = formatTime(reminderTime, useIs24HourClock());
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  function switchReminder(isOn: boolean): void {
    if (isOn) void permission.requestPermission();
    else void updateProfile({ reminderOn: false });
  }

  return (
    <SettingsSection title="Reminder">
      <ListCard>
        <SettingsRow
          icon="notifications"
          tone="warning"
          label="Daily reminder"
          detail="Only if you haven't practised"
        >
          <Switch
            aria-label="Daily reminder"
            value={reminderOn}
            trackColor={{ false: colors.borderStrong, true: colors.accent }}
            thumbColor={colors.onHero}
            onValueChange={switchReminder}
          />
        </SettingsRow>
        {reminderOn && (
          <SettingsRow
            icon="time"
            tone="warning"
            label="Time"
            detail={timeText}
            onPress={() => setIsTimeSheetOpen(true)}
          />
        )}
      </ListCard>
      {permission.isRefused && <PermissionNotice onAllow={permission.openPermissionSettings} />}
      {isTimeSheetOpen && <TimeSheet onClose={() => setIsTimeSheetOpen(false)} />}
    </SettingsSection>
  );
}

/** Saves once, on any way of closing, instead of on each step of the picker. */
function TimeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { reminderTime } = useProfile();
  const [time, setTime] = useState(reminderTime);

  function saveAndClose(): void {
    if (time !== reminderTime) void updateProfile({ reminderTime: time });
    onClose();
  }

  return (
    <Sheet label="Reminder time" onClose={saveAndClose}>
      <AppText role="heading" variant="heading">
        Reminder time
      </AppText>
      <ReminderTimePicker value={time} onChange={setTime} />
      <Button label="Done" onPress={saveAndClose} />
    </Sheet>
  );
}
