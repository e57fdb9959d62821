import type { CalendarEvent, EventQuery } from '@feenote/domain/api/events';
import type { Page } from '@feenote/domain/api/pages';

import type { FirmContext, UserContext } from '../context.ts';
import { allOf } from '../database/conditions.ts';
import { cursorParameters, pageLimit, toPage } from '../database/paging.ts';

type EventRow = Omit<CalendarEvent, 'allDay'> & { allDay: number };

// Most firms' months then take one request.
const EVENTS_IN_PAGE = 200;

const SELECT_EVENTS = `
  SELECT events.id AS id, userId, title, caseId, allDay, start, end, location, reminderMin,
    updatedAt
  FROM events
  CROSS JOIN record_versions AS versions ON kind = 'event' AND versions.id = events.id
  WHERE events.firmId = :firmId`;

export function findEvent({ database, firmId }: FirmContext, id: string): CalendarEvent | null {
  const row = database.get<EventRow>(`${SELECT_EVENTS} AND events.id = :id`, { firmId, id });
  return row ? toEvent(row) : null;
}

/** Earliest first. It takes in a day more at each end, which covers every time zone. */
export function listEvents(
  { database, firmId, user }: UserContext,
  query: EventQuery,
): Page<CalendarEvent> {
  const wanted = allOf(
    query.caseId ? 'caseId = :caseId' : '(caseId IS NOT NULL OR userId = :userId)',
    query.from && `end >= date(:from, '-1 day')`,
    query.to && `start < date(:to, '+2 days')`,
    query.cursor && '(start, events.id) > (:cursorKey, :cursorId)',
  );
  const isShort = allOf('isOverWeek = 0', query.from && `start >= date(:from, '-8 days')`);
  const rows = database.all<EventRow>(
    `${SELECT_EVENTS} AND ${wanted} AND ${isShort}
     UNION ALL ${SELECT_EVENTS} AND ${wanted} AND isOverWeek = 1
     ORDER BY start, id ${pageLimit(EVENTS_IN_PAGE)}`,
    { ...query, ...cursorParameters(query.cursor), firmId, userId: user.id },
  );
  return toPage(rows.map(toEvent), 'start', EVENTS_IN_PAGE);
}

export function upsertEvent(
  { database, firmId }: FirmContext,
  event: Omit<CalendarEvent, 'updatedAt'>,
): void {
  database.run(
    `INSERT INTO events (id, firmId, userId, title, caseId, allDay, start, end, location,
       reminderMin)
     VALUES (:id, :firmId, :userId, :title, :caseId, :allDay, :start, :end, :location,
       :reminderMin)
     ON CONFLICT (id) DO UPDATE SET title = :title, caseId = :caseId, allDay = :allDay,
       start = :start, end = :end, location = :location, reminderMin = :reminderMin
     WHERE firmId = :firmId`,
    { ...event, firmId, allDay: Number(event.allDay) },
  );
}

export function deleteEvent({ database, firmId }: FirmContext, id: string): void {
  database.run('DELETE FROM events WHERE firmId = :firmId AND id = :id', { firmId, id });
}

function toEvent(row: EventRow): CalendarEvent {
  return { ...row, allDay: row.allDay === 1 };
}
