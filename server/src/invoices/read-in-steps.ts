import type { Invoice } from '@feenote/domain/api/invoices';

import type { FirmContext } from '../context.ts';
import { listChosenLines, listLineIds } from './line-queries.ts';
import { getInvoice, isIssued } from './queries.ts';
import { inSteps } from '../jobs/in-steps.ts';

/** Like `getInvoice`, but lets other requests through while a long one is read. */
export async function readInvoiceInSteps(context: FirmContext, id: string): Promise<Invoice> {
  // A draft is read at once, since it could be edited between two steps.
  if (!isIssued(context, id)) return getInvoice(context, id);
  const parts = await inSteps(listLineIds(context, id), (ids) => listChosenLines(context, id, ids));
  return getInvoice(context, id, parts.flat());
}
