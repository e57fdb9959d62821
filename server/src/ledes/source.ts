import type { Case } from '@feenote/domain/api/cases';
import type { Client } from '@feenote/domain/api/clients';
import type { Firm } from '@feenote/domain/api/firm';
import type { Invoice } from '@feenote/domain/api/invoices';

import { isLedesId } from './text.ts';
import { listTimekeepers, type Timekeeper } from './timekeepers.ts';
import { getCase } from '../cases/case-views.ts';
import { getClient } from '../clients/queries.ts';
import type { FirmContext } from '../context.ts';
import { getFirm } from '../firm/queries.ts';
import { getParticulars } from '../invoices/particulars.ts';
import { readInvoiceInSteps } from '../invoices/read-in-steps.ts';

/** The invoice as it was issued, with the ids that only LEDES uses as they are now. */
export interface LedesSource {
  invoice: Invoice;
  firm: Pick<Firm, 'id' | 'name' | 'currency' | 'ledesFirmId'>;
  client: Pick<Client, 'id' | 'name' | 'code'>;
  matter: Pick<Case, 'id' | 'title' | 'matterNo' | 'clientMatterId'>;
  timekeepers: Map<string, Timekeeper>;
}

export async function getLedesSource(context: FirmContext, id: string): Promise<LedesSource> {
  const invoice = await readInvoiceInSteps(context, id);
  const issued = getParticulars(context, invoice);
  const client = getClient(context, invoice.clientId);
  const matter = getCase(context, invoice.caseId);
  const matterNo = usableId(issued.matter.matterNo, matter.matterNo);
  return {
    invoice,
    firm: { ...getFirm(context), currency: issued.firm.currency },
    client: { ...client, code: usableId(issued.client.code, client.code) },
    matter: { ...matter, title: issued.matter.title, matterNo },
    timekeepers: new Map(listTimekeepers(context, id).map((person) => [person.id, person])),
  };
}

/** An issued id that LEDES cannot hold gives way to today's, or it could never be repaired. */
function usableId(issued: string, current: string): string {
  return isLedesId(issued) ? issued : current;
}
