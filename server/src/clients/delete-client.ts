import { logActivity } from '../activity/queries.ts';
import { deleteCase } from '../cases/delete-case.ts';
import { hasEntries, hasInvoices, listCaseIdsOfClient } from '../cases/queries.ts';
import type { UserContext } from '../context.ts';
import { deleteClientRow, getClient } from './queries.ts';
import { wrongState } from '../http/refusal.ts';
import { stampEdit } from '../sync/versions.ts';

/** Takes the client's cases with it, so all of them must be empty. */
export function deleteClient(context: UserContext, id: string): void {
  context.database.transaction(() => {
    const { name } = getClient(context, id);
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
