import type { EventFields } from '@feenote/domain/api/events';
import { morningOf } from '@feenote/domain/event-days';
import { minutesInDay } from 'date-fns/constants';
import { sub } from 'date-fns/sub';
import { sortBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import type { Device } from '@/device/device';
import type { Reminder } from '@/device/schedule';
import { type LocalRecord, serverRecord, shownFields } from '@/storage/local-record';
import type { Records } from '@/storage/records';

// iOS keeps 64 and drops the rest, not always the latest ones.
const MOST_SCHEDULED = 60;

const DAY_PARTS = { weekday: 'short', month: 'short', day: 'numeric' } as const;
const TIME_PARTS = { ...DAY_PARTS, hour: 'numeric', minute: '2-digit' } as const;

export interface ReminderKeeper {
  /** Fills the places of the reminders that have been shown. */
  topUp: () => void;
  stop: () => void;
}

interface ComingReminder {
  eventId: string;
  at: number;
  event: EventFields;
}

/** Keeps the phone's notifications to the soonest reminders of this person's own events. */
export function keepReminders(device: Device, records: Records, userId: string): ReminderKeeper {
  const events = records.editable.event;
  let scheduled: ComingReminder[] | null = null;

  function topUp(): void {
    const soonest = comingReminders(events.all(), userId).slice(0, MOST_SCHEDULED);
    if (isEqual(soonest, scheduled)) return;
    scheduled = soonest;
    device.reminders.schedule(inWords(soonest, device.region.locale)).catch(() => {
      scheduled = null;
    });
  }

  /** While the app was away, the permission or the time zone may have changed. */
  function startAfresh(): void {
    scheduled = null;
    topUp();
  }

  const stops = [events.store.subscribe(topUp), device.watchForeground(startAfresh)];
  topUp();
  return { topUp, stop: () => stops.forEach((stop) => stop()) };
}

/** An event that the server does not have yet was made on this phone. */
export function creatorOf(local: LocalRecord<'event'>, myId: string): string {
  return serverRecord(local)?.userId ?? local.change?.ownerId ?? myId;
}

/** This person's reminders that are still ahead, the soonest first. */
export function comingReminders(events: LocalRecord<'event'>[], userId: string): ComingReminder[] {
  const mine = events.filter((local) => creatorOf(local, userId) === userId);
  const coming = mine.flatMap((local) => {
    const event = shownFields(local);
    if (!event) return [];
    const at = reminderTime(event);
    return at !== null && at > Date.now() ? { eventId: local.id, at, event } : [];
  });
  return sortBy(coming, ['at']);
}

function reminderTime(event: EventFields): number | null {
  const { reminderMin } = event;
  if (reminderMin === null) return null;
  // Days are counted on the calendar, so that a change of the clocks does not shift the hour.
  const days = Math.floor(reminderMin / minutesInDay);
  return sub(startOf(event), { days, minutes: reminderMin % minutesInDay }).getTime();
}

function startOf({ allDay, start }: EventFields): Date {
  return allDay ? morningOf(start) : new Date(start);
}

function inWords(reminders: ComingReminder[], locale: string): Reminder[] {
  const days = new Intl.DateTimeFormat(locale, DAY_PARTS);
  const times = new Intl.DateTimeFormat(locale, TIME_PARTS);
  return reminders.map(({ eventId, at, event }) => {
    const when = (event.allDay ? days : times).format(startOf(event));
    const body = event.location ? `${when} · ${event.location}` : when;
    return { eventId, at, title: event.title, body };
  });
}
