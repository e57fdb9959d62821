import { pick } from 'es-toolkit';

import { type Archive, listFile, recordFile } from './archive.ts';
import { jsonObject, type Listing } from './listing.ts';
import { getClient } from '../clients/queries.ts';
import type { FirmContext } from '../context.ts';
import { getFirm } from '../firm/queries.ts';

const IS_THEIRS = 'clientId = :subjectId AND firmId = :firmId';

const LINE = jsonObject({
  columns: 'kind, date, description, timekeeper, category, quantity, minutes, rate, amount',
});
const PAYMENT = jsonObject({ columns: 'date, amount, method, reference, reversal' });

const INVOICES: Listing = {
  table: 'invoices',
  columns: `number, status, issueDate, dueDate, periodStart, periodEnd, subtotal, discount, taxPct,
    tax, total, paid, notes`,
  derived: {
    particulars: 'json(particulars)',
    lines: `json((SELECT json_group_array(${LINE} ORDER BY position) FROM invoice_lines
      WHERE invoiceId = invoices.id AND hidden = 0))`,
    payments: `json((SELECT json_group_array(${PAYMENT} ORDER BY date, payments.id) FROM payments
      WHERE invoiceId = invoices.id))`,
  },
  within: IS_THEIRS,
  key: 'createdAt, id',
  only: `status <> 'draft'`,
  // One invoice can have thousands of lines.
  rowsInStep: 10,
};

const MESSAGES: Listing = {
  table: 'messages',
  columns: 'sender, body, sentAt',
  within: IS_THEIRS,
  key: 'sentAt, id',
};

export function clientArchive(firmContext: FirmContext, clientId: string): Archive {
  const context = { ...firmContext, subjectId: clientId };
  const client = pick(getClient(context, clientId), ['name', 'code', 'email', 'phone', 'address']);
  const firm = pick(getFirm(context), ['name', 'currency']);
  return {
    name: 'client-data',
    files: [
      recordFile('client', { ...client, firm }),
      listFile(context, INVOICES),
      listFile(context, MESSAGES),
    ],
  };
}
