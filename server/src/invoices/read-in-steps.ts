import type { Invoice } from '@feenote/domain/api/invoices';

import type { FirmContext } from '../context.ts';
import { listChosenLines, listLineIds } from './line-queries.ts';
import { inLinesTurn } from './lines-turn.ts';
import { getInvoice, isIssued } from './queries.ts';
import { inSteps } from '../jobs/in-steps.ts';

/** Like `getInvoice`, but lets other requests through while a long one is read. */
export function readInvoiceInSteps(context: FirmContext, id: string): Promise<Invoice> {
  return inLinesTurn(id, async () => {
    // A draft is read at once, since a person on it could be renamed or erased between two steps.
    if (!isIssued(context, id)) return getInvoice(context, id);
    const lineIds = listLineIds(context, id);
    const parts = await inSteps(lineIds, (ids) => listChosenLines(context, id, ids));
    return getInvoice(context, id, parts.flat());
  });
}
