import type { DeletionRequest } from '@feenote/domain/api/deletion';
import { plusDays } from '@feenote/domain/days';

import { eraseRows } from './erase-rows.ts';
import { mailErased } from './letters.ts';
import { getRequest, saveRequest, type StoredRequest } from './queries.ts';
import { checkIsOpen, getClientRequest } from './requests.ts';
import { scrubTime } from './schedule.ts';
import { eraseBeyondDatabase } from './scrub.ts';
import { checkMayLeave } from './successors.ts';
import { isErased, viewRequest } from './views.ts';
import { revokeAfter } from '../accounting/connection/disconnect-books.ts';
import type { FirmContext, UserContext } from '../context.ts';
import { firmToday } from '../firm/today.ts';
import { deleteIntegration } from '../integrations/queries.ts';
import { inTurn } from '../jobs/in-turn.ts';
import { disconnectStripe } from '../online-payments/disconnect-stripe.ts';

const DAYS_TO_WAIT_FOR_STRIPE = 3;

/** Erases the subject of an open request now. Repeating it changes nothing. */
export function carryOut(context: FirmContext, id: string): Promise<void> {
  return inTurn(id, async () => {
    const request = getRequest(context, id);
    if (isErased(request)) return;
    checkIsOpen(request);
    if (request.kind === 'firm') await disconnectIntegrations(context, request);
    await eraseBeyondDatabase(context, commitErasure(context, id));
  });
}

export async function approveRequest(context: UserContext, id: string): Promise<DeletionRequest> {
  await carryOut(context, getClientRequest(context, id).id);
  return viewRequest(context, getRequest(context, id));
}

function commitErasure(context: FirmContext, id: string): StoredRequest {
  return context.database.transaction(() => {
    // Read again, since it can have been cancelled while a provider was answering.
    const request = getRequest(context, id);
    checkIsOpen(request);
    if (request.kind === 'user') checkMayLeave(context, request.subjectId);

    mailErased(context, request);
    const nextStepAt = scrubTime(context, request);
    const erased = saveRequest(context, { ...request, status: 'erased', nextStepAt });
    eraseRows(context, erased);
    return erased;
  });
}

async function disconnectIntegrations(context: FirmContext, request: StoredRequest): Promise<void> {
  const lastDay = plusDays(request.eraseOn ?? request.dueOn, DAYS_TO_WAIT_FOR_STRIPE);
  try {
    await disconnectStripe(context);
  } catch (error) {
    // An outage, or a payment that is still processing, can delay a closing but not stop it.
    if (firmToday(context) < lastDay) throw error;
  }
  await revokeAfter(context, () => deleteIntegration(context, 'accounting'));
}
