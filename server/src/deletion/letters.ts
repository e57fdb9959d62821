import type { StoredRequest, SubjectKind } from './queries.ts';
import { viewRequest } from './views.ts';
import {
  CANCELLED,
  clientAsked,
  colleagueLeaving,
  declined,
  ERASED,
  type Facts,
  RECEIVED,
  reminder,
  type Wording,
} from './wordings.ts';
import { listActiveAdmins } from '../accounts/queries.ts';
import type { FirmContext } from '../context.ts';
import { firmFormats } from '../firm/formats.ts';
import { getFirm } from '../firm/queries.ts';
import { queueMail, queueMailToAdmins } from '../mail/queue.ts';

interface Recipient {
  email: string;
  userId?: string;
  clientId?: string;
}

const SELECT_USERS = 'SELECT id AS userId, email FROM users WHERE firmId = :firmId';

const SELECT_RECIPIENTS: Record<SubjectKind, string> = {
  user: `${SELECT_USERS} AND id = :subjectId`,
  firm: `${SELECT_USERS} AND active = 1`,
  client: `SELECT id AS clientId, email FROM clients
    WHERE firmId = :firmId AND id = :subjectId AND email IS NOT NULL`,
};

export function mailReceived(context: FirmContext, request: StoredRequest): void {
  mailSubject(context, request, RECEIVED[request.kind]);
  if (request.kind === 'client') mailAdminsAboutClient(context, request, clientAsked);
  if (request.kind === 'user') mailOtherAdmins(context, request);
}

export function mailCancelled(context: FirmContext, request: StoredRequest): void {
  mailSubject(context, request, CANCELLED[request.kind]);
}

export function mailDeclined(context: FirmContext, request: StoredRequest, reason: string): void {
  mailSubject(context, request, declined(reason));
}

export function mailReminder(context: FirmContext, request: StoredRequest): void {
  mailAdminsAboutClient(context, request, reminder(viewRequest(context, request).isOverdue));
}

/** Call it just before the erasure, while the addresses are still known. */
export function mailErased(context: FirmContext, request: StoredRequest): void {
  const letter = ERASED[request.kind](factsOf(context, request));
  for (const { email } of listRecipients(context, request)) {
    queueMail(context, { requestId: request.id }, { ...letter, to: email });
  }
}

function mailSubject(context: FirmContext, request: StoredRequest, wording: Wording): void {
  const letter = wording(factsOf(context, request));
  for (const { email, ...concerns } of listRecipients(context, request)) {
    queueMail(context, concerns, { ...letter, to: email });
  }
}

function mailAdminsAboutClient(
  context: FirmContext,
  request: StoredRequest,
  wording: Wording,
): void {
  queueMailToAdmins(context, { clientId: request.subjectId }, wording(factsOf(context, request)));
}

function mailOtherAdmins(context: FirmContext, request: StoredRequest): void {
  const letter = colleagueLeaving(factsOf(context, request));
  for (const { id, email } of listActiveAdmins(context)) {
    if (id !== request.subjectId) queueMail(context, { userId: id }, { ...letter, to: email });
  }
}

function listRecipients({ database }: FirmContext, request: StoredRequest): Recipient[] {
  return database.all(SELECT_RECIPIENTS[request.kind], request);
}

function factsOf(context: FirmContext, request: StoredRequest): Facts {
  return {
    firm: getFirm(context).name,
    name: viewRequest(context, request).subjectName ?? '',
    day: firmFormats(context).day(request.eraseOn ?? request.dueOn),
  };
}
