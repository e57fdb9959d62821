import type { DeletionRequest } from '@feenote/domain/api/deletion';
import type { Day } from '@feenote/domain/days';

import { noteInLedger } from './ledger-file.ts';
import { mailCancelled, mailDeclined, mailReceived } from './letters.ts';
import {
  findOpenRow,
  getRequest,
  saveRequest,
  type StoredRequest,
  type SubjectKind,
} from './queries.ts';
import { dueDay, eraseDayFromToday, nextStepTime, receiptTime } from './schedule.ts';
import { checkMayLeave } from './successors.ts';
import { viewRequest } from './views.ts';
import { logActivity } from '../activity/queries.ts';
import { getClient } from '../clients/queries.ts';
import type { FirmContext, UserContext } from '../context.ts';
import { newId } from '../database/ids.ts';
import { firmToday } from '../firm/today.ts';
import { brokenRule, wrongState } from '../http/refusal.ts';

// Whoever calls these has made sure who is asking, by a password or a mailed link.

export function requestUserDeletion(context: UserContext): DeletionRequest {
  checkMayLeave(context, context.user.id);
  return openOnce(context, 'user', context.user.id);
}

export function requestFirmClosure(context: UserContext): DeletionRequest {
  return openOnce(context, 'firm', context.firmId);
}

export function requestClientDeletion(
  context: FirmContext,
  clientId: string,
  receivedOn?: Day,
): DeletionRequest {
  const client = getClient(context, clientId);
  if (receivedOn && receivedOn > firmToday(context)) {
    throw brokenRule('receivedOn', 'Choose today or an earlier day.');
  }
  return openOnce(context, 'client', client.id, receivedOn);
}

export function findOpenRequest(
  context: FirmContext,
  kind: SubjectKind,
  subjectId: string,
): DeletionRequest | null {
  const request = findOpenRow(context, kind, subjectId);
  return request ? viewRequest(context, request) : null;
}

export function cancelOpenRequest(
  context: FirmContext,
  kind: SubjectKind,
  subjectId: string,
): void {
  const request = findOpenRow(context, kind, subjectId);
  if (request) dropRequest(context, request, 'cancelled', () => mailCancelled(context, request));
}

export function declineRequest(context: UserContext, id: string, reason: string): DeletionRequest {
  const request = getClientRequest(context, id);
  dropRequest(context, request, 'declined', () => mailDeclined(context, request, reason));
  return viewRequest(context, getRequest(context, id));
}

export function getClientRequest(context: FirmContext, id: string): StoredRequest {
  const request = getRequest(context, id);
  if (request.kind === 'client') return request;
  throw wrongState('needs_no_answer', 'Only a client’s request is approved or declined.');
}

export function checkIsOpen({ status }: StoredRequest): void {
  if (status !== 'received') throw wrongState('not_open', 'This request is no longer open.');
}

function openOnce(
  context: FirmContext,
  kind: SubjectKind,
  subjectId: string,
  receivedOn = firmToday(context),
): DeletionRequest {
  const earlier = findOpenRequest(context, kind, subjectId);
  if (earlier) return earlier;

  const eraseOn = kind === 'client' ? null : eraseDayFromToday(context);
  const dates = {
    requestedAt: receiptTime(context, receivedOn),
    eraseOn,
    dueOn: dueDay(receivedOn),
  };
  const fields = { ...dates, id: newId(), firmId: context.firmId, kind, subjectId };
  const request = context.database.transaction(() => {
    const nextStepAt = nextStepTime(context, dates);
    const saved = saveRequest(context, { ...fields, status: 'received', nextStepAt });
    mailReceived(context, saved);
    logActivity(context, 'created', 'deletionRequest', saved.id);
    return saved;
  });
  noteInLedger(context, request);
  return viewRequest(context, request);
}

function dropRequest(
  context: FirmContext,
  request: StoredRequest,
  status: 'cancelled' | 'declined',
  mail: () => void,
): void {
  context.database.transaction(() => {
    if (request.status === status) return;
    checkIsOpen(request);
    const dropped = saveRequest(context, { ...request, status, nextStepAt: null });
    mail();
    logActivity(context, status, 'deletionRequest', request.id);
    // Before the commit, so that no crash leaves a restore to carry out what was called off.
    noteInLedger(context, dropped);
  });
}
