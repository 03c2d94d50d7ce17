import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';

import { formatLocalTimestamp } from '@/lib/dates/localTime';
import { useToasts } from '@/lib/feedback/toasts';
import { setDeviceConnected } from '@/lib/network/connectivity';
import { devicePush } from '@/lib/services/push';
import { defineSyncOperation } from '@/lib/sync/syncOperation';
import { enqueueWrite, useSyncQueue } from '@/lib/sync/syncQueue';
import { useSession } from '@/modules/auth/data/session';
import { buildMe, buildProfile } from '@/tests/factories/me';
import { renderHookWithProviders } from '@/tests/utils/renderWithProviders';

import { useReminderSchedule } from '../data/useReminderSchedule';

jest.mock('expo-router', () => ({
  router: { canDismiss: () => true, dismissAll: jest.fn(), navigate: jest.fn() },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const notifications = jest.mocked(Notifications);

/** The operating system's scheduled notifications, by identifier. */
const scheduledDates = new Map<string, Date>();

const practiceSession = defineSyncOperation<string>({
  type: 'test.practice-session',
  send: jest.fn(),
  onRejected: jest.fn(),
  getActivityTime: (finishedAt) => finishedAt,
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  scheduledDates.clear();
  setDeviceConnected(false);
  useSession.setState({ status: 'signedIn' });
  notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No push project'));
  notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    scheduledDates.clear(),
  );
  notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier, trigger }) => {
    scheduledDates.set(identifier, trigger.date);
    return identifier;
  });
});

afterEach(() => jest.useRealTimers());

async function openAppAt(localTime: string, profileOverrides = {}) {
  jest.setSystemTime(new Date(localTime));
  const profile = buildProfile({ reminderOn: true, reminderTime: '21:00', ...profileOverrides });
  const hook = renderHookWithProviders(useReminderSchedule, {
    me: buildMe({ profile }),
    services: { push: devicePush },
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return hook;
}

function getScheduledTimes() {
  return [...scheduledDates.values()].map(formatLocalTimestamp);
}

function getQueuedProfileChanges() {
  return useSyncQueue.getState().entries.map(({ payload }) => payload);
}

describe('with a 21:00 reminder', () => {
  it('schedules three days and no fourth', async () => {
    await openAppAt('2027-01-11T09:00');

    expect(getScheduledTimes()).toEqual([
      '2027-01-11T21:00:00+01:00',
      '2027-01-12T21:00:00+01:00',
      '2027-01-13T21:00:00+01:00',
    ]);
  });

  it("drops today's after practising offline at 18:00", async () => {
    await openAppAt('2027-01-11T18:00');

    await act(() => enqueueWrite(practiceSession, '2027-01-11T18:00:00+01:00'));

    expect(getScheduledTimes()).toEqual([
      '2027-01-12T21:00:00+01:00',
      '2027-01-13T21:00:00+01:00',
      '2027-01-14T21:00:00+01:00',
    ]);
  });

  it('schedules none in the past when the app opens at 23:00', async () => {
    await openAppAt('2027-01-11T23:00');

    expect(getScheduledTimes()[0]).toBe('2027-01-12T21:00:00+01:00');
  });

  it('resumes when the app returns to the foreground after three ignored days', async () => {
    await openAppAt('2027-01-11T09:00');
    focusManager.setFocused(false);
    jest.setSystemTime(new Date('2027-01-16T09:00'));

    await act(async () => focusManager.setFocused(true));

    expect(getScheduledTimes()[0]).toBe('2027-01-16T21:00:00+01:00');
  });

  it.each([
    ['starts', '2027-03-27T09:00', ['2027-03-27T21:00:00+01:00', '2027-03-28T21:00:00+02:00']],
    ['ends', '2027-10-30T09:00', ['2027-10-30T21:00:00+02:00', '2027-10-31T21:00:00+01:00']],
  ])('stays at 21:00 when daylight saving %s', async (_, now, expectedTimes) => {
    await openAppAt(now);

    expect(getScheduledTimes().slice(0, 2)).toEqual(expectedTimes);
  });
});

it('creates the Android channel before it asks for permission', async () => {
  await openAppAt('2027-01-11T09:00');

  expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('shows no prompt once permission is granted', async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });

  await openAppAt('2027-01-11T09:00');

  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(getScheduledTimes()).toHaveLength(3);
});

it('shows one prompt for concurrent permission requests', async () => {
  await Promise.all([devicePush.requestPermission(), devicePush.requestPermission()]);

  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('turns the reminder off with a note when permission is refused', async () => {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

  await openAppAt('2027-01-11T09:00');

  expect(getQueuedProfileChanges()).toEqual([{ reminderOn: false }]);
  expect(useToasts.getState().toasts[0].message).toMatch(/Reminders are off/);
});

it('cancels reminders without asking for permission while the switch is off', async () => {
  scheduledDates.set('reminder-0', new Date('2027-01-11T21:00'));

  await openAppAt('2027-01-11T09:00', { reminderOn: false });

  expect(getScheduledTimes()).toEqual([]);
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  ['saves a new push token', null, [{ pushToken: 'device-token' }]],
  ['does not save an unchanged push token', 'device-token', []],
])('%s', async (_, pushToken, expectedChanges) => {
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'device-token' });

  await openAppAt('2027-01-11T09:00', { pushToken });

  expect(getQueuedProfileChanges()).toEqual(expectedChanges);
});

it('cancels reminders at sign-out', async () => {
  await openAppAt('2027-01-11T09:00');

  await act(async () => useSession.setState({ status: 'signedOut' }));

  expect(getScheduledTimes()).toEqual([]);
});

it('keeps reminders when the app unmounts', async () => {
  const { unmount } = await openAppAt('2027-01-11T09:00');

  unmount();

  expect(getScheduledTimes()).toHaveLength(3);
});

it('opens Home when a reminder is tapped', async () => {
  await openAppAt('2027-01-11T09:00');
  const [handleTap] = notifications.addNotificationResponseReceivedListener.mock.calls[0];

  handleTap({});

  expect(router.navigate).toHaveBeenCalledWith('/');
});
