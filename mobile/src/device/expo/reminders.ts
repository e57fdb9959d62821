import * as Notifications from 'expo-notifications';

import { takeTurns } from '../in-turn';
import type { Reminder, Reminders } from '../schedule';

const CHANNEL_ID = 'reminders';

const WHILE_IN_FRONT: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export function createReminders(): Reminders {
  const inTurn = takeTurns();
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(WHILE_IN_FRONT),
  });
  return {
    hasAccess: async () => (await Notifications.getPermissionsAsync()).granted,
    askAccess,
    schedule: (reminders) => inTurn(() => schedule(reminders)),
    clear: () => inTurn(clear),
    watchTaps,
  };
}

async function askAccess(): Promise<boolean> {
  // Android asks only on behalf of an app that has a channel.
  await openChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function openChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Event reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Each goes under its event's id, and so takes the place of an earlier one. */
async function schedule(reminders: Reminder[]): Promise<void> {
  await cancelAllBut(reminders);
  await openChannel();
  for (const { eventId, at, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: eventId,
      content: { title, body, sound: true, data: { at } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
  }
}

async function cancelAllBut(wanted: Reminder[]): Promise<void> {
  const wantedIds = new Set(wanted.map(({ eventId }) => eventId));
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    // Android may be late with one that is due, and it must still arrive.
    const isDue = Number(content.data?.at) <= Date.now();
    if (isDue || wantedIds.has(identifier)) continue;
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }
}

async function clear(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  Notifications.clearLastNotificationResponse();
}

function watchTaps(listener: (eventId: string) => void): () => void {
  function report(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }

  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
