import { focusManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useToday } from '@/lib/dates/useToday';
import { showToast } from '@/lib/feedback/toasts';
import { useServices } from '@/lib/services/ServicesContext';
import { useProfile } from '@/modules/auth/data/learner';
import { updateProfile } from '@/modules/auth/data/profile.sync';
import { useSession } from '@/modules/auth/data/session';
import { useStreak } from '@/modules/streak/data/useStreak';

import { getFirstReminderDate } from '../logic/reminderTime';
import { PERMISSION_REFUSED_MESSAGE } from './useReminderPermission';

/**
 * Keeps the next three reminders scheduled while a learner is signed in. Each return to the
 * foreground renews them, so they stop only after three days on which the app was not opened.
 */
export function useReminderSchedule(): void {
  const { push } = useServices();
  const { reminderOn, reminderTime, pushToken } = useProfile();
  const { isActiveToday } = useStreak();
  const today = useToday();

  const saveToken = useEffectEvent((token: string | null) => {
    if (token && token !== pushToken) void updateProfile({ pushToken: token });
  });

  useEffect(() => {
    if (!reminderOn) return;
    let isCurrent = true;

    async function scheduleReminders(): Promise<void> {
      const isGranted = await push.requestPermission();
      if (!isCurrent) return;
      if (!isGranted) return turnRemindersOff();
      const firstDate = getFirstReminderDate(reminderTime, isActiveToday, new Date());
      await push.scheduleDaily(reminderTime, firstDate);
      const token = await push.getToken();
      if (isCurrent) saveToken(token);
    }

    void scheduleReminders();
    const unsubscribe = focusManager.subscribe((isFocused) => {
      if (isFocused) void scheduleReminders();
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [push, reminderOn, reminderTime, isActiveToday, today]);

  useEffect(() => {
    if (!reminderOn) void push.cancelReminders();
  }, [push, reminderOn]);

  // Not an unmount clean-up: Android also unmounts the app when the learner leaves it with Back.
  useEffect(
    () =>
      useSession.subscribe(({ status }, previous) => {
        if (status === 'signedOut' && previous.status === 'signedIn') void push.cancelReminders();
      }),
    [push],
  );

  useEffect(() => push.addTapListener(openHome), [push]);
}

function turnRemindersOff(): Promise<void> {
  showToast({
    message: PERMISSION_REFUSED_MESSAGE,
    action: { label: 'Settings', onPress: () => router.navigate('/settings') },
  });
  return updateProfile({ reminderOn: false });
}

function openHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
