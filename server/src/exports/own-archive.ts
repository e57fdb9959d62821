import type { User } from '@feenote/domain/api/accounts';
import { pick } from 'es-toolkit';

import { type Archive, type ArchiveFile, listFile, receiptFiles, recordFile } from './archive.ts';
import { ACTIVITY, CASE_RATES, EVENTS, EXPENSES, TASKS, TIME_ENTRIES } from './firm-tables.ts';
import type { Listing } from './listing.ts';
import { getMember } from '../accounts/team/queries.ts';
import type { UserContext } from '../context.ts';
import { getFirm } from '../firm/queries.ts';

const IS_OWN = 'firmId = :firmId AND userId = :subjectId';
const BY_USER = { within: IS_OWN };

const CASE_NAMES = {
  caseTitle: '(SELECT title FROM cases WHERE cases.id = caseId)',
  clientName: `(SELECT name FROM cases JOIN clients ON clients.id = clientId
    WHERE cases.id = caseId)`,
};

const WORK: Listing[] = [
  { ...TIME_ENTRIES, derived: CASE_NAMES, ...BY_USER },
  { ...EXPENSES, derived: { ...EXPENSES.derived, ...CASE_NAMES }, ...BY_USER },
  { ...CASE_RATES, derived: CASE_NAMES, only: IS_OWN },
  { ...TASKS, derived: CASE_NAMES, only: ':subjectId IN (userId, assigneeId)' },
  { ...EVENTS, derived: CASE_NAMES, ...BY_USER },
];

const OWN_ACTIVITY = { ...ACTIVITY, within: IS_OWN, key: 'at, id' };

// By today's role: someone who was once an admin no longer sees what they did as one.
const LISTINGS: Record<User['role'], Listing[]> = {
  timekeeper: [
    ...WORK,
    { ...OWN_ACTIVITY, only: `entityType IN ('user', 'timeEntry', 'expense', 'task', 'event')` },
  ],
  admin: [
    ...WORK,
    OWN_ACTIVITY,
    { table: 'messages', columns: 'id, clientId, body, sentAt', ...BY_USER },
  ],
};

export function ownArchive(context: UserContext): Archive {
  return { name: 'my-data', files: ownFiles(context) };
}

async function* ownFiles(userContext: UserContext): AsyncGenerator<ArchiveFile> {
  const { user } = userContext;
  const context = { ...userContext, subjectId: user.id };
  const ledesFields = pick(getMember(context, user.id), ['timekeeperId', 'timekeeperTitle']);
  yield recordFile('account', {
    ...user,
    ...ledesFields,
    firm: pick(getFirm(context), ['name', 'currency']),
  });
  // The work tells of the firm's clients, whom a deactivated person may no longer read about.
  if (!user.active) return;
  yield* LISTINGS[user.role].map((listing) => listFile(context, listing));
  yield* receiptFiles(context, BY_USER);
}
