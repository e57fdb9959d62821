import { shutFirm } from './closed-firms.ts';
import { countClientRecords, hasBilling } from './counts.ts';
import { eraseClientAgenda, passOnOpenTasks, withdrawPrivateAgenda } from './erase-agenda.ts';
import { FATES } from './fates.ts';
import { listOpenRows, saveRequest, type StoredRequest, type SubjectKind } from './queries.ts';
import { listProblemsOf } from '../accounting/problems/queries.ts';
import { queueClient } from '../accounting/queue/enqueue.ts';
import { fingerprint } from '../accounts/secrets.ts';
import { listRefreshHashes, markTokensErased } from '../accounts/sessions.ts';
import { logActivity } from '../activity/queries.ts';
import { deleteClient } from '../clients/delete-client.ts';
import type { FirmContext } from '../context.ts';
import { stampEdit } from '../sync/versions.ts';

type Eraser = (context: FirmContext, request: StoredRequest) => void;

interface Account {
  id: string;
  email: string;
}

const SELECT_ACCOUNTS = 'SELECT id, email FROM users WHERE firmId = :firmId';

const ERASERS: Record<SubjectKind, Eraser> = {
  user: eraseUser,
  client: eraseClient,
  firm: eraseFirm,
};

/** Call it in the transaction that has marked the request erased. */
export function eraseRows(context: FirmContext, request: StoredRequest): void {
  ERASERS[request.kind](context, request);
}

function eraseUser(context: FirmContext, request: StoredRequest): void {
  const accounts = context.database.all<Account>(`${SELECT_ACCOUNTS} AND id = :subjectId`, request);
  withdrawPrivateAgenda(context, request.subjectId);
  markSessionsErased(context, request, accounts);
  applyFates(context, request, accounts);
  passOnOpenTasks(context, request.subjectId);
  stampErasure(context, 'user', request.subjectId);
}

function eraseClient(context: FirmContext, request: StoredRequest): void {
  const clientId = request.subjectId;
  applyFates(context, request, []);
  if (!hasBilling(countClientRecords(context, clientId))) {
    eraseClientAgenda(context, clientId);
    return deleteClient(context, clientId);
  }

  stampErasure(context, 'client', clientId);
  // The sync words the problem afresh, or finds that it went with the details.
  if (listProblemsOf(context, clientId).length > 0) queueClient(context, clientId);
}

function eraseFirm(context: FirmContext, request: StoredRequest): void {
  const accounts = context.database.all<Account>(SELECT_ACCOUNTS, request);
  markSessionsErased(context, request, accounts);
  shutFirm(context, fateParameters(context, request, accounts));
  for (const overtaken of listOpenRows(context)) {
    saveRequest(context, { ...overtaken, status: 'erased', nextStepAt: request.nextStepAt });
  }
}

function markSessionsErased(
  context: FirmContext,
  request: StoredRequest,
  accounts: Account[],
): void {
  const refreshHashes = accounts.flatMap(({ id }) => listRefreshHashes(context, id));
  markTokensErased(context, request.id, refreshHashes);
}

function fateParameters(
  { clock }: FirmContext,
  request: StoredRequest,
  accounts: Account[],
): object {
  return {
    id: request.subjectId,
    emailHashes: JSON.stringify(accounts.map(({ email }) => fingerprint(email))),
    now: clock().toISOString(),
  };
}

function applyFates(context: FirmContext, request: StoredRequest, accounts: Account[]): void {
  const subject = fateParameters(context, request, accounts);
  for (const [table, fates] of Object.entries(FATES)) {
    const fate = fates[request.kind];
    if (fate.is === 'kept') continue;
    const change =
      fate.is === 'erased' ? `DELETE FROM ${table}` : `UPDATE ${table} SET ${fate.set}`;
    context.database.run(`${change} WHERE ${fate.where}`, subject);
  }
}

function stampErasure(context: FirmContext, kind: 'user' | 'client', id: string): void {
  stampEdit(context, kind, id);
  logActivity(context, 'erased', kind, id);
}
