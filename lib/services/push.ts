import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import * as Notifications from 'expo-notifications';

import type { Push } from './Services';

const CHANNEL_ID = 'reminders';

/**
 * One single notification a day, because a repeating trigger can neither skip an active day nor
 * stop after three. Scheduling under the same identifier replaces the earlier notification.
 */
const REMINDERS = [
  {
    identifier: 'reminder-day-1',
    content: { title: '¿Qué ves hoy?', body: 'Take one photo and learn to say what is in it.' },
  },
  {
    identifier: 'reminder-day-2',
    content: { title: '¿Tienes cinco minutos?', body: 'That is all a little Spanish takes.' },
  },
  {
    identifier: 'reminder-day-3',
    content: {
      title: 'Hasta pronto',
      body: "We'll pause these reminders for now. Your words are here when you're ready.",
    },
  },
];

export const devicePush: Push = {
  async requestPermission() {
    // Android shows its permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Daily reminder',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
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

  async scheduleDaily(time, firstDate) {
    const firstReminderAt = parseISO(`${firstDate}T${time}`);
    await Promise.all(
      REMINDERS.map((reminder, dayIndex) =>
        Notifications.scheduleNotificationAsync({
          ...reminder,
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
