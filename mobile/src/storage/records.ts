import type { Teammate, User } from '@feenote/domain/api/accounts';
import type { Activity } from '@feenote/domain/api/activity';
import type { CaseBasics } from '@feenote/domain/api/cases';
import type { ClientBasics } from '@feenote/domain/api/clients';
import type { FirmBasics } from '@feenote/domain/api/firm';
import type { NewMessage } from '@feenote/domain/api/messages';
import { EDITABLE_KINDS, type EditableKind } from '@feenote/domain/api/sync';
import type { RunningTimer } from '@feenote/domain/timer';
import { minBy } from 'es-toolkit/array';

import type { KeyValueStorage } from '@/device/device';

import type { Cursor } from './cursor';
import { blankRecord, type LocalRecord, type SavedVersion } from './local-record';
import { memoizeWeakly } from './memoize-weakly';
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
  /** By the id of the client: what is typed in their thread, and the send that got no answer. */
  messageDrafts: Table<{ text: string; unanswered: NewMessage | null }>;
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
  const keys = storage.getAllKeys();
  const table = <Row>(name: string): Table<Row> => openTable(storage, name, keys);
  const me = openSlot<User>(storage, 'me');
  const recentActivity = openSlot<Activity[]>(storage, 'recentActivity');
  me.store.subscribe((now, before) => {
    if (before && now?.role !== before.role) recentActivity.set(null);
  });
  return {
    me,
    firm: openSlot(storage, 'firm'),
    team: table('user'),
    clients: table('client'),
    cases: table('case'),
    editable: {
      timeEntry: table('timeEntry'),
      expense: table('expense'),
      task: table('task'),
      event: table('event'),
    },
    receipts: table('receipt'),
    deviceEvents: table('deviceEvent'),
    messageDrafts: table('messageDraft'),
    cursor: openSlot(storage, 'cursor'),
    epoch: openSlot(storage, 'epoch'),
    savedVersions: table('savedVersion'),
    lastCaseId: openSlot(storage, 'lastCaseId'),
    timer: openSlot(storage, 'timer'),
    recentActivity,
  };
}

// Several banners ask on every draw, so each state of a table is scanned once.
const changedAmong = memoizeWeakly((rows: Rows<LocalRecord>) =>
  [...rows.values()].filter((local) => local.change),
);

/** The records with work that the server has not taken: a change, a receipt, or both. */
export function listUnsent({ editable, receipts }: Records): LocalRecord[] {
  const changed = EDITABLE_KINDS.flatMap((kind) => changedAmong(editable[kind].store.getState()));
  const withOnlyReceipt = receipts
    .all()
    .map(({ expenseId }) => editable.expense.get(expenseId) ?? blankRecord('expense', expenseId))
    .filter((local) => local.change === null);
  return [...changed, ...withOnlyReceipt];
}

export function listEditable({ editable }: Records): LocalRecord[] {
  return EDITABLE_KINDS.flatMap<LocalRecord>((kind) => editable[kind].all());
}

/** Among the server's copies and the saved versions. Infinity where there are none. */
export function oldestStampHeld(records: Records): number {
  const copies = listEditable(records).flatMap(({ server }) => server ?? []);
  const oldest = minBy([...copies, ...records.savedVersions.all()], ({ updatedAt }) => updatedAt);
  return oldest?.updatedAt ?? Infinity;
}
