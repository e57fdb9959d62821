import type { EventFields } from '@feenote/domain/api/events';
import type { TaskFields } from '@feenote/domain/api/tasks';
import { plusDays } from '@feenote/domain/days';
import { firmToday } from '@feenote/server/firm/today';

import type { Person } from './demo-data.ts';
import { backdated, pushNew, type Team } from './demo-work.ts';

type DemoTask = [dueInDays: number | null, to: Person, title: string, more?: Partial<TaskFields>];
type Hours = [start: string, end: string];
type DemoEvent = [inDays: number, by: Person, title: string, hours?: Hours, location?: string];

interface DemoAgenda {
  tasks: DemoTask[];
  events: DemoEvent[];
}

const PLANNED_DAYS_AGO = 2;

const WITH_NO_CASE: DemoAgenda = {
  tasks: [
    [9, 'dana', 'Renew bar membership'],
    [null, 'omar', 'Order exhibit binders', { priority: 'low' }],
  ],
  events: [
    [13, 'dana', 'Bar association lunch', ['12:00', '13:30'], 'Harbor Club'],
    [6, 'omar', 'Ethics seminar', ['09:00', '12:00']],
  ],
};

const BY_CASE_TITLE: Record<string, DemoAgenda> = {
  'Lease dispute': {
    tasks: [
      [0, 'dana', 'File reply brief', { priority: 'high' }],
      [0, 'omar', 'Prepare deposition exhibits'],
      [-2, 'omar', 'Serve discovery responses', { done: true }],
    ],
    events: [
      [0, 'dana', 'Status conference', ['14:00', '14:45'], 'Courtroom 4B'],
      [1, 'dana', 'Deposition', ['09:30', '12:30']],
      [20, 'priya', 'Summary judgment hearing', ['10:00', '11:30'], 'Courtroom 4B'],
    ],
  },
  'Series A financing': {
    tasks: [
      [4, 'priya', 'Circulate closing checklist'],
      [6, 'dana', 'Collect signature pages'],
    ],
    events: [[7, 'dana', 'Closing call', ['16:00', '17:00']]],
  },
  'Supplier claim': {
    tasks: [
      [-1, 'dana', 'Send settlement draft to client'],
      [-3, 'dana', 'Confirm mediator’s fee', { done: true }],
    ],
    events: [[0, 'dana', 'Discovery closes']],
  },
  'Cottage purchase': {
    tasks: [[3, 'omar', 'Order boundary survey']],
    events: [[5, 'omar', 'Walk-through', ['11:00', '12:00'], '7 Sea View Road']],
  },
};

export function planCase(team: Team, caseId: string, title: string): void {
  const agenda = BY_CASE_TITLE[title];
  if (agenda) plan(team, caseId, agenda);
}

export function planWithNoCase(team: Team): void {
  plan(team, null, WITH_NO_CASE);
}

function plan(team: Team, caseId: string | null, { tasks, events }: DemoAgenda): void {
  const today = firmToday(team.dana);
  for (const [dueInDays, person, title, more] of tasks) {
    const dueDate = dueInDays === null ? null : plusDays(today, dueInDays);
    const task = { title, caseId, dueDate, assigneeId: team[person].user.id, ...more };
    pushNew(backdated(team.dana, PLANNED_DAYS_AGO), 'task', task);
  }
  for (const [inDays, person, title, hours, location] of events) {
    const event = { title, caseId, location, ...timing(plusDays(today, inDays), hours) };
    pushNew(backdated(team[person], PLANNED_DAYS_AGO), 'event', event);
  }
}

function timing(day: string, hours: Hours | undefined): Partial<EventFields> {
  if (!hours) return { allDay: true, start: day, end: day };
  const [start, end] = hours.map((time) => new Date(`${day}T${time}`).toISOString());
  return { start, end, reminderMin: 30 };
}
