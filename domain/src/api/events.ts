import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { pageQuerySchema } from './pages.ts';
import { line, orBlank } from './text.ts';
import { caseChoiceSchema, daySchema, idSchema } from './values.ts';

const LONGEST_REMINDER_MINUTES = 4 * 7 * 24 * 60;

const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((instant) => new Date(instant).toISOString())
  .refine(
    (instant) => daySchema.safeParse(instant.slice(0, 10)).success,
    'Choose a date from 1970 to 2099.',
  );

const momentSchema = z.union([daySchema, instantSchema], 'Choose a date and time.');

/** `start` and `end` are days, both included, for an all-day event. Otherwise they are instants. */
export const eventFieldsSchema = z
  .object({
    title: line(LIMITS.name).min(1, 'Enter a title.'),
    caseId: caseChoiceSchema.nullable().default(null),
    allDay: z.boolean().default(false),
    start: momentSchema,
    end: momentSchema,
    location: orBlank(line(LIMITS.address)).default(null),
    reminderMin: z.int().min(0).max(LONGEST_REMINDER_MINUTES).nullable().default(null),
  })
  .refine(({ allDay, start, end }) => isDay(start) === allDay && isDay(end) === allDay, {
    path: ['start'],
    error: 'An all-day event takes dates, and any other event takes times.',
  })
  .refine(({ start, end }) => end >= start, {
    path: ['end'],
    error: 'It cannot end before it starts.',
  });
export type EventFields = z.infer<typeof eventFieldsSchema>;

export const eventSchema = z.object({
  id: z.string(),
  /** Who made it, and gets its reminder. */
  userId: z.string(),
  title: z.string(),
  caseId: z.string().nullable(),
  allDay: z.boolean(),
  start: z.string(),
  end: z.string(),
  location: z.string().nullable(),
  reminderMin: z.number().nullable(),
  updatedAt: z.number(),
});
export type CalendarEvent = z.infer<typeof eventSchema>;

export const eventQuerySchema = pageQuerySchema.extend({
  from: daySchema.optional(),
  to: daySchema.optional(),
  caseId: idSchema.optional(),
});
export type EventQuery = z.infer<typeof eventQuerySchema>;

function isDay(moment: string): boolean {
  return !moment.includes('T');
}
