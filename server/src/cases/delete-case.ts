import { logActivity } from '../activity/queries.ts';
import { hasAgenda } from '../agenda/queries.ts';
import type { FirmContext } from '../context.ts';
import { deleteCaseRow, getCaseBasics, hasEntries, hasInvoices } from './queries.ts';
import { wrongState } from '../http/refusal.ts';
import { stampEdit } from '../sync/versions.ts';

export function deleteCase(context: FirmContext, id: string): void {
  context.database.transaction(() => {
    const { title } = getCaseBasics(context, id);
    if (hasEntries(context, id)) {
      throw wrongState('has_entries', `${title} has time or expenses, so it can only be closed.`);
    }
    if (hasInvoices(context, id)) {
      throw wrongState('has_invoices', `${title} has invoices, so it can only be closed.`);
    }
    if (hasAgenda(context, id)) {
      const message = `${title} has tasks or events. Delete or move them first, or close the case.`;
      throw wrongState('has_tasks_or_events', message);
    }

    deleteCaseRow(context, id);
    stampEdit(context, 'case', id);
    logActivity(context, 'deleted', 'case', id);
  });
}
