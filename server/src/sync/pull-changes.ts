import {
  DAYS_KEPT_ON_PHONE,
  type EditableKind,
  isKeptOnPhone,
  type Pull,
  type PulledChange,
  type RecordByKind,
  type SyncedKind,
} from '@feenote/domain/api/sync';
import { type Day, plusDays } from '@feenote/domain/days';

import { findUser } from '../accounts/queries.ts';
import { withoutColleagueDetails } from '../accounts/user-views.ts';
import { type AgendaItem, isSeenByCaller } from '../agenda/audience.ts';
import { findEvent } from '../agenda/event-queries.ts';
import { hasAgendaSince } from '../agenda/queries.ts';
import { findTask } from '../agenda/task-queries.ts';
import { findCaseBasics } from '../cases/queries.ts';
import { findClientBasics } from '../clients/queries.ts';
import type { UserContext } from '../context.ts';
import { listVersionsSince } from './versions.ts';
import { findExpense } from '../entries/expense-queries.ts';
import { findTimeEntry } from '../entries/time-queries.ts';
import { getFirm } from '../firm/queries.ts';
import { firmToday } from '../firm/today.ts';

const CHANGES_IN_PULL = 1_000;

/** Reads a record as this person's phone keeps it. Null if it is gone, hidden or too old. */
type Reader = (context: UserContext, id: string, oldestDay: Day) => PulledChange['record'];

const readers: Record<SyncedKind, Reader> = {
  firm: getFirm,
  client: findClientBasics,
  user(context, id) {
    const user = findUser(context, id);
    return user && withoutColleagueDetails(context.user, user);
  },
  case(context, id, oldestDay) {
    const basics = findCaseBasics(context, id);
    const isLongClosed = basics?.closedAt && basics.closedAt < oldestDay;
    return isLongClosed && !hasAgendaSince(context, id, oldestDay) ? null : basics;
  },
  timeEntry: (context, id, oldestDay) => ifRecent(findTimeEntry(context, id), oldestDay),
  expense: (context, id, oldestDay) => ifRecent(findExpense(context, id), oldestDay),
  task: (context, id, oldestDay) => ifRecent(ifSeen(context, findTask(context, id)), oldestDay),
  event: (context, id, oldestDay) => ifRecent(ifSeen(context, findEvent(context, id)), oldestDay),
};

export function pullChanges(context: UserContext, since = 0): Omit<Pull, 'epoch'> {
  const oldestDay = plusDays(firmToday(context), -DAYS_KEPT_ON_PHONE);
  const versions = listVersionsSince(context, since, CHANGES_IN_PULL + 1);
  const changes = versions.slice(0, CHANGES_IN_PULL).map((version) => ({
    ...version,
    record: readers[version.kind](context, version.id, oldestDay),
  }));
  return {
    changes,
    since: changes.at(-1)?.updatedAt ?? since,
    hasMore: versions.length > CHANGES_IN_PULL,
  };
}

function ifRecent<Saved extends RecordByKind[EditableKind]>(
  record: Saved | null,
  oldestDay: Day,
): Saved | null {
  return record && isKeptOnPhone(record, oldestDay) ? record : null;
}

function ifSeen<Item extends AgendaItem>(context: UserContext, item: Item | null): Item | null {
  return item && isSeenByCaller(context, item) ? item : null;
}
