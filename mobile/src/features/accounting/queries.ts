import {
  type Accounting,
  accountingSchema,
  type BooksProblem,
  booksProblemSchema,
  type InvoiceInBooks,
  invoiceInBooksSchema,
  type SetupForm,
  setupFormSchema,
} from '@feenote/domain/api/accounting';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { INTEGRATIONS_URL } from '@/features/integrations/queries';
import { type OnlineList, useOnlineList } from '@/services/queries/useOnlineList';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';
import { useAccount } from '@/services/session/useAccount';

export const ACCOUNTING_URL = '/integrations/accounting';
export const PROBLEMS_URL = `${ACCOUNTING_URL}/problems`;
export const SETUP_URL = `${ACCOUNTING_URL}/setup`;

export function useAccounting(): UseQueryResult<Accounting> {
  const { queries } = useAccount();
  const query = useOnlineRecord(ACCOUNTING_URL, accountingSchema, {
    isAboutToChange: ({ step, waitingCount, nextAttemptAt }) =>
      step === 'syncing' && waitingCount > 0 && nextAttemptAt === null,
  });
  const { waitingCount, failedCount } = query.data ?? {};

  // The last sync and the problems stand beside the counts, so they must not lag behind them.
  useEffect(() => {
    for (const url of [INTEGRATIONS_URL, PROBLEMS_URL]) {
      void queries.invalidateQueries({ queryKey: [url] }, { cancelRefetch: false });
    }
  }, [queries, waitingCount, failedCount]);

  return query;
}

export function useProblems(): OnlineList<BooksProblem> {
  return useOnlineList(PROBLEMS_URL, booksProblemSchema);
}

export function useSetupForm(): UseQueryResult<SetupForm> {
  return useOnlineRecord(SETUP_URL, setupFormSchema, { mustBeFresh: true });
}

export function useInvoiceInBooks(id: string): UseQueryResult<InvoiceInBooks> {
  return useOnlineRecord(`/invoices/${encodeURIComponent(id)}/accounting`, invoiceInBooksSchema, {
    isAboutToChange: ({ state }) => state === 'waiting',
  });
}
