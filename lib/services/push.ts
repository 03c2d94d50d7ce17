import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import * as Notifications from 'expo-notifications';

import { REMINDER_MESSAGES } from '@/constants/reminderMessages';

import type { Push } from './Services';

const CHANNEL_ID = 'reminders';

/** The request in progress. Its prompt backgrounds the app, which makes callers ask again. */
let permissionRequest: Promise<boolean> | null = null;

async function promptIfNeeded(): Promise<boolean> {
  // Android shows its permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const devicePush: Push = {
  requestPermission() {
    permissionRequest ??= promptIfNeeded().finally(() => {
      permissionRequest = null;
    });
    return permissionRequest;
  },

  async getToken() {
    try {
      const { data } = await Notifications.getDevicePushTokenAsync();
      return String(data);
    } catch {
      // A build with no push project has no token. Local reminders do not need one.
      return null;
    }
  },

  // Single notifications, because a repeating trigger can neither skip a day nor stop after three.
  async scheduleDaily(time, firstDate) {
    const firstReminderAt = parseISO(`${firstDate}T${time}`);
    await Promise.all(
      REMINDER_MESSAGES.map((content, dayIndex) =>
        Notifications.scheduleNotificationAsync({
          // Scheduling under the same identifier replaces the earlier notification.
          identifier: `reminder-${dayIndex}`,
          content,
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: addDays(firstReminderAt, dayIndex),
            channelId: CHANNEL_ID,
          },
        }),
      ),
    );
  },

  cancelReminders: () => Notifications.cancelAllScheduledNotificationsAsync(),

  addTapListener(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};
