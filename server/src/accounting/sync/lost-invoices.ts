import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import { subHours } from 'date-fns/subHours';
import { pick } from 'es-toolkit';

import type { SyncContext } from './context.ts';
import { noteEveryCustomerAttempted } from './links.ts';
import { HOURS_CLOCKS_MAY_DIFFER } from '../../backups/follow-ups.ts';
import { firmToday } from '../../firm/today.ts';
import { queueMailToAdmins } from '../../mail/queue.ts';
import type { BooksInvoice } from '../providers/records.ts';

const UNSEARCHED = 'firmId = :firmId AND booksSearchedOn IS NULL';

/** Once after a restore, notes the invoices sent since the backup, which only the books still have. */
export async function searchAfterRestore(context: SyncContext): Promise<void> {
  const { database, firmId, company } = context;
  const restore = database.get<{ backedUpAt: string }>(
    `SELECT backedUpAt FROM restores WHERE ${UNSEARCHED} ORDER BY backedUpAt`,
    { firmId },
  );
  if (!restore) return;

  const since = subHours(restore.backedUpAt, HOURS_CLOCKS_MAY_DIFFER);
  const changed = await company.listInvoicesChangedSince(since);
  const lost = changed.filter((theirs) => isLost(context, theirs));

  database.transaction(() => {
    saveLost(context, lost);
    if (lost.length > 0) mailLost(context, lost);
    // Any client may have been sent since the backup, and renamed.
    noteEveryCustomerAttempted(context);
  });
}

/** Its client's lost invoices that may have billed the same work, and are linked to no other. */
export function listLostIds({ database, firmId }: SyncContext, ours: InvoiceSummary): string[] {
  const rows = database.all<{ booksId: string }>(
    `SELECT value ->> 'id' AS booksId FROM restores, json_each(lostInvoices)
     WHERE firmId = :firmId
       AND value ->> 'customerId' = (SELECT accountingRef FROM clients WHERE id = :clientId)
       AND EXISTS (SELECT 1 FROM invoice_lines
         WHERE invoiceId = :id AND (kind = 'flat' OR date <= booksSearchedOn))
       AND NOT EXISTS (SELECT 1 FROM invoices WHERE firmId = :firmId AND accountingRef = booksId)`,
    { firmId, id: ours.id, clientId: ours.clientId },
  );
  return rows.map((row) => row.booksId);
}

/** Its marker is sought in all firms, since another one may use the same company. */
function isLost({ database, firmId }: SyncContext, theirs: BooksInvoice): boolean {
  const { id, marker, number, state } = theirs;
  if (marker === null || state !== 'live') return false;

  return !database.exists(
    `SELECT 1 FROM invoices WHERE id = :marker AND number = :number
     UNION ALL SELECT 1 FROM invoices WHERE firmId = :firmId AND accountingRef = :id`,
    { firmId, id, marker, number },
  );
}

function saveLost(context: SyncContext, lost: BooksInvoice[]): void {
  const ids = JSON.stringify(lost.map((theirs) => pick(theirs, ['id', 'customerId'])));
  context.database.run(
    `UPDATE restores SET booksSearchedOn = :today, lostInvoices = :ids WHERE ${UNSEARCHED}`,
    { firmId: context.firmId, today: firmToday(context), ids },
  );
}

function mailLost(context: SyncContext, lost: BooksInvoice[]): void {
  const { booksName, formats } = context;
  const paragraphs = [
    'Feenote was restored from a backup. These invoices were finalized after it, so only ' +
      `${booksName} still has them:`,
    ...lost.map(({ number, total }) => `${number} for ${formats.money(total)}`),
    'Bill that work again in Feenote, if you can under the same numbers. Settings > Integrations ' +
      'then asks whether each is the same invoice, so that your books count it once.',
  ];
  queueMailToAdmins(context, {}, { subject: 'Invoices to finalize again', paragraphs });
}
