import type { InvoiceQuery, InvoiceSummary, Receivables } from '@feenote/domain/api/invoices';
import type { Page } from '@feenote/domain/api/pages';

import type { FirmContext } from '../context.ts';
import { HAS_EXCESS, IS_UNPAID } from './conditions.ts';
import { listInvoiceSummaries } from './queries.ts';
import { allOf } from '../database/conditions.ts';
import { cursorParameters, mapPage, PAGE_LIMIT, toPage } from '../database/paging.ts';
import { clientsHolding, everyWord, planSearch } from '../database/search.ts';
import { firmToday } from '../firm/today.ts';

interface Reading {
  source: string;
  order: string;
  afterCursor: string;
}

const NEWEST_FIRST = 'invoices.createdAt DESC, invoices.id DESC';
const AFTER_CURSOR = '(invoices.createdAt, invoices.id) < (:cursorKey, :cursorId)';

export function listInvoices(context: FirmContext, query: InvoiceQuery): Page<InvoiceSummary> {
  const { items, nextCursor } = listInvoiceIds(context, query);
  return { items: listInvoiceSummaries(context, items), nextCursor };
}

export function getReceivables(context: FirmContext): Receivables {
  return context.database.one<Receivables>(
    `SELECT total(total - paid) AS outstanding,
       total(total - paid) FILTER (WHERE dueDate < :today) AS overdue,
       (SELECT total(paid - iif(status = 'void', 0, total)) FROM invoices
        WHERE firmId = :firmId AND ${HAS_EXCESS}) AS excess
     FROM invoices WHERE firmId = :firmId AND ${IS_UNPAID}`,
    { firmId: context.firmId, today: firmToday(context) },
  );
}

function listInvoiceIds(context: FirmContext, query: InvoiceQuery): Page<string> {
  const plan = planSearch(context, 'invoices', query.search);
  const walksWholeFirm = plan.walksList && !query.clientId && !query.caseId;
  const { source, order, afterCursor } = walksWholeFirm
    ? dayByDay(query)
    : { source: plan.source, order: NEWEST_FIRST, afterCursor: AFTER_CURSOR };
  const where = allOf(
    'invoices.firmId = :firmId',
    filtersOf(query),
    query.cursor && afterCursor,
    plan.condition,
  );
  const rows = context.database.all<{ id: string; createdAt: string }>(
    `SELECT invoices.id, invoices.createdAt FROM ${source}
     WHERE ${where} ORDER BY ${order} ${PAGE_LIMIT}`,
    { ...query, ...plan.parameters, ...cursorParameters(query.cursor), firmId: context.firmId },
  );
  return mapPage(toPage(rows, 'createdAt'), (row) => row.id);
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

/** Numbers that start alike, as with last year's prefix, are many and yet far down the list. */
function dayByDay({ search = '', cursor }: InvoiceQuery): Reading {
  const couldMatch = allOf(
    'firmId = :firmId',
    cursor && 'day <= :cursorKey',
    everyWord(search, (word) => `EXISTS (${clientsHolding(word)}) OR instr(searchText, ${word})`),
  );
  return {
    source: `(SELECT day FROM invoice_days WHERE ${couldMatch})
      CROSS JOIN invoices ON createdAt >= day AND createdAt < date(day, '+1 day')`,
    order: `day DESC, ${NEWEST_FIRST}`,
    // The `+` has SQLite start at the end of each day, and not at the cursor each time.
    afterCursor: `+(${AFTER_CURSOR})`,
  };
}
