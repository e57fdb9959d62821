import * as Notifications from 'expo-notifications';

import { createReminders } from '@/device/expo/reminders';

jest.mock('expo-notifications', () => {
  const pending = new Map();
  return {
    AndroidImportance: {},
    SchedulableTriggerInputTypes: {},
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getLastNotificationResponse: () => ({ notification: { request: { identifier: 'hearing' } } }),
    addNotificationResponseReceivedListener: jest.fn(),
    getAllScheduledNotificationsAsync: async () => [...pending.values()],
    scheduleNotificationAsync: async (request) => pending.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) => pending.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => pending.clear(),
  };
});

const reminders = createReminders();
beforeEach(() => reminders.clear());

const reminderIn = (minutes, eventId) => ({ eventId, at: Date.now() + minutes * 60_000 });

async function pendingIds() {
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  return pending.map(({ identifier }) => identifier);
}

test('a reminder that is no longer wanted is canceled', async () => {
  await reminders.schedule([reminderIn(5, 'hearing'), reminderIn(10, 'call')]);
  await reminders.schedule([reminderIn(10, 'call')]);

  expect(await pendingIds()).toEqual(['call']);
});

test('a reminder that the system is late with is left to arrive', async () => {
  await reminders.schedule([reminderIn(-1, 'hearing')]);
  await reminders.schedule([]);

  expect(await pendingIds()).toEqual(['hearing']);
});

test('clearing also takes back what was still being scheduled', async () => {
  await Promise.all([reminders.schedule([reminderIn(5, 'hearing')]), reminders.clear()]);

  expect(await pendingIds()).toEqual([]);
});

test('the tap that launched the app is reported', () => {
  const listener = jest.fn();
  reminders.watchTaps(listener);

  expect(listener).toHaveBeenCalledWith('hearing');
});
