import type { DraftFields, InvoiceSummary } from '@feenote/domain/api/invoices';
import type { InvoiceTotals } from '@feenote/domain/billing/amounts';
import type { Day } from '@feenote/domain/days';
import { searchable } from '@feenote/domain/search';

import type { FirmContext } from '../context.ts';
import type { Particulars } from './particulars.ts';

interface DraftRow extends DraftFields, InvoiceTotals {
  id: string;
  caseId: string;
  clientId: string;
  holdsFlatFee: boolean;
}

export interface IssueDates {
  issueDate: Day;
  dueDate: Day;
}

interface Issue extends IssueDates, Pick<InvoiceSummary, 'id' | 'status'> {
  number: string;
  particulars: Particulars;
}

export function upsertDraft({ database, clock, firmId }: FirmContext, draft: DraftRow): void {
  database.run(
    `INSERT INTO invoices (id, firmId, clientId, caseId, dueDate, periodStart, periodEnd, subtotal,
       discount, taxPct, tax, total, notes, showHours, holdsFlatFee, createdAt)
     VALUES (:id, :firmId, :clientId, :caseId, :dueDate, :periodStart, :periodEnd, :subtotal,
       :discount, :taxPct, :tax, :total, :notes, :showHours, :holdsFlatFee, :now)
     ON CONFLICT (id) DO UPDATE SET dueDate = :dueDate, periodStart = :periodStart,
       periodEnd = :periodEnd, subtotal = :subtotal, discount = :discount, taxPct = :taxPct,
       tax = :tax, total = :total, notes = :notes, showHours = :showHours,
       holdsFlatFee = :holdsFlatFee
     WHERE firmId = :firmId`,
    {
      ...draft,
      firmId,
      showHours: Number(draft.showHours),
      holdsFlatFee: Number(draft.holdsFlatFee),
      now: clock().toISOString(),
    },
  );
}

export function markIssued({ database, firmId }: FirmContext, issue: Issue): void {
  database.run(
    `UPDATE invoices SET status = :status, number = :number, issueDate = :issueDate,
       dueDate = :dueDate, particulars = :particulars, searchText = :searchText
     WHERE firmId = :firmId AND id = :id`,
    {
      ...issue,
      firmId,
      particulars: JSON.stringify(issue.particulars),
      searchText: searchable(issue.number),
    },
  );
}

export function updateStanding(
  { database, firmId }: FirmContext,
  { id, status, paid }: Pick<InvoiceSummary, 'id' | 'status' | 'paid'>,
): void {
  database.run(
    'UPDATE invoices SET status = :status, paid = :paid WHERE firmId = :firmId AND id = :id',
    { firmId, id, status, paid },
  );
}

export function deleteInvoiceRow({ database, firmId }: FirmContext, id: string): void {
  database.run('DELETE FROM invoices WHERE firmId = :firmId AND id = :id', { firmId, id });
}
