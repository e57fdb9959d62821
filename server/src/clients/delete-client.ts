import { logActivity } from '../activity/queries.ts';
import { deleteCase } from '../cases/delete-case.ts';
import { hasEntries, hasInvoices, listCaseIdsOfClient } from '../cases/queries.ts';
import type { FirmContext } from '../context.ts';
import { deleteClientRow, getClient } from './queries.ts';
import { findOpenRow } from '../deletion/queries.ts';
import { wrongState } from '../http/refusal.ts';
import { stampEdit } from '../sync/versions.ts';

/** Takes the client's cases with it, so all of them must be empty. */
export function deleteClient(context: FirmContext, id: string): void {
  context.database.transaction(() => {
    const { name } = getClient(context, id);
    if (findOpenRow(context, 'client', id)) {
      const message = `${name} has asked to be deleted. Approve that request, so that they are told.`;
      throw wrongState('has_deletion_request', message);
    }
    const caseIds = listCaseIdsOfClient(context, id);
    if (caseIds.some((caseId) => hasInvoices(context, caseId))) {
      throw wrongState('has_invoices', `${name} has invoices, so it cannot be deleted.`);
    }
    if (caseIds.some((caseId) => hasEntries(context, caseId))) {
      const message = `${name} has time or expenses, so it cannot be deleted. Close its cases instead.`;
      throw wrongState('has_entries', message);
    }

    for (const caseId of caseIds) deleteCase(context, caseId);
    deleteClientRow(context, id);
    stampEdit(context, 'client', id);
    logActivity(context, 'deleted', 'client', id);
  });
}
