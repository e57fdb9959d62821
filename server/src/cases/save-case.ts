import type { Activity } from '@feenote/domain/api/activity';
import {
  type Case,
  type CaseChanges,
  type CaseFields,
  flatFeeProblem,
  type NewCase,
} from '@feenote/domain/api/cases';

import { getCase } from './case-views.ts';
import { getUser } from '../accounts/queries.ts';
import { logActivity } from '../activity/queries.ts';
import { getClient } from '../clients/queries.ts';
import type { UserContext } from '../context.ts';
import { hasInvoices, isMatterNoTaken, upsertCase } from './queries.ts';
import { replaceCaseRates } from './rate-queries.ts';
import { isRepeatedCreate, newId } from '../database/ids.ts';
import { repriceUnbilledTime } from '../entries/reprice-time.ts';
import { brokenRule } from '../http/refusal.ts';
import { stampEdit } from '../sync/versions.ts';

export function addCase(context: UserContext, { id = newId(), ...given }: NewCase): Case {
  const fields: CaseFields = {
    clientMatterId: null,
    hourlyRate: null,
    flatFee: null,
    rates: [],
    status: 'open',
    ...given,
  };
  return context.database.transaction(() => {
    if (!isRepeatedCreate(context, 'cases', id)) {
      saveCase(context, id, fields);
      logActivity(context, 'created', 'case', id);
    }
    return getCase(context, id);
  });
}

export function editCase(context: UserContext, id: string, changes: CaseChanges): Case {
  return context.database.transaction(() => {
    const saved = getCase(context, id);
    const fields = { ...saved, ...changes };
    saveCase(context, id, fields);
    if (fields.clientId !== saved.clientId && hasInvoices(context, id)) {
      throw brokenRule('clientId', 'A case that has invoices cannot move to another client.');
    }
    if (changes.repriceUnbilled) repriceUnbilledTime(context, id);
    logActivity(context, actionOf(saved, fields), 'case', id);
    return getCase(context, id);
  });
}

function saveCase(context: UserContext, id: string, fields: CaseFields): void {
  checkBelongsToFirm(context, fields);
  const feeProblem = flatFeeProblem(fields);
  if (feeProblem) throw brokenRule('flatFee', feeProblem);
  if (isMatterNoTaken(context, id, fields)) {
    throw brokenRule('matterNo', 'This client already has a case with this matter number.');
  }

  upsertCase(context, id, fields);
  replaceCaseRates(context, id, fields.rates);
  stampEdit(context, 'case', id);
}

function checkBelongsToFirm(context: UserContext, { clientId, rates }: CaseFields): void {
  getClient(context, clientId);
  for (const { userId } of rates) getUser(context, userId);
}

function actionOf(saved: Case, fields: CaseFields): Activity['action'] {
  if (fields.status === saved.status) return 'updated';
  return fields.status === 'closed' ? 'closed' : 'reopened';
}
