import { randomUUID } from 'node:crypto';

/** A phone's own calendar and its notifications, in memory. */
export function newSchedule() {
  const allowed = { calendar: true, reminders: true };
  const accessTo = (part) => ({
    hasAccess: async () => allowed[part],
    askAccess: jest.fn(async () => allowed[part]),
  });

  const copies = new Map();
  function writableCopies() {
    if (!allowed.calendar) throw new Error('No access to the calendar.');
    return copies;
  }
  const calendar = {
    ...accessTo('calendar'),
    save: jest.fn(async (copy, id = randomUUID()) => {
      writableCopies().set(id, copy);
      return id;
    }),
    remove: async (id) => void writableCopies().delete(id),
  };

  let scheduled = [];
  const unheardTaps = [];
  const keepTap = (eventId) => unheardTaps.push(eventId);
  let onTap = keepTap;
  const reminders = {
    ...accessTo('reminders'),
    schedule: async (wanted) => void (scheduled = allowed.reminders ? wanted : []),
    clear: async () => void (scheduled = []),
    watchTaps: (listener) => {
      onTap = listener;
      unheardTaps.splice(0).forEach((eventId) => listener(eventId));
      return () => (onTap = keepTap);
    },
  };

  return {
    calendar,
    reminders,
    allowed,
    calendarEvents: () => [...copies.values()],
    scheduledReminders: () => scheduled,
    tapReminder: ({ eventId }) => void onTap(eventId),
  };
}
