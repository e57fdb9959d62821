import type { EventFields } from '@feenote/domain/api/events';

/** A part of the phone that needs the person's permission. */
interface Guarded {
  hasAccess: () => Promise<boolean>;
  /** Shows the system's question, unless it has been answered for good. */
  askAccess: () => Promise<boolean>;
}

export type EventCopy = Pick<EventFields, 'title' | 'allDay' | 'start' | 'end' | 'location'>;

/** The phone's own calendar. Without access, saving and removing reject. */
export interface DeviceCalendar extends Guarded {
  /** Rewrites the event with this id, or adds one if there is none. Returns its id. */
  save: (copy: EventCopy, id?: string) => Promise<string>;
  /** An event that is already gone is no failure. */
  remove: (id: string) => Promise<void>;
}

export interface Reminder {
  eventId: string;
  /** Milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
}

/** Local notifications. Changes take effect in the order of the calls. */
export interface Reminders extends Guarded {
  /** Makes these the only ones still to come. */
  schedule: (reminders: Reminder[]) => Promise<void>;
  /** Takes back all of them, shown ones too. */
  clear: () => Promise<void>;
  /** Reports each tap on one, including a tap that launched the app, until the result is called. */
  watchTaps: (listener: (eventId: string) => void) => () => void;
}
