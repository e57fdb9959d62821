import type { DeviceCalendar, Reminder, Reminders } from '@/device/schedule';

import { openBrowserStorage } from './browser-storage';
import { isOn } from './switches';

// A browser runs a timer with a longer delay at once.
const LONGEST_DELAY_MS = 2 ** 31 - 1;

const copies = openBrowserStorage('device-calendar');
const mayUseCalendar = (): Promise<boolean> => Promise.resolve(!isOn('calendarRefused'));

async function requireCalendar(): Promise<void> {
  if (!(await mayUseCalendar())) throw new Error('The calendar is refused.');
}

/** Local storage stands in for the phone's calendar. */
export const browserCalendar: DeviceCalendar = {
  hasAccess: mayUseCalendar,
  askAccess: mayUseCalendar,
  save: async (copy, id = crypto.randomUUID()) => {
    await requireCalendar();
    copies.set(id, JSON.stringify(copy));
    return id;
  },
  remove: async (id) => {
    await requireCalendar();
    copies.remove(id);
  },
};

const tapListeners = new Set<(eventId: string) => void>();
const mayNotify = (): Promise<boolean> => Promise.resolve(!isOn('notificationsRefused'));
let timers: number[] = [];

/** A banner over the page stands in for a notification, for as long as the page is open. */
export const browserReminders: Reminders = {
  hasAccess: mayNotify,
  askAccess: mayNotify,
  schedule,
  clear: () => {
    document.querySelectorAll('.reminder').forEach((banner) => banner.remove());
    return schedule([]);
  },
  watchTaps: (listener) => {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

function schedule(reminders: Reminder[]): Promise<void> {
  timers.forEach((timer) => window.clearTimeout(timer));
  timers = reminders
    .filter(({ at }) => at - Date.now() < LONGEST_DELAY_MS)
    .map((reminder) => window.setTimeout(() => show(reminder), reminder.at - Date.now()));
  return Promise.resolve();
}

function show({ eventId, title, body }: Reminder): void {
  if (isOn('notificationsRefused')) return;
  const banner = document.createElement('button');
  banner.className = 'reminder';
  banner.textContent = `${title}\n${body}`;
  banner.addEventListener('click', () => {
    banner.remove();
    tapListeners.forEach((listener) => listener(eventId));
  });
  document.body.append(banner);
}
