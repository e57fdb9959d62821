import {
  DAYS_KEPT_ON_PHONE,
  type Pull,
  type PulledChange,
  type PullQuery,
  type SyncedKind,
} from '@feenote/domain/api/sync';
import { plusDays } from '@feenote/domain/days';

import { findStampAfter, getLatestStamp, listVersions } from './pull-queries.ts';
import { findUser } from '../accounts/queries.ts';
import { withoutColleagueDetails } from '../accounts/user-views.ts';
import { type AgendaItem, isSeenByCaller } from '../agenda/audience.ts';
import { findEvent } from '../agenda/event-queries.ts';
import { findTask } from '../agenda/task-queries.ts';
import { findCaseBasics } from '../cases/queries.ts';
import { findClientBasics } from '../clients/queries.ts';
import type { UserContext } from '../context.ts';
import { findExpense } from '../entries/expense-queries.ts';
import { findTimeEntry } from '../entries/time-queries.ts';
import { getFirm } from '../firm/queries.ts';
import { firmToday } from '../firm/today.ts';

const CHANGES_IN_PAGE = 1_000;

// Passing over old records is quick, but years of them in one go would hold up other calls.
const CHANGES_LOOKED_AT = 5_000;

type PullPage = Omit<Pull, 'epoch'>;

/** Reads a record as this person's phone keeps it. Null if it is gone or hidden from them. */
type Reader = (context: UserContext, id: string) => PulledChange['record'];

const readers: Record<SyncedKind, Reader> = {
  firm: getFirm,
  user(context, id) {
    const user = findUser(context, id);
    return user && withoutColleagueDetails(context.user, user);
  },
  client: findClientBasics,
  case: findCaseBasics,
  timeEntry: findTimeEntry,
  expense: findExpense,
  task: (context, id) => ifSeen(context, findTask(context, id)),
  event: (context, id) => ifSeen(context, findEvent(context, id)),
};

export function pullChanges(context: UserContext, query: PullQuery): PullPage {
  // Outside a transaction, each of a page's reads would lock and unlock the file.
  return context.database.reading(() => readPage(context, query));
}

function readPage(context: UserContext, { since = 0, deletesSince = 0 }: PullQuery): PullPage {
  const oldestDay = plusDays(firmToday(context), -DAYS_KEPT_ON_PHONE);
  const latestStamp = getLatestStamp(context);
  const until = findStampAfter(context, since, CHANGES_LOOKED_AT) ?? latestStamp;
  const stretch = { since, until, deletesSince, oldestDay, limit: CHANGES_IN_PAGE };

  const changes = listVersions(context, stretch).map(({ kind, id, updatedAt, isRecent }) => {
    const record = isRecent ? readers[kind](context, id) : null;
    return { kind, id, updatedAt, record };
  });
  const lastOfFullPage = changes[CHANGES_IN_PAGE - 1];
  const reached = Math.max(since, lastOfFullPage?.updatedAt ?? until);
  return { changes, since: reached, hasMore: reached < latestStamp, latestStamp };
}

function ifSeen<Item extends AgendaItem>(context: UserContext, item: Item | null): Item | null {
  return item && isSeenByCaller(context, item) ? item : null;
}
