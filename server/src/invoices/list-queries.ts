import type { InvoiceQuery, InvoiceSummary, Receivables } from '@feenote/domain/api/invoices';
import type { Page } from '@feenote/domain/api/pages';

import type { FirmContext } from '../context.ts';
import { HAS_EXCESS, IS_UNPAID } from './conditions.ts';
import { listInvoiceSummaries } from './queries.ts';
import { allOf } from '../database/conditions.ts';
import { cursorParameters, mapPage, PAGE_LIMIT, toPage } from '../database/paging.ts';
import { hasSearch, searchIds } from '../database/search.ts';
import { firmToday } from '../firm/today.ts';

type Sums = Record<'overdue' | 'current' | 'excess', number>;

export function listInvoices(context: FirmContext, query: InvoiceQuery): Page<InvoiceSummary> {
  const findIds = hasSearch(query) ? searchInvoiceIds : listInvoiceIds;
  const { items, nextCursor } = findIds(context, query);
  return { items: listInvoiceSummaries(context, items), nextCursor };
}

export function getReceivables(context: FirmContext): Receivables {
  const balances = `SELECT total(total - paid) FROM invoices WHERE firmId = :firmId AND ${IS_UNPAID}`;
  const { overdue, current, excess } = context.database.one<Sums>(
    `SELECT (${balances} AND dueDate < :today) AS overdue,
       (${balances} AND dueDate >= :today) AS current,
       (SELECT total(paid - iif(status = 'void', 0, total)) FROM invoices
        WHERE firmId = :firmId AND ${HAS_EXCESS}) AS excess`,
    { firmId: context.firmId, today: firmToday(context) },
  );
  return { outstanding: overdue + current, overdue, excess };
}

function listInvoiceIds({ database, firmId }: FirmContext, query: InvoiceQuery): Page<string> {
  const where = allOf(
    'firmId = :firmId',
    filtersOf(query),
    query.cursor && '(createdAt, id) < (:cursorKey, :cursorId)',
  );
  const rows = database.all<{ id: string; createdAt: string }>(
    `SELECT id, createdAt FROM invoices
     WHERE ${where} ORDER BY createdAt DESC, id DESC ${PAGE_LIMIT}`,
    { ...query, ...cursorParameters(query.cursor), firmId },
  );
  return mapPage(toPage(rows, 'createdAt'), (row) => row.id);
}

function searchInvoiceIds(context: FirmContext, query: InvoiceQuery): Page<string> {
  const { search, cursor, status, clientId, caseId } = query;
  return searchIds(context, { list: 'invoices', search, cursor, tags: [status, clientId, caseId] });
}

function filtersOf({ clientId, caseId, status }: InvoiceQuery): string {
  const ofClientOrCase = allOf(clientId && 'clientId = :clientId', caseId && 'caseId = :caseId');
  if (!status) return ofClientOrCase;
  if (!ofClientOrCase) return statusCondition(status);
  // The `+` keeps SQLite from going through all of the firm's invoices with that status.
  return allOf(ofClientOrCase, `+(${statusCondition(status)})`);
}

function statusCondition(status: InvoiceQuery['status']): string {
  if (status === 'unpaid') return IS_UNPAID;
  if (status === 'excess') return HAS_EXCESS;
  return 'status = :status';
}
