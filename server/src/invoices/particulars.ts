import type { Client } from '@feenote/domain/api/clients';
import type { Firm } from '@feenote/domain/api/firm';
import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import { pick } from 'es-toolkit';

import { getCaseBasics } from '../cases/queries.ts';
import { getClient } from '../clients/queries.ts';
import type { FirmContext } from '../context.ts';
import { type Region, regionOf } from '../documents/regions.ts';
import { getFirm } from '../firm/queries.ts';

const FIRM_FIELDS = [
  'name',
  'address',
  'phone',
  'email',
  'taxId',
  'paymentInstructions',
  'currency',
] as const;
const CLIENT_FIELDS = ['name', 'code', 'address'] as const;

/** What an invoice prints from other records. Finalizing stores it, so later edits change nothing. */
export interface Particulars {
  firm: Pick<Firm, (typeof FIRM_FIELDS)[number]>;
  client: Pick<Client, (typeof CLIENT_FIELDS)[number]>;
  matter: { title: string; matterNo: string };
  region: Region;
}

export function getParticulars(context: FirmContext, invoice: InvoiceSummary): Particulars {
  const { particulars } = context.database.one<{ particulars: string | null }>(
    'SELECT particulars FROM invoices WHERE firmId = :firmId AND id = :id',
    { firmId: context.firmId, id: invoice.id },
  );
  if (particulars === null) return currentParticulars(context, invoice);
  return JSON.parse(particulars) as Particulars;
}

export function currentParticulars(
  context: FirmContext,
  invoice: Pick<InvoiceSummary, 'clientId' | 'caseId'>,
): Particulars {
  const firm = getFirm(context);
  return {
    firm: pick(firm, FIRM_FIELDS),
    client: pick(getClient(context, invoice.clientId), CLIENT_FIELDS),
    matter: pick(getCaseBasics(context, invoice.caseId), ['title', 'matterNo']),
    region: regionOf(firm),
  };
}
