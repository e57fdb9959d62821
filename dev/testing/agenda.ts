import { newRecord, save, today } from './builders.ts';

/** A change that makes an open task with no case and no due date. It needs an `assigneeId`. */
export function newTask(fields) {
  return newRecord('task', { title: 'File reply brief', ...fields });
}

/** A change that makes an event with no case: today, from 2:00 to 2:45 PM or else all day. */
export function newEvent(fields = {}) {
  const at = (time) => (fields.allDay ? today() : new Date(`${today()}T${time}`).toISOString());
  const period = { start: at('14:00'), end: fields.start ?? at('14:45') };
  return newRecord('event', { title: 'Status conference', ...period, ...fields });
}

/** Assigned to the person who makes it, unless told otherwise. */
export function addTask(person, fields = {}) {
  return save(person, newTask({ assigneeId: person.id, ...fields }));
}

export function addEvent(person, fields = {}) {
  return save(person, newEvent(fields));
}
