import { BOOKS_NAMES } from '@feenote/domain/api/accounting';
import type { Invoice } from '@feenote/domain/api/invoices';

import { useInvoiceInBooks } from '../queries';

/** Finds out what the books add to the question before a void, if anything. */
export function useVoidWarning({ id, payments }: Invoice): () => Promise<string | null> {
  const { refetch } = useInvoiceInBooks(id);
  return async () => {
    // Not `paid`: a refunded payment stays applied there until the bookkeeper moves it.
    if (payments.length === 0) return null;
    const { data } = await refetch({ throwOnError: true, cancelRefetch: false });
    if (!data?.provider || data.state === 'left') return null;
    return `Money is applied to it in ${BOOKS_NAMES[data.provider]}. It stays open there until your bookkeeper moves that money.`;
  };
}
