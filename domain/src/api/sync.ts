import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { userOrTeammateSchema } from './accounts.ts';
import { caseBasicsSchema } from './cases.ts';
import { clientBasicsSchema } from './clients.ts';
import {
  type ExpenseFields,
  expenseSchema,
  type TimeEntryFields,
  timeEntrySchema,
} from './entries.ts';
import { type EventFields, eventSchema } from './events.ts';
import { firmBasicsSchema } from './firm.ts';
import { type TaskFields, taskSchema } from './tasks.ts';
import { idSchema } from './values.ts';

/** How far back a phone's offline copy reaches. */
export const DAYS_KEPT_ON_PHONE = 90;

/** How far back a restore can go, and so how long a phone remembers what it has sent. */
export const DAYS_BACKUPS_KEPT = 21;

/** The form's fields, for each kind of record that a phone can change. */
export interface FieldsByKind {
  timeEntry: TimeEntryFields;
  expense: ExpenseFields;
  task: TaskFields;
  event: EventFields;
}
export type EditableKind = keyof FieldsByKind;
export const EDITABLE_KINDS = [
  'timeEntry',
  'expense',
  'task',
  'event',
] as const satisfies EditableKind[];

const recordSchemas = {
  timeEntry: timeEntrySchema,
  expense: expenseSchema,
  task: taskSchema,
  event: eventSchema,
  firm: firmBasicsSchema,
  user: userOrTeammateSchema,
  client: clientBasicsSchema,
  case: caseBasicsSchema,
};
export type SyncedKind = keyof typeof recordSchemas;
export type RecordByKind = { [Kind in SyncedKind]: z.infer<(typeof recordSchemas)[Kind]> };

/** Whether colleagues' phones pull a record of this kind too, and can change it. */
export function isSharedKind(kind: SyncedKind): boolean {
  return kind === 'task' || kind === 'event';
}

/** Checked change by change, against its kind's schema, so that a bad one holds up no other. */
export const sentFieldsSchema = z.record(z.string(), z.unknown());

const changeSchema = z.object({
  changeId: z.string().min(1).max(64),
  kind: z.enum(EDITABLE_KINDS),
  id: idSchema,
  /** The server's stamp that the edit was based on. Null for a new record. */
  updatedAt: z.int().nullable(),
  /** Null for a delete. */
  record: sentFieldsSchema.nullable(),
  /** Marks the version of `updatedAt` itself, which a restore lost along with this epoch. */
  lostEpoch: z.string().max(64).nullish(),
  /** Whose record it was, in case the restore lost all of it. */
  ownerId: idSchema.optional(),
});
export type Change = z.infer<typeof changeSchema>;

export const pushSchema = z.object({
  changes: z
    .array(changeSchema)
    .max(LIMITS.changesInPush, `Send at most ${LIMITS.changesInPush} changes at once.`),
  epoch: z.string().max(64).nullish(),
});

export const editableRecordSchema = z.union([
  timeEntrySchema,
  expenseSchema,
  taskSchema,
  eventSchema,
]);

const changeResultSchema = z.object({
  changeId: z.string(),
  outcome: z.enum(['saved', 'conflict', 'refused']),
  updatedAt: z.number().nullable(),
  record: editableRecordSchema.nullable(),
  message: z.string().nullable(),
});
export type ChangeResult = z.infer<typeof changeResultSchema>;

export const pushResultsSchema = z.object({ results: z.array(changeResultSchema) });

const stampParameter = z.coerce.number().int().min(0).optional();

export const pullQuerySchema = z.object({
  since: stampParameter,
  /** Says that no delete up to this stamp concerns the caller, so the server may leave those out. */
  deletesSince: stampParameter,
  epoch: z.string().max(64).optional(),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

/** A null record was deleted, or has left this person's view. */
export interface PulledChange<Kind extends SyncedKind = SyncedKind> {
  kind: Kind;
  id: string;
  updatedAt: number;
  record: RecordByKind[Kind] | null;
}

const pulled = z.object({ id: z.string(), updatedAt: z.number() });

const pulledChangeSchema: z.ZodType<PulledChange, PulledChange> = z.discriminatedUnion('kind', [
  pulled.extend({ kind: z.literal('timeEntry'), record: recordSchemas.timeEntry.nullable() }),
  pulled.extend({ kind: z.literal('expense'), record: recordSchemas.expense.nullable() }),
  pulled.extend({ kind: z.literal('task'), record: recordSchemas.task.nullable() }),
  pulled.extend({ kind: z.literal('event'), record: recordSchemas.event.nullable() }),
  pulled.extend({ kind: z.literal('firm'), record: recordSchemas.firm.nullable() }),
  pulled.extend({ kind: z.literal('user'), record: recordSchemas.user.nullable() }),
  pulled.extend({ kind: z.literal('client'), record: recordSchemas.client.nullable() }),
  pulled.extend({ kind: z.literal('case'), record: recordSchemas.case.nullable() }),
]);

export const pullSchema = z.object({
  changes: z.array(pulledChangeSchema),
  since: z.number(),
  hasMore: z.boolean(),
  /** The stamp of this person's latest change, on whichever page that is. */
  latestStamp: z.number(),
  epoch: z.string(),
});
export type Pull = z.infer<typeof pullSchema>;

/** The stamps that a restore lost: those above the first, up to the second. */
const gapSchema = z.object({ lastKeptStamp: z.number(), lastLostStamp: z.number() });
export type Gap = z.infer<typeof gapSchema>;

export const epochSchema = z.object({ epoch: z.string(), gaps: z.array(gapSchema) });

export function isStampLost(stamp: number, gaps: Gap[]): boolean {
  return gaps.some((gap) => stamp > gap.lastKeptStamp && stamp <= gap.lastLostStamp);
}

/** Whether saving these fields would leave the record as it is. Null stands for deleted. */
export function matchesRecord(fields: object | null, record: object | null): boolean {
  if (fields === null || record === null) return fields === record;
  const stored = new Map(Object.entries(record));
  return Object.entries(fields).every(([name, value]) => stored.get(name) === value);
}
