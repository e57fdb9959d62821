import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { line } from './text.ts';
import { caseChoiceSchema, daySchema } from './values.ts';

const prioritySchema = z.enum(['low', 'normal', 'high'], 'Choose a priority.');

export const taskFieldsSchema = z.object({
  title: line(LIMITS.name).min(1, 'Say what needs doing.'),
  caseId: caseChoiceSchema.nullable().default(null),
  assigneeId: z.guid('Choose who does it.').toLowerCase(),
  dueDate: daySchema.nullable().default(null),
  priority: prioritySchema.default('normal'),
  done: z.boolean().default(false),
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;

export const taskSchema = z.object({
  id: z.string(),
  /** Who made it. */
  userId: z.string(),
  title: z.string(),
  caseId: z.string().nullable(),
  assigneeId: z.string(),
  dueDate: z.string().nullable(),
  priority: prioritySchema,
  done: z.boolean(),
  doneAt: z.string().nullable(),
  updatedAt: z.number(),
});
export type Task = z.infer<typeof taskSchema>;
