import {
  type Accounting,
  type BooksProblem,
  booksProviderSchema,
  type InvoiceInBooks,
} from '@feenote/domain/api/accounting';
import type { Page, PageQuery } from '@feenote/domain/api/pages';

import type { FirmContext } from '../context.ts';
import {
  type BooksConnection,
  findBooksConnection,
  listCompanyChoices,
} from './connection/queries.ts';
import { getInvoiceSummary } from '../invoices/queries.ts';
import { listOpenProblems, listProblemsOf } from './problems/queries.ts';
import { countRecords, findNextRetry, findQueued } from './queue/queries.ts';
import { findSetup } from './setup/queries.ts';

const NO_RECORDS = { syncedCount: 0, waitingCount: 0, failedCount: 0 };

export function viewAccounting(context: FirmContext): Accounting {
  const syncing = findSyncing(context);
  return {
    offered: booksProviderSchema.options.filter((provider) => context.books[provider]),
    step: stepOf(context),
    companies: listCompanyChoices(context),
    ...(syncing ? countRecords(context) : NO_RECORDS),
    nextAttemptAt: syncing ? nextAttemptOf(context, syncing) : null,
  };
}

export function listProblems(context: FirmContext, query: PageQuery): Page<BooksProblem> {
  return findSyncing(context) ? listOpenProblems(context, query) : { items: [], nextCursor: null };
}

export function viewInvoiceInBooks(context: FirmContext, id: string): InvoiceInBooks {
  const { clientId, accountingRef } = getInvoiceSummary(context, id);
  const provider = findSyncing(context)?.provider;
  if (!provider) return { provider: null, state: 'left', problems: [] };

  const queued = findQueued(context, id);
  const problems = listProblemsOf(context, queued?.waitsForClient ? clientId : id);
  if (problems.some(({ kind }) => kind === 'failed'))
    return { provider, state: 'failed', problems };
  if (queued) return { provider, state: 'waiting', problems };
  return { provider, state: accountingRef ? 'synced' : 'left', problems };
}

/** The connection, once its set-up is confirmed. Until then the links may be another company's. */
function findSyncing(context: FirmContext): BooksConnection | undefined {
  const connection = findBooksConnection(context);
  return connection && findSetup(context, connection)?.mapping ? connection : undefined;
}

function stepOf(context: FirmContext): Accounting['step'] {
  const connection = findBooksConnection(context);
  if (!connection) return 'connect';
  if (connection.blocked) return 'reconnect';
  if (!connection.accountId) return 'chooseCompany';
  return findSyncing(context) ? 'syncing' : 'setUp';
}

function nextAttemptOf(context: FirmContext, connection: BooksConnection): string | null {
  const { blocked, pausedUntil, failures, syncAt } = connection;
  if (blocked) return null;
  if (pausedUntil && pausedUntil > context.clock().toISOString()) return pausedUntil;
  return failures > 0 ? syncAt : findNextRetry(context);
}
