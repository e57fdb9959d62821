import type { Teammate, User } from '@feenote/domain/api/accounts';
import type { Activity } from '@feenote/domain/api/activity';
import type { CaseBasics } from '@feenote/domain/api/cases';
import type { ClientBasics } from '@feenote/domain/api/clients';
import type { FirmBasics } from '@feenote/domain/api/firm';
import { EDITABLE_KINDS, type EditableKind } from '@feenote/domain/api/sync';
import type { RunningTimer } from '@feenote/domain/timer';

import type { KeyValueStorage } from '@/device/device';

import type { Cursor } from './cursor';
import { blankRecord, type LocalRecord, type SavedVersion } from './local-record';
import { openSlot, type Slot } from './slot';
import { openTable, type Rows, type Table } from './table';
import type { WaitingReceipt } from './waiting-receipt';

/** Raise this, and migrate in `openRecords`, whenever a stored shape changes. */
const FORMAT_VERSION = '1';

/** All that the phone holds for one person. */
export interface Records {
  me: Slot<User>;
  firm: Slot<FirmBasics>;
  team: Table<Teammate>;
  clients: Table<ClientBasics>;
  cases: Table<CaseBasics>;
  editable: { [Kind in EditableKind]: Table<LocalRecord<Kind>> };
  /** By the id of the expense. */
  receipts: Table<WaitingReceipt>;
  /** By the id of the event: its copy in this phone's own calendar. Outlives a sign-out. */
  deviceEvents: Table<{ deviceEventId: string; copied: string }>;
  cursor: Slot<Cursor>;
  /** The server's history that the stamps in this store belong to. */
  epoch: Slot<string>;
  savedVersions: Table<SavedVersion>;
  lastCaseId: Slot<string>;
  timer: Slot<RunningTimer>;
  /** Read under one role, so it goes when that changes or the person signs out. */
  recentActivity: Slot<Activity[]>;
}

export function openRecords(storage: KeyValueStorage): Records {
  if (!storage.getString('format')) storage.set('format', FORMAT_VERSION);
  const me = openSlot<User>(storage, 'me');
  const recentActivity = openSlot<Activity[]>(storage, 'recentActivity');
  me.store.subscribe((now, before) => {
    if (before && now?.role !== before.role) recentActivity.set(null);
  });
  return {
    me,
    firm: openSlot(storage, 'firm'),
    team: openTable(storage, 'user'),
    clients: openTable(storage, 'client'),
    cases: openTable(storage, 'case'),
    editable: {
      timeEntry: openTable(storage, 'timeEntry'),
      expense: openTable(storage, 'expense'),
      task: openTable(storage, 'task'),
      event: openTable(storage, 'event'),
    },
    receipts: openTable(storage, 'receipt'),
    deviceEvents: openTable(storage, 'deviceEvent'),
    cursor: openSlot(storage, 'cursor'),
    epoch: openSlot(storage, 'epoch'),
    savedVersions: openTable(storage, 'savedVersion'),
    lastCaseId: openSlot(storage, 'lastCaseId'),
    timer: openSlot(storage, 'timer'),
    recentActivity,
  };
}

// Several banners ask on every draw, so each state of a table is scanned once.
const changedByRows = new WeakMap<Rows<LocalRecord>, LocalRecord[]>();

function changedAmong(rows: Rows<LocalRecord>): LocalRecord[] {
  const changed = changedByRows.get(rows) ?? [...rows.values()].filter((local) => local.change);
  changedByRows.set(rows, changed);
  return changed;
}

/** The records with work that the server has not taken: a change, a receipt, or both. */
export function listUnsent({ editable, receipts }: Records): LocalRecord[] {
  const changed = EDITABLE_KINDS.flatMap((kind) => changedAmong(editable[kind].store.getState()));
  const withOnlyReceipt = receipts
    .all()
    .map(({ expenseId }) => editable.expense.get(expenseId) ?? blankRecord('expense', expenseId))
    .filter((local) => local.change === null);
  return [...changed, ...withOnlyReceipt];
}
