import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import type { Page, PageQuery } from '@feenote/domain/api/pages';

import type { FirmContext, Parts } from '../context.ts';
import { portalClosed } from './links.ts';
import type { Visit } from './visit.ts';
import { allOf } from '../database/conditions.ts';
import { cursorParameters, pageLimit, toPage } from '../database/paging.ts';
import { notFound } from '../http/refusal.ts';
import { IS_UNPAID } from '../invoices/conditions.ts';
import { listInvoiceSummaries } from '../invoices/queries.ts';
import { cardOffer } from '../online-payments/portal-checkout.ts';

export interface PortalInvoice extends InvoiceSummary {
  card: ReturnType<typeof cardOffer>;
}

type Listing = Record<'id' | 'caseTitle' | 'sortKey', string>;

const INVOICES_IN_PAGE = 20;

// Word for word as in the index `invoices_in_portal`.
const SORT_KEY = `(${IS_UNPAID}) || issueDate`;

// All that a client may see. The title is the one printed, whatever the firm calls the case now.
const SELECT_VISIBLE = `
  SELECT id, particulars ->> '$.matter.title' AS caseTitle, ${SORT_KEY} AS sortKey FROM invoices
  WHERE firmId = :firmId AND clientId = :clientId AND status <> 'draft'`;

/** The firm whose portal this client may use. It looks across all firms, as an address names none. */
export function getPortalContext(parts: Parts, clientId: string): FirmContext {
  const sql = 'SELECT firmId FROM clients WHERE id = :clientId AND portalEnabled = 1';
  const client = parts.database.get<{ firmId: string }>(sql, { clientId });
  if (!client) throw portalClosed();
  return { ...parts, firmId: client.firmId };
}

export function getPortalInvoice(visit: Visit, id: string): PortalInvoice {
  const parameters = { firmId: visit.firmId, clientId: visit.client.id, id };
  const listings = visit.database.all<Listing>(`${SELECT_VISIBLE} AND id = :id`, parameters);
  const [invoice] = toPortalInvoices(visit, listings);
  if (!invoice) throw notFound('invoice');
  return invoice;
}

export function listPortalInvoices(visit: Visit, { cursor }: PageQuery): Page<PortalInvoice> {
  const select = allOf(SELECT_VISIBLE, cursor && `(${SORT_KEY}, id) < (:cursorKey, :cursorId)`);
  const listings = visit.database.all<Listing>(
    `${select} ORDER BY sortKey DESC, id DESC ${pageLimit(INVOICES_IN_PAGE)}`,
    { firmId: visit.firmId, clientId: visit.client.id, ...cursorParameters(cursor) },
  );
  const page = toPage(listings, 'sortKey', INVOICES_IN_PAGE);
  return { ...page, items: toPortalInvoices(visit, page.items) };
}

function toPortalInvoices(visit: Visit, listings: Listing[]): PortalInvoice[] {
  const printedTitles = new Map(listings.map(({ id, caseTitle }) => [id, { caseTitle }]));
  return listInvoiceSummaries(visit, [...printedTitles.keys()]).map((invoice) => ({
    ...invoice,
    ...printedTitles.get(invoice.id),
    card: cardOffer(visit, invoice),
  }));
}
