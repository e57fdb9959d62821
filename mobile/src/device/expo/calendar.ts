// On iOS, the newer API looks an event up by another identifier than the `id` that it gives out.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { DeviceCalendar, EventCopy } from '../schedule';
import { calendarDates } from './calendar-dates';

export const calendar: DeviceCalendar = {
  hasAccess: async () => (await Calendar.getCalendarPermissionsAsync()).granted,
  askAccess: async () => (await Calendar.requestCalendarPermissionsAsync()).granted,
  save,
  remove,
};

async function save(copy: EventCopy, id?: string): Promise<string> {
  const { title, allDay, location } = copy;
  const details = { title, allDay, location: location ?? '', ...calendarDates(copy) };
  if (id && (await exists(id))) return Calendar.updateEventAsync(id, details);
  return Calendar.createEventAsync(await defaultCalendarId(), details);
}

async function remove(id: string): Promise<void> {
  if (await exists(id)) await Calendar.deleteEventAsync(id);
}

async function exists(id: string): Promise<boolean> {
  try {
    await Calendar.getEventAsync(id);
    return true;
  } catch (error) {
    if (isNotFound(error)) return false;
    throw error;
  }
}

function isNotFound(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && String(error.code).endsWith('EVENT_NOT_FOUND')
  );
}

/** Android has no default calendar, only a primary one for each account. */
async function defaultCalendarId(): Promise<string> {
  if (Platform.OS === 'ios') return (await Calendar.getDefaultCalendarAsync()).id;
  const all = await Calendar.getCalendarsAsync();
  const usable = all.filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible,
  );
  const chosen = usable.find(({ isPrimary }) => isPrimary) ?? usable[0];
  if (!chosen) throw new Error('This phone has no calendar that takes events.');
  return chosen.id;
}
