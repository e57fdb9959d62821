import type { ClientOutlook, DeletionOutlook, OwnOutlook } from '@feenote/domain/api/deletion';

import { countClientRecords, countFirmRecords, countUserRecords, hasBilling } from './counts.ts';
import { listClientHolders, listFirmHolders } from './holders.ts';
import type { SubjectKind } from './queries.ts';
import { findOpenRequest } from './requests.ts';
import { eraseDayFromToday } from './schedule.ts';
import { findSuccessorId } from './successors.ts';
import { getClient } from '../clients/queries.ts';
import type { FirmContext, UserContext } from '../context.ts';
import { firmToday } from '../firm/today.ts';

const HIDDEN_FROM_TIMEKEEPERS = { invoices: 0, messages: 0 };

export function ownOutlook(context: UserContext): OwnOutlook {
  const { id, role } = context.user;
  const counts = countUserRecords(context, id);
  return {
    ...timing(context, 'user', id),
    counts: role === 'admin' ? counts : { ...counts, ...HIDDEN_FROM_TIMEKEEPERS },
    alsoHeldBy: [],
    isLastAdmin: role === 'admin' && findSuccessorId(context, id) === null,
    firmClosesOn: findOpenRequest(context, 'firm', context.firmId)?.eraseOn ?? null,
  };
}

export async function firmOutlook(context: FirmContext): Promise<DeletionOutlook> {
  return {
    ...timing(context, 'firm', context.firmId),
    counts: await countFirmRecords(context),
    alsoHeldBy: listFirmHolders(context),
  };
}

export function clientOutlook(context: FirmContext, clientId: string): ClientOutlook {
  const { id } = getClient(context, clientId);
  const counts = countClientRecords(context, id);
  return {
    request: findOpenRequest(context, 'client', id),
    // A client is erased as soon as an admin approves.
    eraseOn: firmToday(context),
    counts,
    alsoHeldBy: listClientHolders(context, id),
    keepsRecords: hasBilling(counts),
  };
}

function timing(
  context: FirmContext,
  kind: SubjectKind,
  subjectId: string,
): Pick<DeletionOutlook, 'request' | 'eraseOn'> {
  const request = findOpenRequest(context, kind, subjectId);
  return { request, eraseOn: request?.eraseOn ?? eraseDayFromToday(context) };
}
